import { NavigationContainerRefContext, StackActions } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { useDueHandOver } from '@/shared/queries/handOvers';
import { useIsInFront } from '@/shared/services/connectivity';

/** Brings the scan screen back, over any other, when a code that went unanswered was right. */
export function LateHandOver() {
  const screens = useContext(NavigationContainerRefContext);
  const orderId = useDueHandOver()?.id;
  // A browser's tabs share the codes that were sent, and only the one in sight should act.
  const isInFront = useIsInFront();

  useEffect(() => {
    if (!orderId || !screens || !isInFront) return;
    const bringBack = () => {
      if (screens.isReady() && screens.getCurrentRoute()?.name !== 'ScanCode') {
        screens.dispatch(StackActions.push('ScanCode', { orderId }));
      }
    };
    bringBack();
    return screens.addListener('state', bringBack);
  }, [orderId, screens, isInFront]);

  return null;
}

import { NavigationContainerRefContext, StackActions } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { useDueHandOver } from '@/shared/queries/handOvers';

/** Brings the scan screen back, over any other, when a code that went unanswered was right. */
export function LateHandOver() {
  const screens = useContext(NavigationContainerRefContext);
  const orderId = useDueHandOver()?.id;

  useEffect(() => {
    if (!orderId || !screens) return;
    const bringBack = () => {
      if (screens.isReady() && screens.getCurrentRoute()?.name !== 'ScanCode') {
        screens.dispatch(StackActions.push('ScanCode', { orderId }));
      }
    };
    bringBack();
    return screens.addListener('state', bringBack);
  }, [orderId, screens]);

  return null;
}

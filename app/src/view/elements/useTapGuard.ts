import { NavigationContainerRefContext } from '@react-navigation/native';
import { useContext, useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** Longer than it takes to see that something has moved and hold a thumb back. */
export const SETTLE_MS = 600;

const guards = new Set<() => void>();

/** Call it on taking away something that lay over the screen, as a second tap falls on what is beneath. */
export const restartTapGuards = () => guards.forEach(restart => restart());

/**
 * True for a moment after a control comes under the thumb: it is new, its offer has changed, or a
 * screen, a sheet or a dialog has made way for it. `offer` is null while there is nothing to guard.
 */
export function useTapGuard(offer: string | null) {
  const navigation = useContext(NavigationContainerRefContext);
  const [settledOffer, setSettledOffer] = useState<string | null>(null);

  useEffect(() => {
    if (offer === null) return;
    let settling: ReturnType<typeof setTimeout> | undefined;
    function stop() {
      clearTimeout(settling);
      setSettledOffer(null);
    }
    function restart() {
      stop();
      settling = setTimeout(() => setSettledOffer(offer), SETTLE_MS);
    }
    restart();
    guards.add(restart);
    const leaveNavigation = navigation?.addListener('state', restart);
    const appState = AppState.addEventListener('change', restart);
    return () => {
      stop();
      guards.delete(restart);
      leaveNavigation?.();
      appState.remove();
    };
  }, [offer, navigation]);

  return offer !== null && offer !== settledOffer;
}

import { useEffect } from 'react';
import { createAlarmBell } from './alarmBell';

const RING_INTERVAL_MS = 3000;
const BUZZ_MS = 800;

/** Chimes and vibrates, over and over, for as long as `isRinging` holds. */
export function useOrderAlarm(isRinging: boolean): void {
  useEffect(() => {
    if (!isRinging) {
      return;
    }
    const bell = createAlarmBell();
    // Each ring is a fresh try, so the sound returns by itself after a phone call silences it.
    const ring = () => bell.ring(BUZZ_MS).catch(() => {});
    ring();
    const timer = setInterval(ring, RING_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      bell.release();
    };
  }, [isRinging]);
}

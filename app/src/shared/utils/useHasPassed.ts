import { useSyncExternalStore } from 'react';
import { serverNow } from '@/shared/services/serverClock';

/** One long timer would miss a correction of the clock, and the time that a phone spent asleep. */
function everySecond(check: () => void) {
  const timer = setInterval(check, 1000);
  return () => clearInterval(timer);
}

/** Whether the server's clock has come within `leadMs` of a time. It draws again only as that changes. */
export const useHasPassed = (time: string | null | undefined, leadMs = 0) =>
  useSyncExternalStore(everySecond, () => !!time && Date.parse(time) - leadMs <= serverNow());

import { useEffect, useReducer } from 'react';
import { clockCorrected } from '@/shared/redux/clock';
import { store, useAppSelector } from '@/shared/redux/store';

/** A smaller difference is only the time that an answer spent on its way. */
const TOLERANCE_MS = 1500;

/** Milliseconds since 1970 on the server's clock. */
export const serverNow = () => Date.now() + store.getState().clock.offsetMs;

export function noteServerTime(timestamp: string) {
  const serverMs = Date.parse(timestamp);
  if (Math.abs(serverMs - serverNow()) > TOLERANCE_MS) {
    store.dispatch(clockCorrected(serverMs - Date.now()));
  }
}

/** `serverNow`, drawn again at each tick. Use it in the smallest component that shows the time. */
export function useServerNow(tickMs = 1000) {
  const offsetMs = useAppSelector(state => state.clock.offsetMs);
  const [, tick] = useReducer((ticks: number) => ticks + 1, 0);
  useEffect(() => {
    const timer = setInterval(tick, tickMs);
    return () => clearInterval(timer);
  }, [tickMs]);
  return Date.now() + offsetMs;
}

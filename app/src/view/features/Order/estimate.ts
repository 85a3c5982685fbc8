import { ReadyInMinutes, type Order } from '@vendor-wallet/contract';
import { MINUTE_MS } from '@/shared/utils/time';

export const hasPassed = (moment: string, nowMs: number) => Date.parse(moment) <= nowMs;

/**
 * The minutes from now to an estimate that is `extra` later, or to `extra` from now if it has passed.
 * It counts the minutes on a clock's face, so that 12:11 and five more always reads 12:16.
 */
export function minutesUntilLater(readyBy: Order['readyBy'], extra: number, nowMs: number) {
  const minuteOf = (ms: number) => Math.floor(ms / MINUTE_MS);
  const left = readyBy ? Math.max(0, minuteOf(Date.parse(readyBy)) - minuteOf(nowMs)) : 0;
  return Math.min(left + extra, ReadyInMinutes.maxValue ?? Infinity);
}

import type { Merchant } from '@vendor-wallet/contract';
import { MINUTE_MS } from '@/shared/utils/time';
import { useHasPassed } from '@/shared/utils/useHasPassed';

export const REMIND_BEFORE_MS = 10 * MINUTE_MS;
export const EXTEND_MINUTES = 30;

export const shifted = (time: string, minutes: number) =>
  new Date(Date.parse(time) + minutes * MINUTE_MS).toISOString();

/** The closing time, once it is near enough for a reminder. */
export function useNearClosingTime(merchant: Merchant | undefined) {
  const isNear = useHasPassed(merchant?.openUntil, REMIND_BEFORE_MS);
  return (isNear && merchant?.openUntil) || null;
}

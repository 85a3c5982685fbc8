/** What a position says about where a stall is. */
import { metersBetween, type Point, type RecentPitch } from '@vendor-wallet/contract';
import type { Fix } from '@/shared/services/device/currentPosition';
import { DAY_MS } from '@/shared/utils/time';

/** Further than this from its pin, a customer would not see the stall. */
export const ELSEWHERE_METERS = 200;
/** The streets of one town lie within this of its centre. */
export const TOWN_REACH_METERS = 25_000;
/** A phone that is allowed only an approximate location is less sure than this. */
const USABLE_ACCURACY_METERS = 500;
const ROAMS_FOR_MS = 30 * DAY_MS;

/** A rough fix can show that a pin is far away, but not that it is near. */
export function nearnessOf(pin: Point, fix: Fix | null) {
  if (!fix) return 'unknown';
  if (metersBetween(pin, fix) - fix.accuracyMeters > ELSEWHERE_METERS) return 'far';
  return fix.accuracyMeters > USABLE_ACCURACY_METERS ? 'unknown' : 'near';
}

export const isRough = (fix: Fix) => fix.accuracyMeters > ELSEWHERE_METERS;

export const hasMovedLately = (left: RecentPitch[], nowMs: number) =>
  left.some(({ leftAt }) => nowMs - Date.parse(leftAt) < ROAMS_FOR_MS);

/** Those at the phone, nearest first, and the others in the order that they came. */
export function splitByNearness<Place extends Point>(places: Place[], fix: Fix | null) {
  const near = places.filter(place => nearnessOf(place, fix) === 'near');
  if (fix) near.sort((one, other) => metersBetween(one, fix) - metersBetween(other, fix));
  return { near, others: places.filter(place => !near.includes(place)) };
}

import { metersBetween, SAME_SPOT_METERS, type Point } from '@vendor-wallet/contract';
import { useKnownFix } from '@/shared/queries/position';
import { useAppSelector } from '@/shared/redux/store';
import { formatDistance } from '@/shared/utils/distance';
import { isRough } from './nearness';

/** How far a pin is from the customer's chosen town, or else their phone. Null if we cannot say. */
export function useDistanceWords(pin: Point, isTownCentre: boolean) {
  const { center, townName } = useAppSelector(state => state.searchArea);
  const fix = useKnownFix();
  if (townName && center) {
    const meters = metersBetween(center, pin);
    return meters < SAME_SPOT_METERS
      ? `In ${townName}`
      : `${formatDistance(meters)} from ${townName}`;
  }
  if (!fix) return null;
  const meters = metersBetween(fix, pin);
  if (isRough(fix) && meters < 2 * fix.accuracyMeters) return null;
  const distance = `${isRough(fix) ? 'About ' : ''}${formatDistance(meters)}`;
  return isTownCentre ? `${distance} away · pin marks only the town` : `${distance} away`;
}

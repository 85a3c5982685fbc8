import {
  isCentreOfAny,
  metersBetween,
  SAME_SPOT_METERS,
  type Pitch,
} from '@vendor-wallet/contract';
import { findPlaces } from './find.ts';

const isTownCentre = (pitch: Pitch) => isCentreOfAny(pitch, findPlaces(pitch.addressText));

/**
 * Whether two addresses are known to name one spot. A town's centre stands for every street in the
 * town, so two addresses that are pinned there may be far apart.
 */
export const isSameSpot = (one: Pitch, other: Pitch): boolean =>
  metersBetween(one, other) <= SAME_SPOT_METERS && !isTownCentre(one) && !isTownCentre(other);

/** Where a merchant stands, and where its orders are collected. */
import { z } from 'zod';
import { pageOf, Timestamp } from './fields.ts';
import { MerchantProfile } from './merchants.ts';
import { isUnfinished } from './order-moves.ts';
import { orderChange } from './order-routes.ts';
import { type Order } from './orders.ts';
import { defineRoutes } from './route.ts';

export const MAX_RECENT_PITCHES = 6;
/** Two fixes taken at one stall can lie this far apart. */
export const SAME_SPOT_METERS = 50;

export const EARTH_RADIUS_METERS = 6_371_008.8;

export interface Point {
  lat: number;
  lng: number;
}

/** An address and its pin, which change together. */
export const Pitch = MerchantProfile.pick({ addressText: true, lat: true, lng: true });
export type Pitch = z.output<typeof Pitch>;

export const pitchOf = ({ addressText, lat, lng }: Pitch): Pitch => ({ addressText, lat, lng });

/** In a straight line. */
export function metersBetween(from: Point, to: Point): number {
  const radians = (degrees: number) => (degrees * Math.PI) / 180;
  const haversine = (degrees: number) => Math.sin(radians(degrees) / 2) ** 2;
  const spread =
    haversine(to.lat - from.lat) +
    Math.cos(radians(from.lat)) * Math.cos(radians(to.lat)) * haversine(to.lng - from.lng);
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(Math.min(1, spread)));
}

export const isSamePitch = (one: Pitch, other: Pitch): boolean =>
  one.addressText === other.addressText && metersBetween(one, other) <= SAME_SPOT_METERS;

/** A pin chosen by its address is exactly that of one of the towns which the address may mean. */
export const isCentreOfAny = (pin: Point, towns: Point[]): boolean =>
  towns.some(town => town.lat === pin.lat && town.lng === pin.lng);

type Pickup = Pick<Order, 'pickupAddress' | 'pickupLat' | 'pickupLng'>;

/** Null for an order from before pins were kept. */
export const pickupPitchOf = ({ pickupAddress, pickupLat, pickupLng }: Pickup): Pitch | null =>
  pickupLat === null || pickupLng === null
    ? null
    : { addressText: pickupAddress, lat: pickupLat, lng: pickupLng };

export const isPickupAt = (order: Pickup, pitch: Pitch): boolean =>
  isSamePitch(pickupPitchOf(order) ?? { ...pitch, addressText: order.pickupAddress }, pitch);

/** Whether an unfinished order sends its customer somewhere other than where the merchant is. */
export const isPickupElsewhere = (
  order: Pickup & Pick<Order, 'status'>,
  merchant: Pitch,
): boolean => isUnfinished(order.status) && !isPickupAt(order, merchant);

export const RecentPitch = z.object({
  addressText: z.string(),
  lat: z.number(),
  lng: z.number(),
  leftAt: Timestamp,
});
export type RecentPitch = z.output<typeof RecentPitch>;

export const pitchRoutes = defineRoutes({
  listPitches: {
    method: 'GET',
    path: '/pitches',
    summary: "Where the caller's business stood before its present place, latest first",
    access: 'merchant',
    response: pageOf(RecentPitch),
  },
  movePickup: {
    ...orderChange,
    path: '/orders/:id/move-pickup',
    summary: "Moves an unfinished order's pickup to where its merchant is now",
    access: 'merchant',
    body: z.object({
      /** The place that the merchant saw. If the business has left it, nothing changes. */
      expectedPitch: Pitch.optional(),
    }),
  },
});

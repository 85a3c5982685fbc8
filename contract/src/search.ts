import { z } from 'zod';
import { Latitude, line, Longitude, numberInQuery, pageOf, PageQuery } from './fields.ts';
import { PublicMerchant } from './merchants.ts';
import { defineRoutes } from './route.ts';

export const RADIUS_KM = { min: 1, max: 100, initial: 10 } as const;
export const SEARCH_MAX_LENGTH = 100;

export const NearbyMerchant = PublicMerchant.extend({
  distanceMeters: z.number(),
  /** The dish that the text matched, if it matched one. */
  matchedItem: z.string().nullable(),
});
export type NearbyMerchant = z.output<typeof NearbyMerchant>;

export const Place = z.object({
  name: z.string(),
  region: z.string(),
  country: z.string(),
  countryCode: z.string(),
  lat: z.number(),
  lng: z.number(),
});
export type Place = z.output<typeof Place>;

export const searchRoutes = defineRoutes({
  searchMerchants: {
    method: 'GET',
    path: '/merchants',
    summary: 'Trading merchants within a radius in km, nearest first',
    access: 'member',
    query: PageQuery.extend({
      lat: numberInQuery(Latitude),
      lng: numberInQuery(Longitude),
      radius: numberInQuery(z.number().min(RADIUS_KM.min).max(RADIUS_KM.max)).default(
        RADIUS_KM.initial,
      ),
      q: line(0, SEARCH_MAX_LENGTH).optional(),
    }),
    response: pageOf(NearbyMerchant),
  },
  findPlaces: {
    method: 'GET',
    path: '/places',
    summary: 'Towns matching a name or an address, best first',
    access: 'member',
    query: z.object({ q: line(1, 200) }),
    response: pageOf(Place),
  },
});

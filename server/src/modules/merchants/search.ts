import { PAGE_SIZE, type NearbyMerchant, type Page, type routes } from '@vendor-wallet/contract';
import { sql } from 'kysely';
import type { z } from 'zod';
import type { Context } from '../../platform/context.ts';
import { fold } from '../places/index.ts';
import { presentToPublic } from './present.ts';
import type { MerchantRow } from './tables.ts';
import { isTrading } from './trading.ts';

type Search = z.output<typeof routes.searchMerchants.query>;
type Hit = MerchantRow & { chord: number; matchedItem: string | null };

const EARTH_RADIUS_METERS = 6_371_008.8;

// The straight line through a sphere grows with the way around it, so either one orders and bounds.
const chordOf = (meters: number) => 2 * Math.sin(meters / EARTH_RADIUS_METERS / 2);
const metersOf = (chord: number) => 2 * Math.asin(chord / 2) * EARTH_RADIUS_METERS;

const containing = (text: string) => `%${text.replace(/[\\%_]/g, '\\$&')}%`;

/** The dishes are the first lines of the search text, so the line that matches names the dish. */
const dishMatching = (text: string) =>
  sql`dishes[cardinality(string_to_array(left(search_text, strpos(search_text, ${text})), chr(10)))]`;

export async function searchMerchants(
  { db, settings }: Context,
  { lat, lng, radius, q = '', page }: Search,
): Promise<Page<NearbyMerchant>> {
  const text = fold(q);
  const skipped = Number(page ?? 0);
  const here = sql`on_unit_sphere(${lat}, ${lng})`;
  const reach = chordOf(radius * 1000);

  // The index gives rows nearest first only while distance is the sole order. So the inner query
  // keeps all that tie for last place, and the outer one settles ties by id.
  const { rows } = await sql<Hit>`
    select merchants.*, chord, ${text ? dishMatching(text) : sql`null`} as matched_item
    from (
      select * from (
        select listings.*, position <-> ${here} as chord
        from listings
        where position <@ cube_enlarge(${here}, ${reach}, 3)
          ${text ? sql`and search_text like ${containing(text)}` : sql``}
          and (select ${isTrading(settings)} from merchants where id = merchant_id)
        order by chord
        fetch first (${skipped + PAGE_SIZE + 1}) rows with ties
      ) nearest
      where chord <= ${reach}
      order by chord, merchant_id
      offset ${skipped} limit ${PAGE_SIZE + 1}
    ) page
    join merchants on id = merchant_id
    order by chord, id`.execute(db);

  return {
    items: rows.slice(0, PAGE_SIZE).map(row => ({
      ...presentToPublic(row, settings),
      distanceMeters: Math.round(metersOf(row.chord)),
      matchedItem: row.matchedItem,
    })),
    next: rows.length > PAGE_SIZE ? String(skipped + PAGE_SIZE) : null,
  };
}

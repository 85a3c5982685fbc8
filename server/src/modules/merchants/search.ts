/**
 * The planner has no statistics on positions, so it cannot tell a city from a prairie. This file
 * chooses between the two indexes itself.
 */
import {
  EARTH_RADIUS_METERS,
  PAGE_SIZE,
  type NearbyMerchant,
  type Page,
  type routes,
} from '@vendor-wallet/contract';
import { sql, type RawBuilder } from 'kysely';
import type { z } from 'zod';
import type { Context } from '../../platform/context.ts';
import { presentToPublic } from './present.ts';
import { searchable } from './searchable.ts';
import type { MerchantRow } from './tables.ts';
import { isTrading } from './trading.ts';

type Query = z.output<typeof routes.searchMerchants.query>;
type Search = ReturnType<typeof searchFor>;
type Hit = MerchantRow & { chord: number; matchedItem: string | null };

/** Text that cannot fill a page from this many listings is too rare to find by walking outwards. */
export const MAX_WALK = 1000;

// The straight line through a sphere grows with the way around it, so either one orders and bounds.
const chordOf = (meters: number) => 2 * Math.sin(meters / EARTH_RADIUS_METERS / 2);
const metersOf = (chord: number) => 2 * Math.asin(chord / 2) * EARTH_RADIUS_METERS;

/**
 * A pattern that every match fits once its spaces are gone. Common words make a rare phrase, and
 * each trigram has the index read its merchants worldwide. So of a phrase this keeps only the letters
 * where words meet: `grilled chicken tacos` gives `%gr%edch%enta%os%`.
 */
function outlineOf(text: string) {
  const loose = text.replace(/[\\%]/g, '_');
  const joints = loose.replace(/(\S\S)\S*(\S\S)/gu, '$1%$2').replaceAll(' ', '');
  return `%${text.includes(' ') ? joints : loose}%`;
}

/** The dishes are the first lines of the search text, so the line that matches names the dish. */
const dishMatching = (text: string) =>
  sql`dishes[cardinality(string_to_array(left(search_text, strpos(search_text, ${text})), chr(10)))]`;

function searchFor({ lat, lng, radius, q = '', page }: Query) {
  const text = searchable(q);
  const here = sql`on_unit_sphere(${lat}, ${lng})`;
  const reach = chordOf(radius * 1000);
  const pageNumber = Math.max(1, Number(page ?? 1));
  return {
    text,
    reach,
    pageNumber,
    skipped: (pageNumber - 1) * PAGE_SIZE,
    hasText: sql`strpos(search_text, ${text}) > 0`,
    inBox: sql`
      select listings.*, position <-> ${here} as chord from listings
      where position <@ cube_enlarge(${here}, ${reach}, 3)`,
  };
}

/** Given a limit that it cannot see, the planner picks the plan that yields its first rows soonest. */
const walkingOutwards = ({ inBox, text }: Search) => sql`
  ${inBox} order by chord
  fetch first (select ${text ? MAX_WALK : Number.MAX_SAFE_INTEGER}::bigint) rows with ties`;

/**
 * The outline is there for the text index, which the planner leaves out if the text is common.
 * The offset keeps outer conditions out, so that only the nearest matches are checked for trading.
 */
const fromWholeArea = ({ inBox, text, hasText }: Search) => sql`
  ${inBox} and ${hasText} and replace(search_text, ' ', '') like ${outlineOf(text)}
  order by chord offset 0`;

async function isTooCrowdedToWalk({ db }: Context, { inBox }: Search) {
  const { rows } = await sql`select 1 from (${inBox}) box offset ${MAX_WALK} limit 1`.execute(db);
  return rows.length > 0;
}

/** A page and one row more, from candidates that come nearest first. */
async function hitsAmong(ctx: Context, search: Search, candidates: RawBuilder<unknown>) {
  const { text, hasText, reach, skipped } = search;
  // Reading can stop early only while distance is the sole order. So the inner query keeps all that
  // tie for last place, and the outer one settles ties by id.
  const { rows } = await sql<Hit>`
    select merchants.*, chord, ${text ? dishMatching(text) : sql`null`} as matched_item
    from (
      select * from (
        select * from (${candidates}) candidates
        where chord <= ${reach} and ${hasText}
          and (select ${isTrading(ctx)} from merchants where id = merchant_id)
        order by chord
        fetch first (${skipped + PAGE_SIZE + 1}) rows with ties
      ) nearest
      order by chord, merchant_id
      offset ${skipped} limit ${PAGE_SIZE + 1}
    ) page
    join merchants on id = merchant_id
    order by chord, id`.execute(ctx.db);
  return rows;
}

export async function searchMerchants(ctx: Context, query: Query): Promise<Page<NearbyMerchant>> {
  const search = searchFor(query);
  let hits = await hitsAmong(ctx, search, walkingOutwards(search));
  if (search.text && hits.length <= PAGE_SIZE && (await isTooCrowdedToWalk(ctx, search))) {
    hits = await hitsAmong(ctx, search, fromWholeArea(search));
  }
  return {
    items: hits.slice(0, PAGE_SIZE).map(hit => ({
      ...presentToPublic(hit, ctx),
      distanceMeters: Math.round(metersOf(hit.chord)),
      matchedItem: hit.matchedItem,
    })),
    next: hits.length > PAGE_SIZE ? String(search.pageNumber + 1) : null,
  };
}

import { sql } from 'kysely';
import type { Context } from '../../platform/context.ts';
import { searchable } from './searchable.ts';

/**
 * Rewrites what search knows of these merchants, after a change to a profile or a menu. The caller
 * holds their locks, so that no older reading can overwrite a newer one.
 */
export async function relist({ db }: Context, merchantIds: string[]): Promise<void> {
  const merchants = await db
    .selectFrom('merchants')
    .select(['id', 'name', 'cuisineTags', 'lat', 'lng'])
    .select(
      sql<string[]>`array(
        select name from menu_items
        where merchant_id = merchants.id and deleted_at is null
        order by seq
      )`.as('dishes'),
    )
    .where('id', 'in', merchantIds)
    .execute();
  await db
    .insertInto('listings')
    .values(
      merchants.map(({ id, name, cuisineTags, lat, lng, dishes }) => ({
        merchantId: id,
        position: sql<string>`on_unit_sphere(${lat}, ${lng})`,
        dishes,
        searchText: searchable([...dishes, name, ...cuisineTags].join('\n')),
      })),
    )
    .onConflict(conflict =>
      conflict.column('merchantId').doUpdateSet(({ ref }) => ({
        position: ref('excluded.position'),
        dishes: ref('excluded.dishes'),
        searchText: ref('excluded.searchText'),
      })),
    )
    .execute();
}

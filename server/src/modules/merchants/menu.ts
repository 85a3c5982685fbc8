import {
  MAX_MENU_ITEMS,
  priceRange,
  rangeFault,
  type MenuItem,
  type MenuItemDraft,
  type routes,
} from '@vendor-wallet/contract';
import type { z } from 'zod';
import { hint } from '../../platform/bus.ts';
import { transact, type Context, type Tx } from '../../platform/context.ts';
import type { Member } from '../../platform/http/actor.ts';
import { found, invalidField, Refusal } from '../../platform/refusal.ts';
import { relist } from './listings.ts';
import { lockOwnMerchant } from './lookup.ts';
import { dropUnusedPhotos } from './photo-store.ts';
import { presentItem } from './present.ts';
import type { MenuItemRow } from './tables.ts';

type NewItem = z.output<typeof routes.addMenuItem.body>;
export type ItemAddress = z.output<typeof routes.updateMenuItem.params>;
type ItemChanges = Partial<MenuItemDraft & Pick<MenuItemRow, 'photoId' | 'deletedAt'>>;

export async function readMenu(ctx: Context, merchantId: string): Promise<MenuItem[]> {
  const rows = await ctx.db
    .selectFrom('menuItems')
    .selectAll()
    .where('merchantId', '=', merchantId)
    .where('deletedAt', 'is', null)
    .orderBy('seq')
    .execute();
  return rows.map(presentItem);
}

function checkPrice({ settings: { currency } }: Context, priceMinor: number | undefined): void {
  const fault = priceMinor !== undefined && rangeFault(priceMinor, priceRange(currency), currency);
  if (fault) {
    throw invalidField('priceMinor', fault);
  }
}

const editMenu = (
  ctx: Context,
  owner: Member,
  merchantId: string,
  edit: (tx: Tx) => Promise<MenuItemRow | undefined>,
) =>
  transact(ctx, async tx => {
    await lockOwnMerchant(tx, owner, merchantId);
    const item = found(await edit(tx), 'menu item');
    await relist(tx, [merchantId]);
    hint(tx, owner.userId, 'stall');
    return presentItem(item);
  });

export async function addMenuItem(ctx: Context, owner: Member, merchantId: string, item: NewItem) {
  checkPrice(ctx, item.priceMinor);
  return editMenu(ctx, owner, merchantId, async tx => {
    const others = (await readMenu(tx, merchantId)).filter(({ id }) => id !== item.id);
    if (others.length >= MAX_MENU_ITEMS) {
      throw new Refusal('limit_reached', `A menu holds at most ${MAX_MENU_ITEMS} items.`);
    }
    return tx.db
      .insertInto('menuItems')
      .values({ ...item, merchantId })
      .onConflict(conflict =>
        conflict
          .column('id')
          .doUpdateSet(item)
          .where('menuItems.merchantId', '=', merchantId)
          .where('menuItems.deletedAt', 'is', null),
      )
      .returningAll()
      .executeTakeFirst();
  });
}

export async function changeMenuItem(
  ctx: Context,
  owner: Member,
  { id, itemId }: ItemAddress,
  changes: ItemChanges,
) {
  checkPrice(ctx, changes.priceMinor);
  return editMenu(ctx, owner, id, tx =>
    tx.db
      .updateTable('menuItems')
      .set({ deletedAt: null, ...changes })
      .where(eb => eb.and({ id: itemId, merchantId: id }))
      .where('deletedAt', 'is', null)
      .returningAll()
      .executeTakeFirst(),
  );
}

/** The row stays, for past orders to point at. */
export const deleteMenuItem = (ctx: Context, owner: Member, item: ItemAddress): Promise<void> =>
  transact(ctx, async tx => {
    await changeMenuItem(tx, owner, item, { deletedAt: tx.clock.now(), photoId: null });
    await dropUnusedPhotos(tx, item.id);
  });

export async function markSoldOut(tx: Tx, merchantId: string, itemIds: string[]): Promise<void> {
  await tx.db
    .updateTable('menuItems')
    .set({ available: false })
    .where('merchantId', '=', merchantId)
    .where('id', 'in', itemIds)
    .execute();
}

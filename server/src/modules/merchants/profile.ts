import type { MerchantWithMenu, routes, TradingChanges } from '@vendor-wallet/contract';
import type { z } from 'zod';
import { hint } from '../../platform/bus.ts';
import type { Context, Tx } from '../../platform/context.ts';
import { sha256 } from '../../platform/crypto.ts';
import type { Member } from '../../platform/http/actor.ts';
import { found, Refusal } from '../../platform/refusal.ts';
import { isInTouch } from '../live/index.ts';
import { timeZoneAt } from '../places/index.ts';
import { relist } from './listings.ts';
import { findMerchant, lockOwnMerchant } from './lookup.ts';
import { readMenu } from './menu.ts';
import { switchAfter } from './open-switch.ts';
import { rememberPitch } from './pitches.ts';
import { presentToOwner, presentToPublic } from './present.ts';
import type { MerchantRow } from './tables.ts';

export type NewMerchant = z.output<typeof routes.createMerchant.body>;
type MerchantChanges = Partial<NewMerchant & TradingChanges & { photoId: string | null }>;

const SEARCHED_FIELDS = ['name', 'cuisineTags', 'lat', 'lng'] as const;

export async function createMerchant(
  tx: Tx,
  owner: Member,
  profile: NewMerchant,
): Promise<MerchantRow> {
  const merchant = await tx.db
    .insertInto('merchants')
    .values({
      ...profile,
      userId: owner.userId,
      walletId: owner.walletId,
      timeZone: timeZoneAt(profile),
      createdAt: tx.clock.now(),
    })
    .onConflict(conflict => conflict.doNothing())
    .returningAll()
    .executeTakeFirst();
  if (!merchant) {
    throw new Refusal('invalid_state', 'This account already has a business.');
  }
  await relist(tx, [merchant.id]);
  return merchant;
}

export async function updateMerchant(
  tx: Tx,
  owner: Member,
  id: string,
  { isOpen, openUntil, pausedUntil, ...changes }: MerchantChanges,
): Promise<MerchantRow> {
  const merchant = await lockOwnMerchant(tx, owner, id);
  hint(tx, owner.userId, 'stall');
  const updated = await tx.db
    .updateTable('merchants')
    .set({
      ...changes,
      ...switchAfter(merchant, { isOpen, openUntil, pausedUntil }, tx.clock.now()),
      version: merchant.version + 1,
      timeZone: timeZoneAt({ ...merchant, ...changes }),
    })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
  if (SEARCHED_FIELDS.some(field => field in changes)) {
    await relist(tx, [id]);
  }
  await rememberPitch(tx, merchant, updated);
  return updated;
}

export async function readMerchantPage(
  ctx: Context,
  viewer: Member,
  id: string,
): Promise<MerchantWithMenu & { digest: string }> {
  const merchant = found(await findMerchant(ctx, { id }), 'vendor');
  const isOwner = merchant.userId === viewer.userId;
  const shown = (isOwner ? presentToOwner : presentToPublic)(merchant, ctx);
  // Whether someone's phone is on is nobody's business while they take no orders.
  const outOfTouch = !isOwner && shown.acceptingOrders && !(await isInTouch(ctx, merchant));
  const page = { ...shown, outOfTouch, menu: await readMenu(ctx, id) };
  return { ...page, digest: sha256(JSON.stringify(page)).toString('base64url') };
}

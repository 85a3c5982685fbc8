import { hint } from '../../platform/bus.ts';
import { transact, type Context, type Tx } from '../../platform/context.ts';
import { found } from '../../platform/refusal.ts';
import { lockWallet } from '../ledger/index.ts';
import { findMerchantEvenIfDeleted } from '../merchants/index.ts';

export async function payoutsHeld(ctx: Context, merchantId: string): Promise<boolean> {
  const holds = ctx.db.selectFrom('payoutHolds').selectAll().where('merchantId', '=', merchantId);
  return Boolean(await holds.executeTakeFirst());
}

/** Under the wallet's lock, so that no payout slips out after a hold has been confirmed. */
const changeHold = (ctx: Context, id: string, change: (tx: Tx) => Promise<unknown[]>) =>
  transact(ctx, async tx => {
    const { userId, walletId } = found(await findMerchantEvenIfDeleted(tx, { id }), 'merchant');
    await lockWallet(tx, walletId);
    hint(tx, userId, 'stall');
    return (await change(tx)).length > 0;
  });

/** Stops the merchant's own payout requests. Gives false if they were held already. */
export const holdPayouts = (
  ctx: Context,
  merchantId: string,
  externalRef: string,
): Promise<boolean> =>
  changeHold(ctx, merchantId, ({ db }) =>
    db
      .insertInto('payoutHolds')
      .values({ merchantId, externalRef })
      .onConflict(conflict => conflict.doNothing())
      .returningAll()
      .execute(),
  );

/** Gives false if there was no hold. */
export const releasePayouts = (ctx: Context, merchantId: string): Promise<boolean> =>
  changeHold(ctx, merchantId, ({ db }) =>
    db.deleteFrom('payoutHolds').where('merchantId', '=', merchantId).returningAll().execute(),
  );

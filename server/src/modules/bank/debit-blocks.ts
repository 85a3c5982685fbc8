/** After a debit has come back unpaid, a merchant gets no more until the operator allows them. */
import { debitsBlockedWords } from '@vendor-wallet/contract';
import { hint } from '../../platform/bus.ts';
import { transact, type Context, type Tx } from '../../platform/context.ts';
import { found, Refusal } from '../../platform/refusal.ts';
import { lockMerchant } from '../merchants/index.ts';
import { endMandates } from './mandates.ts';

export async function debitsBlocked(ctx: Context, merchantId: string): Promise<boolean> {
  const blocks = ctx.db.selectFrom('debitBlocks').selectAll().where('merchantId', '=', merchantId);
  return Boolean(await blocks.executeTakeFirst());
}

export async function refuseIfDebitsBlocked(ctx: Context, merchantId: string): Promise<void> {
  if (await debitsBlocked(ctx, merchantId)) {
    throw new Refusal('invalid_state', debitsBlockedWords(ctx.settings.supportEmail));
  }
}

/** Automatic debit ends too, even from an account that was linked after the one that bounced. */
export async function blockDebits(tx: Tx, merchantId: string, externalRef: string): Promise<void> {
  await tx.db
    .insertInto('debitBlocks')
    .values({ merchantId, externalRef })
    .onConflict(conflict => conflict.doNothing())
    .execute();
  await endMandates(tx, merchantId, 'automatic');
}

/** Gives false if there was none. */
export async function removeDebitBlock({ db }: Tx, merchantId: string): Promise<boolean> {
  const block = db.deleteFrom('debitBlocks').where('merchantId', '=', merchantId);
  return (await block.executeTakeFirst()).numDeletedRows > 0;
}

/** Gives false if they were allowed already. */
export const allowDebits = (ctx: Context, merchantId: string): Promise<boolean> =>
  transact(ctx, async tx => {
    const { userId } = found(await lockMerchant(tx, { id: merchantId }), 'merchant');
    hint(tx, userId, 'stall');
    return removeDebitBlock(tx, merchantId);
  });

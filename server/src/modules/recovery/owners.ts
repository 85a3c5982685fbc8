import type { Context } from '../../platform/context.ts';
import { anyOf } from '../../platform/database/index.ts';
import { Refusal } from '../../platform/refusal.ts';
import type { FiledTransfer } from '../bank/index.ts';

/** The CSV of release 0.1.0 names no wallet, so its rows go by the business and its account. */
async function walletOfBusiness({ db }: Context, { id, business, maskedReference }: FiledTransfer) {
  const namesakes = await db
    .selectFrom('merchants')
    .leftJoin('payoutAccounts', 'merchantId', 'merchants.id')
    .select(['walletId', 'maskedReference'])
    .where('name', '=', business ?? null)
    .execute();
  const [fitting, another] = namesakes.filter(
    merchant => !merchant.maskedReference || merchant.maskedReference === maskedReference,
  );
  if (!fitting || another) {
    throw new Refusal(
      'invalid_request',
      `The file does not say whose transfer ${id} is. Add a column "wallet" to it, with the wallet's id as "user <person>" shows it. For someone who joined after the backup, repeat the row's own id there.`,
    );
  }
  return fitting.walletId;
}

/** Parts transfers into those whose wallet this database has, and the rest. */
export async function findOwners<T extends FiledTransfer>(ctx: Context, transfers: T[]) {
  const named = [];
  for (const transfer of transfers) {
    named.push({
      ...transfer,
      walletId: transfer.walletId ?? (await walletOfBusiness(ctx, transfer)),
    });
  }
  const wallets = await ctx.db
    .selectFrom('wallets')
    .select('id')
    .where('id', '=', anyOf(named.map(({ walletId }) => walletId)))
    .execute();
  const known = new Set(wallets.map(({ id }) => id));
  return {
    owned: named.filter(({ walletId }) => known.has(walletId)),
    ownerless: named.filter(({ walletId }) => !known.has(walletId)),
  };
}

import { randomUUID } from 'node:crypto';
import { transact, type Context, type Tx } from '../../platform/context.ts';
import { found, Refusal } from '../../platform/refusal.ts';
import { legsOf, post } from '../ledger/index.ts';
import { lockMerchant } from '../merchants/index.ts';
import { linkedAccounts } from './bank/accounts.ts';
import { findBankTransfer, recordBankTransfers } from './bank/transfers.ts';
import { payLate } from './credit.ts';
import { totalMinorOf, unpaidFees } from './debts.ts';
import { updateStandings } from './standing.ts';
import type { Payer } from './tables.ts';

interface DebitRequest {
  payer: Payer;
  amountMinor: number;
  idempotencyKey?: string;
}

/** Credits locked merchants' wallets from their payout accounts. Gives each merchant's debit id. */
export async function debitAccounts(
  tx: Tx,
  requests: DebitRequest[],
): Promise<Map<string, string>> {
  const debitIds = new Map<string, string>();
  if (requests.length === 0) {
    return debitIds;
  }
  const accounts = await linkedAccounts(
    tx,
    requests.map(({ payer }) => payer.id),
  );
  const debits = requests.map(({ payer, ...request }) => {
    const account = found(
      accounts.find(({ merchantId }) => merchantId === payer.id),
      'payout account',
    );
    const id = randomUUID();
    debitIds.set(payer.id, id);
    return {
      ...request,
      id,
      kind: 'debit' as const,
      walletId: payer.walletId,
      accountId: account.id,
      sealedAccount: account.sealed,
      createdAt: tx.clock.now(),
    };
  });
  await recordBankTransfers(tx, debits);
  await post(
    tx,
    debits.map(({ id, walletId, amountMinor }) => ({
      name: `debit:${id}`,
      type: 'topup',
      legs: legsOf(amountMinor, { from: { account: 'bank' }, to: { walletId } }),
      externalRef: `debit:${id}`,
      memo: 'From your payout account',
    })),
  );
  return debitIds;
}

export async function debitsBlocked(ctx: Context, merchantId: string): Promise<boolean> {
  const blocks = ctx.db.selectFrom('debitBlocks').selectAll().where('merchantId', '=', merchantId);
  return Boolean(await blocks.executeTakeFirst());
}

export async function refuseIfDebitsBlocked(ctx: Context, merchantId: string): Promise<void> {
  if (await debitsBlocked(ctx, merchantId)) {
    throw new Refusal('invalid_state', 'Your bank returned a debit, so pay fees by card for now.');
  }
}

/** Debits the payout account for exactly what is owed. The merchant's lock makes repeats take turns. */
export const payOwedByDebit = (
  ctx: Context,
  walletId: string,
  idempotencyKey: string,
): Promise<void> =>
  transact(ctx, async tx => {
    const payer = await lockMerchant(tx, { walletId });
    if (await findBankTransfer(tx, { kind: 'debit', walletId, idempotencyKey })) {
      return;
    }
    if (!payer?.payoutAccountId) {
      throw new Refusal('payout_account_required', 'Link a payout account first, or pay by card.');
    }
    const unpaid = await unpaidFees(tx, payer.id);
    if (unpaid.length === 0) {
      throw new Refusal('invalid_state', 'You owe no fees, so nothing was debited.');
    }
    await refuseIfDebitsBlocked(tx, payer.id);
    const debitIds = await debitAccounts(tx, [
      { payer, amountMinor: totalMinorOf(unpaid), idempotencyKey },
    ]);
    await payLate(tx, payer, unpaid, debitIds.get(payer.id));
    await updateStandings(tx, [{ ...payer, unpaid: [] }]);
  });

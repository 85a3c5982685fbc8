import { randomUUID } from 'node:crypto';
import { transact, type Context, type Tx } from '../../platform/context.ts';
import { found, Refusal } from '../../platform/refusal.ts';
import {
  findBankTransfer,
  linkedAccounts,
  recordBankTransfers,
  refuseIfDebitsBlocked,
} from '../bank/index.ts';
import { refuseIfWithdrawn } from '../keys/index.ts';
import { legsOf, lockWallet, post } from '../ledger/index.ts';
import { lockMerchant } from '../merchants/index.ts';
import { payLate } from './credit.ts';
import { totalMinorOf, unpaidFees } from './debts.ts';
import { updateStandings } from './standing.ts';
import type { BilledMerchant } from './tables.ts';

interface DebitRequest {
  merchant: BilledMerchant;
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
    requests.map(({ merchant }) => merchant.id),
  );
  const debits = requests.map(({ merchant, ...request }) => {
    const account = found(
      accounts.find(({ merchantId }) => merchantId === merchant.id),
      'payout account',
    );
    const id = randomUUID();
    debitIds.set(merchant.id, id);
    return {
      ...request,
      id,
      kind: 'debit' as const,
      walletId: merchant.walletId,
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
      reason: { code: 'debit' },
      legs: legsOf(amountMinor, { from: { account: 'bank' }, to: { walletId } }),
      externalRef: `debit:${id}`,
    })),
  );
  return debitIds;
}

/** Debits the payout account for exactly what is owed. The merchant's lock makes repeats take turns. */
export const payOwedByDebit = (
  ctx: Context,
  walletId: string,
  idempotencyKey: string,
): Promise<void> =>
  transact(ctx, async tx => {
    const merchant = await lockMerchant(tx, { walletId });
    await lockWallet(tx, walletId);
    if (await findBankTransfer(tx, { kind: 'debit', walletId, idempotencyKey })) {
      return;
    }
    await refuseIfWithdrawn(tx, { walletId, path: '/fees/pay', key: idempotencyKey });
    if (!merchant?.payoutAccountId) {
      throw new Refusal('payout_account_required', 'Link a payout account first, or pay by card.');
    }
    const unpaid = await unpaidFees(tx, merchant.id);
    if (unpaid.length === 0) {
      throw new Refusal('invalid_state', 'You owe no fees, so nothing was debited.');
    }
    await refuseIfDebitsBlocked(tx, merchant.id);
    const debitIds = await debitAccounts(tx, [
      { merchant, amountMinor: totalMinorOf(unpaid), idempotencyKey },
    ]);
    await payLate(tx, merchant, unpaid, debitIds.get(merchant.id));
    await updateStandings(tx, [{ ...merchant, unpaid: [] }]);
  });

import { randomUUID } from 'node:crypto';
import { formatMoney, totalMinorOf } from '@vendor-wallet/contract';
import { transact, type Context, type Tx } from '../../platform/context.ts';
import { Refusal } from '../../platform/refusal.ts';
import {
  agreeToOneDebit,
  automaticSourcesOf,
  findBankTransfer,
  recordBankTransfers,
  type DebitSource,
} from '../bank/index.ts';
import { refuseIfWithdrawn } from '../keys/index.ts';
import { legsOf, lockWallet, post } from '../ledger/index.ts';
import { lockMerchant } from '../merchants/index.ts';
import { payLate } from './credit.ts';
import { unpaidFees } from './debts.ts';
import { updateStandings } from './standing.ts';
import type { BilledMerchant } from './tables.ts';

interface Debit extends DebitSource {
  id: string;
  walletId: string;
  amountMinor: number;
  idempotencyKey?: string;
}

/** Credits locked merchants' wallets from their payout accounts. */
async function makeDebits(tx: Tx, debits: Debit[]) {
  const createdAt = tx.clock.now();
  await recordBankTransfers(
    tx,
    debits.map(debit => ({ ...debit, kind: 'debit', createdAt })),
  );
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
}

/** Debits those of some locked merchants who have an automatic mandate. Gives each one's debit id. */
export async function debitAccounts(
  tx: Tx,
  requests: { merchant: BilledMerchant; amountMinor: number }[],
): Promise<Map<string, string>> {
  const debitIds = new Map<string, string>();
  if (requests.length === 0) {
    return debitIds;
  }
  const sources = await automaticSourcesOf(
    tx,
    requests.map(({ merchant }) => merchant.id),
  );
  const debits = requests.flatMap(({ merchant, amountMinor }) => {
    const source = sources.get(merchant.id);
    if (!source) {
      return [];
    }
    const id = randomUUID();
    debitIds.set(merchant.id, id);
    return { ...source, id, walletId: merchant.walletId, amountMinor };
  });
  await makeDebits(tx, debits);
  return debitIds;
}

/** Debits the payout account for exactly what is owed. The merchant's lock makes repeats take turns. */
export const payOwedByDebit = (
  ctx: Context,
  walletId: string,
  idempotencyKey: string,
  {
    expectedAccountId,
    expectedAmountMinor,
  }: { expectedAccountId?: string; expectedAmountMinor?: number } = {},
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
    const amountMinor = totalMinorOf(unpaid);
    if (amountMinor !== (expectedAmountMinor ?? amountMinor)) {
      throw new Refusal(
        'invalid_state',
        `What you owe has changed to ${formatMoney(amountMinor, tx.settings.currency)}, so nothing was debited.`,
      );
    }
    const source = await agreeToOneDebit(tx, merchant, amountMinor, expectedAccountId);
    const id = randomUUID();
    await makeDebits(tx, [{ ...source, id, walletId, amountMinor, idempotencyKey }]);
    await payLate(tx, merchant, unpaid, id);
    await updateStandings(tx, [{ ...merchant, unpaid: [] }]);
  });

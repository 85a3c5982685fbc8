import type { Tx } from '../../../platform/context.ts';
import { found, Refusal } from '../../../platform/refusal.ts';
import { returnDebit } from '../../fees/index.ts';
import { readWallet } from '../../ledger/index.ts';
import { returnPayout } from '../../payouts/index.ts';
import { money, needed, type Change } from '../changes/plan.ts';
import { parseId } from '../input.ts';

async function findTransfer(tx: Tx, typedId: string) {
  const row = tx.db
    .selectFrom('bankTransfers')
    .selectAll()
    .where('id', '=', parseId('transfer', typedId));
  const transfer = found(await row.executeTakeFirst(), 'payout or debit');
  const { id, kind, walletId } = transfer;
  const { userId } = await readWallet(tx, walletId);
  return {
    ...transfer,
    plan: { subject: `${kind} ${id}`, about: { userId }, walletIds: [walletId] },
  };
}

/** Debits of a bounced account that have not been exported would only bounce too. Gives their sum. */
async function withdrawDebits(tx: Tx, accountId: string | null, externalRef: string) {
  const waiting = await tx.db
    .selectFrom('bankTransfers')
    .select(['id', 'amountMinor'])
    .where(eb => eb.and({ kind: 'debit', accountId }))
    .where('sealedAccount', 'is not', null)
    .orderBy('seq')
    .execute();
  for (const { id } of waiting) {
    await returnDebit(tx, id, externalRef);
  }
  return waiting.reduce((sum, { amountMinor }) => sum + amountMinor, 0);
}

export const returned: Change = async (tx, { subject }) => {
  const { plan, id, kind, accountId, amountMinor } = await findTransfer(tx, subject);
  return {
    ...plan,
    async apply(externalRef) {
      const record = kind === 'debit' ? returnDebit : returnPayout;
      needed(await record(tx, id, externalRef), 'This return is on record already.');
      const withdrawnMinor =
        kind === 'debit' ? await withdrawDebits(tx, accountId, externalRef) : 0;
      const withdrawal =
        withdrawnMinor > 0
          ? ` Withdraw its debits of ${money(tx, withdrawnMinor)} that await export.`
          : '';
      return `Record that the bank returned a ${kind} of ${money(tx, amountMinor)}, and unlink its account.${withdrawal}`;
    },
  };
};

export const cancelPayout: Change = async (tx, { subject }) => {
  const { plan, id, kind, settledAt, amountMinor } = await findTransfer(tx, subject);
  if (kind !== 'payout' || settledAt) {
    throw new Refusal('invalid_state', 'Only a payout that awaits export can be cancelled.');
  }
  return {
    ...plan,
    async apply(externalRef) {
      needed(
        await returnPayout(tx, id, externalRef, 'cancelled'),
        'This payout is back in its wallet already.',
      );
      return `Cancel a payout of ${money(tx, amountMinor)}, which goes back to its wallet.`;
    },
  };
};

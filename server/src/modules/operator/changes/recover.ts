import { totalMinorOf } from '@vendor-wallet/contract';
import type { Context } from '../../../platform/context.ts';
import { anyOf } from '../../../platform/database/index.ts';
import { bankReferenceOf, readBankFile, type BankFile } from '../../bank/index.ts';
import { recover, type Recovered } from '../../recovery/index.ts';
import type { Input } from '../input.ts';
import type { Progress } from '../progress.ts';
import { perform } from './perform.ts';
import { money, nothingToDoUnless, shortfall, type Change, type Details } from './plan.ts';

const MAX_SHORTFALLS_SHOWN = 50;

function describe(ctx: Context, recovered: Recovered): string {
  const { batchIds, payouts, debits, settledCount, returnedCount, ownerless } = recovered;
  const { foreignBatchIds, unfinishedOrders } = recovered;
  const totalOf = (transfers: { amountMinor: number }[]) => money(ctx, totalMinorOf(transfers));
  const bookedCount = payouts.length + debits.length;
  const shortfallMinor = payouts.reduce((sum, payout) => sum + payout.shortfallMinor, 0);
  return [
    batchIds.length > 0 && `Record that the bank has batch ${batchIds.join(', ')}.`,
    bookedCount > 0 &&
      `Book payouts of ${totalOf(payouts)} and debits of ${totalOf(debits)} (transfers: ${bookedCount}).${shortfall(ctx, shortfallMinor)}`,
    unfinishedOrders.length > 0 &&
      `That may include orders which are unfinished here (${unfinishedOrders.length}). Collect them before this, or else each gets a case.`,
    settledCount > 0 && `Waiting transfers that were sent: ${settledCount}.`,
    returnedCount > 0 && `Transfers that came back: ${returnedCount}.`,
    ownerless.length > 0 &&
      `Book to losses payouts of ${totalOf(ownerless.filter(({ kind }) => kind === 'payout'))} and debits of ${totalOf(ownerless.filter(({ kind }) => kind === 'debit'))}, of people who joined after the backup (transfers: ${ownerless.length}).`,
    foreignBatchIds.length > 0 &&
      `Nobody in batch ${foreignBatchIds.join(', ')} is known here, so check that it is this market’s.`,
    recovered.caseCount > 0 && `New cases: ${recovered.caseCount}.`,
    recovered.wasPaused && 'Let money go to banks and cards again.',
  ]
    .filter(Boolean)
    .join(' ');
}

async function listShortfalls({ db }: Context, { shortfalls }: Recovered) {
  const largest = shortfalls
    .toSorted((a, b) => b.shortfallMinor - a.shortfallMinor)
    .slice(0, MAX_SHORTFALLS_SHOWN);
  const owners = await db
    .selectFrom('wallets')
    .innerJoin('users', 'users.id', 'userId')
    .select(['wallets.id', 'email'])
    .where('wallets.id', '=', anyOf(largest.map(({ walletId }) => walletId)))
    .execute();
  return largest.map(payout => ({
    reference: bankReferenceOf(payout),
    email: owners.find(({ id }) => id === payout.walletId)?.email ?? null,
    payoutMinor: payout.amountMinor,
    shortfallMinor: payout.shortfallMinor,
  }));
}

const recoverFrom =
  (files: BankFile[]): Change =>
  async (tx, { returned = '', incomplete = false }) => {
    const details: Details = {};
    return {
      subject: 'restore',
      about: {},
      details,
      async apply(externalRef) {
        const recovered = await recover(tx, {
          files,
          returned: returned.split(/[,;\n]/).filter(reference => reference.trim()),
          isIncomplete: incomplete,
          externalRef,
        });
        const summary = describe(tx, recovered);
        nothingToDoUnless(
          summary,
          files.length > 0 ? 'These files are booked already.' : 'Nothing is paused.',
        );
        details.shortfalls = await listShortfalls(tx, recovered);
        details.unfinishedOrders = recovered.unfinishedOrders;
        return files.length > 0
          ? summary
          : `Record that no bank file was written since the backup. ${summary}`;
      },
    };
  };

/** The files are read before anything is locked. */
export async function recoverCommand(ctx: Context, input: Input, progress: Progress) {
  const files = [];
  for (const path of input.files ?? []) {
    progress(`Reading ${path}`);
    files.push(await readBankFile(ctx, path));
  }
  progress('Booking');
  return perform(ctx, 'recover', recoverFrom(files), input);
}

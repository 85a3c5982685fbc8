import { sql, type RawBuilder, type Selectable } from 'kysely';
import type { Context, Tx } from '../../../platform/context.ts';
import type { Tables } from '../../../platform/database/index.ts';
import { lockWallet, type WalletRow } from '../../ledger/index.ts';
import { lockMerchant } from '../../merchants/index.ts';
import type { StartedTopUp } from '../tables.ts';

/** The migration that makes `card_reversals` says what each one counts. */
type Totals = Omit<Selectable<Tables['cardReversals']>, 'topUpId' | 'seq' | 'walletId'>;

/** All that has gone back to a top-up's card, read under its wallet's lock. */
export interface LockedTotals extends Totals {
  topUp: StartedTopUp;
  wallet: WalletRow;
  /** Our own refunds of the balance, from the moment that they leave the wallet. */
  refundedMinor: number;
  /** The part of those that the gateway has confirmed. */
  confirmedMinor: number;
  /** A second charge on its intent, which was not credited, and so goes back first. */
  strandedMinor: number;
}

const NONE: Totals = {
  reportedMinor: 0,
  recordedMinor: 0,
  bookedMinor: 0,
  wonMinor: 0,
  lostMinor: 0,
  owedMinor: 0,
};

export async function readTotals({ db }: Context, topUpId: string): Promise<Totals> {
  const stored = db.selectFrom('cardReversals').selectAll().where('topUpId', '=', topUpId);
  return (await stored.executeTakeFirst()) ?? NONE;
}

/** What the provider has reported, beyond the refunds that we know of ourselves. */
export const takenByOthers = (totals: LockedTotals): number =>
  totals.reportedMinor - totals.refundedMinor - totals.strandedMinor;

const sumWhere = (condition: RawBuilder<unknown>) =>
  sql<number>`coalesce(sum(amount_minor) filter (where ${condition}), 0)`;

/** Takes a locked top-up. */
export async function lockTotals(tx: Tx, topUp: StartedTopUp): Promise<LockedTotals> {
  await lockMerchant(tx, { walletId: topUp.walletId });
  const wallet = await lockWallet(tx, topUp.walletId);
  const refunds = await tx.db
    .selectFrom('cardRefunds')
    .select([
      sumWhere(sql`request_id is not null`).as('refundedMinor'),
      sumWhere(sql`request_id is not null and status = 'sent'`).as('confirmedMinor'),
      sumWhere(sql`request_id is null`).as('strandedMinor'),
    ])
    .where('topUpId', '=', topUp.id)
    .where('status', '<>', 'refused')
    .executeTakeFirstOrThrow();
  return { ...(await readTotals(tx, topUp.id)), ...refunds, topUp, wallet };
}

export async function storeTotals(tx: Tx, topUp: StartedTopUp, totals: Partial<Totals>) {
  const { id: topUpId, walletId } = topUp;
  // Not one upsert, because PostgreSQL would check the row that it does not insert, too.
  await tx.db
    .insertInto('cardReversals')
    .values({ topUpId, walletId })
    .onConflict(conflict => conflict.doNothing())
    .execute();
  await tx.db.updateTable('cardReversals').set(totals).where('topUpId', '=', topUpId).execute();
}

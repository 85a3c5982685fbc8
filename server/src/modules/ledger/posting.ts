/** The only code that writes money. */
import type { EntryType } from '@vendor-wallet/contract';
import { sql, type RawBuilder } from 'kysely';
import type { Context, Tx } from '../../platform/context.ts';
import { preparedFor, tableOf, violates } from '../../platform/database/index.ts';
import { Refusal } from '../../platform/refusal.ts';
import type { Reason } from './reasons.ts';
import type { PlatformAccount } from './tables.ts';

export type Side =
  { walletId: string; account?: never } | { account: PlatformAccount; walletId?: never };

export type Leg = Side & { amountMinor: number };

export interface Transfer {
  /** Names the occasion, such as `topup:<id>`. The database takes each name once. */
  name: string;
  type: EntryType;
  reason: Reason;
  /** They sum to zero. Each becomes an entry, unless it is zero itself. */
  legs: Leg[];
  orderId?: string;
  externalRef?: string;
}

/** A transfer that is posted only if the record with this id is inserted. */
export type Payment = Transfer & { recordId: string };

/** The two legs that move an amount from one side to the other. */
export const legsOf = (amountMinor: number, { from, to }: { from: Side; to: Side }): Leg[] => [
  { ...from, amountMinor: -amountMinor },
  { ...to, amountMinor },
];

const ENTRY_COLUMNS = `transfer text, leg smallint, wallet_id uuid, account platform_account,
  type entry_type, amount_minor bigint, reason jsonb, order_id uuid, external_ref text,
  record_id uuid`;

const entriesOf = (transfer: Transfer & Partial<Payment>) =>
  transfer.legs
    .filter(({ amountMinor }) => amountMinor !== 0)
    .map(({ walletId, account, amountMinor }, leg) => ({
      transfer: transfer.name,
      leg,
      wallet_id: walletId,
      account,
      type: transfer.type,
      amount_minor: amountMinor,
      reason: transfer.reason,
      order_id: transfer.orderId,
      external_ref: transfer.externalRef,
      record_id: transfer.recordId,
    }));

/** One statement, so that balances and entries change together or not at all. */
async function write<Row>(ctx: Context, transfers: Transfer[], insertRecords?: RawBuilder<Row>) {
  const entries = transfers.flatMap(entriesOf);
  const now = ctx.clock.now();
  const statement = sql<Row>`
    with
    -- 1. Insert the caller's records, if it has any.
    inserted_records as (${insertRecords ?? sql`select`}),

    -- 2. Leave out the entries of any record that was not inserted.
    new_entries as (
      select * from ${tableOf(entries, ENTRY_COLUMNS)} given_entries
      ${insertRecords ? sql`where record_id in (select id from inserted_records)` : sql``}
    ),

    -- 3. Add up each wallet's entries, and lock the wallets. Locking in the order of their ids
    --    keeps two postings from each waiting for the other.
    balance_changes as (
      select wallet_id, change_minor
      from (
        select wallet_id, sum(amount_minor) as change_minor from new_entries
        where wallet_id is not null group by wallet_id order by wallet_id
      ) sums_by_wallet,
      lateral (select from wallets where id = wallet_id for no key update) locked_wallet
    ),

    -- 4. Change their balances. The table's checks refuse an overdraft and a closed wallet.
    updated_wallets as (
      update wallets set balance_minor = balance_minor + change_minor, updated_at = ${now}
      from balance_changes where id = wallet_id
      returning wallet_id, balance_minor - change_minor as balance_before_minor
    ),

    -- 5. Append the entries in the order given, each with its wallet's running balance.
    appended_entries as (
      insert into ledger_entries (transfer, leg, id, wallet_id, account, type, amount_minor,
        reason, order_id, external_ref, created_at, balance_after_minor)
      select transfer, leg, gen_random_uuid(), wallet_id, account, type, amount_minor,
        reason, order_id, external_ref, ${now},
        balance_before_minor + sum(amount_minor) over (partition by wallet_id order by ordinality)
      from new_entries left join updated_wallets using (wallet_id)
      order by ordinality
    )

    select * from inserted_records ${preparedFor(entries)}`;
  try {
    return (await statement.execute(ctx.db)).rows;
  } catch (error) {
    if (violates(error, 'wallet_not_overdrawn')) {
      throw new Refusal('insufficient_balance');
    }
    if (violates(error, 'wallet_takes_no_money_once_closed')) {
      throw new Refusal('invalid_state', 'That account was deleted, and takes no more money.');
    }
    throw error;
  }
}

/** Posts transfers, in order, as part of the caller's transaction. */
export async function post(tx: Tx, transfers: Transfer[]): Promise<void> {
  if (transfers.length > 0) {
    await write(tx, transfers);
    tx.postedTransfers?.push(...transfers.map(({ name }) => name));
  }
}

/**
 * Inserts records and posts the payments for them, with one round trip and one commit. Gives the
 * rows that `insert` returns.
 */
export const insertAndPay = <Row extends { id: string }>(
  ctx: Context,
  insert: RawBuilder<Row>,
  payments: Payment[],
) => write(ctx, payments, insert);

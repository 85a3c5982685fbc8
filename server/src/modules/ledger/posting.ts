/** The only code that writes money. */
import { randomUUID } from 'node:crypto';
import type { EntryType } from '@vendor-wallet/contract';
import { sql, type RawBuilder } from 'kysely';
import type { Context, Tx } from '../../platform/context.ts';
import { PREPARED, violates } from '../../platform/database/index.ts';
import { Refusal } from '../../platform/refusal.ts';
import type { PlatformAccount } from './tables.ts';
import { lockWallets } from './wallets.ts';

type Side = { walletId: string; account?: never } | { account: PlatformAccount; walletId?: never };

export type Leg = Side & { amountMinor: number };

export interface Transfer {
  /** Names the occasion, such as `order:<id>:settle`. The database takes each name once. */
  name: string;
  type: EntryType;
  /** They sum to zero. A leg of zero is left out. */
  legs: Leg[];
  orderId?: string;
  externalRef?: string;
  /** Shown in the wallet's history. It can never be erased, so it names no person. */
  memo?: string;
}

/** The two legs that move an amount from one side to the other. */
export const legsOf = (amountMinor: number, { from, to }: { from: Side; to: Side }): Leg[] => [
  { ...from, amountMinor: -amountMinor },
  { ...to, amountMinor },
];

/** Statements this small recur, and are worth preparing. */
const MAX_PREPARED_ENTRIES = 6;

function toRows(transfers: Transfer[]) {
  const changes = new Map<string, number>();
  const entries = transfers.flatMap(({ name, type, legs, orderId, externalRef, memo }) =>
    legs
      .filter(({ amountMinor }) => amountMinor !== 0)
      .map(({ walletId, account, amountMinor }, leg) => {
        if (walletId) {
          changes.set(walletId, (changes.get(walletId) ?? 0) + amountMinor);
        }
        return {
          transfer: name,
          leg,
          id: randomUUID(),
          wallet_id: walletId,
          account,
          type,
          amount_minor: amountMinor,
          change_so_far: walletId && changes.get(walletId),
          order_id: orderId,
          external_ref: externalRef,
          memo: walletId && memo,
        };
      }),
  );
  return { entries, changes: Array.from(changes, ([id, change]) => ({ id, change })) };
}

/**
 * Runs `cause`, and posts the transfers only if it returns a row: one statement, so one round trip
 * and one commit. Returns that row.
 */
async function write<Row>(ctx: Context, cause: RawBuilder<Row>, transfers: Transfer[]) {
  const { entries, changes } = toRows(transfers);
  const now = ctx.clock.now();
  // Each `limit` is the exact count. It cuts nothing, and tells the planner how few rows to expect.
  const statement = sql<Row>`
    with cause as (${cause}),
    changed as (
      update wallets set balance_minor = balance_minor + change, updated_at = ${now}
      from (
        select * from json_to_recordset(${JSON.stringify(changes)}) as (id uuid, change bigint)
        limit ${sql.lit(changes.length)}
      ) changes
      where wallets.id = changes.id and exists (select from cause)
      returning wallets.id as wallet_id, balance_minor - change as balance_before
    ),
    entered as (
      insert into ledger_entries (transfer, leg, id, wallet_id, account, type, amount_minor,
        balance_after_minor, order_id, external_ref, memo, created_at)
      select transfer, leg, id, wallet_id, account, type, amount_minor,
        balance_before + change_so_far, order_id, external_ref, memo, ${now}
      from (
        select * from rows from (json_to_recordset(${JSON.stringify(entries)}) as (
          transfer text, leg smallint, id uuid, wallet_id uuid, account platform_account,
          type entry_type, amount_minor bigint, change_so_far bigint, order_id uuid,
          external_ref text, memo text)) with ordinality
        limit ${sql.lit(entries.length)}
      ) entries
      left join changed using (wallet_id)
      where exists (select from cause)
      order by ordinality
    )
    select * from cause ${entries.length <= MAX_PREPARED_ENTRIES ? PREPARED : sql``}`;
  try {
    return (await statement.execute(ctx.db)).rows[0];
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
  const walletIds = new Set(
    transfers.flatMap(({ legs }) => legs.flatMap(leg => leg.walletId ?? [])),
  );
  if (walletIds.size > 1) {
    await lockWallets(tx, [...walletIds]);
  }
  if (transfers.length > 0) {
    await write(tx, sql`select true as posted`, transfers);
  }
}

/**
 * Writes a record and the one-wallet transfer that pays for it, atomically and with no transaction
 * around them. If `record` returns no row, no money moves and the result is undefined.
 */
export const postWith = <Row>(ctx: Context, record: RawBuilder<Row>, transfer: Transfer) =>
  write(ctx, record, [transfer]);

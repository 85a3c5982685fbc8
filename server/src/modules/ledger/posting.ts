/** The only code that writes money. */
import type { EntryType } from '@vendor-wallet/contract';
import { sql, type RawBuilder } from 'kysely';
import type { Context, Tx } from '../../platform/context.ts';
import { preparedFor, tableOf, violates } from '../../platform/database/index.ts';
import { Refusal } from '../../platform/refusal.ts';
import type { PlatformAccount } from './tables.ts';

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

const ENTRY_COLUMNS = `transfer text, leg smallint, wallet_id uuid, account platform_account,
  type entry_type, amount_minor bigint, order_id uuid, external_ref text, memo text`;

const entriesOf = ({ name, type, legs, orderId, externalRef, memo }: Transfer) =>
  legs
    .filter(({ amountMinor }) => amountMinor !== 0)
    .map(({ walletId, account, amountMinor }, leg) => ({
      transfer: name,
      leg,
      wallet_id: walletId,
      account,
      type,
      amount_minor: amountMinor,
      order_id: orderId,
      external_ref: externalRef,
      memo: walletId && memo,
    }));

/** One statement locks the wallets by id, changes their balances and appends the entries. */
async function write<Row>(ctx: Context, transfers: Transfer[], newOrders?: RawBuilder<Row>) {
  const entries = transfers.flatMap(entriesOf);
  const now = ctx.clock.now();
  const statement = sql<Row>`
    with new_orders as (${newOrders ?? sql`select`}),
    entries as (
      select * from ${tableOf(entries, ENTRY_COLUMNS)} given
      ${newOrders ? sql`where order_id in (select id from new_orders)` : sql``}
    ),
    changes as (
      select wallet_id, change
      from (
        select wallet_id, sum(amount_minor) as change from entries
        where wallet_id is not null group by wallet_id order by wallet_id
      ) sums,
      lateral (select from wallets where id = wallet_id for no key update) locked
    ),
    changed as (
      update wallets set balance_minor = balance_minor + change, updated_at = ${now}
      from changes where id = wallet_id
      returning wallet_id, balance_minor - change as balance_before
    ),
    entered as (
      insert into ledger_entries (transfer, leg, id, wallet_id, account, type, amount_minor,
        order_id, external_ref, memo, created_at, balance_after_minor)
      select transfer, leg, gen_random_uuid(), wallet_id, account, type, amount_minor,
        order_id, external_ref, memo, ${now},
        balance_before + sum(amount_minor) over (partition by wallet_id order by ordinality)
      from entries left join changed using (wallet_id)
      order by ordinality
    )
    select * from new_orders ${preparedFor(entries)}`;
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
  }
}

/**
 * Inserts orders and posts the transfers that pay for them, with one round trip and one commit.
 * A transfer is left out if `insert` does not return its order.
 */
export const postWithOrders = <Row>(ctx: Context, insert: RawBuilder<Row>, transfers: Transfer[]) =>
  write(ctx, transfers, insert);

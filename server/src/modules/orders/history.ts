/** Each change to a placed order raises its version and joins its history. Only erase.ts does so too. */
import type { Mover } from '@vendor-wallet/contract';
import { sql } from 'kysely';
import { hint } from '../../platform/bus.ts';
import type { Context, Tx } from '../../platform/context.ts';
import type { ChangeKind, OrderRow } from './tables.ts';

interface Change {
  kind: ChangeKind;
  madeBy: Mover;
  amountMinor?: number | null;
}

/** Oldest change first. The history is read as JSON, so its times are text. */
export type OrderWithHistory = OrderRow & { history: (Change & { madeAt: string })[] };

/** The driver would send a plain array as an SQL array. */
export const asJson = <Value>(value: Value) => sql<Value>`${JSON.stringify(value)}::text::json`;

/** Select it beside an order's own columns. */
export const HISTORY = sql<OrderWithHistory['history']>`(
  select coalesce(json_agg(json_build_object(
    'kind', kind, 'madeBy', made_by, 'amountMinor', amount_minor, 'madeAt', made_at
  ) order by version), '[]')
  from order_changes where order_id = orders.id)`.as('history');

/** Both sides' wallets show what is held, so they hear of the payment and of each change with money. */
export function hintBothSides(ctx: Context, order: OrderRow, change?: Change): void {
  const movedMoney = !change || Boolean(change.amountMinor);
  for (const userId of [order.consumerId, order.merchantUserId]) {
    hint(ctx, userId, 'orders', ...(movedMoney ? (['wallet'] as const) : []));
  }
}

/** Takes a locked order. The database refuses a stale copy, as its next version is taken. */
export async function changeOrder(
  tx: Tx,
  order: OrderRow,
  change: Change,
  { lines, ...columns }: Partial<OrderRow>,
): Promise<OrderWithHistory> {
  const version = order.version + 1;
  const madeAt = tx.clock.now();
  const changed = await tx.db
    .with('appended', db =>
      db.insertInto('orderChanges').values({ orderId: order.id, version, ...change, madeAt }),
    )
    .updateTable('orders')
    .set({ ...columns, lines: lines && asJson(lines), version })
    .where('id', '=', order.id)
    .returningAll()
    .returning(HISTORY)
    .executeTakeFirstOrThrow();
  // A statement does not see the rows that it inserts.
  changed.history.push({ ...change, madeAt: madeAt.toISOString() });
  hintBothSides(tx, changed, change);
  return changed;
}

import assert from 'node:assert/strict';
import { sql } from 'kysely';
import { anyOf } from '../../../src/platform/database/index.ts';
import { amountLeftOf, isAwaitingRefund, requestOf } from '../model/orders.ts';
import { pitchIn } from '../steps/pitches.ts';

const sumWhere = condition =>
  sql`coalesce(sum(amount_minor) filter (where ${sql.raw(condition)}), 0)::int`;

/** From the entries alone. What went back after the sale comes out of it, or is the platform's loss. */
const LEDGER = sql`(
  select json_build_object(
    'paidMinor', -${sumWhere("type = 'purchase' and wallet_id = consumer_wallet_id")},
    'refundsMinor', ${sumWhere("type = 'refund' and wallet_id = consumer_wallet_id")},
    'saleMinor', ${sumWhere("type = 'sale' and wallet_id = merchant_wallet_id")},
    'repaidMinor',
      -${sumWhere("type = 'refund' and (wallet_id = merchant_wallet_id or account = 'losses')")},
    'heldMinor', ${sumWhere("account = 'held_orders'")})
  from ledger_entries
  where transfer > 'order:' || orders.id || ':' and transfer < 'order:' || orders.id || ';')`;

const OPEN_CASES = sql`array(
  select kind from cases
  where order_id = orders.id and resolved_at is null and kind <> 'recovery' order by kind)`;

function ledgerOf(model, order) {
  const { amountMinor, refundedMinor, saleMinor, repaidMinor } = order;
  const heldMinor = model.unfinishedOrders.has(order) ? amountLeftOf(order) : 0;
  return { paidMinor: amountMinor, refundsMinor: refundedMinor, saleMinor, repaidMinor, heldMinor };
}

const gistOf = request => request && [request.by, request.status, request.amountMinor];

const foundIn = row => ({
  id: row.id,
  status: row.status,
  totalMinor: row.totalMinor,
  refundedMinor: row.refundedMinor,
  lines: row.lines.map(line => [line.quantity, line.removedQuantity ?? 0]),
  request: gistOf(row.refundRequest),
  readyByMs: row.readyBy?.getTime() ?? null,
  noShowMs: row.noShowAt?.getTime() ?? null,
  pickup: { addressText: row.pickupAddress, lat: row.pickupLat, lng: row.pickupLng },
  openCases: row.openCases,
  ledger: row.ledger,
});

const expectedOf = (model, order) => ({
  id: order.real.id,
  status: order.status,
  totalMinor: order.amountMinor,
  refundedMinor: order.refundedMinor,
  lines: order.lines.map(({ quantity, removed }) => [quantity, removed]),
  request: gistOf(requestOf(order) ?? null),
  readyByMs: order.readyByMs,
  noShowMs: order.noShowMs,
  pickup: {
    ...pitchIn(order.merchant.town, order.pitch),
    ...(order.merchant.deleted && { lat: null, lng: null }),
  },
  openCases: [
    order.hasCase && model.unfinishedOrders.has(order) && 'order_overdue',
    isAwaitingRefund(order) && 'order_refund',
  ].filter(Boolean),
  ledger: ledgerOf(model, order),
});

/**
 * In the ledger, each order's refunds, what is left of its sale and what it still holds add up to
 * what was paid. Those figures, its record and its open cases are the model's.
 */
export async function checkOrders({ db }, model, orders) {
  const rows = await db
    .selectFrom('orders')
    .selectAll()
    .select([LEDGER.as('ledger'), OPEN_CASES.as('openCases')])
    .where('id', '=', anyOf(orders.map(({ real }) => real.id)))
    .execute();
  const stored = new Map(rows.map(row => [row.id, row]));
  for (const order of orders) {
    const row = stored.get(order.real.id);
    const { paidMinor, refundsMinor, saleMinor, repaidMinor, heldMinor } = row.ledger;
    assert.ok(
      refundsMinor + (saleMinor - repaidMinor) + heldMinor === paidMinor &&
        repaidMinor <= saleMinor &&
        (row.endedAt ? heldMinor === 0 : heldMinor > 0),
      `Order ${row.id} does not add up: ${JSON.stringify(row.ledger)}`,
    );
    assert.deepEqual(foundIn(row), expectedOf(model, order));
  }
}

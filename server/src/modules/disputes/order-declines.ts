/** The two ways in which a request to refund an order ends with no refund. */
import { formatMoney, totalMinorOf, type Mover } from '@vendor-wallet/contract';
import type { Tx } from '../../platform/context.ts';
import { Refusal } from '../../platform/refusal.ts';
import { readCase, resolveByHand, resolveCases } from '../cases/index.ts';
import {
  lockOrder,
  numberOf,
  ordersAwaitingRefund,
  recordDecline,
  sideOf,
  type OrderRow,
  type Party,
} from '../orders/index.ts';

const MAX_ORDERS_NAMED = 5;

async function decline(tx: Tx, order: OrderRow, by: Mover): Promise<void> {
  await recordDecline(tx, order, by);
  await tx.db
    .updateTable('orderRefundRequests')
    .set({ declined: true })
    .where('orderId', '=', order.id)
    .where('version', '=', requests =>
      requests
        .selectFrom('orderRefundRequests')
        .select(({ fn }) => fn.max('version').as('latest'))
        .where('orderId', '=', order.id),
    )
    .execute();
}

/** Resolves any case by hand, which declines the request that it stands for. Gives false for a repeat. */
export async function resolveOrDecline(tx: Tx, caseId: number, resolution: string) {
  const { kind, orderId } = await readCase(tx, caseId);
  // An order's cases change under its lock.
  const order = orderId && (await lockOrder(tx, 'operator', orderId));
  const wasOpen = await resolveByHand(tx, caseId, resolution);
  if (wasOpen && order && kind === 'order_refund') {
    await decline(tx, order, 'operator');
  }
  return wasOpen;
}

function describe(tx: Tx, orders: OrderRow[], totalMinor: number): string {
  const total = formatMoney(totalMinor, tx.settings.currency);
  const numbers = orders.slice(0, MAX_ORDERS_NAMED).map(numberOf).join(', ');
  const more = orders.length > MAX_ORDERS_NAMED ? ' and more' : '';
  return orders.length === 1
    ? `A request to refund ${total} of order ${numbers} waits for support. Deleting this account withdraws it.`
    : `Requests to refund ${total} of orders ${numbers}${more} wait for support. Deleting this account withdraws them.`;
}

/**
 * For an account that is being deleted, with its wallet locked. Refuses, and names the requests that
 * wait, unless their total is what the person agreed to withdraw.
 */
export async function withdrawOrderRequests(tx: Tx, owner: Party, agreedMinor?: number) {
  const orders = await ordersAwaitingRefund(tx)
    .where(sideOf(owner.role), '=', owner.userId)
    .forNoKeyUpdate()
    .execute();
  const totalMinor = totalMinorOf(orders.flatMap(order => order.refundRequest ?? []));
  if (orders.length > 0 && totalMinor !== agreedMinor) {
    const detail = describe(tx, orders, totalMinor);
    throw new Refusal('deletion_blocked', detail, { blockers: [], totalMinor });
  }
  for (const order of orders) {
    await decline(tx, order, owner.role);
    const itsCase = { orderId: order.id, kind: 'order_refund' } as const;
    await resolveCases(tx, itsCase, `It was withdrawn, as the ${owner.role} deleted the account.`);
  }
  // A hash of a few words gives them away.
  await tx.db.deleteFrom('orderRefundRequests').where('userId', '=', owner.userId).execute();
}

/** What a locked order records of refunds. The disputes module decides on them, and moves the money. */
import { awaitsRefund, type Mover, type OrderRefundRequest } from '@vendor-wallet/contract';
import { sql } from 'kysely';
import type { Context, Tx } from '../../platform/context.ts';
import { Refusal } from '../../platform/refusal.ts';
import { changeOrder } from './history.ts';
import type { OrderRow } from './tables.ts';

/** `awaitsRefund` for a query, worded as its index is. */
export const AWAITS_REFUND = sql<boolean>`refund_request ->> 'status' = 'waiting'`;

export const waitingRequestOf = (order: Pick<OrderRow, 'refundRequest'>) =>
  awaitsRefund(order) ? order.refundRequest : null;

export const refundAwaited = () =>
  new Refusal(
    'invalid_state',
    'A refund of this order was asked for, so it is on hold until support has answered.',
  );

/** Oldest order first. */
export const ordersAwaitingRefund = ({ db }: Context) =>
  db.selectFrom('orders').selectAll().where(AWAITS_REFUND).orderBy('seq');

export function recordRefundRequest(
  tx: Tx,
  order: OrderRow,
  asked: Pick<OrderRefundRequest, 'by' | 'amountMinor' | 'reason'>,
) {
  const requestedAt = tx.clock.now().toISOString();
  const refundRequest = { ...asked, status: 'waiting', requestedAt } as const;
  return changeOrder(tx, order, { kind: 'refund_requested', madeBy: asked.by }, { refundRequest });
}

/** Any refund answers a waiting request, which from then on shows the amount that was granted. */
export function grantedBy(order: OrderRow, amountMinor: number): OrderRefundRequest | undefined {
  const request = waitingRequestOf(order);
  return request ? { ...request, status: 'granted', amountMinor } : undefined;
}

/** Notes a refund of an order that was collected. */
export const recordRefund = (tx: Tx, order: OrderRow, amountMinor: number) =>
  changeOrder(
    tx,
    order,
    { kind: 'refunded', madeBy: 'operator', amountMinor },
    {
      refundedMinor: order.refundedMinor + amountMinor,
      refundRequest: grantedBy(order, amountMinor),
    },
  );

export const recordDecline = (tx: Tx, order: OrderRow, madeBy: Mover) =>
  changeOrder(
    tx,
    order,
    { kind: 'refund_declined', madeBy },
    { refundRequest: order.refundRequest && { ...order.refundRequest, status: 'declined' } },
  );

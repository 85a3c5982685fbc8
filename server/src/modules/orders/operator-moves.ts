/** The two moves that only the operator makes. `externalRef` names the case in the ledger. */
import { later } from '../../platform/clock.ts';
import type { Context } from '../../platform/context.ts';
import { Refusal } from '../../platform/refusal.ts';
import { findOpenCase } from '../cases/index.ts';
import { COLLECT_WITHIN_HOURS, COLLECT_WITHIN_MS } from './deadlines.ts';
import { waitingRequestOf } from './refund-request.ts';
import type { OrderRow } from './tables.ts';
import { moveOrder } from './transition.ts';

/** By whose wish. None quotes a request, whose words may have to be erased. */
const REFUND_REASONS = {
  operator: 'Refunded by support.',
  merchant: 'Refunded at the vendor’s request.',
  consumer: 'Refunded at the customer’s request.',
};

/** Rejects an order that was accepted, and refunds all that it holds. */
export const markRejected = (ctx: Context, id: string, externalRef: string): Promise<OrderRow> =>
  moveOrder(ctx, { by: 'operator', id, move: 'forceRefund' }, async (_tx, order) => ({
    externalRef,
    reason: REFUND_REASONS[waitingRequestOf(order)?.by ?? 'operator'],
  }));

/** Pays the merchant for an order that nobody came for. A collected order is left as it is. */
export const markCollected = (ctx: Context, id: string, externalRef: string): Promise<OrderRow> =>
  moveOrder(ctx, { by: 'operator', id, move: 'forceCollect' }, async (tx, order) => {
    const doubt = await findOpenCase(tx, { kind: 'recovery', orderId: id });
    if (doubt) {
      return new Refusal(
        'invalid_state',
        `If its sale was made good after a restore, this would pay the merchant twice. See case ${doubt.id} first.`,
      );
    }
    const now = tx.clock.now();
    const allowedAt = later(order.acceptedAt ?? now, COLLECT_WITHIN_MS);
    return now >= allowedAt
      ? { externalRef }
      : new Refusal(
          'invalid_state',
          `The customer has ${COLLECT_WITHIN_HOURS} hours from acceptance to collect, until ${allowedAt.toISOString()}.`,
        );
  });

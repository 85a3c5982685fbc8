import { awaitsRefund, NO_SHOW_AFTER_MINUTES, noShowAllowedFromMs } from '@vendor-wallet/contract';
import { MINUTE_MS } from '../../platform/clock.ts';
import type { Context } from '../../platform/context.ts';
import { Refusal } from '../../platform/refusal.ts';
import { COLLECT_WITHIN_HOURS } from './deadlines.ts';
import { changeOrder, type OrderWithHistory } from './history.ts';
import { noteUncollected } from './order-case.ts';
import { presentOrder } from './present.ts';
import { readOrder, type Party } from './queries.ts';
import { refundAwaited } from './refund-request.ts';
import { withLockedOrder } from './transition.ts';

function tooEarly(waitMs: number) {
  const minutes = Math.ceil(waitMs / MINUTE_MS);
  return new Refusal(
    'invalid_state',
    `The customer has ${NO_SHOW_AFTER_MINUTES} minutes to come. Try again in ${minutes} ${minutes === 1 ? 'minute' : 'minutes'}.`,
  );
}

/** A note, not a status: the pickup code still collects the order. A repeat changes nothing. */
export const markNoShow = (ctx: Context, { by, id }: { by: Party; id: string }) =>
  withLockedOrder<OrderWithHistory>(ctx, { by, id }, async tx => {
    const order = await readOrder(tx, by, id);
    if (order.noShowAt) {
      return order;
    }
    const now = tx.clock.now();
    const allowedFromMs = noShowAllowedFromMs(presentOrder(order, by.role, now));
    if (allowedFromMs === null) {
      return awaitsRefund(order)
        ? refundAwaited()
        : new Refusal('invalid_state', `This order is ${order.status}, so it awaits no pickup.`);
    }
    if (now.getTime() < allowedFromMs) {
      return tooEarly(allowedFromMs - now.getTime());
    }
    await noteUncollected(
      tx,
      order,
      `The customer did not come. It can be marked collected ${COLLECT_WITHIN_HOURS} hours after acceptance.`,
    );
    return changeOrder(tx, order, { kind: 'no_show', madeBy: 'merchant' }, { noShowAt: now });
  });

/** Requests to refund an order. They change under the order's lock. */
import {
  awaitsRefund,
  canAskRefund,
  formatMoney,
  refundableMinorOf,
  type Order,
  type Role,
  type routes,
} from '@vendor-wallet/contract';
import type { z } from 'zod';
import type { Context, Tx } from '../../platform/context.ts';
import { hashRequest, replay } from '../../platform/idempotency.ts';
import { Refusal } from '../../platform/refusal.ts';
import { openCase } from '../cases/index.ts';
import { lockOpenWallet, readWallet } from '../ledger/index.ts';
import {
  presentOrder,
  readOrder,
  recordRefundRequest,
  refundAwaited,
  withLockedOrder,
  type OrderRow,
  type OrderWithHistory,
  type Party,
} from '../orders/index.ts';
import { refuseMoreThan } from './amounts.ts';
import { lockBothWallets, refundOrder, refuseUnlessWhole } from './refund.ts';
import { hasStandingApproval, noteStandingApproval } from './standing-approval.ts';

const MAX_REQUESTS_A_SIDE = 10;

type Asked = z.output<typeof routes.requestOrderRefund.body>;

interface Sent {
  orderId: string;
  userId: string;
  idempotencyKey?: string;
  requestHash: Buffer;
}

/** By its key. Without one, the same amount and reason are a repeat, unless they were declined. */
async function isRepeat({ db }: Tx, { idempotencyKey, ...sent }: Sent): Promise<boolean> {
  const same = idempotencyKey
    ? { userId: sent.userId, idempotencyKey }
    : { ...sent, declined: false };
  const earlier = await db
    .selectFrom('orderRefundRequests')
    .select('requestHash')
    .where(eb => eb.and(same))
    .executeTakeFirst();
  return Boolean(earlier && replay(earlier, sent.requestHash));
}

/** The key can be taken only by a request for another order, which holds another lock. */
async function remember({ db }: Tx, sent: Sent, version: number): Promise<void> {
  await db
    .insertInto('orderRefundRequests')
    .values({ ...sent, version })
    .onConflict(conflict => conflict.columns(['userId', 'idempotencyKey']).doNothing())
    .returning('version')
    .executeTakeFirstOrThrow(() => new Refusal('idempotency_mismatch'));
}

function whyNot(order: Order, role: Role): string {
  if (order.status === 'placed') {
    return `This order has not been accepted, so ${role === 'merchant' ? 'reject' : 'cancel'} it instead.`;
  }
  if (refundableMinorOf(order) === 0) {
    return 'This order has been refunded in full already.';
  }
  return order.status === 'collected'
    ? 'This order has been collected. If something was wrong with it, report a problem.'
    : 'You can turn an order down once after its pickup has moved, or after items were taken off and before it is ready. Otherwise, report a problem.';
}

function refuseUnlessAllowed(order: Order, role: Role, { expectedCollected }: Asked): void {
  if (awaitsRefund(order)) {
    throw refundAwaited();
  }
  if (!canAskRefund(order, role)) {
    throw new Refusal('invalid_state', whyNot(order, role));
  }
  if (expectedCollected === (order.status !== 'collected')) {
    throw new Refusal('invalid_state', `This order is ${order.status} now, so nothing was asked.`);
  }
  const earlier = order.amendments.filter(
    ({ kind, by }) => kind === 'refund_requested' && by === role,
  );
  if (earlier.length >= MAX_REQUESTS_A_SIDE) {
    throw new Refusal(
      'limit_reached',
      `An order takes at most ${MAX_REQUESTS_A_SIDE} refund requests from you. Report a problem instead.`,
    );
  }
}

async function open(
  tx: Tx,
  order: OrderRow,
  by: Party,
  amountMinor: number,
  reason: string | null,
) {
  const asked = await recordRefundRequest(tx, order, { by: by.role, amountMinor, reason });
  const what = `${formatMoney(amountMinor, tx.settings.currency)} of an order that is ${order.status}`;
  await openCase(tx, {
    occasion: `order:${order.id}:refund-request:${asked.version}`,
    kind: 'order_refund',
    summary: `The ${by.role} asks to refund ${what}${reason ? `: ${reason}` : '.'}`,
    userId: by.userId,
    orderId: order.id,
  });
  return asked;
}

/** An unfinished order holds its own refund. A collected one's comes from its merchant's wallet. */
async function canGrantAtOnce(tx: Tx, order: OrderRow, amountMinor: number): Promise<boolean> {
  if (order.status !== 'collected') {
    return hasStandingApproval(tx);
  }
  return (
    (await hasStandingApproval(tx, order.merchantWalletId)) &&
    (await readWallet(tx, order.merchantWalletId)).balanceMinor >= amountMinor
  );
}

async function grantAtOnce(tx: Tx, order: OrderRow, by: Party): Promise<void> {
  const { amountMinor } = await refundOrder(tx, order.id, `request:${order.version}`);
  await noteStandingApproval(tx, {
    command: 'refund',
    subject: `order ${order.id}`,
    summary: `Refund ${formatMoney(amountMinor, tx.settings.currency)}, as the ${by.role} asked.`,
  });
}

export const requestOrderRefund = (
  ctx: Context,
  { by, id, key, body }: { by: Party; id: string; key?: string; body: Asked },
) =>
  withLockedOrder<OrderWithHistory>(ctx, { by, id }, async tx => {
    const order = await readOrder(tx, by, id);
    const reason = body.reason || null;
    const requestHash = hashRequest([order.id, body.amountMinor, reason]);
    const sent = { orderId: order.id, userId: by.userId, idempotencyKey: key, requestHash };
    if (await isRepeat(tx, sent)) {
      return order;
    }
    refuseUnlessAllowed(presentOrder(order, by.role, tx.clock.now()), by.role, body);
    const amountMinor = body.amountMinor ?? refundableMinorOf(order);
    refuseMoreThan(refundableMinorOf(order), amountMinor, tx.settings.currency);
    if (order.status === 'collected') {
      await lockBothWallets(tx, order);
      await lockOpenWallet(tx, order.merchantWalletId);
    } else {
      refuseUnlessWhole(order, amountMinor);
    }
    const asked = await open(tx, order, by, amountMinor, reason);
    await remember(tx, sent, asked.version);
    if (!(await canGrantAtOnce(tx, asked, amountMinor))) {
      return asked;
    }
    await grantAtOnce(tx, asked, by);
    return readOrder(tx, by, id);
  });

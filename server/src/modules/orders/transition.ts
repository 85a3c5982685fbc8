import { canMove, ORDER_MOVES, type OrderMove } from '@vendor-wallet/contract';
import { transact, type Context, type Tx } from '../../platform/context.ts';
import { Refusal } from '../../platform/refusal.ts';
import { credit } from '../fees/index.ts';
import { legsOf, post } from '../ledger/index.ts';
import { countMissedOrder } from '../merchants/index.ts';
import { expiresAt } from './deadlines.ts';
import { numberOf } from './present.ts';
import { lockOrder, updateOrder, type Party } from './queries.ts';
import type { OrderRow } from './tables.ts';

/** Pays out the held total. A refund and a sale share one name, so only one can ever happen. */
function settle(tx: Tx, order: OrderRow, type: 'refund' | 'sale', externalRef?: string) {
  const transferTo = (walletId: string, memo: string) => ({
    name: `order:${order.id}:settle`,
    type,
    legs: legsOf(order.totalMinor, { from: { account: 'held_orders' }, to: { walletId } }),
    orderId: order.id,
    externalRef,
    memo,
  });
  return type === 'refund'
    ? post(tx, [transferTo(order.consumerWalletId, order.merchantName)])
    : credit(
        tx,
        order.merchantWalletId,
        transferTo(order.merchantWalletId, `Order ${numberOf(order)}`),
      );
}

/** What a move records beside its status. `externalRef` goes on its ledger entries. */
type Extras = Partial<Pick<OrderRow, 'readyBy' | 'reason' | 'handOverId'>> & {
  externalRef?: string;
};

async function apply(
  tx: Tx,
  order: OrderRow,
  move: OrderMove,
  { externalRef, ...extras }: Extras = {},
) {
  const { to, money } = ORDER_MOVES[move];
  const now = tx.clock.now();
  if (money) {
    await settle(tx, order, money, externalRef);
  }
  return updateOrder(tx, order.id, {
    ...extras,
    status: to,
    ...(money ? { endedAt: now } : { [`${to}At`]: now }),
    ...(money === 'refund' && { refundedMinor: order.totalMinor }),
  });
}

/** Takes a locked order. Every move starts here, so a late job cannot let a late accept through. */
export async function expireIfDue(tx: Tx, order: OrderRow): Promise<OrderRow> {
  if (!canMove('expire', order.status) || tx.clock.now() < expiresAt(order)) {
    return order;
  }
  await countMissedOrder(tx, order.merchantId);
  return apply(tx, order, 'expire');
}

/**
 * A move's own part, run under the order's lock once the move is known to be possible. To refuse
 * and yet keep what it wrote, it returns the refusal instead of throwing it.
 */
export type MoveStep = (tx: Tx, order: OrderRow) => Promise<Extras | Refusal>;

/** The order's lock makes racing moves take turns, so exactly one finds its `from` status. */
export async function moveOrder(
  ctx: Context,
  { by, id, move }: { by: Party | 'operator'; id: string; move: OrderMove },
  step?: MoveStep,
): Promise<OrderRow> {
  const outcome = await transact(ctx, async tx => {
    const order = await expireIfDue(tx, await lockOrder(tx, by, id));
    const { to } = ORDER_MOVES[move];
    if (order.status === to) {
      return order;
    }
    if (!canMove(move, order.status)) {
      return new Refusal(
        'invalid_state',
        `This order is ${order.status}, so it cannot be marked ${to}.`,
      );
    }
    const extras = await step?.(tx, order);
    return extras instanceof Refusal ? extras : apply(tx, order, move, extras);
  });
  if (outcome instanceof Refusal) {
    throw outcome;
  }
  return outcome;
}

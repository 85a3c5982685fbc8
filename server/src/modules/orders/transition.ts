import {
  awaitsRefund,
  canMove,
  heldMinorOf,
  ORDER_MOVES,
  type OrderMove,
} from '@vendor-wallet/contract';
import { hint } from '../../platform/bus.ts';
import { transact, type Context, type Tx } from '../../platform/context.ts';
import { Refusal } from '../../platform/refusal.ts';
import { credit } from '../fees/index.ts';
import { legsOf, post, type Transfer } from '../ledger/index.ts';
import { countMissedOrder } from '../merchants/index.ts';
import { recoverShortfalls } from '../topups/index.ts';
import { expiresAt } from './deadlines.ts';
import { changeOrder, type OrderWithHistory } from './history.ts';
import { closeCasesOf } from './order-case.ts';
import { numberOf } from './present.ts';
import { lockOrder, readOrder, type Party } from './queries.ts';
import { grantedBy, refundAwaited } from './refund-request.ts';
import type { OrderRow } from './tables.ts';

/** Releases what the order holds. A refund and a sale share one name, so only one can ever happen. */
async function settle(tx: Tx, order: OrderRow, type: 'refund' | 'sale', externalRef?: string) {
  const isSale = type === 'sale';
  const walletId = isSale ? order.merchantWalletId : order.consumerWalletId;
  const heldMinor = heldMinorOf(order);
  const transfer: Transfer = {
    name: `order:${order.id}:settle`,
    type,
    reason: isSale
      ? { code: 'sale', orderNumber: numberOf(order) }
      : { code: 'order_refunded', merchantName: order.merchantName },
    legs: legsOf(heldMinor, { from: { account: 'held_orders' }, to: { walletId } }),
    orderId: order.id,
    externalRef,
  };
  if (isSale) {
    return credit(tx, walletId, transfer);
  }
  await post(tx, [transfer]);
  await recoverShortfalls(tx, walletId, heldMinor, transfer.name);
}

/** What a move records beside its status. `externalRef` goes on its ledger entries. */
type MoveDetails = Partial<Pick<OrderRow, 'readyBy' | 'reason' | 'handOverId'>> & {
  externalRef?: string;
};

async function applyMove(
  tx: Tx,
  order: OrderRow,
  move: OrderMove,
  { externalRef, ...details }: MoveDetails = {},
) {
  const { to, by, money } = ORDER_MOVES[move];
  const now = tx.clock.now();
  const heldMinor = heldMinorOf(order);
  if (money) {
    await settle(tx, order, money, externalRef);
  }
  const change = { kind: to, madeBy: by, amountMinor: money && heldMinor };
  const moved = await changeOrder(tx, order, change, {
    ...details,
    status: to,
    acceptedAt: to === 'accepted' ? now : undefined,
    endedAt: money ? now : undefined,
    refundedMinor: money === 'refund' ? order.refundedMinor + heldMinor : undefined,
    refundRequest: money === 'refund' ? grantedBy(order, heldMinor) : undefined,
  });
  if (money) {
    await closeCasesOf(tx, moved);
  }
  return moved;
}

/** Takes a locked order. Every move starts here, so a late job cannot let a late accept through. */
export async function expireIfDue(tx: Tx, order: OrderRow): Promise<OrderRow> {
  if (!canMove('expire', order.status) || tx.clock.now() < expiresAt(order)) {
    return order;
  }
  await countMissedOrder(tx, order);
  hint(tx, order.merchantUserId, 'stall');
  return applyMove(tx, order, 'expire');
}

/** To refuse and yet keep what it wrote, such a function returns the refusal instead of throwing it. */
type OnLockedOrder<Result> = (tx: Tx, order: OrderRow) => Promise<Result | Refusal>;

/** The order's lock makes racing changes take turns, so each sees what the last one left. */
export async function withLockedOrder<Result>(
  ctx: Context,
  { by, id }: { by: Party | 'operator'; id: string },
  change: OnLockedOrder<Result>,
): Promise<Result> {
  const outcome = await transact(ctx, async tx =>
    change(tx, await expireIfDue(tx, await lockOrder(tx, by, id))),
  );
  if (outcome instanceof Refusal) {
    throw outcome;
  }
  return outcome;
}

/** A move's own part, run once the move is known to be possible. */
export type MoveStep = OnLockedOrder<MoveDetails>;

/** Of racing moves, exactly one finds its `from` status. */
export async function moveOrder(
  ctx: Context,
  { by, id, move }: { by: Party | 'operator'; id: string; move: OrderMove },
  step?: MoveStep,
): Promise<OrderWithHistory> {
  const { to, by: allowed, money } = ORDER_MOVES[move];
  if ((by === 'operator' ? by : by.role) !== allowed) {
    throw new Refusal('forbidden', `Only the ${allowed} can do that.`);
  }
  return withLockedOrder(ctx, { by, id }, async (tx, order) => {
    if (order.status === to) {
      return readOrder(tx, by, id);
    }
    if (!canMove(move, order.status)) {
      return new Refusal(
        'invalid_state',
        `This order is ${order.status}, so it cannot be marked ${to}.`,
      );
    }
    if (awaitsRefund(order) && money !== 'refund') {
      return refundAwaited();
    }
    const details = await step?.(tx, order);
    return details instanceof Refusal ? details : applyMove(tx, order, move, details);
  });
}

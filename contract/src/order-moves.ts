import { z } from 'zod';

export const OrderStatus = z.enum([
  'placed',
  'accepted',
  'ready',
  'collected',
  'rejected',
  'cancelled',
  'expired',
]);
export type OrderStatus = z.output<typeof OrderStatus>;

export const Mover = z.enum(['consumer', 'merchant', 'clock', 'operator']);
export type Mover = z.output<typeof Mover>;

interface Transition {
  from: readonly OrderStatus[];
  to: OrderStatus;
  by: Mover;
  /** Where the held money goes: back to the consumer, on to the merchant, or nowhere yet. */
  money: 'refund' | 'sale' | null;
}

/** Every way an order can change. It drives the server and the buttons of both roles. */
// prettier-ignore
export const ORDER_MOVES = {
  accept:       { from: ['placed'],            to: 'accepted',  by: 'merchant', money: null },
  reject:       { from: ['placed'],            to: 'rejected',  by: 'merchant', money: 'refund' },
  cancel:       { from: ['placed'],            to: 'cancelled', by: 'consumer', money: 'refund' },
  expire:       { from: ['placed'],            to: 'expired',   by: 'clock',    money: 'refund' },
  ready:        { from: ['accepted'],          to: 'ready',     by: 'merchant', money: null },
  collect:      { from: ['ready'],             to: 'collected', by: 'merchant', money: 'sale' },
  forceRefund:  { from: ['accepted', 'ready'], to: 'rejected',  by: 'operator', money: 'refund' },
  forceCollect: { from: ['accepted', 'ready'], to: 'collected', by: 'operator', money: 'sale' },
} as const satisfies Record<string, Transition>;

export type OrderMove = keyof typeof ORDER_MOVES;

const MOVE_NAMES = Object.keys(ORDER_MOVES) as OrderMove[];

export const canMove = (move: OrderMove, status: OrderStatus): boolean =>
  ORDER_MOVES[move].from.some(from => from === status);

export const movesFor = (mover: Mover, status: OrderStatus): OrderMove[] =>
  MOVE_NAMES.filter(move => ORDER_MOVES[move].by === mover && canMove(move, status));

/** While an order is in one of these, its money is held. */
export const UNFINISHED_STATUSES = OrderStatus.options.filter(status =>
  MOVE_NAMES.some(move => canMove(move, status)),
);

export const isUnfinished = (status: OrderStatus): boolean => UNFINISHED_STATUSES.includes(status);

/** From acceptance on, only the operator can undo an order, so either side may call on them. */
export const canReportProblem = (status: OrderStatus): boolean =>
  status === 'collected' || canMove('forceRefund', status);

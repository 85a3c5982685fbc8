import {
  ANSWER_WITHIN_MINUTES,
  awaitsRefund,
  formatMoney,
  isUnfinished,
  linesLeftOf,
  type Currency,
  type Order,
  type OrderStatus,
  type Role,
} from '@vendor-wallet/contract';
import { endedByRefund } from './statusLooks';

type Situation = OrderStatus | 'onHold' | 'noShow' | 'refunded';

type Wording = Record<Situation, [title: string, detail: string]>;

const WORDING: Record<Role, Wording> = {
  consumer: {
    placed: ['Waiting for the vendor', 'Unanswered orders are refunded.'],
    accepted: ['Being prepared', 'The vendor has accepted your order.'],
    ready: ['Ready for pickup', 'Show your pickup code at the counter.'],
    collected: ['Order collected', 'Enjoy your food.'],
    rejected: ['Order rejected', 'This order couldn’t be made.'],
    cancelled: ['Order cancelled', 'You cancelled this order.'],
    expired: ['Order expired', `The vendor didn’t answer within ${ANSWER_WITHIN_MINUTES} minutes.`],
    onHold: ['Order on hold', 'It can’t be collected while a refund is being decided.'],
    noShow: [
      'Not picked up yet',
      'The vendor noted that nobody came. Your code still collects it.',
    ],
    refunded: ['Order refunded', 'There is nothing to collect.'],
  },
  merchant: {
    placed: ['New order', 'Accept or reject it before it expires.'],
    accepted: ['Being prepared', 'Mark it ready to call the customer.'],
    ready: ['Ready for pickup', 'You are paid when you enter the customer’s code.'],
    collected: ['Order collected', 'The sale went into your balance.'],
    rejected: ['Order rejected', 'No reason was given.'],
    cancelled: ['Order cancelled', 'The customer cancelled it.'],
    expired: ['Order expired', `It wasn’t answered within ${ANSWER_WITHIN_MINUTES} minutes.`],
    onHold: ['Order on hold', 'Don’t cook it or hand it over while a refund is being decided.'],
    noShow: ['Not picked up yet', 'If the customer still comes, their code collects it.'],
    refunded: ['Order refunded', 'There is nothing to hand over.'],
  },
};

const REFUNDED_TO: Record<Role, string> = { consumer: 'your wallet', merchant: 'the customer' };

export const describeRefund = (amountMinor: number, role: Role, currency: Currency) =>
  `${formatMoney(amountMinor, currency)} was refunded to ${REFUNDED_TO[role]}.`;

function situationOf(order: Order): Situation {
  if (!isUnfinished(order.status)) return endedByRefund(order) ? 'refunded' : order.status;
  if (awaitsRefund(order)) return 'onHold';
  return order.noShowAt ? 'noShow' : order.status;
}

/** Where an order stands, as one side should hear it. */
export function describeOrder(order: Order, role: Role, currency: Currency) {
  const situation = situationOf(order);
  const [title, detail] = WORDING[role][situation];
  return {
    title,
    detail: order.reason && situation !== 'refunded' ? `Reason: “${order.reason}”` : detail,
    refund: order.refundedMinor > 0 ? describeRefund(order.refundedMinor, role, currency) : null,
  };
}

const summarise = (lines: Order['lines']) =>
  lines.map(line => `${line.quantity} × ${line.nameSnapshot}`).join(', ');

/** What is left of an order, as `2 × Tacos, 1 × Horchata`. */
export const summariseLines = (order: Order) => summarise(linesLeftOf(order));

/** The same for what was taken off it. */
export const summariseRemoved = ({ lines }: Order) =>
  summarise(
    lines
      .filter(line => line.removedQuantity > 0)
      .map(line => ({ ...line, quantity: line.removedQuantity })),
  );

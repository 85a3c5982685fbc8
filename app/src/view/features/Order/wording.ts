import {
  ANSWER_WITHIN_MINUTES,
  formatMoney,
  type Currency,
  type Order,
  type OrderStatus,
  type Role,
} from '@vendor-wallet/contract';

type Wording = Record<OrderStatus, [title: string, detail: string]>;

const WORDING: Record<Role, Wording> = {
  consumer: {
    placed: ['Waiting for the vendor', 'If they don’t answer in time, you get your money back.'],
    accepted: ['Being prepared', 'The vendor has accepted your order.'],
    ready: ['Ready for pickup', 'Show your pickup code at the counter.'],
    collected: ['Order collected', 'Enjoy your food.'],
    rejected: ['Order rejected', 'This order couldn’t be made.'],
    cancelled: ['Order cancelled', 'You cancelled this order.'],
    expired: ['Order expired', `The vendor didn’t answer within ${ANSWER_WITHIN_MINUTES} minutes.`],
  },
  merchant: {
    placed: ['New order', 'Accept or reject it before it expires.'],
    accepted: ['Being prepared', 'Mark it ready to call the customer.'],
    ready: ['Ready for pickup', 'You are paid when you enter the customer’s code.'],
    collected: ['Order collected', 'The total went into your balance.'],
    rejected: ['Order rejected', 'No reason was given.'],
    cancelled: ['Order cancelled', 'The customer cancelled it.'],
    expired: ['Order expired', `It wasn’t answered within ${ANSWER_WITHIN_MINUTES} minutes.`],
  },
};

const REFUNDED_TO: Record<Role, string> = { consumer: 'your wallet', merchant: 'the customer' };

/** Where an order stands, as one side should hear it. */
export function describeOrder(order: Order, role: Role, currency: Currency) {
  const [title, detail] = WORDING[role][order.status];
  const refunded = formatMoney(order.refundedMinor, currency);
  return {
    title,
    detail: order.reason ? `Reason: “${order.reason}”` : detail,
    refund: order.refundedMinor > 0 ? `${refunded} was refunded to ${REFUNDED_TO[role]}.` : null,
  };
}

/** `2 × Tacos, 1 × Horchata` */
export const summariseLines = ({ lines }: Order) =>
  lines.map(line => `${line.quantity} × ${line.nameSnapshot}`).join(', ');

import {
  formatMoney,
  isUnfinished,
  type Currency,
  type Order,
  type Role,
  type TurnDownGround,
} from '@vendor-wallet/contract';
import type { Tone } from '@/view/assets/styles';

const NAMES: Record<Role, string> = { consumer: 'The customer', merchant: 'The vendor' };

const WALLETS: Record<Role, string> = { consumer: 'your wallet', merchant: 'the customer' };

export const REQUEST_TITLES = {
  waiting: 'Refund requested',
  granted: 'Refund granted',
  declined: 'Refund declined',
};

/** What granting a request does, as one side should hear it. */
export function describeGranting(order: Order, role: Role): string {
  if (order.status !== 'collected')
    return `the order ends and the money goes back to ${WALLETS[role]}`;
  return role === 'merchant'
    ? 'it goes from your balance to the customer'
    : 'it goes to your wallet';
}

function outcomeOf(order: Order, role: Role): [Tone, title: string, next: string] | null {
  const status = order.refundRequest?.status;
  if (status === 'waiting') {
    return [
      'warning',
      REQUEST_TITLES.waiting,
      `If support agrees, ${describeGranting(order, role)}.`,
    ];
  }
  if (status === 'granted') return ['info', REQUEST_TITLES.granted, ''];
  const last = order.amendments
    .filter(({ kind }) => kind === 'refund_declined' || kind === 'refunded')
    .at(-1);
  // Support may refund an order after declining to, and then the no is out of date.
  if (last?.kind !== 'refund_declined' || order.status === 'rejected') return null;
  if (last.by !== 'operator') {
    return [
      'neutral',
      'Refund request withdrawn',
      `${NAMES[last.by === 'merchant' ? 'merchant' : 'consumer']} deleted their account.`,
    ];
  }
  const goesAhead = isUnfinished(order.status) ? ', so the order goes ahead' : '';
  return ['info', REQUEST_TITLES.declined, `Support said no${goesAhead}.`];
}

/** Where an order's latest refund request stands, or null if there is nothing to say. */
export function describeRequest(order: Order, role: Role, currency: Currency) {
  const request = order.refundRequest;
  const outcome = request && outcomeOf(order, role);
  if (!outcome) return null;
  const [tone, title, next] = outcome;
  const amount = formatMoney(request.amountMinor, currency);
  const who = request.by === role ? 'You' : NAMES[request.by];
  // A granted request holds the amount that was refunded, which support may have changed.
  const asked =
    request.status === 'granted'
      ? `${amount} was granted. ${who} asked for a refund`
      : `${who} asked for a refund of ${amount}`;
  const reason = request.reason ? `: “${request.reason}”` : '.';
  return { tone, title, message: `${asked}${reason}\n${next}`.trim() };
}

export const describeGrounds = (grounds: TurnDownGround[], pickupAddress: string): string =>
  grounds.includes('pickup_moved')
    ? `The pickup has moved to ${pickupAddress}. If you can’t get there, you can ask for your money back.`
    : 'Items were taken off. Until it’s ready, you can ask for your money back for the rest.';

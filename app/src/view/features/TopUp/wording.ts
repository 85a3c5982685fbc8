import type { TopUp } from '@vendor-wallet/contract';

const FAILURES = {
  declined: {
    reason: 'Card declined',
    advice: 'Your balance is unchanged. Check the card or use another.',
  },
  abandoned: {
    reason: 'Not finished in time',
    advice: 'Your balance is unchanged. If your card was charged, the charge will be refunded.',
  },
  mismatch: {
    reason: 'Wrong amount charged',
    advice: 'The charge did not match this top-up, so it will be refunded to your card.',
  },
};

export const failureOf = (topUp: TopUp) => FAILURES[topUp.failure ?? 'declined'];

export const waitOf = (topUp: TopUp) =>
  topUp.checkoutUrl ? 'Waiting for payment' : 'Waiting for confirmation';

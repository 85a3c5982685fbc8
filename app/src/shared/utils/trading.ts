import type { Merchant } from '@vendor-wallet/contract';

export type TradingFacts = Pick<
  Merchant,
  'isOpen' | 'openUntil' | 'pausedUntil' | 'acceptingOrders' | 'closedReason' | 'closedAt'
>;

/** What the server would say at `nowMs`. It is the same object until one of its times has passed. */
export function merchantAt<Facts extends TradingFacts>(merchant: Facts, nowMs: number): Facts {
  const { openUntil, pausedUntil } = merchant;
  if (openUntil && Date.parse(openUntil) <= nowMs) {
    return {
      ...merchant,
      isOpen: false,
      openUntil: null,
      pausedUntil: null,
      acceptingOrders: false,
      closedReason: 'closing_time',
      closedAt: openUntil,
    };
  }
  if (pausedUntil && Date.parse(pausedUntil) <= nowMs) {
    return { ...merchant, pausedUntil: null, acceptingOrders: true };
  }
  return merchant;
}

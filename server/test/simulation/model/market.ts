/**
 * The market's rules over plain objects. The model imports nothing from the server or the
 * contract, so that one mistake cannot be on both sides. Each rule gives `ok`, `unchanged` or a
 * refusal's code.
 */
export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const newMarket = nowMs => ({
  nowMs,
  feeMinor: 100,
  people: [],
  departed: [],
  topUps: [],
  pendingTopUps: new Set(),
  creditedTopUps: [],
  reversedTopUps: [],
  refunds: [],
  unfinishedRefunds: new Set(),
  refundsWithCase: [],
  orders: [],
  unfinishedOrders: new Set(),
  debits: [],
  payouts: [],
  fromCardsMinor: 0,
  toBankMinor: 0,
  lostMinor: 0,
});

export const sumOf = records => records.reduce((sum, { amountMinor }) => sum + amountMinor, 0);

/** Takes an amount back from a wallet. Gives what the wallet lacks, which the platform bears. */
export function takeBack(market, person, amountMinor) {
  const lackingMinor = Math.max(0, amountMinor - person.balanceMinor);
  market.lostMinor += lackingMinor;
  person.balanceMinor -= amountMinor - lackingMinor;
  return lackingMinor;
}

export function queueRefund(market, refund) {
  const { nowMs } = market;
  Object.assign(refund, { status: 'sending', startedMs: nowMs, dueMs: nowMs });
  Object.assign(refund, { tries: 0, reachedCardMinor: 0 });
  refund.topUp.refunds.push(refund);
  market.refunds.push(refund);
  market.unfinishedRefunds.add(refund);
  return refund;
}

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
  orders: [],
  unfinishedOrders: new Set(),
  debits: [],
  payouts: [],
  fromCardsMinor: 0,
  toBankMinor: 0,
  lostMinor: 0,
});

export const sumOf = records => records.reduce((sum, { amountMinor }) => sum + amountMinor, 0);

/** Takes an amount back from a wallet. The platform bears what the wallet lacks. */
export function takeBack(market, person, amountMinor) {
  market.lostMinor += Math.max(0, amountMinor - person.balanceMinor);
  person.balanceMinor = Math.max(0, person.balanceMinor - amountMinor);
}

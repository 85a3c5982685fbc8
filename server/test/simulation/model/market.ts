/**
 * The market's rules over plain objects. The model imports nothing from the server or the
 * contract, so that one mistake cannot be on both sides. Each rule gives `ok`, `unchanged` or a
 * refusal's code. A remark after a colon tells outcomes with one code apart.
 */
export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const newMarket = nowMs => ({
  nowMs,
  rates: [{ afterMs: 0, feeMinor: 100 }],
  waivedThrough: 0,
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
  askedOrders: [],
  hasStandingApproval: false,
  transfers: [],
  lastBatch: { number: 0, isConfirmed: true },
  isPaused: false,
  ownerless: [],
  recoveryCases: 0,
  fromCardsMinor: 0,
  lostMinor: 0,
  // No restore touches it. `cameBack` holds the numbers of what bounced or was cancelled.
  bank: { files: [], cameBack: new Set(), lastNumber: 0 },
  // Nor what phones have sent, and may send again.
  phones: { removals: [] },
});

export const sumOf = records => records.reduce((sum, { amountMinor }) => sum + amountMinor, 0);

export const merchantsOf = market => market.people.filter(({ role }) => role === 'merchant');

/** Adds to one of the figures of a statement. */
export const note = (market, person, figure, amountMinor) =>
  person.entries.push({ atMs: market.nowMs, figure, amountMinor });

/** Every change to a balance. */
export function enter(market, person, figure, changeMinor) {
  person.balanceMinor += changeMinor;
  note(market, person, figure, changeMinor);
}

/** Counts a change that is owed to an order or top-up, if that came after the last restore. */
export function countIfNew({ isFromBackup }, person, changeMinor) {
  person.newMoneyMinor += isFromBackup ? 0 : changeMinor;
}

/** Takes an amount back from a wallet. Gives what the wallet lacks, which the platform bears. */
export function takeBack(market, person, figure, amountMinor) {
  const lackingMinor = Math.max(0, amountMinor - person.balanceMinor);
  market.lostMinor += lackingMinor;
  enter(market, person, figure, lackingMinor - amountMinor);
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

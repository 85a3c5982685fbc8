/** A merchant's bank account, and the mandate for automatic debit that they may give for it. */

export const hasAutoDebit = merchant => Boolean(merchant.mandate);

export function link(merchant, account) {
  if (merchant.deleted) {
    return 'not_found';
  }
  Object.assign(merchant, { account, mandate: null });
  return 'ok';
}

/** One that was linked since stays. */
export function unlink(merchant, account) {
  if (!account || merchant.account !== account) {
    return 'unchanged';
  }
  Object.assign(merchant, { account: null, mandate: null });
  return 'ok';
}

export function mandateRefusal({ account, debitsBlocked }) {
  if (!account) {
    return 'payout_account_required';
  }
  return debitsBlocked ? 'invalid_state' : null;
}

export const newMandate = (market, { account }, kind) => ({
  kind,
  account,
  agreedMs: market.nowMs,
});

export function setAutoDebit(market, merchant, on) {
  const refusal = on && mandateRefusal(merchant);
  if (!refusal) {
    merchant.mandate = on ? (merchant.mandate ?? newMandate(market, merchant, 'automatic')) : null;
  }
  return refusal || 'ok';
}

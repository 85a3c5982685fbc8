/** The Open switch with its closing time and pause, and where a stall stands. */
import { DAY_MS, HOUR_MS, merchantsOf } from './market.ts';

const REACH_MS = { openUntilMs: 7 * DAY_MS, pausedUntilMs: 4 * HOUR_MS };

export const close = merchant =>
  Object.assign(merchant, { isOpen: false, openUntilMs: null, pausedUntilMs: null });

/** Both times take effect as they come, with or without a job. */
export function endTimes(market) {
  const hasCome = atMs => atMs !== null && atMs <= market.nowMs;
  for (const merchant of merchantsOf(market)) {
    if (hasCome(merchant.openUntilMs)) {
      close(merchant);
    } else if (hasCome(merchant.pausedUntilMs)) {
      merchant.pausedUntilMs = null;
    }
  }
}

function refusalOf({ nowMs }, merchant, changes) {
  const times = Object.keys(REACH_MS).filter(field => changes[field]);
  const faults = {
    'invalid_request: minutes out of range': changes.prepMinutes === 0 || changes.prepMinutes > 240,
    'invalid_request: past': times.some(field => changes[field] <= nowMs),
    'invalid_request: too far ahead': times.some(field => changes[field] > nowMs + REACH_MS[field]),
    closed: times.length > 0 && !merchant.isOpen && changes.isOpen === undefined,
  };
  return Object.keys(faults).find(outcome => faults[outcome]);
}

/** Only `isOpen` opens a closed stall. */
export function changeTrading(market, merchant, changes) {
  const refusal = refusalOf(market, merchant, changes);
  if (refusal) {
    return refusal;
  }
  if (changes.isOpen) {
    merchant.missed = 0;
    merchant.openedMs = merchant.isOpen ? merchant.openedMs : market.nowMs;
  }
  Object.assign(merchant, changes);
  if (!merchant.isOpen) {
    close(merchant);
  }
  return 'ok';
}

export function countMissed(merchant, order) {
  if (order.placedMs >= merchant.openedMs && ++merchant.missed >= 3) {
    close(merchant);
  }
}

/** Its orders keep their own pickup. */
export function moveStall(merchant, pitch) {
  if (!pitch.addressText) {
    return 'invalid_request';
  }
  merchant.pitch = pitch;
  return 'ok';
}

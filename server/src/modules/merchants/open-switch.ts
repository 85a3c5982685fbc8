/** The Open switch with its closing time and its pause. */
import { MAX_OPEN_DAYS, MAX_PAUSE_HOURS, type TradingChanges } from '@vendor-wallet/contract';
import { DAY_MS, HOUR_MS, later } from '../../platform/clock.ts';
import { invalidField, Refusal } from '../../platform/refusal.ts';
import type { MerchantRow } from './tables.ts';

type Switch = Pick<MerchantRow, 'isOpen' | 'openUntil' | 'pausedUntil'> &
  Partial<Pick<MerchantRow, 'closedAt'>>;

export const CLOSED = { isOpen: false, openUntil: null, pausedUntil: null } as const;

/** The switch as it stands at `now`, whether or not the job has come to its row. */
export function switchAt({ isOpen, openUntil, pausedUntil, closedAt }: Switch, now: Date): Switch {
  if (!isOpen) {
    return { ...CLOSED, closedAt };
  }
  if (openUntil && openUntil <= now) {
    return { ...CLOSED, closedAt: openUntil };
  }
  return {
    isOpen,
    openUntil,
    pausedUntil: pausedUntil && pausedUntil > now ? pausedUntil : null,
    closedAt: null,
  };
}

const REACH = {
  openUntil: { ms: MAX_OPEN_DAYS * DAY_MS, words: `${MAX_OPEN_DAYS} days` },
  pausedUntil: { ms: MAX_PAUSE_HOURS * HOUR_MS, words: `${MAX_PAUSE_HOURS} hours` },
};

function timeAhead(field: keyof typeof REACH, text: string, now: Date): Date {
  const time = new Date(text);
  if (time <= now) {
    throw invalidField(field, 'That time has passed. Choose a later one.');
  }
  if (time > later(now, REACH[field].ms)) {
    throw invalidField(field, `Choose a time within ${REACH[field].words}.`);
  }
  return time;
}

/** The columns that an owner's changes lead to. Only `isOpen` opens a closed merchant. */
export function switchAfter(merchant: Switch, changes: TradingChanges, now: Date) {
  const before = switchAt(merchant, now);
  const timeOf = (field: keyof typeof REACH) => {
    const text = changes[field];
    return text === undefined ? before[field] : text === null ? null : timeAhead(field, text, now);
  };
  const times = { openUntil: timeOf('openUntil'), pausedUntil: timeOf('pausedUntil') };

  if (changes.isOpen === false) {
    return { ...before, ...CLOSED };
  }
  if (changes.isOpen) {
    const opening = before.isOpen ? {} : { openedAt: now };
    return { isOpen: true, ...times, closedAt: null, missedOrders: 0, ...opening };
  }
  if (!before.isOpen && (times.openUntil || times.pausedUntil)) {
    throw new Refusal('closed', 'You are closed. Open again to take orders.');
  }
  return { ...before, ...times };
}

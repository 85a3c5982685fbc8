import { ANSWER_WITHIN_MINUTES } from '@vendor-wallet/contract';
import { HOUR_MS, later, MINUTE_MS } from '../../platform/clock.ts';
import type { OrderRow } from './tables.ts';

export const ANSWER_WITHIN_MS = ANSWER_WITHIN_MINUTES * MINUTE_MS;
export const COLLECT_WITHIN_HOURS = 12;
export const COLLECT_WITHIN_MS = COLLECT_WITHIN_HOURS * HOUR_MS;

export const expiresAt = (order: OrderRow): Date => later(order.placedAt, ANSWER_WITHIN_MS);

export const readyByIn = (minutes: number, now: Date): Date => later(now, minutes * MINUTE_MS);

/** When the lock on the pickup code ends, or null if there is none now. */
export const lockedUntil = (order: OrderRow, now: Date): Date | null =>
  order.lockedUntil && order.lockedUntil > now ? order.lockedUntil : null;

/** What about an order is worth a mail to its consumer, and for how long. */
import { awaitsRefund, isUnfinished } from '@vendor-wallet/contract';
import { earlier, HOUR_MS, MINUTE_MS } from '../../../platform/clock.ts';
import { expiresAt } from '../deadlines.ts';
import type { OrderWithHistory } from '../history.ts';
import type { ChangeKind, OrderRow } from '../tables.ts';

/** An app has this long to fetch news before it is mailed. */
export const FETCH_WITHIN_MS = MINUTE_MS;
/** Older news is not mailed, however true it still is. */
export const NEWS_LASTS_MS = HOUR_MS;

export const isOwedFood = (order: OrderRow) => isUnfinished(order.status) && !awaitsRefund(order);

/**
 * Whether each kind of change is still news, weightiest first. Acceptance and a new estimate are left
 * out: they ask nothing of the consumer, and "ready" follows them.
 */
const STILL_HOLDS = {
  rejected: () => true,
  expired: () => true,
  refunded: () => true,
  refund_requested: order => awaitsRefund(order) && isUnfinished(order.status),
  no_show: order => isOwedFood(order) && order.noShowAt !== null,
  pickup_moved: isOwedFood,
  ready: isOwedFood,
  refund_declined: isOwedFood,
  items_removed: order => isUnfinished(order.status),
  address_corrected: isOwedFood,
} satisfies Partial<Record<ChangeKind, (order: OrderRow) => boolean>>;

export type NewsKind = keyof typeof STILL_HOLDS;

export const NEWS_KINDS = Object.keys(STILL_HOLDS) as NewsKind[];

export interface News {
  kind: NewsKind;
  /** The order's version once this had happened. */
  version: number;
  at: Date;
}

const isNewsKind = (kind: string): kind is NewsKind => kind in STILL_HOLDS;

/** What others did to the order that is recent and still true, oldest first. */
export function newsOf(order: OrderWithHistory, now: Date): News[] {
  return order.history.flatMap(({ kind, madeBy, madeAt }, place) => {
    if (!isNewsKind(kind) || madeBy === 'consumer' || !STILL_HOLDS[kind](order)) {
      return [];
    }
    // After an outage or a restore, an expiry is recorded long after it happened.
    const at = kind === 'expired' ? expiresAt(order) : new Date(madeAt);
    // Placing is version 1, and has no place in the history.
    return at > earlier(now, NEWS_LASTS_MS) ? [{ kind, version: place + 2, at }] : [];
  });
}

import { isOnWorkingList, type Order } from '@vendor-wallet/contract';
import { HOUR_MS } from '@/shared/utils/time';

/**
 * Whether a customer's phone should stay awake for this order. It does not for one that was set
 * aside, or that has stood still for an hour since it was due. Mail tells of those.
 */
export function expectsNews(order: Order, nowMs: number) {
  const dueAt = (order.status === 'accepted' && order.readyBy) || order.updatedAt;
  const sinceMs = Math.max(Date.parse(dueAt), Date.parse(order.updatedAt));
  return isOnWorkingList(order) && nowMs < sinceMs + HOUR_MS;
}

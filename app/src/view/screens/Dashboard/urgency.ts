import type { Order } from '@vendor-wallet/contract';
import { formatCountdown, formatDuration } from '@/shared/utils/time';
import { exceptionOf, type Look } from '@/view/features/Order';

const NEARLY_EXPIRED_MS = 2 * 60_000;

/** The one fact about time that a cook needs of an unfinished order. */
export function urgencyOf(order: Order, nowMs: number): Look {
  const exception = exceptionOf(order, nowMs);
  if (exception) return exception;

  const msUntil = (moment: string) => Date.parse(moment) - nowMs;
  const inStage = formatDuration(-msUntil(order.updatedAt));

  if (order.status === 'placed') {
    const leftMs = msUntil(order.expiresAt);
    const tone = leftMs < NEARLY_EXPIRED_MS ? 'danger' : 'warning';
    return { label: `${formatCountdown(leftMs)} left`, tone };
  }
  if (order.status === 'ready') {
    return order.lockedUntil && msUntil(order.lockedUntil) > 0
      ? { label: 'Locked', tone: 'danger' }
      : { label: `${inStage} ago`, tone: 'success' };
  }
  if (!order.readyBy) return { label: `${inStage} ago`, tone: 'info' };
  const dueMs = msUntil(order.readyBy);
  return dueMs > 0
    ? { label: `Due in ${formatDuration(dueMs)}`, tone: 'info' }
    : { label: `${formatDuration(-dueMs)} late`, tone: 'danger' };
}

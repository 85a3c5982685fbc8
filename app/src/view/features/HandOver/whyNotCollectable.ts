import { awaitsRefund, canMove, isUnfinished, type Order } from '@vendor-wallet/contract';
import { formatDayAndTime } from '@/shared/utils/time';

/** Being set aside as a no-show changes nothing here. */
export const isCollectable = (order: Order) =>
  canMove('collect', order.status) && !awaitsRefund(order);

export const collectedAtOf = ({ updatedAt }: Order, nowMs: number) =>
  formatDayAndTime(updatedAt, nowMs);

export function whyNotCollectable(order: Order, nowMs: number) {
  const { number, status, refundRequest } = order;
  if (isCollectable(order)) return null;
  if (status === 'collected') {
    return `Order ${number} was already collected: ${collectedAtOf(order, nowMs)}.`;
  }
  if (!isUnfinished(status)) return `Order ${number} was refunded. Don’t hand it over.`;
  if (!awaitsRefund(order)) return `Order ${number} isn’t marked ready yet.`;
  const why =
    refundRequest?.by === 'consumer'
      ? `The customer turned order ${number} down`
      : `You asked to refund order ${number}`;
  return `${why}, so it can’t be collected. Don’t hand it over.`;
}

import { canMove, isUnfinished, type Order } from '@vendor-wallet/contract';
import { formatDayAndTime } from '../../../shared/utils/time';

/**
 * The server answers a repeated collect with success, so that a retry is safe. A used code must
 * therefore be caught here, or it would look good for a second meal.
 */
export function whyNotCollectable({ number, status, updatedAt }: Order, nowMs: number) {
  if (canMove('collect', status)) return null;
  if (isUnfinished(status)) return `Order ${number} isn’t marked ready yet.`;
  return status === 'collected'
    ? `Order ${number} was already collected: ${formatDayAndTime(updatedAt, nowMs)}.`
    : `Order ${number} was refunded. Don’t hand it over.`;
}

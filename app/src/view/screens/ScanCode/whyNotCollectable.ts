import { canMove, isUnfinished, type Order } from '@vendor-wallet/contract';
import { formatDayAndTime } from '@/shared/utils/time';

export function whyNotCollectable({ number, status, updatedAt }: Order, nowMs: number) {
  if (canMove('collect', status)) return null;
  if (isUnfinished(status)) return `Order ${number} isn’t marked ready yet.`;
  return status === 'collected'
    ? `Order ${number} was already collected: ${formatDayAndTime(updatedAt, nowMs)}.`
    : `Order ${number} was refunded. Don’t hand it over.`;
}

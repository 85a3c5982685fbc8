import type { TopUp } from '@vendor-wallet/contract';
import { DAY_MS } from '@/shared/utils/time';

const MAX_SHOWN = 3;
const REFUND_DAYS = 30;

/**
 * A failure shows for a day, and then until a later top-up succeeds. One whose charge goes back to
 * the card always shows until that is sent, and for 30 days. `topUps` is newest first.
 */
export function failuresToShow(topUps: TopUp[], nowMs: number): TopUp[] {
  const lastSuccessAt = topUps.find(({ status }) => status === 'succeeded')?.createdAt ?? '';
  return topUps
    .filter(({ status }) => status === 'failed')
    .filter(({ createdAt, cardRefund }, place) => {
      const ageDays = (nowMs - Date.parse(createdAt)) / DAY_MS;
      if (cardRefund) return cardRefund === 'pending' || ageDays < REFUND_DAYS;
      return place < MAX_SHOWN && (createdAt > lastSuccessAt || ageDays < 1);
    });
}

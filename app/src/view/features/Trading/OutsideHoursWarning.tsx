import { ANSWER_WITHIN_MINUTES, type Merchant } from '@vendor-wallet/contract';
import { useServerNow } from '@/shared/services/serverClock';
import { formatHoursToday, isOutsideHours } from '@/shared/utils/schedule';
import { Banner } from '@/view/elements';
import { whyNoOrders } from './whyNoOrders';

/** A stall that takes orders outside its hours may have been left open by mistake. */
export function OutsideHoursWarning({ merchant }: { merchant: Merchant }) {
  const nowMs = useServerNow(15_000);
  if (whyNoOrders(merchant, nowMs) || !isOutsideHours(merchant, nowMs)) return null;
  return (
    <Banner
      tone="warning"
      title="Outside their usual hours"
      message={`Today: ${formatHoursToday(merchant, nowMs)}. If nobody answers in ${ANSWER_WITHIN_MINUTES} minutes, your money comes back.`}
    />
  );
}

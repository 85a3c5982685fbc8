import { ANSWER_WITHIN_MINUTES } from '@vendor-wallet/contract';
import type { OrderFacts } from '@/shared/queries/orderFacts';
import { isInFront, isOnline } from '@/shared/services/connectivity';
import { listeningService, type ListeningNotice } from '@/shared/services/device/listeningService';
import { isSameData } from '@/shared/utils/isSameData';
import { MINUTE_MS } from '@/shared/utils/time';
import { outOfTouchNotice } from './listeningNotice';

/** An order that came in unheard, just before closing, can be answered for this long. */
const LONGEST_DOUBT_MS = ANSWER_WITHIN_MINUTES * MINUTE_MS;

/** Given the reason to listen at each moment, keeps Android's service in step with it. */
export function createServiceKeeper() {
  let lastReason: { notice: ListeningNotice; atMs: number } | undefined;
  let lastAsked: unknown;

  function noticeFor(reason: ListeningNotice | null, facts: OrderFacts) {
    if (reason) lastReason = { notice: reason, atMs: performance.now() };
    const isInDoubt = !!facts.merchant && (!facts.isInTouch || facts.isFetchingOrders);
    if (!lastReason) return null;
    if (!reason && !(isInDoubt && performance.now() - lastReason.atMs < LONGEST_DOUBT_MS)) {
      lastReason = undefined;
      return null;
    }
    return facts.isInTouch ? lastReason.notice : outOfTouchNotice(isOnline(), reason?.orderId);
  }

  return async (reason: ListeningNotice | null, facts: OrderFacts, isAllowed: boolean) => {
    const notice = isAllowed ? noticeFor(reason, facts) : null;
    // A start that was refused, for want of permission or from the background, may work in front.
    const asked = { notice, isInFront: isInFront() };
    if (isSameData(asked, lastAsked)) return;
    lastAsked = asked;
    await (notice ? listeningService.show(notice) : listeningService.stop());
  };
}

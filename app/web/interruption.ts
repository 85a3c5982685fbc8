/** Whether reloading the page now would get in its user's way. */
import { queryClient } from '../src/shared/queries/client';
import { cachedUnfinishedOrders } from '../src/shared/queries/orders';
import { ownMerchantQuery } from '../src/shared/queries/ownMerchant';
import { isAnyUnderWay } from '../src/shared/queries/useKeyedRequest';
import { store } from '../src/shared/redux/store';

const IDLE_AFTER_MS = 10_000;

/** A browser may keep a reloaded page silent until it is touched, so an open stall gets this long. */
const STALL_MAY_WAIT_MS = 24 * 60 * 60_000;

/** Any sheet, dialog or form. The search field is always there, and holds nothing to lose. */
const UNFINISHED_BUSINESS =
  '[role=dialog], iframe, video, textarea, input:not([type=checkbox], [role=searchbox])';

let touchedAtMs = 0;
for (const type of ['pointerdown', 'keydown', 'wheel']) {
  window.addEventListener(type, () => (touchedAtMs = Date.now()), { capture: true, passive: true });
}

function isStallBusy(waitedMs: number) {
  const merchantId = store.getState().session.user?.merchantId;
  if (!merchantId) return false;
  const isOpen = queryClient.getQueryData(ownMerchantQuery(merchantId).queryKey)?.isOpen;
  const isRinging = cachedUnfinishedOrders().some(({ status }) => status === 'placed');
  return isRinging || (!!isOpen && waitedMs < STALL_MAY_WAIT_MS);
}

export const wouldInterrupt = (waitedMs: number) =>
  Date.now() - touchedAtMs < IDLE_AFTER_MS ||
  document.querySelector(UNFINISHED_BUSINESS) !== null ||
  queryClient.isMutating() > 0 ||
  isAnyUnderWay() ||
  isStallBusy(waitedMs);

import type { Order } from '@vendor-wallet/contract';
import type { Notice } from '@/shared/services/device/notifications';
import { pocketRing } from '@/shared/services/device/pocketRing';
import { serverNow } from '@/shared/services/serverClock';
import { summariseLines } from '@/view/features/Order/wording';

const RING_ID = 'new-orders';

/** Android ends the loop at any other notification's sound, and when the shade is pulled down. */
const RING_AGAIN_MS = 15_000;

function noticeOf(oldest: Order, waiting: Order[]): Notice {
  const words =
    waiting.length === 1
      ? {
          title: `New order: ${oldest.number}`,
          body: `${oldest.consumerName} · ${summariseLines(oldest)}`,
        }
      : {
          title: `${waiting.length} new orders`,
          body: waiting.map(({ number }) => number).join(', '),
        };
  return { id: RING_ID, orderId: oldest.id, ...words };
}

/** Given the orders to ring for at each moment, keeps one notification ringing for them all. */
export function createRinger() {
  let last: { ids: string; atMs: number } | undefined;

  return (waiting: Order[]) => {
    const [oldest] = waiting;
    if (!oldest) {
      if (last) pocketRing.stop(RING_ID);
      last = undefined;
      return;
    }
    const ids = waiting.map(({ id }) => id).join();
    if (ids === last?.ids && performance.now() - last.atMs < RING_AGAIN_MS) return;
    last = { ids, atMs: performance.now() };
    // Android ends it when the last one expires, even if the app has been killed by then.
    const untilMs = Math.max(...waiting.map(({ expiresAt }) => Date.parse(expiresAt)));
    pocketRing.start(noticeOf(oldest, waiting), untilMs - serverNow());
  };
}

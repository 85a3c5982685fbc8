import { deviceStore } from '@/shared/services/device/deviceStore';

/** Passes every object in the cached answers through `convert`. */
async function convertCache(convert: (value: object) => object) {
  try {
    const saved = await deviceStore.getItem('queries');
    if (!saved) return;
    const cache = JSON.parse(saved, (_key, value) =>
      value instanceof Object ? convert(value) : value,
    );
    await deviceStore.setItem('queries', JSON.stringify({ ...cache, buster: '' }));
  } catch {
    // A cache can be fetched again, so a damaged one must not keep the cart and the keys shut.
    await deviceStore.removeItem('queries');
  }
}

const isOrder = (value: object): value is { events: unknown[] } =>
  'placedAt' in value && 'events' in value;

/** Each event raised the version by one, so this is never above the server's own number. */
const withVersion = (value: object) =>
  isOrder(value) ? { version: value.events.length, ...value } : value;

/** Format 2: cached orders have a `version`, and the cache is no longer tied to one release. */
export const addOrderVersions = () => convertCache(withVersion);

const isTopUp = (value: object): value is { status: string; checkoutUrl: string | null } =>
  'gatewayIntentId' in value;

function withCardFields(value: object) {
  if ('pendingTopUps' in value) return { refundRequest: null, ...value };
  if (!isTopUp(value)) return value;
  const awaited = value.checkoutUrl ? 'payer' : 'provider';
  return { waitingFor: value.status === 'pending' ? awaited : null, cardRefund: null, ...value };
}

/** Format 3: cached top-ups have `waitingFor` and `cardRefund`, and the wallet `refundRequest`. */
export const addCardFields = () => convertCache(withCardFields);

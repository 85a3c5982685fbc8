import { deviceStore } from '@/shared/services/device/deviceStore';

const isOrder = (value: unknown): value is { events: unknown[] } =>
  value instanceof Object && 'placedAt' in value && 'events' in value;

/** Each event raised the version by one, so this is never above the server's own number. */
const withVersion = (_key: string, value: unknown) =>
  isOrder(value) ? { version: value.events.length, ...value } : value;

/** Format 2: cached orders have a `version`, and the cache is no longer tied to one release. */
export async function addOrderVersions() {
  try {
    const saved = await deviceStore.getItem('queries');
    if (!saved) return;
    const cache = { ...JSON.parse(saved, withVersion), buster: '' };
    await deviceStore.setItem('queries', JSON.stringify(cache));
  } catch {
    // A cache can be fetched again, so a damaged one must not keep the cart and the keys shut.
    await deviceStore.removeItem('queries');
  }
}

/** Three card providers that between them have the habits which real ones document. */
import { afterAll, afterEach, beforeAll, vi } from 'vitest';
import { startMarket } from '../market.ts';
import { lingering } from './lingering.ts';
import { startProvider } from './provider.ts';
import { secondChance } from './second-chance.ts';
import { terse } from './terse.ts';

export { lingering, secondChance, terse };
export const PROVIDERS = [terse, secondChance, lingering];

/** One provider for a whole file or `describe`, whose module can be opened in this process. */
export function sharedProvider(habits) {
  const shared = {};
  beforeAll(async () => {
    shared.provider = await startProvider(habits);
    const { PAYMENT_GATEWAY, ...moduleSettings } = shared.provider.env;
    Object.entries(moduleSettings).forEach(([name, value]) => vi.stubEnv(name, value));
  });
  afterEach(() => void Object.assign(shared.provider, { beforeCall: null, afterCall: null }));
  afterAll(() => shared.provider.close());
  return shared;
}

/** Like `startMarket`, with top-ups through a shared provider, which then keeps the market's time. */
export async function startMarketAt(provider, { env, ...options } = {}) {
  const market = await startMarket({
    ...options,
    env: { ...provider.env, LOG_LEVEL: 'silent', GRANT_REFUND_REQUESTS: 'on', ...env },
  });
  provider.now = () => market.ctx.clock.now().getTime();
  provider.outbox.endpoint = `${market.url}/webhooks/payments`;
  return market;
}

/** Like `sharedMarket`, but its top-ups go through `market.provider`. */
export function sharedMarketAt(habits) {
  const market = sharedProvider(habits);
  beforeAll(async () => void Object.assign(market, await startMarketAt(market.provider)));
  afterAll(() => market.close());
  return market;
}

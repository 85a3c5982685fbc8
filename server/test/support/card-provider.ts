/**
 * A card provider that shares nothing with the wallet: it has its own HTTP server, checkout page
 * and webhook format. It proves that a real one can be plugged in through `PAYMENT_GATEWAY`.
 */
import { createHmac, randomUUID } from 'node:crypto';
import { fileURLToPath } from 'node:url';
import Fastify from 'fastify';
import { afterAll, afterEach, beforeAll, vi } from 'vitest';
import { startMarket } from './market.ts';

export const GOOD_CARD = '4242 4242 4242 4242';
export const DECLINED_CARD = '4000 0000 0000 0002';

const GATEWAY_MODULE = fileURLToPath(new URL('card-provider-gateway.mjs', import.meta.url));

const html = (reply, content) =>
  reply.type('text/html').send(`<!doctype html><title>Test card provider</title>${content}`);

function addRoutes(http, provider) {
  const chargeOf = ({ params }) =>
    provider.charges.get(params.id) ??
    Promise.reject(Object.assign(new Error('No such charge.'), { statusCode: 404 }));
  const api = {
    async preHandler(request, reply) {
      if (request.headers.authorization !== provider.env.CARD_PROVIDER_KEY) {
        return reply.status(401).send();
      }
      await provider.beforeCall?.();
    },
  };

  http.addContentTypeParser(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    (_, text, done) => done(null, Object.fromEntries(new URLSearchParams(text))),
  );
  http.post('/charges', api, async ({ body: { amount, currency } }) => {
    const id = `ch_${randomUUID()}`;
    provider.charges.set(id, { id, amount, currency: currency.toLowerCase(), state: 'open' });
    await provider.afterCreating?.(id);
    return { id, page: `${provider.env.CARD_PROVIDER_URL}/pay/${id}` };
  });
  http.get('/charges/:id', api, async request => chargeOf(request));
  http.get('/pay/:id', async (request, reply) => {
    await chargeOf(request);
    return html(
      reply,
      '<form method="post"><label>Card number <input name="card"></label><button>Pay</button></form>',
    );
  });
  http.post('/pay/:id', async (request, reply) => {
    const charge = await chargeOf(request);
    await provider.pay(charge.id, request.body.card);
    return html(reply, `<p>Payment ${charge.state}. You can go back to the app.</p>`);
  });
}

/**
 * Give the wallet's process `env`, and set `webhookUrl` once it listens; without one, webhooks are
 * lost. A test makes the provider slow or broken by setting `beforeCall` or `afterCreating`.
 */
export async function startCardProvider() {
  const key = randomUUID();
  const http = Fastify({ forceCloseConnections: true });
  const provider = {
    charges: new Map(),
    /** The webhook for a charge as it stands. */
    webhookOf(id) {
      const body = Buffer.from(new URLSearchParams(provider.charges.get(id)).toString());
      const headers = {
        'content-type': 'application/x-www-form-urlencoded',
        'x-provider-seal': createHmac('sha256', key).update(body).digest('hex'),
      };
      return { headers, body };
    },
    /** Sends it, and gives the status of the answer. */
    async notify(id) {
      const request = { method: 'POST', ...provider.webhookOf(id) };
      return provider.webhookUrl && (await fetch(provider.webhookUrl, request)).status;
    },
    /** What submitting the checkout page does. */
    pay(id, card = GOOD_CARD) {
      provider.charges.get(id).state = card === GOOD_CARD ? 'captured' : 'refused';
      return provider.notify(id);
    },
    close: () => http.close(),
  };
  addRoutes(http, provider);
  const url = await http.listen({ host: '127.0.0.1', port: 0 });
  return Object.assign(provider, {
    env: { PAYMENT_GATEWAY: GATEWAY_MODULE, CARD_PROVIDER_URL: url, CARD_PROVIDER_KEY: key },
  });
}

/** Like `sharedMarket`, but its top-ups go through `market.provider`. */
export function sharedMarketWithProvider(options) {
  const market = {};
  beforeAll(async () => {
    const provider = await startCardProvider();
    Object.entries(provider.env).forEach(([name, value]) => vi.stubEnv(name, value));
    const env = { ...provider.env, LOG_LEVEL: 'silent' };
    Object.assign(market, await startMarket({ ...options, env }), { provider });
    provider.webhookUrl = `${market.url}/webhooks/payments`;
  });
  afterEach(() => void Object.assign(market.provider, { beforeCall: null, afterCreating: null }));
  afterAll(async () => {
    await market.provider.close();
    await market.close();
  });
  return market;
}

import { randomUUID } from 'node:crypto';
import { fileURLToPath } from 'node:url';
import formBody from '@fastify/formbody';
import Fastify from 'fastify';
import { openBooks, refuse } from './books.ts';
import { serveCheckout } from './checkout.ts';
import { openOutbox } from './outbox.ts';

function serveApi(http, provider, { api, authorization }) {
  for (const [call, [method, url, answer]] of Object.entries(api(provider))) {
    http.route({
      method,
      url,
      async handler(request) {
        if (request.headers.authorization !== authorization(provider.key)) {
          refuse(401, 'wrong_key');
        }
        await provider.beforeCall?.(call);
        try {
          return answer(request);
        } finally {
          await provider.afterCall?.(call);
        }
      },
    });
  }
}

/**
 * A card provider on loopback with these habits. Give the wallet's process its `env`. A test may
 * replace `now`, and set `beforeCall` or `afterCall`, which get the name of the call and may throw.
 */
export async function startProvider(habits) {
  const { name } = habits;
  const http = Fastify({ forceCloseConnections: true });
  const key = randomUUID();
  const now = () => provider.now();
  const outbox = openOutbox(habits, now);
  const books = openBooks(habits, now, (kind, payment, part) => {
    const { headers, body } = habits.writeWebhook({ kind, payment, part }, key);
    const request = { headers, body: Buffer.from(body) };
    outbox.add({ kind, paymentId: payment.id, url: payment.webhookUrl, request });
  });
  const provider = {
    habits,
    key,
    books,
    outbox,
    now: Date.now,
    pageOf: ({ id }) => `${http.listeningOrigin}${habits.checkout.path}/${id}`,
    close: () => http.close(),
  };

  await http.register(formBody);
  serveApi(http, provider, habits);
  serveCheckout(http, provider, habits.checkout);
  const prefix = name.toUpperCase().replaceAll('-', '_');
  provider.env = {
    PAYMENT_GATEWAY: fileURLToPath(new URL(`${name}-gateway.mjs`, import.meta.url)),
    [`${prefix}_URL`]: await http.listen({ host: '127.0.0.1', port: 0 }),
    [`${prefix}_KEY`]: key,
  };
  return provider;
}

import websocket, { type WebSocket } from '@fastify/websocket';
import {
  LIVE_BEAT_SECONDS,
  LIVE_PATH,
  LIVE_UNAUTHORIZED,
  LiveHello,
} from '@vendor-wallet/contract';
import type { Signal } from '../../platform/bus.ts';
import { SECOND_MS } from '../../platform/clock.ts';
import type { Bearer } from '../../platform/http/actor.ts';
import type { Module } from '../../platform/module.ts';
import { authenticate } from '../identity/index.ts';
import { Audience, send } from './audience.ts';
import { trackPresence } from './presence.ts';

const HELLO_WITHIN_MS = 15 * SECOND_MS;
const MAX_HELLO_BYTES = 1024;
const TRY_AGAIN = 1013;

/** Passes the bus's hints, on every topic, to the sockets of the user whom they concern. */
export const liveModule: Module = async ({ fastify }, ctx) => {
  const audience = new Audience();
  const presence = await trackPresence(fastify, ctx);
  const closeWhere = (hasEnded: (bearer: Bearer) => boolean) =>
    audience.forEach((bearer, socket) => hasEnded(bearer) && socket.close(LIVE_UNAUTHORIZED));
  const closeExpired = () => closeWhere(bearer => bearer.expiresAt <= ctx.clock.now());
  // The socket itself answers a ping, with no script or timer, but not while its app is suspended.
  const pingMerchants = () =>
    audience.forEach(({ role }, socket) => role === 'merchant' && socket.ping());

  function onSignal(signal: Signal): void {
    switch (signal.kind) {
      case 'hint':
        return audience.sendTo(signal.userId, { type: 'hint', topics: signal.topics });
      case 'signed-out':
        return closeWhere(bearer => bearer.signInId === signal.signInId);
      case 'clock-moved':
        closeExpired();
        return pingMerchants();
      case 'signals-missed':
        // Each client comes back, proves its sign-in again and refetches.
        return audience.forEach((_, socket) => socket.close(TRY_AGAIN));
    }
  }

  async function admit(socket: WebSocket, hello: string): Promise<void> {
    const bearer = await authenticate(ctx, LiveHello.parse(JSON.parse(hello)).token);
    if (!bearer) {
      socket.close(LIVE_UNAUTHORIZED);
    } else if (socket.readyState === socket.OPEN) {
      audience.join(socket, bearer);
      presence.hear(bearer);
      socket.on('pong', () => presence.hear(bearer));
      send(socket, { type: 'ready' });
    }
  }

  await fastify.register(websocket, { options: { maxPayload: MAX_HELLO_BYTES } });
  fastify.get(LIVE_PATH, { websocket: true, config: { essential: true } }, socket => {
    const helloDeadline = setTimeout(() => socket.terminate(), HELLO_WITHIN_MS).unref();
    socket.once('message', hello => {
      clearTimeout(helloDeadline);
      admit(socket, String(hello)).catch(() => socket.close(TRY_AGAIN));
    });
  });

  ctx.bus.subscribe(onSignal);
  const beat = setInterval(() => {
    audience.forEach((_, socket) => send(socket, { type: 'beat' }));
    closeExpired();
    pingMerchants();
  }, LIVE_BEAT_SECONDS * SECOND_MS).unref();
  fastify.addHook('preClose', async () => {
    clearInterval(beat);
    // A phone out of signal never answers a polite close, and would hold up the shutdown.
    fastify.websocketServer.clients.forEach(socket => socket.terminate());
  });
  return { jobs: presence.jobs };
};

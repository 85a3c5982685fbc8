import websocket, { type WebSocket } from '@fastify/websocket';
import {
  LIVE_BEAT_SECONDS,
  LIVE_PATH,
  LIVE_UNAUTHORIZED,
  LiveHello,
  type LiveMessage,
} from '@vendor-wallet/contract';
import type { FastifyInstance } from 'fastify';
import type { Signal } from '../../platform/bus.ts';
import { SECOND_MS } from '../../platform/clock.ts';
import type { Context } from '../../platform/context.ts';
import type { Bearer } from '../../platform/http/actor.ts';
import { authenticate } from '../identity/index.ts';

const HELLO_WITHIN_MS = 15 * SECOND_MS;
const MAX_HELLO_BYTES = 1024;
const MAX_SOCKETS_PER_USER = 20;
const TRY_AGAIN = 1013;

const say = (socket: WebSocket, message: LiveMessage) => socket.send(JSON.stringify(message));

/** This process's signed-in sockets, by user. */
class Audience {
  readonly #byUser = new Map<string, Map<WebSocket, Bearer>>();

  join(socket: WebSocket, bearer: Bearer): void {
    const sockets = this.#byUser.get(bearer.userId) ?? new Map<WebSocket, Bearer>();
    this.#byUser.set(bearer.userId, sockets.set(socket, bearer));
    socket.once('close', () => {
      sockets.delete(socket);
      if (sockets.size === 0) {
        this.#byUser.delete(bearer.userId);
      }
    });
    // Poor signal leaves dead sockets behind, so it is the oldest that gives way.
    [...sockets.keys()].slice(0, -MAX_SOCKETS_PER_USER).forEach(old => old.terminate());
  }

  tell(userId: string, message: LiveMessage): void {
    this.#byUser.get(userId)?.forEach((_, socket) => say(socket, message));
  }

  forEach(visit: (bearer: Bearer, socket: WebSocket) => void): void {
    this.#byUser.forEach(sockets => sockets.forEach(visit));
  }
}

export async function serveLiveUpdates(fastify: FastifyInstance, ctx: Context): Promise<void> {
  const audience = new Audience();
  const dismiss = (hasEnded: (bearer: Bearer) => boolean) =>
    audience.forEach((bearer, socket) => hasEnded(bearer) && socket.close(LIVE_UNAUTHORIZED));
  const dismissLapsed = () => dismiss(bearer => bearer.expiresAt <= ctx.clock.now());

  function relay(signal: Signal): void {
    switch (signal.kind) {
      case 'hint':
        return audience.tell(signal.userId, { type: 'hint', topics: signal.topics });
      case 'signed-out':
        return dismiss(bearer => bearer.signInId === signal.signInId);
      case 'clock-moved':
        return dismissLapsed();
      case 'signals-missed':
        // Each client comes back, proves its sign-in again and refetches.
        return audience.forEach((_, socket) => socket.close(TRY_AGAIN));
    }
  }

  async function greet(socket: WebSocket, hello: string): Promise<void> {
    const bearer = await authenticate(ctx, LiveHello.parse(JSON.parse(hello)).token);
    if (!bearer) {
      socket.close(LIVE_UNAUTHORIZED);
    } else if (socket.readyState === socket.OPEN) {
      audience.join(socket, bearer);
      say(socket, { type: 'ready' });
    }
  }

  await fastify.register(websocket, { options: { maxPayload: MAX_HELLO_BYTES } });
  fastify.get(LIVE_PATH, { websocket: true }, socket => {
    const patience = setTimeout(() => socket.terminate(), HELLO_WITHIN_MS).unref();
    socket.once('message', hello => {
      clearTimeout(patience);
      greet(socket, String(hello)).catch(() => socket.close(TRY_AGAIN));
    });
  });

  ctx.bus.subscribe(relay);
  const beat = setInterval(() => {
    audience.forEach((_, socket) => say(socket, { type: 'beat' }));
    dismissLapsed();
  }, LIVE_BEAT_SECONDS * SECOND_MS).unref();
  fastify.addHook('preClose', async () => {
    clearInterval(beat);
    // A phone out of signal never answers a polite close, and would hold up the shutdown.
    fastify.websocketServer.clients.forEach(socket => socket.terminate());
  });
}

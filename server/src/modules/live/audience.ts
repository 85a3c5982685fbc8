import type { WebSocket } from '@fastify/websocket';
import type { LiveMessage } from '@vendor-wallet/contract';
import type { Bearer } from '../../platform/http/actor.ts';

const MAX_SOCKETS_PER_USER = 20;

export const send = (socket: WebSocket, message: LiveMessage) =>
  socket.send(JSON.stringify(message));

/** This process's signed-in sockets, by user. */
export class Audience {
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
    // Poor signal leaves dead sockets behind, so the oldest is the one to drop.
    [...sockets.keys()].slice(0, -MAX_SOCKETS_PER_USER).forEach(old => old.terminate());
  }

  sendTo(userId: string, message: LiveMessage): void {
    this.#byUser.get(userId)?.forEach((_, socket) => send(socket, message));
  }

  forEach(visit: (bearer: Bearer, socket: WebSocket) => void): void {
    this.#byUser.forEach(sockets => sockets.forEach(visit));
  }
}

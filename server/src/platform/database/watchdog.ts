import { Socket } from 'node:net';
import { SECOND_MS } from '../clock.ts';
import type { Log } from '../log.ts';

const BEAT_MS = 2 * SECOND_MS;
// Counted in beats and not in time, so that a pause of this process is not taken for silence.
const SILENT_BEATS = 5;

/**
 * A database host that dies closes no connection, and TCP would let a query wait on it for a
 * quarter of an hour. A time limit on queries could not tell that from a long audit; a ping can.
 */
export function createWatchdog(log: Log) {
  const sockets = new Set<Socket>();
  return {
    newSocket(): Socket {
      const socket: Socket = new Socket().once('close', () => sockets.delete(socket));
      sockets.add(socket);
      return socket.once('timeout', () => socket.destroy());
    },
    /** For connections that no ping speaks for: each one now open is dropped once it falls quiet. */
    retireAll(): void {
      sockets.forEach(socket => socket.setTimeout(SILENT_BEATS * BEAT_MS));
    },
    /** Drops every connection whenever a ping goes unanswered. Gives the timer to clear. */
    watch(ping: () => Promise<unknown>): NodeJS.Timeout {
      let beats = 0;
      const heard = () => void (beats = 0);
      return setInterval(() => {
        beats += 1;
        if (beats === 1) {
          ping().then(heard, heard);
        } else if (beats > SILENT_BEATS) {
          log.warn('the database has gone silent, so connecting afresh');
          sockets.forEach(socket => socket.destroy());
        }
      }, BEAT_MS).unref();
    },
  };
}

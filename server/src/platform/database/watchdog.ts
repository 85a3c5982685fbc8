import { Socket } from 'node:net';
import { SECOND_MS } from '../clock.ts';
import type { Log } from '../log.ts';

const BEAT_MS = 2 * SECOND_MS;
// Counted in beats and not in time, so that a pause of this process is not taken for silence.
const SILENT_BEATS = 5;

/**
 * Pings the database, and drops every connection if it stops answering.
 *
 * A host that dies closes no connection, and TCP would let a query wait on it for a quarter of an
 * hour. A time limit on queries would also cut off a long audit, which a ping does not.
 */
export function createWatchdog(log: Log) {
  const sockets = new Set<Socket>();
  return {
    newSocket(): Socket {
      const socket: Socket = new Socket().once('close', () => sockets.delete(socket));
      sockets.add(socket);
      return socket.once('timeout', () => socket.destroy());
    },
    /**
     * Drops each connection that is open now, as soon as it carries nothing for ten seconds. Use it
     * when the ping can no longer show whether their host is alive.
     */
    dropWhenQuiet(): void {
      sockets.forEach(socket => socket.setTimeout(SILENT_BEATS * BEAT_MS));
    },
    /** Starts the pings. Clear the timer that it returns to stop them. */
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

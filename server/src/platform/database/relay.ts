import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import { localBus, type Bus, type Signal } from '../bus.ts';
import type { Log } from '../log.ts';

const CHANNEL = 'vendor_wallet';
const RECONNECT_MS = 500;
// NOTIFY takes a database-wide lock at commit. So signals are sent in batches, and never inside a
// transaction that moves money.
const GATHER_MS = 10;
// A payload holds 8,000 bytes, and the longest signal is about 110.
const SIGNALS_PER_PAYLOAD = 60;

/** A bus that also reaches the other processes, by LISTEN/NOTIFY on a connection of its own. */
export async function openRelay(config: pg.ClientConfig, log: Log) {
  const local = localBus();
  const sender = randomUUID();
  const waiting: Signal[] = [];
  let sending: Promise<void> | null = null;
  let closed = false;
  let reconnecting = Promise.resolve();
  let client = await connect();

  async function connect(): Promise<pg.Client> {
    const fresh = new pg.Client(config);
    fresh.on('error', err => log.warn({ err }, 'lost the signal connection'));
    fresh.on('notification', ({ payload = '' }) => {
      if (!payload.startsWith(sender)) {
        (JSON.parse(payload.slice(sender.length)) as Signal[]).forEach(local.publish);
      }
    });
    await fresh.connect();
    // A standby refuses this until it is promoted.
    await fresh.query(`listen ${CHANNEL}`).catch(async error => {
      await fresh.end();
      throw error;
    });
    return fresh.once('end', () => (reconnecting = reconnect()));
  }

  async function reconnect(): Promise<void> {
    while (!closed) {
      try {
        client = await connect();
        return local.publish({ kind: 'signals-missed' });
      } catch {
        await sleep(RECONNECT_MS);
      }
    }
  }

  async function send(): Promise<void> {
    while (waiting.length > 0) {
      await sleep(GATHER_MS);
      const payloads: string[] = [];
      while (waiting.length > 0) {
        payloads.push(sender + JSON.stringify(waiting.splice(0, SIGNALS_PER_PAYLOAD)));
      }
      await client
        .query('select pg_notify($1, unnest($2::text[]))', [CHANNEL, payloads])
        .catch(err => log.warn({ err }, 'dropped signals to other processes'));
    }
    sending = null;
  }

  const bus: Bus = {
    subscribe: local.subscribe,
    publish(signal) {
      local.publish(signal);
      waiting.push(signal);
      sending ??= send();
    },
  };
  return {
    bus,
    ping: () => client.query('select'),
    async close() {
      closed = true;
      await Promise.all([sending, reconnecting]);
      await client.end();
    },
  };
}

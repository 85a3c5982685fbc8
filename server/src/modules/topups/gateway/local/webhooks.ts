/** A webhook is stored with the change that it reports, and sent until the wallet takes it. */
import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { later, SECOND_MS } from '../../../../platform/clock.ts';
import type { Context, Tx } from '../../../../platform/context.ts';
import { anyOf } from '../../../../platform/database/index.ts';
import { rowJob } from '../../../../platform/jobs/index.ts';
import { GATEWAY_TIMEOUT_MS } from '../calls.ts';
import { writeStandardWebhook } from '../standard-webhooks.ts';
import type { LocalWebhook } from './tables.ts';

const BATCH_SIZE = 20;
const FIRST_RETRY_MS = 2 * SECOND_MS;
/** The wait doubles from one second, so the last try comes after about a day and a half. */
const MAX_RETRIES = 18;

/** The job sends it at `retryAt`, which by default leaves `sendNow` the time to be first. */
export async function queueWebhook(
  { db, clock }: Tx,
  event: Pick<LocalWebhook, 'intentId' | 'status' | 'amountMinor'>,
  retryAt = later(clock.now(), FIRST_RETRY_MS),
): Promise<void> {
  const webhook = { ...event, id: `evt_${randomUUID()}`, retryAt };
  await db.insertInto('localWebhooks').values(webhook).execute();
}

export function openWebhookSender({ db, clock, settings, log }: Context, webhookUrl: () => string) {
  const underWay = new Set<Promise<unknown>>();

  async function deliver({ id, intentId, status, amountMinor }: LocalWebhook): Promise<void> {
    const event = { eventId: id, status, intentId, amountMinor, currency: settings.currency.code };
    const response = await fetch(webhookUrl(), {
      method: 'POST',
      signal: AbortSignal.timeout(GATEWAY_TIMEOUT_MS),
      ...writeStandardWebhook(settings.webhookSecrets, event),
    });
    if (!response.ok) {
      throw new Error(await response.text());
    }
    await db.deleteFrom('localWebhooks').where('id', '=', id).execute();
  }

  /** Sends an intent's webhooks, unless it is one that takes a while. It never rejects. */
  async function sendNow(intentId: string): Promise<void> {
    const delivery = db
      .selectFrom('localWebhooks')
      .innerJoin('localIntents', 'localIntents.id', 'intentId')
      .selectAll('localWebhooks')
      .where('intentId', '=', intentId)
      .where('processingUntil', 'is', null)
      .execute()
      .then(webhooks => Promise.all(webhooks.map(deliver)))
      .catch(err => log.warn({ err }, 'a local webhook was not delivered'));
    underWay.add(delivery);
    await delivery;
    underWay.delete(delivery);
  }

  const redeliver = rowJob({
    name: 'redeliver-local-webhooks',
    everyMs: SECOND_MS,
    batchesAtOnce: 1,
    due: within =>
      within.db
        .selectFrom('localWebhooks')
        .select('id')
        .where('retryAt', '<=', clock.now())
        .limit(BATCH_SIZE),
    async handle(tx, due) {
      const now = clock.now();
      const webhooks = await tx.db
        .updateTable('localWebhooks')
        .set({
          retries: sql`retries + 1`,
          retryAt: sql`case when retries + 1 < ${MAX_RETRIES}
            then ${now}::timestamptz + interval '1 second' * 2 ^ retries end`,
        })
        .where('id', '=', anyOf(due.map(({ id }) => id)))
        .returningAll()
        .execute();
      return webhooks.map(webhook => ({
        id: webhook.id,
        bookedFor: webhook.retryAt ?? now,
        run: () => deliver(webhook),
      }));
    },
  });

  /** Waits for the webhooks that are on their way. */
  async function close(): Promise<void> {
    await Promise.all(underWay);
  }

  return { sendNow, redeliver, close };
}

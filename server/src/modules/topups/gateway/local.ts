/** The sandbox's card provider. Like a real one, it reaches the wallet only by its webhook. */
import { randomUUID } from 'node:crypto';
import { testDeclineMinor } from '@vendor-wallet/contract';
import { sql, type Selectable } from 'kysely';
import { later, SECOND_MS } from '../../../platform/clock.ts';
import { transact, type Context } from '../../../platform/context.ts';
import type { Tables } from '../../../platform/database/index.ts';
import type { Job } from '../../../platform/jobs.ts';
import { GATEWAY_TIMEOUT_MS } from './calls.ts';
import { writeStandardWebhook } from './standard-webhooks.ts';
import type { PaymentGateway } from './types.ts';

const BATCH_SIZE = 20;
const FIRST_RETRY_MS = 2 * SECOND_MS;
/** The wait doubles from one second, so the last try comes after about a day and a half. */
const MAX_RETRIES = 18;

type LocalIntent = Selectable<Tables['localIntents']>;

interface LocalGateway extends PaymentGateway {
  /** Stands in for the payer finishing the checkout: the webhook goes out in the background. */
  pay(intentId: string): void;
  setHold(hold: boolean): Promise<void>;
  redeliver: Job;
  /** Waits for the webhooks that are on their way. */
  close(): Promise<void>;
}

export function openLocalGateway(ctx: Context, webhookUrl: () => string): LocalGateway {
  const { db, clock, settings, log } = ctx;
  const underWay = new Set<Promise<unknown>>();
  const undelivered = db
    .selectFrom('localIntents')
    .where('held', '=', false)
    .where('retryAt', 'is not', null);

  const outcomeOf = ({ amountMinor }: LocalIntent) =>
    amountMinor === testDeclineMinor(settings.currency) ? 'failed' : 'succeeded';

  async function deliver(intent: LocalIntent): Promise<void> {
    const { id, amountMinor } = intent;
    const response = await fetch(webhookUrl(), {
      method: 'POST',
      signal: AbortSignal.timeout(GATEWAY_TIMEOUT_MS),
      ...writeStandardWebhook(settings.webhookSecrets, {
        eventId: `evt_${id}`,
        status: outcomeOf(intent),
        intentId: id,
        amountMinor,
        currency: settings.currency.code,
      }),
    });
    if (!response.ok) {
      throw new Error(await response.text());
    }
    await db.updateTable('localIntents').set({ retryAt: null }).where('id', '=', id).execute();
  }

  const noteFailure = (err: unknown) => log.warn({ err }, 'a local webhook was not delivered');

  async function deliverDue() {
    const now = clock.now();
    const batch = undelivered.select('id').where('retryAt', '<=', now).limit(BATCH_SIZE);
    const due = await db
      .updateTable('localIntents')
      .set({
        retries: sql`retries + 1`,
        retryAt: sql`case when retries + 1 < ${MAX_RETRIES}
          then ${now}::timestamptz + interval '1 second' * 2 ^ retries end`,
      })
      .where('id', '=', sql<string>`any(array${batch.forUpdate().skipLocked()})`)
      .returningAll()
      .execute();
    await Promise.all(due.map(intent => deliver(intent).catch(noteFailure)));
    return { more: due.length === BATCH_SIZE };
  }

  return {
    async createTopUp(amountMinor) {
      const id = `local_${randomUUID()}`;
      // The share lock makes a release wait for this row, so that it cannot stay held.
      const held = db.selectFrom('localGateway').select('hold').forShare();
      const retryAt = later(clock.now(), FIRST_RETRY_MS);
      await db.insertInto('localIntents').values({ id, amountMinor, held, retryAt }).execute();
      return { intentId: id };
    },
    async status(intentId) {
      const intent = await db
        .selectFrom('localIntents')
        .selectAll()
        .where('id', '=', intentId)
        .executeTakeFirstOrThrow();
      return intent.held ? 'pending' : outcomeOf(intent);
    },
    pay(intentId) {
      const delivery = undelivered
        .selectAll()
        .where('id', '=', intentId)
        .executeTakeFirst()
        .then(intent => intent && deliver(intent))
        .catch(noteFailure)
        .finally(() => underWay.delete(delivery));
      underWay.add(delivery);
    },
    async setHold(hold) {
      await transact(ctx, async tx => {
        await tx.db.updateTable('localGateway').set({ hold }).execute();
        if (!hold) {
          const released = { held: false, retryAt: clock.now() };
          await tx.db.updateTable('localIntents').set(released).where('held', '=', true).execute();
        }
      });
      let more = !hold;
      while (more) {
        ({ more } = await deliverDue());
      }
    },
    redeliver: { name: 'redeliver-local-webhooks', everyMs: SECOND_MS, runBatch: deliverDue },
    async close() {
      await Promise.all(underWay);
    },
  };
}

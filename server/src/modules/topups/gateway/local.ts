/** The sandbox's card provider. Like a real one, it reaches the wallet only by its webhook. */
import { randomUUID } from 'node:crypto';
import { testDeclineMinor } from '@vendor-wallet/contract';
import { sql, type Selectable } from 'kysely';
import { later, SECOND_MS } from '../../../platform/clock.ts';
import { transact, type Context } from '../../../platform/context.ts';
import { anyOf, type Tables } from '../../../platform/database/index.ts';
import { rowJob, runToEnd, type Job } from '../../../platform/jobs/index.ts';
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

const undelivered = ({ db }: Context) =>
  db.selectFrom('localIntents').where('held', '=', false).where('retryAt', 'is not', null);

export function openLocalGateway(ctx: Context, webhookUrl: () => string): LocalGateway {
  const { db, clock, settings, log } = ctx;
  const underWay = new Set<Promise<unknown>>();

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

  const redeliver = rowJob({
    name: 'redeliver-local-webhooks',
    everyMs: SECOND_MS,
    batchesAtOnce: 1,
    due: within =>
      undelivered(within).select('id').where('retryAt', '<=', clock.now()).limit(BATCH_SIZE),
    async handle(tx, due) {
      const now = clock.now();
      const intents = await tx.db
        .updateTable('localIntents')
        .set({
          retries: sql`retries + 1`,
          retryAt: sql`case when retries + 1 < ${MAX_RETRIES}
            then ${now}::timestamptz + interval '1 second' * 2 ^ retries end`,
        })
        .where('id', '=', anyOf(due.map(({ id }) => id)))
        .returningAll()
        .execute();
      return intents.map(intent => ({
        id: intent.id,
        bookedFor: intent.retryAt ?? now,
        run: () => deliver(intent),
      }));
    },
  });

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
      const delivery = undelivered(ctx)
        .selectAll()
        .where('id', '=', intentId)
        .executeTakeFirst()
        .then(intent => intent && deliver(intent))
        .catch(err => log.warn({ err }, 'a local webhook was not delivered'))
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
      if (!hold) {
        await runToEnd(ctx, redeliver);
      }
    },
    redeliver,
    async close() {
      await Promise.all(underWay);
    },
  };
}

/** Brings each verified webhook to its top-up, whichever of the two is on record first. */
import { sql, type NotNull } from 'kysely';
import { later } from '../../platform/clock.ts';
import { transact, type Context, type Tx } from '../../platform/context.ts';
import { resolveCases } from '../cases/index.ts';
import { PAY_WITHIN_MS } from './end.ts';
import { askStatus } from './gateway/calls.ts';
import type { PaymentEvent, PaymentGateway } from './gateway/types.ts';
import { inquire } from './inquire.ts';
import { lockByIntent, lockTopUp } from './queries.ts';
import { settle } from './settle.ts';
import type { EventOutcome } from './tables.ts';
import { unmatchedOccasion } from './unmatched.ts';

/** An intent that has no row yet has nothing else to lock, and each side could miss the other. */
export async function lockIntent({ db }: Tx, intentId: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${intentId}, 0))`.execute(db);
}

async function lockEvenIfNew(tx: Tx, intentId: string) {
  await lockIntent(tx, intentId);
  return lockByIntent(tx, intentId);
}

export async function recordEvent(ctx: Context, outcome: EventOutcome, event?: PaymentEvent) {
  const receivedAt = ctx.clock.now();
  const mayBeStranded = outcome === 'unknown_intent' && event?.status === 'succeeded';
  const checkAt = mayBeStranded ? later(receivedAt, PAY_WITHIN_MS) : null;
  await ctx.db
    .insertInto('paymentEvents')
    .values({ ...event, outcome, receivedAt, checkAt })
    .execute();
}

/**
 * Providers report each declined card, and a module may pass that on as a failure although the page
 * takes another card. Gives false if the failure stands, as it does if the gateway gives no answer.
 */
async function takeAsOneAttempt(ctx: Context, gateway: PaymentGateway, intentId: string) {
  const topUp = await ctx.db
    .selectFrom('topUps')
    .select(['id', 'withProvider'])
    .where('gatewayIntentId', '=', intentId)
    .where('checkoutUrl', 'is not', null)
    .executeTakeFirst();
  if (!topUp || (await askStatus(gateway, intentId).catch(() => 'failed')) === 'failed') {
    return false;
  }
  if (topUp.withProvider) {
    // It may be back with its payer. With no answer now, that shows when it is next asked about.
    const intent = { id: topUp.id, gatewayIntentId: intentId };
    await inquire(ctx, gateway, 'status', intent).catch(() => undefined);
  }
  return true;
}

/** The event and its effect commit together. */
export async function receiveEvent(ctx: Context, gateway: PaymentGateway, event: PaymentEvent) {
  const { intentId } = event;
  if (event.status === 'failed' && (await takeAsOneAttempt(ctx, gateway, intentId))) {
    return recordEvent(ctx, 'attempt_declined', event);
  }
  await transact(ctx, async tx => {
    const topUp = (await lockByIntent(tx, intentId)) ?? (await lockEvenIfNew(tx, intentId));
    await recordEvent(tx, topUp ? await settle(tx, topUp, event) : 'unknown_intent', event);
  });
}

/** Applies the webhooks that came before this locked intent was given to its top-up. */
export async function applyKeptEvents(tx: Tx, intentId: string, topUpId: string): Promise<void> {
  const kept = await tx.db
    .selectFrom('paymentEvents')
    .select(['seq', 'status', 'amountMinor', 'currency'])
    .where(eb => eb.and({ intentId, outcome: 'unknown_intent' }))
    .orderBy('seq')
    .$narrowType<{ status: NotNull; amountMinor: NotNull; currency: NotNull }>()
    .execute();
  for (const { seq, ...event } of kept) {
    const outcome = await settle(tx, await lockTopUp(tx, topUpId), { ...event, intentId });
    const applied = tx.db.updateTable('paymentEvents').set({ outcome, checkAt: null });
    await applied.where('seq', '=', seq).execute();
    await resolveCases(tx, { occasion: unmatchedOccasion(intentId) }, 'Its top-up turned up.');
  }
}

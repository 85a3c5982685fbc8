/** Brings each verified webhook to its top-up, whichever of the two is on record first. */
import { sql, type NotNull } from 'kysely';
import { later } from '../../platform/clock.ts';
import { transact, type Context, type Tx } from '../../platform/context.ts';
import { resolveCases } from '../cases/index.ts';
import { PAY_WITHIN_MS } from './end.ts';
import type { PaymentEvent } from './gateway/types.ts';
import { lockByIntent, lockTopUp } from './queries.ts';
import { settle } from './settle.ts';
import { unmatchedOccasion } from './unmatched.ts';

/** An intent that has no row yet has nothing else to lock, and each side could miss the other. */
export async function lockIntent({ db }: Tx, intentId: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${intentId}, 0))`.execute(db);
}

async function lockEvenIfNew(tx: Tx, intentId: string) {
  await lockIntent(tx, intentId);
  return lockByIntent(tx, intentId);
}

/** The event and its effect commit together. */
export const receiveEvent = (ctx: Context, event: PaymentEvent): Promise<void> =>
  transact(ctx, async tx => {
    const { intentId } = event;
    const topUp = (await lockByIntent(tx, intentId)) ?? (await lockEvenIfNew(tx, intentId));
    const outcome = topUp ? await settle(tx, topUp, event) : 'unknown_intent';
    const receivedAt = tx.clock.now();
    const mayBeStranded = !topUp && event.status === 'succeeded';
    const checkAt = mayBeStranded ? later(receivedAt, PAY_WITHIN_MS) : null;
    await tx.db
      .insertInto('paymentEvents')
      .values({ ...event, outcome, receivedAt, checkAt })
      .execute();
  });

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

/** Gets a reserved top-up its intent from the gateway. */
import { hint } from '../../platform/bus.ts';
import { later } from '../../platform/clock.ts';
import { transact, type Context, type Tx } from '../../platform/context.ts';
import { found } from '../../platform/refusal.ts';
import { readUser } from '../identity/index.ts';
import { PAY_WITHIN_MS } from './end.ts';
import { applyKeptEvents, lockIntent } from './events.ts';
import { createIntent, gatewayDown } from './gateway/calls.ts';
import type { Intent, PaymentGateway, TopUpDetails } from './gateway/types.ts';
import type { TopUpRow } from './tables.ts';

export type OurUrls = Pick<TopUpDetails, 'returnUrl' | 'webhookUrl'>;

const recordIntent = (
  ctx: Context,
  { id, userId }: TopUpRow,
  intentId: string,
  write: (tx: Tx) => Promise<unknown>,
) =>
  transact(ctx, async tx => {
    await lockIntent(tx, intentId);
    await write(tx);
    await applyKeptEvents(tx, intentId, id);
    hint(tx, userId, 'wallet');
  });

/**
 * The payer has been told that this did not start, and its key is theirs again. Nobody has seen its
 * page, but one with no page charges by itself. As a failed top-up, that charge goes back.
 */
async function recordLateIntent(ctx: Context, reserved: TopUpRow, intent: Intent) {
  if (intent.checkoutUrl) {
    return;
  }
  const { seq, ...row } = reserved;
  await recordIntent(ctx, reserved, intent.intentId, ({ db, clock }) =>
    db
      .insertInto('topUps')
      .values({
        ...row,
        idempotencyKey: row.id,
        gatewayIntentId: intent.intentId,
        status: 'failed',
        failure: 'abandoned',
        reservedUntil: null,
        checkAt: null,
        endedAt: clock.now(),
      })
      .execute(),
  ).catch(err => ctx.log.error({ err, topUpId: row.id }, 'a late intent was not recorded'));
}

export async function attachIntent(
  ctx: Context,
  gateway: PaymentGateway,
  reserved: TopUpRow,
  urls: OurUrls,
): Promise<void> {
  const { id, userId, amountMinor, createdAt } = reserved;
  const details = {
    topUpId: id,
    payerId: userId,
    // The reservation keeps the account from being deleted.
    email: found((await readUser(ctx, { id: userId })).email ?? undefined, 'email'),
    expiresAt: later(createdAt, PAY_WITHIN_MS),
    ...urls,
  };
  const { inTime, eventually } = createIntent(gateway, amountMinor, details);
  const { intentId, checkoutUrl } = await inTime.catch(async err => {
    ctx.log.error({ err, topUpId: id }, 'the gateway did not start a top-up');
    await ctx.db.deleteFrom('topUps').where('id', '=', id).execute();
    eventually.then(
      intent => recordLateIntent(ctx, reserved, intent),
      () => undefined,
    );
    throw gatewayDown();
  });
  await recordIntent(ctx, reserved, intentId, ({ db }) =>
    db
      .updateTable('topUps')
      .set({ gatewayIntentId: intentId, checkoutUrl, reservedUntil: null })
      .where('id', '=', id)
      .returning('id')
      .executeTakeFirstOrThrow(gatewayDown),
  );
}

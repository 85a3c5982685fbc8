/**
 * A top-up starts in three steps: reserve its key and its share of the limits, ask the gateway with
 * no lock held, then record the intent. So a refused or repeated request never reaches the gateway.
 */
import { setTimeout as sleep } from 'node:timers/promises';
import { rangeFault, topUpRange, type TopUp } from '@vendor-wallet/contract';
import { sql } from 'kysely';
import { hint } from '../../platform/bus.ts';
import { later, SECOND_MS } from '../../platform/clock.ts';
import { transact, type Context, type Tx } from '../../platform/context.ts';
import type { Member } from '../../platform/http/actor.ts';
import { hashRequest, replay } from '../../platform/idempotency.ts';
import { invalidField, Refusal } from '../../platform/refusal.ts';
import { lockWallet } from '../ledger/index.ts';
import { createIntent, GATEWAY_TIMEOUT_MS } from './gateway/calls.ts';
import type { PaymentGateway } from './gateway/types.ts';
import { checkLimits } from './limits.ts';
import { isStarted, presentTopUp } from './queries.ts';
import { CHECK_AFTER_MS, deleteLapsedReservations } from './reconcile.ts';
import type { StartedTopUp, TopUpRow } from './tables.ts';

const RESERVATION_MS = GATEWAY_TIMEOUT_MS + 2 * SECOND_MS;
const LOOK_AGAIN_MS = 100;

interface TopUpRequest {
  amountMinor: number;
  key: string;
}

const gatewayDown = () =>
  new Refusal('unavailable', 'Card payments are not available right now. Try again in a moment.');

async function reserve(tx: Tx, owner: Member, { amountMinor, key }: TopUpRequest) {
  const wallet = await lockWallet(tx, owner.walletId);
  if (wallet.closedAt) {
    throw new Refusal('unauthorized', 'This account was deleted.');
  }
  const keyed = { walletId: wallet.id, idempotencyKey: key };
  const requestHash = hashRequest({ amountMinor });
  const existing = await tx.db
    .selectFrom('topUps')
    .selectAll()
    .where(eb => eb.and(keyed))
    .executeTakeFirst();
  if (existing) {
    const lapsed = await deleteLapsedReservations(tx)
      .where('id', '=', existing.id)
      .executeTakeFirst();
    if (lapsed.numDeletedRows === 0n) {
      return { row: replay(existing, requestHash), isNew: false };
    }
  }
  await checkLimits(tx, owner, amountMinor);
  const createdAt = tx.clock.now();
  const row = await tx.db
    .insertInto('topUps')
    .values({
      ...keyed,
      userId: owner.userId,
      requestHash,
      amountMinor,
      createdAt,
      checkAt: later(createdAt, CHECK_AFTER_MS),
      reservedUntil: sql`clock_timestamp() + ${RESERVATION_MS} * interval '1 millisecond'`,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  return { row, isNew: true };
}

async function attachIntent(
  ctx: Context,
  gateway: PaymentGateway,
  { id, amountMinor }: TopUpRow,
): Promise<StartedTopUp> {
  const { intentId, checkoutUrl } = await createIntent(gateway, amountMinor).catch(async err => {
    ctx.log.error({ err, topUpId: id }, 'the gateway did not start a top-up');
    await ctx.db.deleteFrom('topUps').where('id', '=', id).execute();
    throw gatewayDown();
  });
  const row = await ctx.db
    .updateTable('topUps')
    .set({ gatewayIntentId: intentId, checkoutUrl, reservedUntil: null })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow(gatewayDown);
  hint(ctx, row.userId, 'wallet');
  return { ...row, gatewayIntentId: intentId };
}

export async function startTopUp(
  ctx: Context,
  gateway: PaymentGateway,
  owner: Member,
  request: TopUpRequest,
): Promise<TopUp> {
  const { currency } = ctx.settings;
  const fault = rangeFault(request.amountMinor, topUpRange(currency), currency);
  if (fault) {
    throw invalidField('amountMinor', fault);
  }
  const patience = AbortSignal.timeout(RESERVATION_MS + SECOND_MS);
  while (!patience.aborted) {
    const { row, isNew } = await transact(ctx, tx => reserve(tx, owner, request));
    if (isNew) {
      return presentTopUp(await attachIntent(ctx, gateway, row));
    }
    if (isStarted(row)) {
      return presentTopUp(row);
    }
    // Another request with this key is at the gateway, perhaps in another process.
    await sleep(LOOK_AGAIN_MS);
  }
  throw gatewayDown();
}

/**
 * A top-up starts in three steps: reserve its key and its share of the limits, ask the gateway with
 * no lock held, then record the intent. So a refused or repeated request never reaches the gateway.
 */
import { setTimeout as sleep } from 'node:timers/promises';
import { rangeFault, topUpRange, type TopUp } from '@vendor-wallet/contract';
import { sql } from 'kysely';
import { later, SECOND_MS } from '../../platform/clock.ts';
import { transact, type Context, type Tx } from '../../platform/context.ts';
import { within } from '../../platform/deadline.ts';
import type { Member } from '../../platform/http/actor.ts';
import { hashRequest, replay } from '../../platform/idempotency.ts';
import { invalidField } from '../../platform/refusal.ts';
import { sharingOutcomes, takingTurns } from '../../platform/turns.ts';
import { refuseIfWithdrawn } from '../keys/index.ts';
import { lockOpenWallet } from '../ledger/index.ts';
import { PAY_WITHIN_MS } from './end.ts';
import { GATEWAY_TIMEOUT_MS, gatewayDown } from './gateway/calls.ts';
import type { PaymentGateway } from './gateway/types.ts';
import { attachIntent, type OurUrls } from './intent.ts';
import { checkLimits } from './limits.ts';
import { isStarted, readTopUp } from './queries.ts';
import { IS_LAPSED_RESERVATION } from './reservations.ts';

const RESERVATION_MS = GATEWAY_TIMEOUT_MS + 2 * SECOND_MS;
/** Inside the app's 15 s, also for a request that first waited for another with its key. */
const ANSWER_WITHIN_MS = RESERVATION_MS + 2 * SECOND_MS;
const LOOK_AGAIN_MS = 250;

const onceForRepeats = sharingOutcomes<TopUp>();
/** They would otherwise queue for the wallet's lock, each on a database connection. */
const inWalletTurn = takingTurns(1);

interface TopUpRequest {
  amountMinor: number;
  key: string;
  urlsFor(topUpId: string): OurUrls;
}

/** The top-up or reservation under a key. One that has lapsed is removed, and so can never start. */
export async function findTopUpByKey(tx: Tx, walletId: string, idempotencyKey: string) {
  await tx.db
    .deleteFrom('topUps')
    .where(eb => eb.and({ walletId, idempotencyKey }))
    .where(IS_LAPSED_RESERVATION)
    .execute();
  return tx.db
    .selectFrom('topUps')
    .selectAll()
    .where(eb => eb.and({ walletId, idempotencyKey }))
    .executeTakeFirst();
}

async function reserve(tx: Tx, owner: Member, { amountMinor, key }: TopUpRequest) {
  const { walletId } = owner;
  await lockOpenWallet(tx, walletId);
  const requestHash = hashRequest({ amountMinor });
  const existing = await findTopUpByKey(tx, walletId, key);
  if (existing) {
    return { row: replay(existing, requestHash), isNew: false };
  }
  await refuseIfWithdrawn(tx, { walletId, path: '/topups', key });
  await checkLimits(tx, owner, amountMinor);
  const createdAt = tx.clock.now();
  const row = await tx.db
    .insertInto('topUps')
    .values({
      walletId,
      userId: owner.userId,
      idempotencyKey: key,
      requestHash,
      amountMinor,
      createdAt,
      checkAt: later(createdAt, PAY_WITHIN_MS),
      reservedUntil: sql`clock_timestamp() + ${RESERVATION_MS} * interval '1 millisecond'`,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  return { row, isNew: true };
}

async function start(
  ctx: Context,
  gateway: PaymentGateway,
  owner: Member,
  request: TopUpRequest,
): Promise<TopUp> {
  const deadline = AbortSignal.timeout(RESERVATION_MS + SECOND_MS);
  while (!deadline.aborted) {
    const { row, isNew } = await inWalletTurn(owner.walletId, () =>
      transact(ctx, tx => reserve(tx, owner, request)),
    );
    if (isNew) {
      await attachIntent(ctx, gateway, row, request.urlsFor(row.id));
    }
    if (isNew || isStarted(row)) {
      return readTopUp(ctx, owner.walletId, row.id);
    }
    // Another process is at the gateway with this key.
    await sleep(LOOK_AGAIN_MS);
  }
  throw gatewayDown();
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
  const sameRequest = `${owner.walletId} ${request.amountMinor} ${request.key}`;
  const started = onceForRepeats(sameRequest, () => start(ctx, gateway, owner, request));
  return within(ANSWER_WITHIN_MS, started, gatewayDown);
}

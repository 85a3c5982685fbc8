import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type { OrderRequest } from '@vendor-wallet/contract';
import type { Context } from '../../platform/context.ts';
import { randomSixDigits } from '../../platform/crypto.ts';
import { retryingLocks } from '../../platform/database/index.ts';
import type { Member } from '../../platform/http/actor.ts';
import { hashRequest, replay } from '../../platform/idempotency.ts';
import { Refusal } from '../../platform/refusal.ts';
import { refuseIfWithdrawn } from '../keys/index.ts';
import { hintBothSides, type OrderWithHistory } from './history.ts';
import { insertPaidOrder, type Draft } from './insert.ts';
import { checkOrderLimits } from './limits.ts';
import { findOrderByKey } from './queries.ts';
import { quote } from './quote.ts';

const MAX_ATTEMPTS = 12;
const PAUSE_STEP_MS = 25;

interface Checkout {
  consumer: Member;
  key: string;
  request: OrderRequest;
}

async function draftOf(
  ctx: Context,
  { consumer, key, request }: Checkout,
  requestHash: Buffer,
): Promise<Draft> {
  const quoted = await quote(ctx, request);
  const parties = { consumerId: consumer.userId, merchantId: request.merchantId };
  return {
    id: randomUUID(),
    version: 1,
    history: [],
    previousSeq: await checkOrderLimits(ctx, parties),
    idempotencyKey: key,
    requestHash,
    consumerId: consumer.userId,
    consumerWalletId: consumer.walletId,
    consumerName: consumer.displayName,
    merchantId: request.merchantId,
    ...quoted,
    note: request.note || null,
    refundedMinor: 0,
    pickupCode: randomSixDigits(),
    wrongCodes: 0,
    lockedUntil: null,
    handOverId: null,
    status: 'placed',
    placedAt: ctx.clock.now(),
    acceptedAt: null,
    endedAt: null,
    readyBy: null,
    reason: null,
    noShowAt: null,
    refundRequest: null,
    reportedBy: [],
    overdue: false,
  };
}

/** Retries are rare, so the key is looked up only once a fresh attempt has come to nothing. */
export async function placeOrder(ctx: Context, checkout: Checkout): Promise<OrderWithHistory> {
  const { consumer, key, request } = checkout;
  const requestHash = hashRequest(request);
  for (let attempt = 0; attempt < MAX_ATTEMPTS; attempt++) {
    let refusal: Refusal | undefined;
    try {
      const draft = await draftOf(ctx, checkout, requestHash);
      const order = await retryingLocks(ctx.log, () => insertPaidOrder(ctx, draft));
      if (order) {
        hintBothSides(ctx, order);
        return order;
      }
    } catch (error) {
      if (!(error instanceof Refusal)) {
        throw error;
      }
      refusal = error;
    }
    const earlier = await findOrderByKey(ctx, consumer.userId, key);
    if (earlier) {
      return replay(earlier, requestHash);
    }
    await refuseIfWithdrawn(ctx, { walletId: consumer.walletId, path: '/orders', key });
    if (refusal) {
      throw refusal;
    }
    // A clash with another order is over at once. A locked merchant may take a while.
    await sleep(attempt * PAUSE_STEP_MS);
  }
  throw new Refusal('unavailable', 'This vendor is busy. Try again in a moment.');
}

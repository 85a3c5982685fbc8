import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type { OrderRequest } from '@vendor-wallet/contract';
import type { Context } from '../../platform/context.ts';
import { randomSixDigits } from '../../platform/crypto.ts';
import { isLockBusy, LOCK_ATTEMPTS, LOCK_WAIT_MS } from '../../platform/database/index.ts';
import type { Member } from '../../platform/http/actor.ts';
import { hashRequest, replay } from '../../platform/idempotency.ts';
import { Refusal } from '../../platform/refusal.ts';
import { hintBothSides, HISTORY, type OrderWithHistory } from './history.ts';
import { insertPaidOrder, type Draft } from './insert.ts';
import { checkOrderLimits } from './limits.ts';
import { quote } from './quote.ts';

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
  const { merchantName, lines, totalMinor } = await quote(ctx, request);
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
    merchantName,
    lines,
    note: request.note || null,
    totalMinor,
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
    reportedBy: [],
    overdue: false,
  };
}

/** Retries are rare, so the key is looked up only once a fresh attempt has come to nothing. */
export async function placeOrder(ctx: Context, checkout: Checkout): Promise<OrderWithHistory> {
  const requestHash = hashRequest(checkout.request);
  for (let attempt = 0; attempt < LOCK_ATTEMPTS; attempt++) {
    let refusal: Refusal | undefined;
    try {
      const order = await insertPaidOrder(ctx, await draftOf(ctx, checkout, requestHash));
      if (order) {
        hintBothSides(ctx, order);
        return order;
      }
    } catch (error) {
      if (error instanceof Refusal) {
        refusal = error;
      } else if (!isLockBusy(error)) {
        throw error;
      }
    }
    const earlier = await ctx.db
      .selectFrom('orders')
      .selectAll()
      .select(HISTORY)
      .where(eb => eb.and({ consumerId: checkout.consumer.userId, idempotencyKey: checkout.key }))
      .executeTakeFirst();
    if (earlier) {
      return replay(earlier, requestHash);
    }
    if (refusal) {
      throw refusal;
    }
    // A clash with another order is over at once. A lock may take a while.
    await sleep((attempt / LOCK_ATTEMPTS) * LOCK_WAIT_MS);
  }
  throw new Refusal(
    'unavailable',
    'This vendor is busy, and nothing was charged. Try again in a moment.',
  );
}

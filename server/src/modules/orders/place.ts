import { randomUUID } from 'node:crypto';
import type { OrderRequest } from '@vendor-wallet/contract';
import type { Context } from '../../platform/context.ts';
import type { Member } from '../../platform/http/actor.ts';
import { hashRequest, replay } from '../../platform/idempotency.ts';
import { Refusal } from '../../platform/refusal.ts';
import { insertPaidOrder } from './insert.ts';
import { announce } from './queries.ts';
import { quote } from './quote.ts';
import type { OrderRow } from './tables.ts';

const MAX_ATTEMPTS = 10;

interface Checkout {
  consumer: Member;
  key: string;
  request: OrderRequest;
}

async function attempt(ctx: Context, { consumer, key, request }: Checkout, requestHash: Buffer) {
  return insertPaidOrder(ctx, {
    id: randomUUID(),
    consumer,
    merchantId: request.merchantId,
    note: request.note || null,
    key,
    requestHash,
    ...(await quote(ctx, request)),
  });
}

/** Retries are rare, so the key is looked up only once a fresh attempt has come to nothing. */
export async function placeOrder(ctx: Context, checkout: Checkout): Promise<OrderRow> {
  const requestHash = hashRequest(checkout.request);
  for (let attempts = 0; attempts < MAX_ATTEMPTS; attempts++) {
    let refusal: Refusal | undefined;
    try {
      const order = await attempt(ctx, checkout, requestHash);
      if (order) {
        announce(ctx, order);
        return order;
      }
    } catch (error) {
      if (!(error instanceof Refusal)) {
        throw error;
      }
      refusal = error;
    }
    const earlier = await ctx.db
      .selectFrom('orders')
      .selectAll()
      .where(eb => eb.and({ consumerId: checkout.consumer.userId, idempotencyKey: checkout.key }))
      .executeTakeFirst();
    if (earlier) {
      return replay(earlier, requestHash);
    }
    if (refusal) {
      throw refusal;
    }
  }
  throw new Refusal('unavailable', 'This vendor has too many open orders. Try again in a moment.');
}

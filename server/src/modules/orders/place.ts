import { randomUUID } from 'node:crypto';
import type { OrderRequest } from '@vendor-wallet/contract';
import { sql } from 'kysely';
import type { Context } from '../../platform/context.ts';
import { randomSixDigits } from '../../platform/crypto.ts';
import type { Member } from '../../platform/http/actor.ts';
import { hashRequest, replay } from '../../platform/idempotency.ts';
import { Refusal } from '../../platform/refusal.ts';
import { legsOf, postWith } from '../ledger/index.ts';
import { isTrading } from '../merchants/index.ts';
import { announce } from './queries.ts';
import { quote } from './quote.ts';
import type { OrderRow } from './tables.ts';

const MAX_ATTEMPTS = 10;

interface Checkout {
  consumer: Member;
  key: string;
  request: OrderRequest;
}

/**
 * Reads once, then writes the order and its payment in one statement. Gives nothing if the key or
 * the pickup code is taken, or if the merchant stopped trading in between.
 */
async function attempt(ctx: Context, { consumer, key, request }: Checkout, requestHash: Buffer) {
  const { merchantName, lines, totalMinor } = await quote(ctx, request);
  const id = randomUUID();
  const insert = sql<OrderRow>`
    insert into orders (id, idempotency_key, request_hash, consumer_id, consumer_wallet_id,
      consumer_name, lines, note, total_minor, pickup_code, placed_at,
      merchant_id, merchant_user_id, merchant_wallet_id, merchant_name, pickup_address, ticket)
    select ${id}, ${key}, ${requestHash}, ${consumer.userId}, ${consumer.walletId},
      ${consumer.displayName}, ${JSON.stringify(lines.map(line => ({ id: randomUUID(), ...line })))},
      ${request.note || null}, ${totalMinor}, ${randomSixDigits()}, ${ctx.clock.now()},
      id, user_id, wallet_id, name, address_text,
      coalesce((
        select ticket % 99 from orders where merchant_user_id = user_id order by seq desc limit 1
      ), 0) + 1
    from merchants where id = ${request.merchantId} and ${isTrading(ctx.settings)} for key share
    on conflict do nothing
    returning *`;
  return postWith(ctx, insert, {
    name: `order:${id}:hold`,
    type: 'purchase',
    legs: legsOf(totalMinor, {
      from: { walletId: consumer.walletId },
      to: { account: 'held_orders' },
    }),
    orderId: id,
    memo: merchantName,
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

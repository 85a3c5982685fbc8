import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { batched } from '../../platform/batched.ts';
import { randomSixDigits } from '../../platform/crypto.ts';
import { tableOf } from '../../platform/database/index.ts';
import type { Member } from '../../platform/http/actor.ts';
import { legsOf, postWithOrders, type Transfer } from '../ledger/index.ts';
import { isTrading } from '../merchants/index.ts';
import type { Quote } from './quote.ts';
import type { OrderRow } from './tables.ts';

interface Draft extends Quote {
  id: string;
  consumer: Member;
  merchantId: string;
  note: string | null;
  key: string;
  requestHash: Buffer;
}

const DRAFT_COLUMNS = `id uuid, key text, hash text, consumer_id uuid, consumer_wallet_id uuid,
  consumer_name text, merchant_id uuid, lines json, note text, total_minor bigint, pickup_code text`;

const rowOf = ({ consumer, ...draft }: Draft) => ({
  id: draft.id,
  key: draft.key,
  hash: draft.requestHash.toString('hex'),
  consumer_id: consumer.userId,
  consumer_wallet_id: consumer.walletId,
  consumer_name: consumer.displayName,
  merchant_id: draft.merchantId,
  lines: draft.lines.map(line => ({ id: randomUUID(), ...line })),
  note: draft.note,
  total_minor: draft.totalMinor,
  pickup_code: randomSixDigits(),
});

const paymentOf = ({ id, consumer: { walletId }, totalMinor, merchantName }: Draft): Transfer => ({
  name: `order:${id}:hold`,
  type: 'purchase',
  legs: legsOf(totalMinor, { from: { walletId }, to: { account: 'held_orders' } }),
  orderId: id,
  memo: merchantName,
});

/**
 * Writes an order and its payment in one statement. Gives nothing if the key or the pickup code is
 * taken, or if the merchant has stopped trading since the quote.
 */
export const insertPaidOrder = batched<Draft, OrderRow | undefined>(async (ctx, drafts) => {
  const insert = sql<OrderRow>`
    insert into orders (id, idempotency_key, request_hash, consumer_id, consumer_wallet_id,
      consumer_name, merchant_id, lines, note, total_minor, pickup_code, placed_at,
      merchant_user_id, merchant_wallet_id, merchant_name, pickup_address, ticket)
    select id, key, decode(hash, 'hex'), consumer_id, consumer_wallet_id,
      consumer_name, merchant_id, lines, note, total_minor, pickup_code, ${ctx.clock.now()},
      user_id, wallet_id, name, address_text,
      (coalesce(last_ticket, 0) + row_number() over (partition by merchant_id order by key) - 1) % 99 + 1
    from ${tableOf(drafts.map(rowOf), DRAFT_COLUMNS)} drafts,
    lateral (
      select user_id, wallet_id, name, address_text, (
        select ticket from orders where merchant_user_id = user_id order by seq desc limit 1
      ) as last_ticket
      from merchants where id = merchant_id and ${isTrading(ctx.settings)} for key share
    ) merchant
    on conflict do nothing
    returning *`;
  const orders = await postWithOrders(ctx, insert, drafts.map(paymentOf));
  return drafts.map(({ id }) => orders.find(order => order.id === id));
});

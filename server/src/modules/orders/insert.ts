import { sql } from 'kysely';
import { batched } from '../../platform/batched.ts';
import { tableOf } from '../../platform/database/index.ts';
import { legsOf, postWithOrders, type Transfer } from '../ledger/index.ts';
import { isTrading } from '../merchants/index.ts';
import type { OrderWithHistory } from './history.ts';
import type { OrderRow } from './tables.ts';

/** What the database adds to a new order. */
type Assigned = Pick<
  OrderRow,
  'seq' | 'ticket' | 'merchantUserId' | 'merchantWalletId' | 'pickupAddress'
>;

export type Draft = Omit<OrderWithHistory, keyof Assigned>;

const DRAFT_COLUMNS = `id uuid, key text, hash text, buyer uuid, buyer_wallet uuid, buyer_name text,
  seller uuid, seller_name text, lines json, note text, total bigint, code text, at timestamptz`;

const rowOf = (draft: Draft) => ({
  id: draft.id,
  key: draft.idempotencyKey,
  hash: draft.requestHash.toString('hex'),
  buyer: draft.consumerId,
  buyer_wallet: draft.consumerWalletId,
  buyer_name: draft.consumerName,
  seller: draft.merchantId,
  seller_name: draft.merchantName,
  lines: draft.lines,
  note: draft.note,
  total: draft.totalMinor,
  code: draft.pickupCode,
  at: draft.placedAt.toISOString(),
});

const paymentOf = ({
  id,
  consumerWalletId: walletId,
  totalMinor,
  merchantName,
}: Draft): Transfer => ({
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
export const insertPaidOrder = batched<Draft, OrderWithHistory | undefined>(async (ctx, drafts) => {
  const insert = sql<Assigned & { id: string }>`
    insert into orders (id, idempotency_key, request_hash, consumer_id, consumer_wallet_id,
      consumer_name, merchant_id, merchant_name, lines, note, total_minor, pickup_code, placed_at,
      merchant_user_id, merchant_wallet_id, pickup_address, ticket)
    select id, key, decode(hash, 'hex'), buyer, buyer_wallet,
      buyer_name, seller, seller_name, lines, note, total, code, at,
      user_id, wallet_id, address_text,
      (coalesce(last_ticket, 0) + row_number() over (partition by seller order by key) - 1) % 99 + 1
    from ${tableOf(drafts.map(rowOf), DRAFT_COLUMNS)} drafts,
    lateral (
      select user_id, wallet_id, address_text, (
        select ticket from orders where merchant_user_id = user_id order by seq desc limit 1
      ) as last_ticket
      from merchants where id = seller and ${isTrading(ctx.settings)} for key share
    ) merchant
    on conflict do nothing
    returning id, seq, ticket, merchant_user_id, merchant_wallet_id, pickup_address`;
  const inserted = await postWithOrders(ctx, insert, drafts.map(paymentOf));
  return drafts.map(draft => {
    const assigned = inserted.find(({ id }) => id === draft.id);
    return assigned && Object.assign(draft, assigned);
  });
});

import { sql } from 'kysely';
import { batched } from '../../platform/batched.ts';
import { tableOf, violates } from '../../platform/database/index.ts';
import { keyWithdrawn } from '../keys/index.ts';
import { insertAndPay, legsOf, type Payment } from '../ledger/index.ts';
import { isTrading } from '../merchants/index.ts';
import type { OrderWithHistory } from './history.ts';
import type { OrderRow } from './tables.ts';

const LAST_TICKET = 99;

/** What the database adds to a new order. */
type Assigned = Pick<OrderRow, 'seq' | 'ticket' | 'merchantUserId' | 'merchantWalletId'>;

export type Draft = Omit<OrderWithHistory, keyof Assigned>;

const DRAFT_COLUMNS = `id uuid, idempotency_key text, request_hash bytea, consumer_id uuid,
  consumer_wallet_id uuid, consumer_name text, merchant_id uuid, merchant_name text, lines json,
  note text, total_minor bigint, pickup_code text, placed_at timestamptz, previous_seq bigint,
  pickup_address text, pickup_lat float8, pickup_lng float8`;

const rowOf = (draft: Draft) => ({
  id: draft.id,
  idempotency_key: draft.idempotencyKey,
  request_hash: `\\x${draft.requestHash.toString('hex')}`,
  consumer_id: draft.consumerId,
  consumer_wallet_id: draft.consumerWalletId,
  consumer_name: draft.consumerName,
  merchant_id: draft.merchantId,
  merchant_name: draft.merchantName,
  lines: draft.lines,
  note: draft.note,
  total_minor: draft.totalMinor,
  pickup_code: draft.pickupCode,
  placed_at: draft.placedAt.toISOString(),
  previous_seq: draft.previousSeq,
  pickup_address: draft.pickupAddress,
  pickup_lat: draft.pickupLat,
  pickup_lng: draft.pickupLng,
});

const paymentFor = ({ id, consumerWalletId, totalMinor, merchantName }: Draft): Payment => ({
  recordId: id,
  name: `order:${id}:hold`,
  type: 'purchase',
  reason: { code: 'order_paid', merchantName },
  legs: legsOf(totalMinor, {
    from: { walletId: consumerWalletId },
    to: { account: 'held_orders' },
  }),
  orderId: id,
});

/**
 * Writes an order and its payment in one statement. Gives nothing, and charges nothing, if the draft
 * cannot go in as it is. A fresh one may.
 */
export const insertPaidOrder = batched<Draft, OrderWithHistory | undefined>(async (ctx, drafts) => {
  const insert = sql<Assigned & { id: string }>`
    insert into orders (id, idempotency_key, request_hash, consumer_id, consumer_wallet_id,
      consumer_name, merchant_id, merchant_name, lines, note, total_minor, pickup_code, placed_at,
      previous_seq, pickup_address, pickup_lat, pickup_lng, merchant_user_id, merchant_wallet_id, ticket)
    select id, idempotency_key, request_hash, consumer_id, consumer_wallet_id,
      consumer_name, merchant_id, merchant_name, lines, note, total_minor, pickup_code, placed_at,
      previous_seq, pickup_address, pickup_lat, pickup_lng, merchant.user_id, merchant.wallet_id,
      -- Tickets count on from the merchant's latest, also for several orders in one batch.
      1 + (
        coalesce(merchant.latest_ticket, 0) - 1
        + row_number() over (partition by merchant_id order by idempotency_key)
      ) % ${sql.lit(LAST_TICKET)}
    from ${tableOf(drafts.map(rowOf), DRAFT_COLUMNS)} drafts,

    -- A draft finds no row here unless its merchant is still trading, and at the same place. A key
    -- share keeps the merchant from being deleted meanwhile, and does not make other orders wait.
    -- Nor does the batch wait for a merchant that is locked.
    lateral (
      select user_id, wallet_id, (
        select ticket from orders where merchant_user_id = user_id order by seq desc limit 1
      ) as latest_ticket
      from merchants
      where id = drafts.merchant_id and ${isTrading(ctx)}
        and (address_text, lat, lng) = (pickup_address, pickup_lat, pickup_lng)
      for key share skip locked
    ) merchant

    -- A key, pickup code or previous_seq that is taken skips only its own draft.
    on conflict do nothing
    returning id, seq, ticket, merchant_user_id, merchant_wallet_id`;
  const inserted = await insertAndPay(ctx, insert, drafts.map(paymentFor)).catch(error => {
    throw violates(error, 'order_key_is_not_withdrawn') ? keyWithdrawn() : error;
  });
  return drafts.map(draft => {
    const assigned = inserted.find(({ id }) => id === draft.id);
    return assigned && Object.assign(draft, assigned);
  });
});

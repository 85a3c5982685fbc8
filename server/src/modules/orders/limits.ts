/** Keeps one consumer from burying a merchant in orders. */
import { ANSWER_WITHIN_MINUTES } from '@vendor-wallet/contract';
import { sql } from 'kysely';
import { batched } from '../../platform/batched.ts';
import { later, MINUTE_MS } from '../../platform/clock.ts';
import type { Context } from '../../platform/context.ts';
import { preparedFor, tableOf } from '../../platform/database/index.ts';
import { tooSoon } from '../../platform/refusal.ts';

const MAX_UNANSWERED_AT_MERCHANT = 3;
const MAX_UNANSWERED = 10;
const MAX_IN_WINDOW = 20;
const WINDOW_MINUTES = 10;

interface Parties {
  consumerId: string;
  merchantId: string;
}

/** Each time is that of the order which fills a limit, counting back from the newest. */
interface RecentOrders {
  latestSeq: number | null;
  fillsWindowAt: Date | null;
  fillsUnansweredAt: Date | null;
  fillsMerchantAt: Date | null;
}

const nthNewest = (n: number, among = 'true') =>
  `(array_agg(placed_at order by placed_at desc) filter (where ${among}))[${n}]`;

// A `where` on the status would let the planner read everyone's unanswered orders by their index.
const RECENT_ORDERS = sql.raw(`
  lateral (
    select max(seq) as latest_seq, ${nthNewest(MAX_IN_WINDOW)} as fills_window_at
    from (
      select seq, placed_at from orders where consumer_id = parties.consumer_id
      order by seq desc limit ${MAX_IN_WINDOW}
    ) newest_first
  ) latest,
  lateral (
    select ${nthNewest(MAX_UNANSWERED, "status = 'placed'")} as fills_unanswered_at,
      ${nthNewest(MAX_UNANSWERED_AT_MERCHANT, "status = 'placed' and merchant_id = parties.merchant_id")} as fills_merchant_at
    from orders where consumer_id = parties.consumer_id and ended_at is null
  ) unfinished`);

const readRecentOrders = batched<Parties, RecentOrders>(async (ctx, batch) => {
  const parties = batch.map(one => ({ consumer_id: one.consumerId, merchant_id: one.merchantId }));
  const { rows } = await sql<RecentOrders>`
    select latest.*, unfinished.*
    from ${tableOf(parties, 'consumer_id uuid, merchant_id uuid')} parties, ${RECENT_ORDERS}
    order by ordinality ${preparedFor(parties)}`.execute(ctx.db);
  return rows;
});

/** Refuses an order that would pass a limit. Otherwise gives the `previousSeq` to insert it with. */
export async function checkOrderLimits(ctx: Context, parties: Parties): Promise<number | null> {
  if (!ctx.settings.rateLimits) {
    return null;
  }
  const recent = await readRecentOrders(ctx, parties);
  const now = ctx.clock.now();
  function refuseWithin(minutes: number, filledAt: Date | null, detail: string) {
    const freeAt = filledAt && later(filledAt, minutes * MINUTE_MS);
    if (freeAt && freeAt > now) {
      throw tooSoon(detail, freeAt.getTime() - now.getTime());
    }
  }
  refuseWithin(
    ANSWER_WITHIN_MINUTES,
    recent.fillsMerchantAt,
    `This vendor has yet to answer ${MAX_UNANSWERED_AT_MERCHANT} of your orders. Wait for an answer, or cancel one.`,
  );
  refuseWithin(
    ANSWER_WITHIN_MINUTES,
    recent.fillsUnansweredAt,
    `${MAX_UNANSWERED} of your orders have no answer yet. Wait for one, or cancel one.`,
  );
  refuseWithin(
    WINDOW_MINUTES,
    recent.fillsWindowAt,
    `You have placed ${MAX_IN_WINDOW} orders in ${WINDOW_MINUTES} minutes. Wait a few minutes before the next.`,
  );
  return recent.latestSeq ?? 0;
}

/** Keeps one consumer from burying a merchant in orders. */
import { sql } from 'kysely';
import { batched } from '../../platform/batched.ts';
import { earlier, MINUTE_MS } from '../../platform/clock.ts';
import type { Context } from '../../platform/context.ts';
import { preparedFor, tableOf } from '../../platform/database/index.ts';
import { tooSoon } from '../../platform/refusal.ts';
import { ANSWER_WITHIN_MS } from './deadlines.ts';
import type { OrderRow } from './tables.ts';

type Parties = Pick<OrderRow, 'consumerId' | 'merchantId'>;
type RecentOrder = Parties & Pick<OrderRow, 'seq' | 'status' | 'placedAt'>;

/** No order stays unanswered for longer, so the orders in this window are all that any limit counts. */
const WINDOW_MS = ANSWER_WITHIN_MS;
const MAX_IN_WINDOW = 20;

interface OrderLimit {
  max: number;
  counts(order: RecentOrder, next: Parties): boolean;
  detail(max: number): string;
}

const LIMITS: OrderLimit[] = [
  {
    max: 3,
    counts: (order, next) => order.status === 'placed' && order.merchantId === next.merchantId,
    detail: max =>
      `This vendor has yet to answer ${max} of your orders. Wait for an answer, or cancel one.`,
  },
  {
    max: 10,
    counts: order => order.status === 'placed',
    detail: max => `${max} of your orders have no answer yet. Wait for one, or cancel one.`,
  },
  {
    max: MAX_IN_WINDOW,
    counts: () => true,
    detail: max =>
      `You have placed ${max} orders in ${WINDOW_MS / MINUTE_MS} minutes. Wait a few minutes before the next.`,
  },
];

/** A consumer's orders within the window, newest first. The newest is there however old it is. */
const readRecentOrders = batched<string, RecentOrder[]>(async (ctx, consumerIds) => {
  const consumers = [...new Set(consumerIds)].map(id => ({ id }));
  const { rows } = await sql<RecentOrder>`
    select consumer_id, merchant_id, seq, status, placed_at
    from ${tableOf(consumers, 'id uuid')} consumers,
    lateral (
      select *, row_number() over (order by seq desc) as age_rank from orders
      where consumer_id = consumers.id order by seq desc limit ${sql.lit(MAX_IN_WINDOW)}
    ) latest
    where age_rank = 1 or placed_at > ${earlier(ctx.clock.now(), WINDOW_MS)}
    order by seq desc ${preparedFor(consumers)}`.execute(ctx.db);
  return consumerIds.map(id => rows.filter(order => order.consumerId === id));
});

/** Refuses an order that would pass a limit. Otherwise gives the `previousSeq` to insert it with. */
export async function checkOrderLimits(ctx: Context, next: Parties): Promise<number | null> {
  if (!ctx.settings.rateLimits) {
    return null;
  }
  const recent = await readRecentOrders(ctx, next.consumerId);
  const windowStart = earlier(ctx.clock.now(), WINDOW_MS);
  for (const { max, counts, detail } of LIMITS) {
    const oldestThatCounts = recent.filter(order => counts(order, next))[max - 1];
    if (oldestThatCounts && oldestThatCounts.placedAt > windowStart) {
      throw tooSoon(detail(max), oldestThatCounts.placedAt.getTime() - windowStart.getTime());
    }
  }
  return recent[0]?.seq ?? 0;
}

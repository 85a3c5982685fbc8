/** A queued notice only points at orders. What it says, if anything, is decided as it is sent. */
import { sql } from 'kysely';
import { earlier } from '../../../platform/clock.ts';
import type { Context } from '../../../platform/context.ts';
import { findMerchant } from '../../merchants/index.ts';
import type { NewOrdersNotice, OrderNewsNotice, OrderWriter } from '../../notices/index.ts';
import { ANSWER_WITHIN_MS } from '../deadlines.ts';
import { HISTORY } from '../history.ts';
import { newsOf } from './news.ts';
import { versionTold } from './told.ts';
import { newOrdersMail, orderNewsMail } from './wording.ts';

const LISTED_ORDERS = 10;

async function writeNewOrders(ctx: Context, userId: string, { after, through }: NewOrdersNotice) {
  const merchant = await findMerchant(ctx, { userId });
  const orders = await ctx.db
    .selectFrom('orders')
    .selectAll()
    .select(sql<number>`count(*) over ()`.as('count'))
    .where('merchantUserId', '=', userId)
    .where('endedAt', 'is', null)
    .where('status', '=', 'placed')
    .where('placedAt', '>', new Date(after))
    .where('placedAt', '<=', new Date(through))
    .where('placedAt', '>', earlier(ctx.clock.now(), ANSWER_WITHIN_MS))
    .where(versionTold('merchant'), '=', 0)
    .orderBy('seq')
    .limit(LISTED_ORDERS)
    .execute();
  const [first, ...others] = orders;
  return first && merchant
    ? newOrdersMail([first, ...others], first.count, merchant.timeZone, ctx.settings)
    : undefined;
}

async function writeOrderNews(ctx: Context, { orderId, after, through }: OrderNewsNotice) {
  const order = await ctx.db
    .selectFrom('orders')
    .selectAll()
    .select([HISTORY, versionTold('consumer').as('fetchedVersion')])
    .where('id', '=', orderId)
    .executeTakeFirstOrThrow();
  const kinds = newsOf(order, ctx.clock.now())
    .filter(({ version }) => version > Math.max(after, order.fetchedVersion) && version <= through)
    .map(({ kind }) => kind);
  return orderNewsMail(order, kinds, ctx.settings);
}

export const writeOrderMail: OrderWriter = (ctx, userId, notice) =>
  notice.kind === 'order_placed'
    ? writeNewOrders(ctx, userId, notice)
    : writeOrderNews(ctx, notice);

/** Orders that expired unanswered, which their merchant is told of until they dismiss the news. */
import { MISSED_ORDERS_DAYS, routes, type MissedOrders } from '@vendor-wallet/contract';
import { sql } from 'kysely';
import { hint } from '../../platform/bus.ts';
import { DAY_MS, earlier } from '../../platform/clock.ts';
import { transact, type Context } from '../../platform/context.ts';
import type { Api } from '../../platform/http/api.ts';
import { Refusal } from '../../platform/refusal.ts';
import { readOrder, type Party } from './queries.ts';

async function readMissedOrders({ db, clock }: Context, { userId }: Party): Promise<MissedOrders> {
  const dismissed = db
    .selectFrom('dismissedMisses')
    .select('throughSeq')
    .where('merchantUserId', '=', userId);
  const latest = await db
    .selectFrom('orders')
    .select(['id', sql<number>`count(*) over ()`.as('count')])
    .where('merchantUserId', '=', userId)
    .where('status', '=', 'expired')
    .where('seq', '>', sql<number>`coalesce(${dismissed}, 0)`)
    .where('placedAt', '>', earlier(clock.now(), MISSED_ORDERS_DAYS * DAY_MS))
    .orderBy('seq', 'desc')
    .limit(1)
    .executeTakeFirst();
  return { count: latest?.count ?? 0, latestId: latest?.id ?? null };
}

/** It names the latest order that the merchant saw, so a late request hides no newer one. */
const dismissMissedOrders = (ctx: Context, merchant: Party, id: string) =>
  transact(ctx, async tx => {
    const { status, seq } = await readOrder(tx, merchant, id);
    if (status !== 'expired') {
      throw new Refusal('invalid_state', `This order is ${status}, so it was not missed.`);
    }
    await tx.db
      .insertInto('dismissedMisses')
      .values({ merchantUserId: merchant.userId, throughSeq: seq })
      .onConflict(conflict =>
        conflict
          .column('merchantUserId')
          .doUpdateSet({ throughSeq: seq })
          .where('dismissedMisses.throughSeq', '<', seq),
      )
      .execute();
    hint(tx, merchant.userId, 'stall');
    return readMissedOrders(tx, merchant);
  });

export function serveMissedOrders(api: Api, ctx: Context): void {
  api.handle(routes.getMissedOrders, ({ actor }) => readMissedOrders(ctx, actor));
  api.handle(routes.dismissMissedOrders, ({ actor, params }) =>
    dismissMissedOrders(ctx, actor, params.id),
  );
}

import {
  heldMinorOf,
  type Order,
  type Page,
  type Role,
  type routes,
} from '@vendor-wallet/contract';
import type { z } from 'zod';
import type { Context, Tx } from '../../platform/context.ts';
import type { Member } from '../../platform/http/actor.ts';
import { historyPage } from '../../platform/paging.ts';
import { found } from '../../platform/refusal.ts';
import { HISTORY, type OrderWithHistory } from './history.ts';
import { matching } from './matching.ts';
import { presentOrder } from './present.ts';
import type { OrderRow } from './tables.ts';

export type Party = Pick<Member, 'userId' | 'role'>;

/** The column that names this party to an order. */
export const sideOf = (role: Role) => (role === 'consumer' ? 'consumerId' : 'merchantUserId');

function visibleTo({ db }: Context, viewer: Party | 'operator') {
  const all = db.selectFrom('orders');
  return viewer === 'operator' ? all : all.where(sideOf(viewer.role), '=', viewer.userId);
}

export async function readOrder(
  ctx: Context,
  viewer: Party | 'operator',
  id: string,
): Promise<OrderWithHistory> {
  const order = visibleTo(ctx, viewer).selectAll().select(HISTORY).where('id', '=', id);
  return found(await order.executeTakeFirst(), 'order');
}

export const findOrderByKey = (
  { db }: Context,
  consumerId: string,
  idempotencyKey: string,
): Promise<OrderWithHistory | undefined> =>
  db
    .selectFrom('orders')
    .selectAll()
    .select(HISTORY)
    .where(eb => eb.and({ consumerId, idempotencyKey }))
    .executeTakeFirst();

/** Without its history, which a statement that had to wait for the lock would read out of date. */
export async function lockOrder(tx: Tx, viewer: Party | 'operator', id: string): Promise<OrderRow> {
  const order = visibleTo(tx, viewer).selectAll().where('id', '=', id).forNoKeyUpdate();
  return found(await order.executeTakeFirst(), 'order');
}

const takenOffUnder = ({ db }: Context, merchant: Party, key: string) =>
  db
    .selectFrom('orderRemovals')
    .innerJoin('wallets', 'wallets.id', 'merchantWalletId')
    .select('orderId')
    .where('wallets.userId', '=', merchant.userId)
    .where('orderRemovals.idempotencyKey', '=', key);

export async function listOrders(
  ctx: Context,
  viewer: Party,
  { page, key, stage, status, q, limit }: z.output<typeof routes.listOrders.query>,
): Promise<Page<Order>> {
  let orders = visibleTo(ctx, viewer);
  if (key) {
    orders =
      viewer.role === 'consumer'
        ? orders.where('idempotencyKey', '=', key)
        : orders.where('id', 'in', takenOffUnder(ctx, viewer, key));
  }
  if (stage) {
    orders = orders.where('endedAt', stage === 'finished' ? 'is not' : 'is', null);
  }
  if (status) {
    orders = orders.where('status', '=', status);
  }
  if (q) {
    orders = orders.where(await matching(ctx, orders, q, viewer.role));
  }
  const now = ctx.clock.now();
  const present = (row: OrderWithHistory) => presentOrder(row, viewer.role, now);
  return historyPage(orders.selectAll().select(HISTORY), page, present, limit);
}

/** What a person's unfinished orders hold. Each holds something, so zero means that there are none. */
export async function heldFor(ctx: Context, party: Party): Promise<number> {
  const sumsByStatus = await visibleTo(ctx, party)
    .select(({ fn }) => [
      'status',
      fn.sum<number>('totalMinor').as('totalMinor'),
      fn.sum<number>('refundedMinor').as('refundedMinor'),
    ])
    .where('endedAt', 'is', null)
    .groupBy('status')
    .execute();
  return sumsByStatus.reduce((heldMinor, sums) => heldMinor + heldMinorOf(sums), 0);
}

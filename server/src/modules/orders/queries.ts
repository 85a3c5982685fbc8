import type { Order, Page, routes } from '@vendor-wallet/contract';
import { sql } from 'kysely';
import type { z } from 'zod';
import { hint } from '../../platform/bus.ts';
import type { Context, Tx } from '../../platform/context.ts';
import type { Member } from '../../platform/http/actor.ts';
import { historyPage } from '../../platform/paging.ts';
import { found } from '../../platform/refusal.ts';
import { ERASED_NAME } from '../identity/index.ts';
import { presentOrder } from './present.ts';
import type { OrderRow } from './tables.ts';

export type Party = Pick<Member, 'userId' | 'role'>;

function visibleTo({ db }: Context, viewer: Party | 'operator') {
  const all = db.selectFrom('orders');
  return viewer === 'operator'
    ? all
    : all.where(viewer.role === 'consumer' ? 'consumerId' : 'merchantUserId', '=', viewer.userId);
}

export async function readOrder(
  ctx: Context,
  viewer: Party | 'operator',
  id: string,
): Promise<OrderRow> {
  return found(
    await visibleTo(ctx, viewer).selectAll().where('id', '=', id).executeTakeFirst(),
    'order',
  );
}

export async function lockOrder(tx: Tx, viewer: Party | 'operator', id: string): Promise<OrderRow> {
  const order = visibleTo(tx, viewer).selectAll().where('id', '=', id).forNoKeyUpdate();
  return found(await order.executeTakeFirst(), 'order');
}

export function listOrders(
  ctx: Context,
  viewer: Party,
  { page, key, stage }: z.output<typeof routes.listOrders.query>,
): Promise<Page<Order>> {
  let orders = visibleTo(ctx, viewer).selectAll();
  if (key) {
    orders = orders.where('consumerId', '=', viewer.userId).where('idempotencyKey', '=', key);
  }
  if (stage) {
    orders = orders.where('endedAt', stage === 'finished' ? 'is not' : 'is', null);
  }
  const now = ctx.clock.now();
  return historyPage(orders, page, row => presentOrder(row, viewer.role, now));
}

/** The total of a person's unfinished orders. Every order costs something, so zero means none. */
export async function heldFor(ctx: Context, party: Party): Promise<number> {
  const { heldMinor } = await visibleTo(ctx, party)
    .select(sql<number>`coalesce(sum(total_minor), 0)`.as('heldMinor'))
    .where('endedAt', 'is', null)
    .executeTakeFirstOrThrow();
  return heldMinor;
}

/** Tells both sides. Their wallets show what is held, which changes as an order starts and ends. */
export function announce(ctx: Context, order: OrderRow): void {
  const holdChanged = order.status === 'placed' || order.endedAt !== null;
  for (const userId of [order.consumerId, order.merchantUserId]) {
    hint(ctx, userId, 'orders', ...(holdChanged ? (['wallet'] as const) : []));
  }
}

export async function updateOrder(
  tx: Tx,
  id: string,
  changes: Partial<OrderRow>,
): Promise<OrderRow> {
  const order = await tx.db
    .updateTable('orders')
    .set(changes)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
  announce(tx, order);
  return order;
}

export async function eraseConsumerFromOrders(tx: Tx, userId: string): Promise<void> {
  await tx.db
    .updateTable('orders')
    .set({ consumerName: ERASED_NAME, note: null })
    .where('consumerId', '=', userId)
    .execute();
}

import type { Page, routes, TopUp } from '@vendor-wallet/contract';
import type { NotNull } from 'kysely';
import type { z } from 'zod';
import { hint } from '../../platform/bus.ts';
import type { Context, Tx } from '../../platform/context.ts';
import { historyPage } from '../../platform/paging.ts';
import { found } from '../../platform/refusal.ts';
import type { StartedTopUp, TopUpRow } from './tables.ts';

export const isStarted = (row: TopUpRow): row is StartedTopUp => row.gatewayIntentId !== null;

export const presentTopUp = (row: StartedTopUp): TopUp => ({
  id: row.id,
  walletId: row.walletId,
  amountMinor: row.amountMinor,
  status: row.status,
  gatewayIntentId: row.gatewayIntentId,
  checkoutUrl: row.checkoutUrl,
  failure: row.failure,
  createdAt: row.createdAt.toISOString(),
});

const started = ({ db }: Context) =>
  db
    .selectFrom('topUps')
    .selectAll()
    .where('gatewayIntentId', 'is not', null)
    .$narrowType<{ gatewayIntentId: NotNull }>();

export async function readTopUp(ctx: Context, walletId: string, id: string): Promise<TopUp> {
  const own = started(ctx).where(eb => eb.and({ id, walletId }));
  return presentTopUp(found(await own.executeTakeFirst(), 'top-up'));
}

export function listTopUps(
  ctx: Context,
  walletId: string,
  { page, key, status }: z.output<typeof routes.listTopUps.query>,
): Promise<Page<TopUp>> {
  const own = started(ctx).where(eb => eb.and({ walletId, status, idempotencyKey: key }));
  return historyPage(own, page, presentTopUp);
}

/** Newest first. Reservations count, because a card may be being charged for one right now. */
export const pendingTopUps = ({ db }: Context, walletId: string): Promise<TopUpRow[]> =>
  db
    .selectFrom('topUps')
    .selectAll()
    .where(eb => eb.and({ walletId, status: 'pending' }))
    .orderBy('seq', 'desc')
    .execute();

export async function lockTopUp({ db }: Tx, id: string): Promise<TopUpRow> {
  const locked = db.selectFrom('topUps').selectAll().where('id', '=', id).forNoKeyUpdate();
  return found(await locked.executeTakeFirst(), 'top-up');
}

export const lockByIntent = (tx: Tx, intentId: string): Promise<StartedTopUp | undefined> =>
  started(tx).where('gatewayIntentId', '=', intentId).forNoKeyUpdate().executeTakeFirst();

/** Ends a pending top-up that the caller has locked. With no `failure`, it succeeded. */
export async function endTopUp(tx: Tx, topUp: TopUpRow, failure: TopUp['failure']): Promise<void> {
  const status = failure ? 'failed' : 'succeeded';
  await tx.db
    .updateTable('topUps')
    .set({ status, failure, endedAt: tx.clock.now(), checkAt: null, checkoutUrl: null })
    .where('id', '=', topUp.id)
    .execute();
  hint(tx, topUp.userId, 'wallet');
}

import type { Page, routes, TopUp } from '@vendor-wallet/contract';
import { sql, type NotNull } from 'kysely';
import type { z } from 'zod';
import type { Context, Tx } from '../../platform/context.ts';
import { historyPage } from '../../platform/paging.ts';
import { found } from '../../platform/refusal.ts';
import type { StartedTopUp, TopUpRow } from './tables.ts';

export const isStarted = (row: TopUpRow): row is StartedTopUp => row.gatewayIntentId !== null;

export function waitingFor({
  status,
  givenUp,
  withProvider,
  checkoutUrl,
}: TopUpRow): TopUp['waitingFor'] {
  if (status !== 'pending') {
    return null;
  }
  if (givenUp) {
    return 'expiry';
  }
  return checkoutUrl && !withProvider ? 'payer' : 'provider';
}

const CARD_REFUND = sql<TopUp['cardRefund']>`case when status = 'failed' then (
  select case refund.status when 'sent' then 'sent' else 'pending' end
  from card_refunds refund where top_up_id = top_ups.id and request_id is null
) end`.as('cardRefund');

/** A failed top-up must have been read with its `cardRefund`. */
export const presentTopUp = (row: StartedTopUp & Partial<Pick<TopUp, 'cardRefund'>>): TopUp => ({
  id: row.id,
  walletId: row.walletId,
  amountMinor: row.amountMinor,
  status: row.status,
  gatewayIntentId: row.gatewayIntentId,
  checkoutUrl: row.withProvider ? null : row.checkoutUrl,
  waitingFor: waitingFor(row),
  failure: row.failure,
  cardRefund: row.cardRefund ?? null,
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
  return presentTopUp(found(await own.select(CARD_REFUND).executeTakeFirst(), 'top-up'));
}

export function listTopUps(
  ctx: Context,
  walletId: string,
  { page, key, status }: z.output<typeof routes.listTopUps.query>,
): Promise<Page<TopUp>> {
  const own = started(ctx).where(eb => eb.and({ walletId, status, idempotencyKey: key }));
  return historyPage(own.select(CARD_REFUND), page, presentTopUp);
}

/** Newest first. Reservations count, because a card may be being charged for one right now. */
export const pendingTopUps = ({ db }: Context, walletId: string): Promise<TopUpRow[]> =>
  db
    .selectFrom('topUps')
    .selectAll()
    .where(eb => eb.and({ walletId, status: 'pending' }))
    .orderBy('seq', 'desc')
    .execute();

export async function lockTopUp(tx: Tx, id: string): Promise<StartedTopUp> {
  const locked = started(tx).where('id', '=', id).forNoKeyUpdate();
  return found(await locked.executeTakeFirst(), 'top-up');
}

export const lockByIntent = (tx: Tx, intentId: string): Promise<StartedTopUp | undefined> =>
  started(tx).where('gatewayIntentId', '=', intentId).forNoKeyUpdate().executeTakeFirst();

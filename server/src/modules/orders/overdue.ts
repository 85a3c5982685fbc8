import { sql } from 'kysely';
import { earlier } from '../../platform/clock.ts';
import type { Context } from '../../platform/context.ts';
import type { CaseKind } from '../cases/index.ts';
import { COLLECT_WITHIN_MS } from './deadlines.ts';

/** The unfinished orders that the operator may mark collected by now. */
export const overdueOrders = ({ db, clock }: Context) =>
  db
    .selectFrom('orders')
    .selectAll()
    .where('acceptedAt', '<=', earlier(clock.now(), COLLECT_WITHIN_MS))
    .where('endedAt', 'is', null);

const DOUBTS = {
  order_refund: 'A request for its refund waits',
  order_problem: 'The customer has a complaint open',
  recovery: 'Its sale may have been made good after a restore',
} satisfies Partial<Record<CaseKind, string>>;

const DOUBTING_CASE = sql<{ id: number; kind: keyof typeof DOUBTS } | null>`(
  select json_build_object('id', id, 'kind', kind) from cases
  where order_id = orders.id and resolved_at is null and kind = any(${Object.keys(DOUBTS)})
    and (kind <> 'order_problem' or user_id = orders.consumer_id)
  order by id limit 1)`.as('doubtingCase');

/** All of them or one, oldest first, each with any reason not to collect it without a look. */
export async function listOverdueOrders(ctx: Context, onlyId?: string) {
  const all = overdueOrders(ctx).select(DOUBTING_CASE).orderBy('seq');
  const rows = await (onlyId ? all.where('id', '=', onlyId) : all).execute();
  return rows.map(({ doubtingCase, ...order }) => ({
    order,
    doubt: doubtingCase ? `${DOUBTS[doubtingCase.kind]}. See case ${doubtingCase.id}.` : undefined,
  }));
}

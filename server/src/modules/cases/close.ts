import type { Context } from '../../platform/context.ts';
import type { NewCase } from './queue.ts';

export type WhichCases = Partial<Omit<NewCase, 'summary'> & { id: number }>;

/** Resolves those that are still open, and gives them. */
export const resolveCases = (ctx: Context, which: WhichCases, resolution: string) =>
  ctx.db
    .updateTable('cases')
    .set({ resolution, resolvedAt: ctx.clock.now() })
    .where(eb => eb.and(which))
    .where('resolvedAt', 'is', null)
    .returning(['id', 'kind', 'summary'])
    .execute();

/** A report is in the person's own words, which may hold a name or a phone number. */
export const eraseReportsBy = (ctx: Context, userId: string) =>
  ctx.db
    .updateTable('cases')
    .set({ summary: 'The report was erased with its account.' })
    .where(eb => eb.and({ userId, kind: 'order_problem' }))
    .execute();

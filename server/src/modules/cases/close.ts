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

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

/** Resolves the open case for an occasion that has mended itself, if there is one. */
export async function closeCaseFor(ctx: Context, occasion: string, resolution: string) {
  await resolveCases(ctx, { occasion }, resolution);
}

import type { Context } from '../../platform/context.ts';

/** Resolves the open case for an occasion that has mended itself, if there is one. */
export async function closeCaseFor(ctx: Context, occasion: string, resolution: string) {
  await ctx.db
    .updateTable('cases')
    .set({ resolution, resolvedAt: ctx.clock.now() })
    .where('occasion', '=', occasion)
    .where('resolvedAt', 'is', null)
    .execute();
}

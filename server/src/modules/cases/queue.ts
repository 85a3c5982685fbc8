import type { Context } from '../../platform/context.ts';
import type { CaseKind } from './tables.ts';

export interface NewCase {
  /** Names what happened, such as `order:<id>:overdue`. A second case for it is not opened. */
  occasion: string;
  kind: CaseKind;
  summary: string;
  userId?: string;
  orderId?: string;
  topUpId?: string;
}

export async function openCase(ctx: Context, details: NewCase): Promise<void> {
  await ctx.db
    .insertInto('cases')
    .values({ ...details, openedAt: ctx.clock.now() })
    .onConflict(conflict => conflict.column('occasion').doNothing())
    .execute();
}

import type { Generated } from 'kysely';
import { HOUR_MS } from '../../platform/clock.ts';
import type { Context } from '../../platform/context.ts';
import { countAttempt, type RateLimit } from '../identity/index.ts';

declare module '../../platform/database/index.ts' {
  interface Tables {
    feedback: { id: Generated<number>; text: string; contact: string | null; receivedOn: string };
  }
}

const PER_ADDRESS: RateLimit = { name: 'feedback-per-address', max: 20, windowMs: HOUR_MS };

export async function storeFeedback(
  ctx: Context,
  { text, contact }: { text: string; contact?: string },
  address: string,
) {
  await countAttempt(ctx, PER_ADDRESS, address);
  const receivedOn = ctx.clock.now().toISOString().slice(0, 10);
  await ctx.db
    .insertInto('feedback')
    .values({ text, contact: contact || null, receivedOn })
    .execute();
}

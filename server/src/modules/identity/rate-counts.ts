import { sql } from 'kysely';
import { later, MINUTE_MS, SECOND_MS } from '../../platform/clock.ts';
import type { Context } from '../../platform/context.ts';
import { keyedHash } from '../../platform/crypto.ts';
import { Refusal } from '../../platform/refusal.ts';

export interface RateLimit {
  name: string;
  max: number;
  windowMs: number;
}

/** Counts one attempt in the database, so that the limit holds across processes. */
export async function countAttempt(ctx: Context, limit: RateLimit, subject: string): Promise<void> {
  if (!ctx.settings.rateLimits) {
    return;
  }
  const now = ctx.clock.now();
  const lapsed = sql`rate_counts.expires_at <= ${now}`;
  const { count, expiresAt } = await ctx.db
    .insertInto('rateCounts')
    .values({
      keyHash: keyedHash(ctx.dataKey, limit.name, subject),
      count: 1,
      expiresAt: later(now, limit.windowMs),
    })
    .onConflict(conflict =>
      conflict.column('keyHash').doUpdateSet({
        count: sql`case when ${lapsed} then 1 else rate_counts.count + 1 end`,
        expiresAt: sql`case when ${lapsed} then excluded.expires_at else rate_counts.expires_at end`,
      }),
    )
    .returning(['count', 'expiresAt'])
    .executeTakeFirstOrThrow();
  if (count > limit.max) {
    const waitMs = expiresAt.getTime() - now.getTime();
    throw new Refusal(
      'rate_limited',
      `Too many attempts. Try again in ${Math.ceil(waitMs / MINUTE_MS)} min.`,
      { retryAfterSeconds: Math.ceil(waitMs / SECOND_MS) },
    );
  }
}

/** Limits that are counted in the database, so that they hold across processes and restarts. */
import { sql } from 'kysely';
import { later, MINUTE_MS } from '../../platform/clock.ts';
import { transact, type Context } from '../../platform/context.ts';
import { keyedHash } from '../../platform/crypto.ts';
import { tooSoon, type Refusal } from '../../platform/refusal.ts';

export interface RateLimit {
  name: string;
  max: number;
  windowMs: number;
  /** A limit with a refusal of its own is a rule, which `RATE_LIMITS=off` does not lift. */
  refusal?: () => Refusal;
}

/** A limit, and whose attempts it counts. */
export type Counter = [limit: RateLimit, ...subject: string[]];

const keyOf = ({ dataKey }: Context, [limit, ...subject]: Counter) =>
  keyedHash(dataKey, limit.name, subject.join(' '));

const inForce = ({ settings }: Context, counters: Counter[]) =>
  counters.filter(([limit]) => settings.rateLimits || limit.refusal);

/** Counts an attempt on every counter. If one of them is full, it is refused and counts on none. */
export const countAttempt = (ctx: Context, ...counters: Counter[]): Promise<void> =>
  transact(ctx, async tx => {
    const now = tx.clock.now();
    const lapsed = sql`rate_counts.expires_at <= ${now} or rate_counts.count = 0`;
    for (const counter of inForce(tx, counters)) {
      const [limit] = counter;
      const { count, expiresAt } = await tx.db
        .insertInto('rateCounts')
        .values({ keyHash: keyOf(tx, counter), count: 1, expiresAt: later(now, limit.windowMs) })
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
        const detail = `Too many attempts. Try again in ${Math.ceil(waitMs / MINUTE_MS)} min.`;
        throw limit.refusal?.() ?? tooSoon(detail, waitMs);
      }
    }
  });

/** Takes back an attempt that turned out not to count. */
export async function uncountAttempt(ctx: Context, ...counters: Counter[]): Promise<void> {
  for (const counter of inForce(ctx, counters)) {
    await transact(ctx, ({ db }) =>
      db
        .updateTable('rateCounts')
        .set({ count: sql`greatest(count - 1, 0)` })
        .where('keyHash', '=', keyOf(ctx, counter))
        .execute(),
    );
  }
}

export async function resetCounter(ctx: Context, counter: Counter): Promise<void> {
  await ctx.db.deleteFrom('rateCounts').where('keyHash', '=', keyOf(ctx, counter)).execute();
}

/** Limits that are counted in the database, so that they hold across processes and restarts. */
import { sql } from 'kysely';
import { DAY_MS, later, MINUTE_MS } from '../../platform/clock.ts';
import { transact, type Context } from '../../platform/context.ts';
import { keyedHash } from '../../platform/crypto.ts';
import { tooSoon, type Refusal } from '../../platform/refusal.ts';

/** The privacy page promises that no count is kept for longer. */
export const LONGEST_WINDOW_MS = DAY_MS;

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
export async function countAttempt(ctx: Context, ...all: Counter[]): Promise<void> {
  const counters = inForce(ctx, all);
  if (counters.length === 0) {
    return;
  }
  const now = ctx.clock.now();
  const firstCounts = counters.map(counter => ({
    keyHash: keyOf(ctx, counter),
    count: 1,
    expiresAt: later(now, counter[0].windowMs),
  }));
  const lapsed = sql`rate_counts.expires_at <= ${now} or rate_counts.count = 0`;
  await transact(ctx, async ({ db }) => {
    const counts = await db
      .insertInto('rateCounts')
      .values(firstCounts)
      .onConflict(conflict =>
        conflict.column('keyHash').doUpdateSet({
          count: sql`case when ${lapsed} then 1 else rate_counts.count + 1 end`,
          expiresAt: sql`case when ${lapsed} then excluded.expires_at else rate_counts.expires_at end`,
        }),
      )
      .returningAll()
      .execute();
    for (const counter of counters) {
      const [limit] = counter;
      const keyHash = keyOf(ctx, counter);
      const full = counts.find(row => keyHash.equals(row.keyHash) && row.count > limit.max);
      if (full) {
        const waitMs = full.expiresAt.getTime() - now.getTime();
        const detail = `Too many attempts. Try again in ${Math.ceil(waitMs / MINUTE_MS)} min.`;
        throw limit.refusal?.() ?? tooSoon(detail, waitMs);
      }
    }
  });
}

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

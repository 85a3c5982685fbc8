import { sql } from 'kysely';
import { SECOND_MS } from '../../platform/clock.ts';
import type { Context } from '../../platform/context.ts';
import { anyOf } from '../../platform/database/index.ts';
import type { Job } from '../../platform/jobs.ts';
import type { Module } from '../../platform/module.ts';
import { feeMail } from './fee-mail.ts';

const SENT_AT_ONCE = 20;

/**
 * Takes notices by booking their next attempt, 1 to 32 minutes on, so no lock is held while the
 * mail server is slow. A person's notices go in order: bad news never arrives after the good.
 */
function claimNotices({ db, clock }: Context) {
  const now = clock.now();
  const due = db
    .selectFrom('notices as notice')
    .select('id')
    .where('sendAt', '<=', now)
    .where(
      sql<boolean>`not exists (select from notices where user_id = notice.user_id and id < notice.id)`,
    )
    .orderBy('sendAt')
    .limit(SENT_AT_ONCE)
    .forNoKeyUpdate()
    .skipLocked();
  return db
    .with('claimed', query =>
      query
        .updateTable('notices')
        .set({
          attempts: sql`attempts + 1`,
          sendAt: sql`${now}::timestamptz + interval '1 minute' * 2 ^ least(attempts, 5)`,
        })
        .where('id', '=', sql<number>`any(array${due})`)
        .returningAll(),
    )
    .selectFrom('claimed')
    .innerJoin('users', 'users.id', 'claimed.userId')
    .selectAll('claimed')
    .select(['users.email', 'users.notificationsEnabled'])
    .execute();
}

const sendNotices: Job = {
  name: 'send-notices',
  everyMs: 5 * SECOND_MS,
  async runBatch(ctx) {
    const doneIds: number[] = [];
    const notices = await claimNotices(ctx);
    await Promise.all(
      notices.map(async ({ id, userId, email, notificationsEnabled, expiresAt, content }) => {
        try {
          if (email && notificationsEnabled && expiresAt > ctx.clock.now()) {
            await ctx.sendMail({ to: email, ...feeMail(content, ctx.settings) });
          }
          doneIds.push(id);
        } catch (err) {
          ctx.log.warn({ err, userId }, 'a notice will be sent again');
        }
      }),
    );
    if (doneIds.length > 0) {
      await ctx.db.deleteFrom('notices').where('id', '=', anyOf(doneIds)).execute();
    }
    return { more: doneIds.length > 0 };
  },
};

export const noticesModule: Module = () => ({ jobs: [sendNotices] });

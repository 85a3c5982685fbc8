import { sql } from 'kysely';
import { SECOND_MS } from '../../platform/clock.ts';
import type { Context } from '../../platform/context.ts';
import { anyOf } from '../../platform/database/index.ts';
import { nextAttempt, rowJob } from '../../platform/jobs/index.ts';
import type { Module } from '../../platform/module.ts';
import { readUser } from '../identity/index.ts';
import { isAlwaysMailed, mailFor } from './kinds.ts';
import type { NoticeRow } from './tables.ts';

const SENT_AT_ONCE = 20;

/** A person's notices go in order: bad news never arrives after the good. */
const IS_FIRST_IN_LINE = sql<boolean>`not exists (
  select from notices earlier where earlier.user_id = notices.user_id and earlier.id < notices.id)`;

async function send(ctx: Context, { id, userId, content, expiresAt }: NoticeRow) {
  const { email, notificationsEnabled } = await readUser(ctx, { id: userId });
  const isWanted = notificationsEnabled || isAlwaysMailed(content);
  if (email && isWanted && expiresAt > ctx.clock.now()) {
    await ctx.sendMail({ to: email, ...mailFor(content, ctx.settings) });
  }
  await ctx.db.deleteFrom('notices').where('id', '=', id).execute();
}

const sendNotices = rowJob({
  name: 'send-notices',
  everyMs: 5 * SECOND_MS,
  batchesAtOnce: 1,
  due: ({ db, clock }) =>
    db
      .selectFrom('notices')
      .select('id')
      .where('sendAt', '<=', clock.now())
      .where(IS_FIRST_IN_LINE)
      .orderBy('sendAt')
      .limit(SENT_AT_ONCE),
  async handle({ db, clock }, due) {
    const notices = await db
      .updateTable('notices')
      .set(nextAttempt(clock))
      .where('id', '=', anyOf(due.map(({ id }) => id)))
      .returningAll()
      .execute();
    return notices.map(notice => ({
      id: notice.id,
      bookedFor: notice.sendAt,
      run: ctx => send(ctx, notice),
    }));
  },
});

export const noticesModule: Module = () => ({ jobs: [sendNotices] });

import { sql } from 'kysely';
import { SECOND_MS } from '../../platform/clock.ts';
import type { Context } from '../../platform/context.ts';
import { anyOf } from '../../platform/database/index.ts';
import { nextAttempt, rowJob } from '../../platform/jobs/index.ts';
import type { Module } from '../../platform/module.ts';
import { readUser } from '../identity/index.ts';
import { isAlwaysMailed, mailFor, type NoticeContent, type StatementWriter } from './kinds.ts';
import type { NoticeRow } from './tables.ts';

const SENT_AT_ONCE = 20;

/** A person's notices go in order: bad news never arrives after the good. */
const IS_FIRST_IN_LINE = sql<boolean>`not exists (
  select from notices earlier where earlier.user_id = notices.user_id and earlier.id < notices.id)`;

/** A last look at a notice by the module that knows its subject. Gives what to say, if anything. */
export type Review = (ctx: Context, notice: NoticeRow) => Promise<NoticeContent | undefined>;

/** What later modules know, and this one may not import. */
interface Experts {
  review: Review;
  writeStatement: StatementWriter;
}

async function deliver(ctx: Context, userId: string, content: NoticeContent, experts: Experts) {
  const { email, notificationsEnabled } = await readUser(ctx, { id: userId });
  if (email && (notificationsEnabled || isAlwaysMailed(content))) {
    const mail =
      content.kind === 'statement'
        ? await experts.writeStatement(ctx, userId, content)
        : mailFor(content, ctx.settings);
    await ctx.sendMail({ to: email, ...mail });
  }
}

async function send(ctx: Context, notice: NoticeRow, experts: Experts) {
  const content = notice.expiresAt > ctx.clock.now() && (await experts.review(ctx, notice));
  if (content) {
    await deliver(ctx, notice.userId, content, experts);
  }
  await ctx.db.deleteFrom('notices').where('id', '=', notice.id).execute();
}

const sendNotices = (experts: Experts) =>
  rowJob({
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
        run: ctx => send(ctx, notice, experts),
      }));
    },
  });

export const noticesModule =
  (experts: Experts): Module =>
  () => ({ jobs: [sendNotices(experts)] });

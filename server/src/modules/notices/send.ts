import { sql } from 'kysely';
import { SECOND_MS } from '../../platform/clock.ts';
import type { Context } from '../../platform/context.ts';
import { anyOf } from '../../platform/database/index.ts';
import { nextAttempt, rowJob } from '../../platform/jobs/index.ts';
import type { Module } from '../../platform/module.ts';
import { readUser } from '../identity/index.ts';
import {
  isAlwaysMailed,
  isOrderNotice,
  mailFor,
  type NoticeContent,
  type OrderWriter,
  type StatementWriter,
} from './kinds.ts';
import type { NoticeRow } from './tables.ts';

const SENT_AT_ONCE = 20;

/** A person's notices go in order: bad news never arrives after the good. */
const IS_FIRST_IN_LINE = sql<boolean>`not urgent and not exists (
  select from notices earlier
  where earlier.user_id = notices.user_id and earlier.id < notices.id and not earlier.urgent)`;

/** Order mail waits for no other. It needs no order either, as it is worded when it is sent. */
const LINES = [
  { name: 'send-notices', everyMs: 5 * SECOND_MS, isNext: IS_FIRST_IN_LINE },
  { name: 'send-order-notices', everyMs: 2 * SECOND_MS, isNext: sql<boolean>`urgent` },
];

/** A last look at a notice by the module that knows its subject. Gives what to say, if anything. */
export type Review = (ctx: Context, notice: NoticeRow) => Promise<NoticeContent | undefined>;

/** What later modules know, and this one may not import. */
interface Experts {
  review: Review;
  writeStatement: StatementWriter;
  writeOrderMail: OrderWriter;
}

function write(ctx: Context, userId: string, content: NoticeContent, experts: Experts) {
  if (isOrderNotice(content)) {
    return experts.writeOrderMail(ctx, userId, content);
  }
  return content.kind === 'statement'
    ? experts.writeStatement(ctx, userId, content)
    : mailFor(content, ctx.settings);
}

async function deliver(ctx: Context, userId: string, content: NoticeContent, experts: Experts) {
  const { email, notificationsEnabled } = await readUser(ctx, { id: userId });
  if (email && (notificationsEnabled || isAlwaysMailed(content))) {
    const mail = await write(ctx, userId, content, experts);
    if (mail) {
      await ctx.sendMail({ to: email, ...mail });
    }
  }
}

async function send(ctx: Context, notice: NoticeRow, experts: Experts) {
  const content = notice.expiresAt > ctx.clock.now() && (await experts.review(ctx, notice));
  if (content) {
    await deliver(ctx, notice.userId, content, experts);
  }
  await ctx.db.deleteFrom('notices').where('id', '=', notice.id).execute();
}

const sendNotices = ({ isNext, ...job }: (typeof LINES)[number], experts: Experts) =>
  rowJob({
    ...job,
    batchesAtOnce: 1,
    due: ({ db, clock }) =>
      db
        .selectFrom('notices')
        .select('id')
        .where('sendAt', '<=', clock.now())
        .where(isNext)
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
  () => ({ jobs: LINES.map(line => sendNotices(line, experts)) });

import { sql, type Expression } from 'kysely';
import { DAY_MS, later } from '../../platform/clock.ts';
import type { Tx } from '../../platform/context.ts';
import { isOrderNotice, type NoticeContent } from './kinds.ts';

export const GIVE_UP_AFTER_MS = 7 * DAY_MS;
const MANY = 1000;

export interface NewNotice {
  userId: string;
  content: NoticeContent;
  /** At once, unless given. */
  sendAt?: Date;
  /** From when it would be out of date, and is dropped unsent. */
  expiresAt?: Date;
}

/** Call it in the transaction that makes the change, so that a crash neither loses nor repeats it. */
export async function queueNotices(tx: Tx, notices: NewNotice[]): Promise<void> {
  const now = tx.clock.now();
  const rows = notices.map(({ userId, content, sendAt = now, expiresAt }) => ({
    userId,
    content,
    urgent: isOrderNotice(content),
    sendAt,
    expiresAt: expiresAt ?? later(sendAt, GIVE_UP_AFTER_MS),
  }));
  if (rows.length > 0) {
    await tx.db.insertInto('notices').values(rows).execute();
  }
}

/** The same for a query's rows, which never leave the database. Gives whom they are for. */
export async function queueNoticesFrom(
  tx: Tx,
  notices: Expression<Pick<NewNotice, 'userId' | 'content'>>,
): Promise<Set<string>> {
  const sendAt = tx.clock.now();
  const { rows } = await sql<{ userId: string }>`
    insert into notices (user_id, content, send_at, expires_at)
    select user_id, content, ${sendAt}, ${later(sendAt, GIVE_UP_AFTER_MS)} from ${notices} queued
    returning user_id`.execute(tx.db);
  // The sender would plan for a near-empty outbox, and that one statement would take many minutes.
  if (rows.length >= MANY) {
    await sql`analyze (skip_locked) notices`.execute(tx.db);
  }
  return new Set(rows.map(({ userId }) => userId));
}

/** Whether the very same notice is still waiting to go. */
export async function isQueued({ db }: Tx, { userId, content }: NewNotice): Promise<boolean> {
  const same = db.selectFrom('notices').where(eb => eb.and({ userId, content }));
  return (await same.select('id').executeTakeFirst()) !== undefined;
}

export async function eraseNoticesTo(tx: Tx, userId: string): Promise<void> {
  await tx.db.deleteFrom('notices').where('userId', '=', userId).execute();
}

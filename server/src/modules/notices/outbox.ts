import { DAY_MS, later } from '../../platform/clock.ts';
import type { Tx } from '../../platform/context.ts';
import type { NoticeContent } from './kinds.ts';

const GIVE_UP_AFTER_MS = 7 * DAY_MS;

export interface NewNotice {
  userId: string;
  content: NoticeContent;
  /** From when it would be out of date, and is dropped unsent. */
  expiresAt?: Date;
}

/** Call it in the transaction that makes the change, so that a crash neither loses nor repeats it. */
export async function queueNotices(tx: Tx, notices: NewNotice[]): Promise<void> {
  const sendAt = tx.clock.now();
  const rows = notices.map(({ expiresAt = later(sendAt, GIVE_UP_AFTER_MS), ...notice }) => ({
    ...notice,
    sendAt,
    expiresAt,
  }));
  if (rows.length > 0) {
    await tx.db.insertInto('notices').values(rows).execute();
  }
}

export async function eraseNoticesTo(tx: Tx, userId: string): Promise<void> {
  await tx.db.deleteFrom('notices').where('userId', '=', userId).execute();
}

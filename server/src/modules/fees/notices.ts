import { sql } from 'kysely';
import { DAY_MS, later, SECOND_MS } from '../../platform/clock.ts';
import type { Context, Tx } from '../../platform/context.ts';
import type { Job } from '../../platform/jobs.ts';
import { anyOf } from './any-of.ts';
import { debtOf, type Owed } from './debts.ts';
import { wordNotice } from './notice-wording.ts';
import type { NoticeKind } from './tables.ts';

const SENT_AT_ONCE = 20;
const GIVE_UP_AFTER_MS = 7 * DAY_MS;

/** Call it in the transaction that makes the occasion, which is what queues each notice only once. */
export async function queueNotices(
  tx: Tx,
  kind: NoticeKind,
  merchants: { id: string; unpaid: Owed; expiresAt?: Date }[],
): Promise<void> {
  const sendAt = tx.clock.now();
  const notices = merchants.map(({ id, unpaid, expiresAt = later(sendAt, GIVE_UP_AFTER_MS) }) => ({
    merchantId: id,
    kind,
    ...debtOf(unpaid),
    sendAt,
    expiresAt,
  }));
  if (notices.length > 0) {
    await tx.db.insertInto('feeNotices').values(notices).execute();
  }
}

/**
 * Takes notices by booking their next attempt, 1 to 32 minutes on, so no lock is held while the
 * mail server is slow. A merchant's notices go in order: bad news never arrives after the good.
 */
function claimNotices({ db, clock }: Context) {
  const now = clock.now();
  const due = db
    .selectFrom('feeNotices as notice')
    .select('id')
    .where('sendAt', '<=', now)
    .where(
      sql<boolean>`not exists (
        select from fee_notices where merchant_id = notice.merchant_id and id < notice.id)`,
    )
    .orderBy('sendAt')
    .limit(SENT_AT_ONCE)
    .forNoKeyUpdate()
    .skipLocked();
  return db
    .with('claimed', query =>
      query
        .updateTable('feeNotices')
        .set({
          attempts: sql`attempts + 1`,
          sendAt: sql`${now}::timestamptz + interval '1 minute' * 2 ^ least(attempts, 5)`,
        })
        .where('id', '=', sql<number>`any(array${due})`)
        .returningAll(),
    )
    .selectFrom('claimed')
    .innerJoin('merchants', 'merchants.id', 'claimed.merchantId')
    .innerJoin('users', 'users.id', 'merchants.userId')
    .selectAll('claimed')
    .select(['merchants.name', 'users.email', 'users.notificationsEnabled'])
    .execute();
}

export const sendNotices: Job = {
  name: 'send-fee-notices',
  everyMs: 5 * SECOND_MS,
  async runBatch(ctx) {
    const done: number[] = [];
    const notices = await claimNotices(ctx);
    await Promise.all(
      notices.map(async ({ id, email, notificationsEnabled, expiresAt, ...notice }) => {
        try {
          if (email && notificationsEnabled && expiresAt > ctx.clock.now()) {
            await ctx.sendMail({ to: email, ...wordNotice(notice, ctx.settings) });
          }
          done.push(id);
        } catch (err) {
          ctx.log.warn({ err, merchantId: notice.merchantId }, 'a fee notice will be sent again');
        }
      }),
    );
    if (done.length > 0) {
      await ctx.db.deleteFrom('feeNotices').where('id', '=', anyOf(done)).execute();
    }
    return { more: done.length > 0 };
  },
};

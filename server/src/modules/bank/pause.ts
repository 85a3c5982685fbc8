/**
 * A restored database has forgotten what banks and cards were sent after its backup, and would send
 * it again. So nothing goes to either from a restore until the operator has run `recover`.
 */
import { sql } from 'kysely';
import { SECOND_MS } from '../../platform/clock.ts';
import type { Context, Tx } from '../../platform/context.ts';
import type { Job } from '../../platform/jobs/index.ts';
import { Refusal } from '../../platform/refusal.ts';

/**
 * A dump comes back in a new cluster, database or table. Replaying the write-ahead log to a point,
 * or promoting a standby, starts a new timeline, with which the names of the log's files begin.
 */
const FINGERPRINT = sql<string>`concat_ws(':',
  (select system_identifier from pg_control_system()),
  (select oid from pg_database where datname = current_database()),
  restore_watch.tableoid,
  left(pg_walfile_name(pg_current_wal_lsn()), 8))`;

const IS_COPY = sql<boolean>`fingerprint <> ${FINGERPRINT}`;
const BACKUP_END = sql<number>`coalesce((select max(seq) from ledger_entries), 0)`;
const FIRST_BACKUP_END = sql<number>`coalesce(restored_at_seq, ${BACKUP_END})`;

/** For the `where` of a job that would send money. */
export const IS_PAUSED = sql<boolean>`exists (
  select from restore_watch where restored_at_seq is not null or ${IS_COPY})`;

export async function isPaused({ db }: Context): Promise<boolean> {
  return (await db.selectNoFrom(IS_PAUSED.as('paused')).executeTakeFirstOrThrow()).paused;
}

export const pausedRefusal = () =>
  new Refusal(
    'invalid_state',
    'Bank transfers are paused while we check our records. Your balance is safe. Try again later.',
  );

export async function refuseIfPaused(ctx: Context): Promise<void> {
  if (await isPaused(ctx)) {
    throw pausedRefusal();
  }
}

/** For `restore`, since a copy of the embedded database has its original's fingerprint. */
export async function startPause({ db }: Pick<Context, 'db'>): Promise<void> {
  await db
    .updateTable('restoreWatch')
    .set({ restoredAtSeq: FIRST_BACKUP_END, lastRestoredAtSeq: BACKUP_END })
    .execute();
}

/** Notes where the backup's ledger ends, which tells its money from what is earned afterwards. */
export async function noticeRestore({ db }: Context): Promise<void> {
  await db
    .updateTable('restoreWatch')
    .set({
      fingerprint: FINGERPRINT,
      restoredAtSeq: sql`case when ${IS_COPY} then ${FIRST_BACKUP_END} else restored_at_seq end`,
      lastRestoredAtSeq: BACKUP_END,
    })
    .where('fingerprint', 'is distinct from', FINGERPRINT)
    .execute();
}

export type Pause = Record<'restoredAtSeq' | 'lastRestoredAtSeq', number>;

/** Gives nothing if there was none. */
export async function endPause(tx: Tx): Promise<Pause | undefined> {
  await noticeRestore(tx);
  const { restoredAtSeq, lastRestoredAtSeq } = await tx.db
    .selectFrom('restoreWatch')
    .selectAll()
    .executeTakeFirstOrThrow();
  await tx.db.updateTable('restoreWatch').set({ restoredAtSeq: null }).execute();
  return restoredAtSeq === null ? undefined : { restoredAtSeq, lastRestoredAtSeq };
}

/** A server that keeps running finds itself on a restored database when it reconnects. */
export const watchForRestore: Job = {
  name: 'watch-for-restore',
  everyMs: 5 * SECOND_MS,
  upkeep: true,
  runBatch: ctx => noticeRestore(ctx).then(() => ({ more: false })),
};

import { sql, type SelectQueryBuilder } from 'kysely';
import { transactOnce, type Context, type Tx } from '../context.ts';
import { isUnreachable } from '../database/index.ts';
import type { Job } from './runner.ts';
import type { RowId, SetAside } from './set-aside.ts';

/** A row that is locked can wait for the next run, and the rows behind it should not. */
const LOCK_WAIT_ALONE_MS = 10;

/** A row's work with someone else, such as a mail server. It runs after the commit, under no lock. */
interface Errand {
  id: RowId;
  /** When the row comes up again, unless the errand sees to it that it does not. */
  bookedFor: Date;
  run(ctx: Context): Promise<unknown>;
}

interface RowJob<DB, Table extends keyof DB, Row> extends Omit<Job, 'runBatch'> {
  /** A bounded batch of the rows that are due, each with an `id`. The job adds the locking. */
  due(ctx: Context): SelectQueryBuilder<DB, Table, Row>;
  /** The column behind `id`, if it has another name. */
  idColumn?: string;
  /** Takes locked rows, and leaves them no longer due. */
  handle(tx: Tx, rows: Row[]): Promise<Errand[] | void>;
  /** How many batches run side by side. With none, each row has a transaction of its own. */
  batchesAtOnce: number;
}

/**
 * A job that handles each row in the transaction that locks it, so work that is killed has simply
 * not happened. If a batch fails, its rows are tried one by one and the bad ones set aside.
 */
export function rowJob<DB, Table extends keyof DB, Row extends { id: RowId }>({
  due,
  idColumn = 'id',
  handle,
  batchesAtOnce,
  ...job
}: RowJob<DB, Table, Row>): Job {
  /** Gives false if there was nothing to lock. */
  async function lockAndHandle(
    ctx: Context,
    setAside: SetAside,
    lock: (tx: Tx) => Promise<unknown[]>,
  ) {
    const errands = await transactOnce(ctx, async tx => {
      const rows = (await lock(tx)) as Row[];
      return rows.length > 0 ? ((await handle(tx, rows)) ?? []) : null;
    });
    await Promise.all(
      (errands ?? []).map(({ id, bookedFor, run }) =>
        run(ctx).catch(err => setAside.add(id, err, bookedFor)),
      ),
    );
    return errands !== null;
  }

  async function lockAlone(tx: Tx, id: RowId) {
    await sql`set local lock_timeout = ${sql.lit(LOCK_WAIT_ALONE_MS)}`.execute(tx.db);
    const row = due(tx).where(sql<boolean>`${sql.ref(idColumn)} = ${id}`);
    return row.forNoKeyUpdate().execute();
  }

  return {
    ...job,
    async runBatch(ctx, setAside) {
      const next = (within: Context) => due(within).where(setAside.except(idColumn));
      if (!(await next(ctx).limit(1).executeTakeFirst())) {
        return { more: false };
      }
      const batches = await Promise.allSettled(
        Array.from({ length: batchesAtOnce }, () =>
          lockAndHandle(ctx, setAside, tx => next(tx).forNoKeyUpdate().skipLocked().execute()),
        ),
      );
      const anyFailed = batches.some(batch => batch.status === 'rejected');
      const anyHandled = batches.some(batch => batch.status === 'fulfilled' && batch.value);
      if (anyFailed || !anyHandled) {
        for (const { id } of (await next(ctx).execute()) as Row[]) {
          await lockAndHandle(ctx, setAside, tx => lockAlone(tx, id)).catch(err =>
            isUnreachable(err) ? Promise.reject(err) : setAside.add(id, err),
          );
        }
      }
      return { more: true };
    },
  };
}

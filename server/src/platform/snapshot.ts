import { sql, type SelectQueryBuilder } from 'kysely';
import type { Context, Tx } from './context.ts';

/** Reads the database as it was at one instant, whatever commits meanwhile. */
export const inSnapshot = <T>(ctx: Context, read: (snapshot: Tx) => Promise<T>): Promise<T> =>
  ctx.db
    .transaction()
    .setIsolationLevel('repeatable read')
    .setAccessMode('read only')
    .execute(async db => {
      // Compiling these one-off scans takes longer than it saves.
      await sql`set local jit = off`.execute(db);
      return read({ ...ctx, db });
    });

const ROWS_PER_FETCH = 1000;

/** A query's rows, a few at a time, so that memory stays flat however many there are. */
export async function* rowsOf<DB, Table extends keyof DB, Row>(
  { db }: Tx,
  query: SelectQueryBuilder<DB, Table, Row>,
): AsyncGenerator<Row[]> {
  await sql`declare reading no scroll cursor for ${query}`.execute(db);
  const fetch = async () =>
    (await sql<Row>`fetch ${sql.lit(ROWS_PER_FETCH)} from reading`.execute(db)).rows;
  for (let rows = await fetch(); rows.length > 0; rows = await fetch()) {
    yield rows;
  }
  await sql`close reading`.execute(db);
}

import { sql, type PostgresPool, type PostgresPoolClient } from 'kysely';
import type pg from 'pg';

const MARK = '/* prepared */';

const MAX_PREPARED_ROWS = 24;

/**
 * Objects as a table with the given column definitions, and their `ordinality`. The limit cuts
 * nothing: it tells the planner how few rows to expect.
 */
export const tableOf = (rows: object[], columns: string) => sql`(
  select * from rows from (json_to_recordset(${JSON.stringify(rows)}) as (${sql.raw(columns)}))
  with ordinality limit ${sql.lit(rows.length)})`;

/**
 * Ends a hot statement about `tableOf(rows)`, which each connection then parses and plans only once.
 * Every count of rows has a plan of its own, so this is only for small counts, which recur.
 */
export const preparedFor = (rows: object[]) =>
  sql.raw(rows.length <= MAX_PREPARED_ROWS ? MARK : '');

/** Kysely names no statements, so this gives pg a name for the marked ones. */
export function preparingPool(pool: pg.Pool): PostgresPool {
  const names = new Map<string, string>();
  const nameFor = (text: string) => {
    if (text.endsWith(MARK) && !names.has(text)) {
      names.set(text, `s${names.size}`);
    }
    return names.get(text);
  };
  return {
    end: () => pool.end(),
    async connect() {
      const client = await pool.connect();
      const query = (text: string, values: unknown[]) =>
        client.query({ name: nameFor(text), text, values });
      return { query, release: client.release } as unknown as PostgresPoolClient;
    },
  };
}

import { sql, type PostgresPool, type PostgresPoolClient } from 'kysely';
import type pg from 'pg';

const MARK = '/* prepared */';

/**
 * Ends a statement that each connection should parse and plan only once. It is for hot statements
 * with a fixed text, and a best plan that does not depend on the parameters.
 */
export const PREPARED = sql.raw(MARK);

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

import { PAGE_SIZE, type Page } from '@vendor-wallet/contract';
import { sql, type SelectQueryBuilder } from 'kysely';

/**
 * One page of a history, newest first. The cursor is the last `seq` seen, so pages stay stable
 * while new rows arrive, and a deep page costs the same as the first.
 */
export async function historyPage<DB, Table extends keyof DB, Row extends { seq: number }, Item>(
  query: SelectQueryBuilder<DB, Table, Row>,
  cursor: string | undefined,
  present: (row: Row) => Item,
  size = PAGE_SIZE,
): Promise<Page<Item>> {
  const rest = cursor ? query.where(sql<boolean>`seq < ${cursor}::bigint`) : query;
  const rows = (await rest
    .orderBy(sql`seq desc`)
    .limit(size + 1)
    .execute()) as Row[];
  const shown = rows.slice(0, size);
  return {
    items: shown.map(row => present(row)),
    next: rows.length > size ? String(shown.at(-1)?.seq) : null,
  };
}

/** The record of every change that an operator made. It is append-only. */
import { sql, type Insertable } from 'kysely';
import type { Tx } from '../../platform/context.ts';
import { waitingForLocks, type Tables } from '../../platform/database/index.ts';

/** Makes operators take turns until the transaction ends, so that each sees what the last one did. */
export async function lockTrail({ db }: Tx): Promise<void> {
  await waitingForLocks(db, () => sql`lock table operator_actions in exclusive mode`.execute(db));
}

export const findOnTrail = ({ db }: Tx, repeatHash: Buffer) =>
  db
    .selectFrom('operatorActions')
    .select(['doneAt', 'caseId'])
    .where('repeatHash', '=', repeatHash)
    .executeTakeFirst();

export async function addToTrail(
  tx: Tx,
  action: Omit<Insertable<Tables['operatorActions']>, 'doneAt'>,
): Promise<void> {
  await tx.db
    .insertInto('operatorActions')
    .values({ ...action, doneAt: tx.clock.now() })
    .execute();
}

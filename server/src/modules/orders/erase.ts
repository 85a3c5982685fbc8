/** What goes from a deleted account's orders. A stall's name and address stay, as on any receipt. */
import type { Role } from '@vendor-wallet/contract';
import { sql, type RawBuilder } from 'kysely';
import type { Tx } from '../../platform/context.ts';
import { ERASED_NAME } from '../identity/index.ts';
import { sideOf, type Party } from './queries.ts';
import type { ChangeKind } from './tables.ts';

const LINES_WITHOUT_REASONS = sql`case when lines::text like '%removedReason%' then (
    select json_agg(line::jsonb - 'removedReason' order by position)
    from json_array_elements(lines) with ordinality listed (line, position)
  ) else lines end`;

const ERASED_COLUMNS: Record<Role, RawBuilder<unknown>> = {
  consumer: sql`consumer_name = ${ERASED_NAME}, note = null`,
  // The reason on an order that was accepted is the platform's own sentence.
  merchant: sql`pickup_lat = null, pickup_lng = null, lines = ${LINES_WITHOUT_REASONS},
    reason = case when accepted_at is not null then reason end`,
};

export async function eraseFromOrders({ db, clock }: Tx, { userId, role }: Party): Promise<void> {
  const kind: ChangeKind = `${role}_erased`;
  await sql`
    with erased as (
      update orders set ${ERASED_COLUMNS[role]}, version = version + 1,
        refund_request = case when refund_request ->> 'by' = ${role}
          then (refund_request::jsonb || '{"reason": null}')::json else refund_request end
      where ${sql.ref(sideOf(role))} = ${userId}
      returning id, version
    )
    insert into order_changes (order_id, version, kind, made_by, made_at)
    select id, version, ${kind}, ${role}, ${clock.now()} from erased
  `.execute(db);
  await db.deleteFrom('newOrderMails').where('merchantUserId', '=', userId).execute();
}

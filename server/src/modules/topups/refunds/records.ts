import { randomUUID } from 'node:crypto';
import type { Context, Tx } from '../../../platform/context.ts';
import type { CardRefund } from '../tables.ts';

type NewRefund = Pick<CardRefund, 'topUpId' | 'requestId' | 'amountMinor' | 'currency'>;

/** The gateway is asked only after this has committed, so a crash cannot lose track of a refund. */
export function recordRefund({ db, clock }: Tx, refund: NewRefund): Promise<CardRefund> {
  const now = clock.now();
  return db
    .insertInto('cardRefunds')
    .values({ ...refund, id: randomUUID(), status: 'sending', sendAt: now, createdAt: now })
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** They change only under their top-up's lock. */
export const refundsOf = ({ db }: Context, topUpId: string) =>
  db.selectFrom('cardRefunds').selectAll().where('topUpId', '=', topUpId);

export async function setRefundStatus(
  { db, clock }: Tx,
  { id }: CardRefund,
  status: CardRefund['status'],
): Promise<void> {
  const now = clock.now();
  const sendAt = status === 'sending' ? now : null;
  const endedAt = status === 'sent' || status === 'refused' ? now : null;
  // What is sent afresh is a new refund at the gateway, and so has a day of tries of its own.
  const createdAt = sendAt ?? undefined;
  const changed = db.updateTable('cardRefunds').set({ status, sendAt, endedAt, createdAt });
  await changed.where('id', '=', id).execute();
}

import type { BankTransfer } from '@vendor-wallet/contract';
import { sql } from 'kysely';
import { hint } from '../../platform/bus.ts';
import type { Tx } from '../../platform/context.ts';
import { anyOf } from '../../platform/database/index.ts';
import { queueNoticesFrom, type Aftermath, type BankNotice } from '../notices/index.ts';

/** Mails and hints the owners of transfers that have just reached a status, in one statement. */
export async function tellOfTransfers(
  tx: Tx,
  ids: string[],
  status: BankTransfer['status'],
  aftermath?: Aftermath,
): Promise<void> {
  const shared = JSON.stringify({ ...aftermath, at: tx.clock.now() });
  const content = sql<BankNotice>`${shared}::jsonb || jsonb_build_object(
    'kind', concat_ws('_', 'bank', kind, ${status}::text),
    'timeZone', coalesce(time_zone, 'UTC'),
    'mandate', upper(replace(mandate_id::text, '-', '')),
    'transfer', jsonb_build_object(
      'id', transfer.id, 'kind', kind, 'amountMinor', amount_minor, 'maskedReference', masked_reference
    ))`;
  const notices = tx.db
    .selectFrom('bankTransfers as transfer')
    .innerJoin('wallets', 'wallets.id', 'transfer.walletId')
    .leftJoin('merchants', 'merchants.walletId', 'transfer.walletId')
    .select(['wallets.userId', content.as('content')])
    .where('transfer.id', '=', anyOf(ids))
    .orderBy('transfer.seq');
  for (const userId of await queueNoticesFrom(tx, notices)) {
    hint(tx, userId, 'wallet');
  }
}

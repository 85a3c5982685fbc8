/** Payouts and debits as their owner sees them. */
import { bankReferenceOf, type BankTransfer, type Page } from '@vendor-wallet/contract';
import type { Context } from '../../platform/context.ts';
import { anyOf } from '../../platform/database/index.ts';
import { historyPage } from '../../platform/paging.ts';
import type { BankTransferRow } from './tables.ts';
import { selectBankTransfers, type Which } from './transfers.ts';

function statusOf({ sentAt, returnedAt, wasCancelled }: BankTransferRow): BankTransfer['status'] {
  if (returnedAt) {
    return wasCancelled ? 'cancelled' : 'returned';
  }
  return sentAt ? 'sent' : 'requested';
}

export const presentBankTransfer = (row: BankTransferRow): BankTransfer => ({
  id: row.id,
  kind: row.kind,
  amountMinor: row.amountMinor,
  status: statusOf(row),
  maskedReference: row.maskedReference,
  reference: bankReferenceOf(row),
  createdAt: row.createdAt.toISOString(),
  sentAt: row.sentAt?.toISOString() ?? null,
  returnedAt: row.returnedAt?.toISOString() ?? null,
});

export const listBankTransfers = (
  ctx: Context,
  which: Which,
  { page, key }: { page?: string; key?: string },
): Promise<Page<BankTransfer>> =>
  historyPage(
    selectBankTransfers(ctx, { ...which, idempotencyKey: key }),
    page,
    presentBankTransfer,
  );

const LEDGER_NAME = /^(?:payout|debit):([^:]+)(?::returned)?$/;

/** Finds the payouts and debits behind the ledger's transfers, by the names of those. */
export async function bankTransfersNamed(
  ctx: Context,
  names: string[],
): Promise<Map<string, BankTransfer>> {
  const ids = names.flatMap(name => LEDGER_NAME.exec(name)?.[1] ?? []);
  if (ids.length === 0) {
    return new Map();
  }
  const rows = await selectBankTransfers(ctx, {}).where('id', '=', anyOf(ids)).execute();
  return new Map(
    rows.map(presentBankTransfer).flatMap(transfer => [
      [`${transfer.kind}:${transfer.id}`, transfer],
      [`${transfer.kind}:${transfer.id}:returned`, transfer],
    ]),
  );
}

/** Transfers as a file needs them: each with its opened account, and its mandate if it has one. */
import { ok } from 'node:assert';
import { sql } from 'kysely';
import type { Context, Tx } from '../../../platform/context.ts';
import { rowsOf } from '../../../platform/snapshot.ts';
import { openAccount } from '../accounts.ts';
import type { BankAccount } from '../details/account.ts';
import type { BankTransferRow } from '../tables.ts';
import type { Kind } from './format.ts';

export interface Line extends Pick<
  BankTransferRow,
  'id' | 'kind' | 'amountMinor' | 'walletId' | 'createdAt' | 'mandateId'
> {
  business: string | null;
  agreedAt: Date | null;
  account: BankAccount;
}

/** Banks want these apart: payouts by whom they go to, and debits by their mandate's kind. */
export type Purpose = 'merchant' | 'consumer' | 'once' | 'automatic';

export interface Lines {
  count: number;
  totalMinor: number;
  pages(): AsyncIterable<Line[]>;
}

export interface Section extends Lines {
  kind: Kind;
  purpose: Purpose;
}

export interface Batch extends Lines {
  id: number;
  exportedAt: Date;
  sections: Section[];
}

const PURPOSE = sql<Purpose>`case
  when bank_transfers.kind = 'debit' then coalesce(debit_mandates.kind, 'once')
  when merchants.id is null then 'consumer'
  else 'merchant' end`;

const selectTransfers = ({ db }: Context) =>
  db
    .selectFrom('bankTransfers')
    .leftJoin('merchants', 'merchants.walletId', 'bankTransfers.walletId')
    .leftJoin('debitMandates', 'debitMandates.id', 'mandateId');

const FIELDS = [
  'bankTransfers.id',
  'bankTransfers.kind',
  'amountMinor',
  'bankTransfers.walletId',
  'bankTransfers.createdAt',
  'merchants.name as business',
  'mandateId',
  'agreedAt',
] as const;

/** A transfer returned since the export is back in its wallet, and so is left out. */
const selectInBatch = (ctx: Context, batchId: number) =>
  selectTransfers(ctx)
    .innerJoin('bankBatchLines', 'transferId', 'bankTransfers.id')
    .where('batchId', '=', batchId)
    .where('returnedAt', 'is', null);

export const selectBatchLines = (ctx: Context, batchId: number) =>
  selectInBatch(ctx, batchId)
    .select([...FIELDS, 'bankBatchLines.sealedAccount'])
    .orderBy('bankTransfers.seq');

export const selectWaitingLines = (ctx: Context) =>
  selectTransfers(ctx)
    .select([...FIELDS, 'sealedAccount'])
    .where('sealedAccount', 'is not', null)
    .orderBy('bankTransfers.seq');

export type SealedLine = Omit<Line, 'account'> & { sealedAccount: Buffer | null };

export function openLine(ctx: Context, { sealedAccount, ...line }: SealedLine): Line | undefined {
  const account = sealedAccount && openAccount(ctx, sealedAccount);
  return account ? { ...line, account } : undefined;
}

export const totalOf = (parts: Lines[]) => ({
  count: parts.reduce((sum, part) => sum + part.count, 0),
  totalMinor: parts.reduce((sum, part) => sum + part.totalMinor, 0),
});

/** An unconfirmed batch, whose accounts were all readable when it was made or last screened. */
export async function openBatch(
  snapshot: Tx,
  { id, exportedAt }: Pick<Batch, 'id' | 'exportedAt'>,
): Promise<Batch> {
  function opened(sealed: SealedLine): Line {
    const line = openLine(snapshot, sealed);
    ok(line, `The account of transfer ${sealed.id} cannot be read.`);
    return line;
  }
  async function* pagesOf(lines: ReturnType<typeof selectBatchLines>) {
    for await (const rows of rowsOf(snapshot, lines)) {
      yield rows.map(opened);
    }
  }
  const lines = selectBatchLines(snapshot, id);
  const totals = await selectInBatch(snapshot, id)
    .select(({ fn }) => [
      'bankTransfers.kind',
      PURPOSE.as('purpose'),
      fn.countAll<number>().as('count'),
      fn.sum<number>('amountMinor').as('totalMinor'),
    ])
    .groupBy(['bankTransfers.kind', 'purpose'])
    .orderBy('bankTransfers.kind', 'desc')
    .orderBy('purpose', 'desc')
    .execute();
  const sections = totals.map(section => ({
    ...section,
    pages: () => pagesOf(lines.where(PURPOSE, '=', section.purpose)),
  }));
  return { id, exportedAt, sections, ...totalOf(sections), pages: () => pagesOf(lines) };
}

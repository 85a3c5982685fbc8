import type { NotNull } from 'kysely';
import type { Context } from '../../platform/context.ts';
import { writeCsv } from '../../platform/csv.ts';
import { inSnapshot, rowsOf } from '../../platform/snapshot.ts';
import { openAccount } from './accounts.ts';
import { readBatch } from './batches.ts';
import { numbersOf } from './details/account.ts';
import { COLUMNS, controlOf } from './files/csv/columns.ts';
import { bankReferenceOf } from './reference.ts';

/** A transfer returned since the export is back in its wallet, and so is left out. */
export const writeBatchFile = (ctx: Context, batchId: number, file: string): Promise<void> =>
  inSnapshot(ctx, async snapshot => {
    const lines = snapshot.db
      .selectFrom('bankBatchLines as line')
      .innerJoin('bankTransfers as transfer', 'transfer.id', 'transferId')
      .leftJoin('merchants', 'merchants.walletId', 'transfer.walletId')
      .leftJoin('debitMandates as mandate', 'mandate.id', 'mandateId')
      .select([
        'transfer.walletId',
        'mandateId',
        'agreedAt',
        'transfer.id',
        'transfer.kind',
        'amountMinor',
        'line.sealedAccount',
        'name',
        'transfer.createdAt',
      ])
      .where('batchId', '=', batchId)
      .where('returnedAt', 'is', null)
      .orderBy('seq')
      .$narrowType<{ sealedAccount: NotNull }>();
    const { currency } = ctx.settings;
    const { transfers, payoutsMinor, debitsMinor } = await readBatch(snapshot, batchId);
    const control = controlOf(transfers, payoutsMinor + debitsMinor, currency);
    await writeCsv(ctx, file, [...COLUMNS], rowsOf(snapshot, lines), line => {
      const { id, kind, amountMinor, name, createdAt, walletId, mandateId, agreedAt } = line;
      const account = openAccount(ctx, line.sealedAccount);
      if (!account) {
        throw new Error(`The account of transfer ${id} cannot be read.`);
      }
      const [holder, reference] = [account.holder, numbersOf(account)];
      return [
        ...[String(batchId), id, kind, amountMinor, currency.code, holder, reference, name],
        ...[createdAt, bankReferenceOf(line), walletId, null, mandateId, agreedAt, control],
      ];
    });
  });

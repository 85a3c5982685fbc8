import type { NotNull } from 'kysely';
import type { Context } from '../../platform/context.ts';
import { writeCsv } from '../../platform/csv.ts';
import { inSnapshot, rowsOf } from '../../platform/snapshot.ts';
import { unsealAccount } from './accounts.ts';

const COLUMNS = [
  'batch',
  'id',
  'kind',
  'amount',
  'currency',
  'holder',
  'account',
  'business',
  'created_at',
];

/** A transfer returned since the export is back in its wallet, and so is left out. */
export const writeBatchFile = (ctx: Context, batchId: number, file: string): Promise<void> =>
  inSnapshot(ctx, async snapshot => {
    const lines = snapshot.db
      .selectFrom('bankBatchLines as line')
      .innerJoin('bankTransfers as transfer', 'transfer.id', 'transferId')
      .leftJoin('merchants', 'merchants.walletId', 'transfer.walletId')
      .select([
        'transfer.id',
        'kind',
        'amountMinor',
        'line.sealedAccount',
        'name',
        'transfer.createdAt',
      ])
      .where('batchId', '=', batchId)
      .where('returnedAt', 'is', null)
      .orderBy('seq')
      .$narrowType<{ sealedAccount: NotNull }>();
    const { code } = ctx.settings.currency;
    await writeCsv(
      ctx,
      file,
      COLUMNS,
      rowsOf(snapshot, lines),
      ({ id, kind, amountMinor, sealedAccount, name, createdAt }) => {
        const { holder, reference } = unsealAccount(ctx, sealedAccount);
        return [String(batchId), id, kind, amountMinor, code, holder, reference, name, createdAt];
      },
    );
  });

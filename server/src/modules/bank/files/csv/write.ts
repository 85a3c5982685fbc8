import { bankReferenceOf } from '@vendor-wallet/contract';
import { writeCsv, type Cell } from '../../../../platform/csv.ts';
import { numbersOf } from '../../details/account.ts';
import type { Format } from '../format.ts';
import { compactId } from '../spelling.ts';
import { COLUMNS, controlOf, type Column } from './columns.ts';

export const csv: Format = {
  prepare: ({ file }) => ({
    files: [file],
    write(ctx, batch) {
      const { currency } = ctx.settings;
      const control = controlOf(batch.count, batch.totalMinor, currency);
      return writeCsv(ctx, file, [...COLUMNS], batch.pages(), ({ account, ...line }) => {
        const cells: Record<Column, Cell> = {
          batch: String(batch.id),
          id: line.id,
          kind: line.kind,
          amount: line.amountMinor,
          currency: currency.code,
          holder: account.holder,
          account: numbersOf(account),
          business: line.business,
          created_at: line.createdAt,
          reference: bankReferenceOf(line),
          wallet: line.walletId,
          account_type: account.scheme === 'ach' ? account.accountType : null,
          mandate: line.mandateId && compactId(line.mandateId),
          mandate_date: line.agreedAt,
          batch_control: control,
        };
        return COLUMNS.map(column => cells[column]);
      });
    },
  }),
};

import type { BankTransferRow } from '../bank/index.ts';

declare module '../../platform/database/index.ts' {
  interface Tables {
    ownerlessTransfers: Pick<BankTransferRow, 'id' | 'kind' | 'amountMinor' | 'returnedAt'>;
  }
}

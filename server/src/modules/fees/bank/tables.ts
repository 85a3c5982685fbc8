import type { Generated, Selectable } from 'kysely';
import type { Tables } from '../../../platform/database/index.ts';

declare module '../../../platform/database/index.ts' {
  interface Tables {
    payoutAccounts: { id: Generated<string>; merchantId: string; sealed: Buffer; linkedAt: Date };
    bankTransfers: {
      id: string;
      seq: Generated<number>;
      kind: 'debit' | 'payout';
      walletId: string;
      amountMinor: number;
      /** Null for an account that the operator gave. */
      accountId: string | null;
      /** Erased once the transfer is settled or returned. */
      sealedAccount: Buffer | null;
      /** Set when the merchant asked for it. */
      idempotencyKey: string | null;
      /** The case, when the operator made it. */
      externalRef: string | null;
      createdAt: Date;
      settledAt: Date | null;
      returnedAt: Date | null;
    };
  }
}

export type BankTransferRow = Selectable<Tables['bankTransfers']>;

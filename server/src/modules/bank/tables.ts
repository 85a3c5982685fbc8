import type { Generated, Selectable } from 'kysely';
import type { Tables } from '../../platform/database/index.ts';

declare module '../../platform/database/index.ts' {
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
    bankBatches: { id: number; exportedAt: Date; confirmedAt: Date | null };
    bankBatchLines: { transferId: string; batchId: number; sealedAccount: Buffer | null };
    payoutLinks: { merchantId: string; tokenHash: Buffer; expiresAt: Date };
    payoutHolds: { merchantId: string; externalRef: string };
    debitBlocks: { merchantId: string; externalRef: string };
  }
}

export type BankTransferRow = Selectable<Tables['bankTransfers']>;

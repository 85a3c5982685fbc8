import type { Generated, Selectable } from 'kysely';
import type { Tables } from '../../platform/database/index.ts';

declare module '../../platform/database/index.ts' {
  interface Tables {
    payoutAccounts: {
      id: Generated<string>;
      merchantId: string;
      sealed: Buffer;
      /** Null on an account of release 0.1.0, until a starting server has checked it. */
      maskedReference: string | null;
      linkedAt: Date;
    };
    unlinkedAccounts: {
      merchantId: string;
      cause: 'payout_returned' | 'debit_returned' | 'details_invalid';
      maskedReference: string | null;
      endedAutoDebit: boolean;
      unlinkedAt: Date;
    };
    debitMandates: {
      id: Generated<string>;
      merchantId: string;
      accountId: string;
      kind: 'once' | 'automatic';
      /** The user who agreed. */
      agreedBy: string;
      agreedAt: Date;
      words: string;
      endedAt: Date | null;
    };
    restoreWatch: {
      onlyRow: Generated<true>;
      /** Tells this database from any copy of it. Null until a server has started on it. */
      fingerprint: string | null;
      /** The last ledger entry in the backup. Set from a restore until `recover`. */
      restoredAtSeq: number | null;
      /** The same, or later if a backup that was made during that pause has been restored. */
      lastRestoredAtSeq: Generated<number>;
    };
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
      /** Null where the account is no longer known. */
      maskedReference: string | null;
      /** Null for a payout, and for a debit whose mandate went in a restore or was never stored. */
      mandateId: string | null;
      /** Set when the merchant asked for it. */
      idempotencyKey: string | null;
      /** The case, when the operator made it. */
      externalRef: string | null;
      createdAt: Date;
      /** When it joined a batch. */
      settledAt: Date | null;
      /** When the operator confirmed that the bank has that batch. */
      sentAt: Date | null;
      returnedAt: Date | null;
      /** The operator undid it before it reached the bank. */
      wasCancelled: Generated<boolean>;
      /** The part that the platform made good, because a restore had left the wallet without it. */
      shortfallMinor: Generated<number>;
      /** It was made after the backup, and is known only from a bank file. */
      isRecovered: Generated<boolean>;
    };
    bankBatches: {
      id: number;
      exportedAt: Date;
      /** When a whole file of it was last written. Null if this database saw none written. */
      writtenAt: Date | null;
      confirmedAt: Date | null;
    };
    bankBatchLines: { transferId: string; batchId: number; sealedAccount: Buffer | null };
    payoutLinks: { merchantId: string; tokenHash: Buffer; expiresAt: Date };
    payoutHolds: { merchantId: string; externalRef: string };
    debitBlocks: { merchantId: string; externalRef: string };
  }
}

export type BankTransferRow = Selectable<Tables['bankTransfers']>;

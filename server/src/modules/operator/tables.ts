import type { Generated } from 'kysely';

declare module '../../platform/database/index.ts' {
  interface Tables {
    operatorActions: {
      id: Generated<number>;
      operator: string;
      command: string;
      subject: string;
      summary: string;
      reason: string;
      caseId: number | null;
      repeatHash: Buffer | null;
      doneAt: Date;
    };
    bankBatches: { id: number; exportedAt: Date; confirmedAt: Date | null };
    bankBatchLines: { transferId: string; batchId: number; sealedAccount: Buffer | null };
  }
}

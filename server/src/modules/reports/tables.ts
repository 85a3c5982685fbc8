import type { ReportReason } from '@vendor-wallet/contract';
import type { Generated } from 'kysely';

declare module '../../platform/database/index.ts' {
  interface Tables {
    stallReports: {
      id: Generated<number>;
      caseId: number;
      merchantId: string;
      reporterId: string | null;
      reason: ReportReason;
      note: string | null;
      photoId: string | null;
      photoUrl: string | null;
      /** Of the dish that the photo was on. */
      dishName: string | null;
      reportedAt: Date;
    };
  }
}

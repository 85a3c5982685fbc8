import type { Insertable } from 'kysely';
import type { Tables } from '../../platform/database/index.ts';

declare module '../../platform/database/index.ts' {
  interface Tables {
    coveredRefunds: {
      transfer: string;
      merchantId: string;
      orderId: string;
      amountMinor: number;
      createdAt: Date;
    };
    statementRequests: { merchantId: string; month: string; requestedAt: Date };
  }
}

export type NewCoveredRefund = Omit<Insertable<Tables['coveredRefunds']>, 'createdAt'>;

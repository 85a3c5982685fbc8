import type { Generated } from 'kysely';

declare module '../../platform/database/index.ts' {
  interface Tables {
    balanceRequests: {
      id: Generated<number>;
      userId: string;
      withdrawn: Generated<boolean>;
      paidOutMinor: Generated<number>;
      requestedAt: Date;
    };
  }
}

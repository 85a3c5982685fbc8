import type { Generated } from 'kysely';

declare module '../../platform/database/index.ts' {
  interface Tables {
    balanceRequests: {
      id: Generated<number>;
      userId: string;
      withdrawn: Generated<boolean>;
      payoutIds: Generated<string[]>;
      requestedAt: Date;
    };
  }
}

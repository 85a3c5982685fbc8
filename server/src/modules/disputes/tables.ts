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
    orderRefundRequests: {
      orderId: string;
      /** The order's version once this was asked. */
      version: number;
      userId: string;
      idempotencyKey: string | null;
      requestHash: Buffer;
      declined: Generated<boolean>;
    };
  }
}

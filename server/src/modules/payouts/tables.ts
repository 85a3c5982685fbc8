import type {} from '../../platform/database/index.ts';

declare module '../../platform/database/index.ts' {
  interface Tables {
    payoutLinks: { merchantId: string; tokenHash: Buffer; expiresAt: Date };
    payoutHolds: { merchantId: string; externalRef: string };
  }
}

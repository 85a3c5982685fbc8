import type { KeyedPath } from '@vendor-wallet/contract';

/** A key means something only to one person, at one route. */
export interface ScopedKey {
  walletId: string;
  path: KeyedPath;
  key: string;
}

declare module '../../platform/database/index.ts' {
  interface Tables {
    withdrawnKeys: ScopedKey & { expiresAt: Date };
  }
}

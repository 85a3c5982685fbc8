import type { Role } from '@vendor-wallet/contract';
import type { Generated } from 'kysely';

declare module '../../platform/database/index.ts' {
  interface Tables {
    users: {
      id: Generated<string>;
      authSubject: Generated<string>;
      /** Null once the account is deleted. */
      email: string | null;
      role: Role | null;
      displayName: Generated<string>;
      phone: string | null;
      notificationsEnabled: Generated<boolean>;
      createdAt: Date;
      deletedAt: Date | null;
    };
    signInCodes: { emailHash: Buffer; codeHash: Buffer; tries: number; expiresAt: Date };
    signIns: { id: Generated<string>; userId: string; expiresAt: Date };
    sessionTokens: { hash: Buffer; signInId: string; userId: string; expiresAt: Date };
    refreshTokens: { hash: Buffer; signInId: string; expiresAt: Date; replacedAt: Date | null };
    rateCounts: { keyHash: Buffer; count: number; expiresAt: Date };
  }
}

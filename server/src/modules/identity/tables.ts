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
    signInCodes: {
      emailHash: Buffer;
      codeHash: Buffer;
      /** For mailing it again. Null on a code of release 0.1.0. */
      sealedCode: Buffer | null;
      strangerHashes: Buffer[];
      sentKeyHashes: Buffer[];
      expiresAt: Date;
    };
    knownDevices: { deviceHash: Buffer; userId: string; expiresAt: Date };
    signIns: {
      id: Generated<string>;
      userId: string;
      expiresAt: Date;
      proofHash: Buffer | null;
      resumableUntil: Date | null;
    };
    sessionTokens: { hash: Buffer; signInId: string; userId: string; expiresAt: Date };
    refreshTokens: {
      hash: Buffer;
      signInId: string;
      expiresAt: Date;
      replacedAt: Date | null;
      replacedKeyHash: Buffer | null;
    };
    rateCounts: { keyHash: Buffer; count: number; expiresAt: Date };
  }
}

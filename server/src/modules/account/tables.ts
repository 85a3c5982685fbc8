import type { Generated } from 'kysely';

declare module '../../platform/database/index.ts' {
  interface Tables {
    feedback: {
      id: Generated<number>;
      text: string;
      contact: string | null;
      receivedOn: string;
      requestHash: Buffer | null;
    };
  }
}

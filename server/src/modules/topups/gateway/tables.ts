import type { Generated } from 'kysely';

declare module '../../../platform/database/index.ts' {
  interface Tables {
    localGateway: { onlyRow: Generated<true>; hold: boolean };
    localIntents: {
      id: string;
      amountMinor: number;
      held: boolean;
      retries: Generated<number>;
      retryAt: Date | null;
    };
  }
}

import type { Generated, Selectable } from 'kysely';
import type { Tables } from '../../../../platform/database/index.ts';
import type { PaymentEvent } from '../types.ts';

declare module '../../../../platform/database/index.ts' {
  interface Tables {
    localGateway: { onlyRow: Generated<true>; hold: boolean; checkout: boolean };
    localIntents: {
      id: string;
      amountMinor: number;
      state: 'unpaid' | 'held' | 'paid' | 'declined' | 'cancelled';
      processingUntil: Date | null;
      returnUrl: string | null;
    };
    localWebhooks: {
      id: string;
      intentId: string;
      status: PaymentEvent['status'];
      amountMinor: number;
      retries: Generated<number>;
      retryAt: Date | null;
    };
    localRefunds: { intentId: string; id: string; amountMinor: number };
  }
}

export type LocalIntent = Selectable<Tables['localIntents']>;
export type LocalWebhook = Selectable<Tables['localWebhooks']>;

import type { TopUp } from '@vendor-wallet/contract';
import type { Generated, Selectable } from 'kysely';
import type { Tables } from '../../platform/database/index.ts';
import type { PaymentEvent } from './gateway/types.ts';

/** What came of a verified webhook. Only `credited` moves money. */
export type EventOutcome =
  | 'credited'
  | 'declined'
  | 'duplicate'
  | 'failure_after_success'
  | 'success_after_failure'
  | 'mismatch'
  | 'unknown_intent'
  /** About something other than the end of a payment. */
  | 'irrelevant'
  | 'unreadable';

declare module '../../platform/database/index.ts' {
  interface Tables {
    topUps: {
      id: Generated<string>;
      seq: Generated<number>;
      walletId: string;
      userId: string;
      idempotencyKey: string;
      requestHash: Buffer;
      amountMinor: number;
      status: Generated<TopUp['status']>;
      failure: TopUp['failure'];
      gatewayIntentId: string | null;
      checkoutUrl: string | null;
      reservedUntil: Date | null;
      checkAt: Date | null;
      createdAt: Date;
      endedAt: Date | null;
    };
    paymentEvents: {
      seq: Generated<number>;
      eventId: string | null;
      intentId: string | null;
      status: PaymentEvent['status'] | null;
      amountMinor: number | null;
      currency: string | null;
      outcome: EventOutcome;
      receivedAt: Date;
      checkAt: Date | null;
    };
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

export type TopUpRow = Selectable<Tables['topUps']>;

/** A top-up that the gateway has answered for. Until then it is a reservation, which no client sees. */
export type StartedTopUp = TopUpRow & { gatewayIntentId: string };

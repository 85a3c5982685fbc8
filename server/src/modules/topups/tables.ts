import type { TopUp } from '@vendor-wallet/contract';
import type { Generated, Selectable } from 'kysely';
import type { Tables } from '../../platform/database/index.ts';
import type { PaymentEvent } from './gateway/types.ts';

/** What came of a verified webhook. Only `credited` and `reversal` move a wallet's money. */
export type EventOutcome =
  | 'credited'
  | 'declined'
  /** It said `failed`, but the gateway says that the payment has not. */
  | 'attempt_declined'
  | 'duplicate'
  | 'failure_after_success'
  | 'success_after_failure'
  | 'mismatch'
  /** It raised the total that the provider has taken back. */
  | 'reversal'
  /** Kept, and given another outcome if its intent turns up. */
  | 'unknown_intent'
  /** No `PaymentEvent`. */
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
      givenUp: Generated<boolean>;
      checkAt: Date | null;
      answeredAt: Date | null;
      withProvider: Generated<boolean>;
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
    gatewayAbilities: { onlyRow: Generated<true>; canRefund: Generated<boolean> };
    cardRefunds: {
      id: string;
      topUpId: string;
      requestId: number | null;
      amountMinor: number;
      currency: string;
      status: 'sending' | 'with_operator' | 'sent' | 'refused';
      attempts: Generated<number>;
      sendAt: Date | null;
      createdAt: Date;
      endedAt: Date | null;
    };
    cardReversals: {
      topUpId: string;
      seq: Generated<number>;
      walletId: string;
      reportedMinor: Generated<number>;
      recordedMinor: Generated<number>;
      bookedMinor: Generated<number>;
      wonMinor: Generated<number>;
      lostMinor: Generated<number>;
      owedMinor: Generated<number>;
    };
  }
}

export type TopUpRow = Selectable<Tables['topUps']>;
export type CardRefund = Selectable<Tables['cardRefunds']>;

/** A top-up that the gateway has answered for. Until then it is a reservation, which no client sees. */
export type StartedTopUp = TopUpRow & { gatewayIntentId: string };

import type { EntryType } from '@vendor-wallet/contract';
import type { Generated } from 'kysely';
import type { Reason } from './reasons.ts';

/**
 * The platform's side of each transfer. `card_clearing` and `bank` face the outside world: money
 * enters and leaves the system only through them.
 */
export type PlatformAccount = 'card_clearing' | 'held_orders' | 'fee_income' | 'bank' | 'losses';

declare module '../../platform/database/index.ts' {
  interface Tables {
    wallets: {
      id: Generated<string>;
      userId: string;
      balanceMinor: Generated<number>;
      updatedAt: Date;
      closedAt: Date | null;
    };
    ledgerEntries: {
      transfer: string;
      leg: number;
      seq: Generated<number>;
      id: string;
      walletId: string | null;
      account: PlatformAccount | null;
      type: EntryType;
      amountMinor: number;
      balanceAfterMinor: number | null;
      orderId: string | null;
      externalRef: string | null;
      /** Null on entries of release 0.1.0, which have their words in `memo` instead. */
      reason: Reason | null;
      memo: string | null;
      createdAt: Date;
    };
  }
}

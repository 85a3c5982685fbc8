import type { FeeStatus } from '@vendor-wallet/contract';
import type { Generated, Selectable } from 'kysely';
import type { Tables } from '../../platform/database/index.ts';
import type { MerchantRow } from '../merchants/index.ts';

/** The evening's warning, or the status that the merchant has just entered. */
export type NoticeKind = 'uncovered' | FeeStatus;

declare module '../../platform/database/index.ts' {
  interface Tables {
    feeSchedules: {
      merchantId: string;
      /** The first date that has no fee yet. It only ever moves forward. */
      nextDate: string;
      /** Null while suspended. */
      chargeAt: Date | null;
      /** Null once the evening's check for `nextDate` is done. */
      warnAt: Date | null;
    };
    dailyFees: {
      id: Generated<string>;
      merchantId: string;
      date: string;
      amountMinor: number;
      status: 'charged' | 'unpaid' | 'written_off';
      paidLate: Generated<boolean>;
      /** The debit that paid it, if one did. */
      debitId: string | null;
      /** How often a returned debit has made it owed again. */
      reversals: Generated<number>;
      writeOffRef: string | null;
    };
    feeNotices: {
      id: Generated<number>;
      merchantId: string;
      kind: NoticeKind;
      owedMinor: number;
      unpaidCount: number;
      attempts: Generated<number>;
      sendAt: Date;
      expiresAt: Date;
    };
    debitBlocks: { merchantId: string; externalRef: string };
  }
}

export type FeeRow = Selectable<Tables['dailyFees']>;

export const PAYER_COLUMNS = [
  'id',
  'userId',
  'walletId',
  'timeZone',
  'feeStatus',
  'autoDebit',
] as const;

/** As much of a merchant as fees depend on. */
export type Payer = Pick<MerchantRow, (typeof PAYER_COLUMNS)[number]>;

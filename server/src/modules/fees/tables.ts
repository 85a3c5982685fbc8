import type { Generated, Selectable } from 'kysely';
import type { Tables } from '../../platform/database/index.ts';
import type { MerchantRow } from '../merchants/index.ts';

declare module '../../platform/database/index.ts' {
  interface Tables {
    feeSchedules: {
      merchantId: string;
      /** The first date that has been neither charged nor passed over. It only ever moves forward. */
      nextDate: string;
      /** Null while suspended. */
      chargeAt: Date | null;
      /** Null once the evening's check for `nextDate` is done. */
      warnAt: Date | null;
      /** The latest date whose fee the merchant was warned of. */
      warnedOf: string | null;
      waivedUntil: string | null;
    };
    feeRates: { startsAt: Date; amountMinor: number };
    feeTerms: { onlyRow: Generated<true>; waivedUntil: string | null };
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
  }
}

export type FeeRow = Selectable<Tables['dailyFees']>;

export const BILLING_COLUMNS = [
  'id',
  'userId',
  'walletId',
  'name',
  'timeZone',
  'feeStatus',
  'autoDebit',
] as const;

/** As much of a merchant as fees depend on. */
export type BilledMerchant = Pick<MerchantRow, (typeof BILLING_COLUMNS)[number]>;

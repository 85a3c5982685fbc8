import { formatAmount, type Currency } from '@vendor-wallet/contract';

/** Programs read these by position, so a new one goes last. Release 0.1.0 ended at `created_at`. */
export const COLUMNS = [
  'batch',
  'id',
  'kind',
  'amount',
  'currency',
  'holder',
  'account',
  'business',
  'created_at',
  'reference',
  'wallet',
  'account_type',
  'mandate',
  'mandate_date',
  'batch_control',
] as const;

export type Column = (typeof COLUMNS)[number];

/** Tells a file that lost rows, or whose amounts were rounded. Being words, no spreadsheet rounds it. */
export const controlOf = (rows: number, totalMinor: number, currency: Currency): string =>
  `${rows} for ${formatAmount(totalMinor, currency)} in all`;

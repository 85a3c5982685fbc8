import type { BankTransferRow } from './tables.ts';

const LETTERS = { payout: 'P', debit: 'D' };

/**
 * What a bank is given to tell a transfer by: its kind's letter, and the start of its id. NACHA
 * takes 15 characters, and the letter keeps a spreadsheet from reading them as a number.
 */
export const bankReferenceOf = ({ id, kind }: Pick<BankTransferRow, 'id' | 'kind'>): string =>
  LETTERS[kind] + id.replaceAll('-', '').slice(0, 14).toUpperCase();

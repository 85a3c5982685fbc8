import { z } from 'zod';
import { Id, Minor, Timestamp } from './fields.ts';

/** A payout to a bank account, or a debit of one for fees. */
export const BankTransfer = z.object({
  id: Id,
  kind: z.enum(['payout', 'debit']),
  amountMinor: Minor,
  /** `sent` once the bank has it. A `cancelled` one never got there. */
  status: z.enum(['requested', 'sent', 'returned', 'cancelled']),
  /** Its account, such as `•••• 6789`. Null where that is no longer known. */
  maskedReference: z.string().nullable(),
  /** What to look for on a bank statement. */
  reference: z.string(),
  createdAt: Timestamp,
  sentAt: Timestamp.nullable(),
  /** When it was returned or cancelled. */
  returnedAt: Timestamp.nullable(),
});
export type BankTransfer = z.output<typeof BankTransfer>;

const LETTERS = { payout: 'P', debit: 'D' };

/**
 * What a bank is given to tell a transfer by: its kind's letter, and the start of its id. NACHA
 * takes 15 characters, and the letter keeps a spreadsheet from reading them as a number.
 */
export const bankReferenceOf = ({ id, kind }: Pick<BankTransfer, 'id' | 'kind'>): string =>
  LETTERS[kind] + id.replaceAll('-', '').slice(0, 14).toUpperCase();

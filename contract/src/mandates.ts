import { z } from 'zod';
import { IdInput } from './fields.ts';
import { formatMoney, type Currency } from './money.ts';

/** Who makes the debits. SEPA gives them an `id`. */
export const Creditor = z.object({ name: z.string(), id: z.string().nullable() });
export type Creditor = z.output<typeof Creditor>;

/** The account that the merchant saw. If another is linked by now, the request is refused. */
export const ExpectedAccount = z.object({ expectedAccountId: IdInput.optional() });

export type MandateScope = { kind: 'automatic' } | { kind: 'once'; amountMinor: number };

interface Parties {
  creditor: Creditor;
  maskedReference: string;
  currency: Currency;
}

/** What the SEPA Core rulebook has every mandate say. */
function sepaWords({ kind }: MandateScope, { name, id }: Creditor): string {
  return [
    `SEPA Direct Debit mandate, ${kind === 'once' ? 'one-off' : 'recurrent'} payment.`,
    ...(id ? [`Creditor identifier: ${id}.`] : []),
    `By agreeing, I authorise (A) ${name} to send instructions to my bank to debit my account and (B) my bank to debit my account in accordance with the instructions from ${name}.`,
    'As part of my rights, I am entitled to a refund from my bank under the terms and conditions of my agreement with my bank.',
    'A refund must be claimed within 8 weeks starting from the date on which my account was debited.',
    'My rights are explained in a statement that I can obtain from my bank.',
    'I am told of each debit, with the mandate’s reference, by email as it goes to the bank.',
  ].join(' ');
}

/** What a merchant agrees to. The app shows it before the tap, and the server stores it. */
export function mandateWords(
  scope: MandateScope,
  { creditor, maskedReference, currency }: Parties,
): string {
  const permission = `I allow ${creditor.name} to debit my account ${maskedReference}`;
  const terms =
    scope.kind === 'once'
      ? `${permission} once, for ${formatMoney(scope.amountMinor, currency)} of daily fees that I owe. Support can stop the debit until it goes to the bank.`
      : `${permission} on each night that my balance does not cover the daily fee, for that fee and any that I owe. I can stop future debits at any time, by turning off automatic debit or removing the account in the app.`;
  return currency.code === 'EUR' ? `${terms}\n\n${sepaWords(scope, creditor)}` : terms;
}

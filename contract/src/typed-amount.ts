import { z } from 'zod';
import { parseMoney, rangeFault, type AmountRange, type Currency } from './money.ts';

/** A form field that takes an amount as typed and gives minor units within a range. */
export const typedAmount = (range: AmountRange, currency: Currency) =>
  z.string().transform((typed, context) => {
    const parsed = parseMoney(typed, currency);
    const fault = parsed.ok ? rangeFault(parsed.amountMinor, range, currency) : parsed.message;
    if (fault !== null) {
      context.addIssue(fault);
    }
    return parsed.ok ? parsed.amountMinor : z.NEVER;
  });

/** The operator's own side of a file. Each setting is checked only when a format needs it. */
import { isValidBIC } from 'ibantools';
import { z } from 'zod';
import { SetupError } from '../../../platform/refusal.ts';
import { RoutingNumber, SepaIban } from '../details/fields.ts';
import { compact } from '../details/tidy.ts';
import type { FileOrder } from './format.ts';
import { plainName } from './spelling.ts';

const Name = z.string().overwrite(plainName).min(1, 'Use a name with letters.');
const code = () => z.string().overwrite(compact);

export const AchOriginator = z.object({
  COMPANY_NAME: Name,
  ACH_ROUTING_NUMBER: RoutingNumber,
  ACH_COMPANY_ID: code().regex(
    /^[A-Z\d]{10}$/,
    'Use the 10 characters that your bank gave you, often a 1 and your EIN.',
  ),
  ACH_BANK_NAME: Name.optional(),
  ACH_IMMEDIATE_ORIGIN: code()
    .regex(/^[A-Z\d]{9,10}$/, 'Use the 9 or 10 characters that your bank gave you.')
    .optional(),
  ACH_VENDOR_ACCOUNTS: z
    .string()
    .toLowerCase()
    .pipe(z.enum(['business', 'personal'], 'Use business or personal.'))
    .default('business'),
});

/** Its check digits are reckoned as an IBAN's are, without the three characters that follow them. */
function isCreditorId(id: string): boolean {
  const [, start, national] = /^([A-Z]{2}\d\d)[A-Z\d]{3}([A-Z\d]{1,28})$/.exec(id) ?? [];
  const digitsOf = (text: string) => text.replace(/[A-Z]/g, letter => `${parseInt(letter, 36)}`);
  return Boolean(start) && BigInt(digitsOf(`${national}${start}`)) % 97n === 1n;
}

export const SepaDebtor = z.object({
  COMPANY_NAME: Name,
  SEPA_IBAN: SepaIban,
  SEPA_BIC: code().refine(isValidBIC, 'Use a BIC of 8 or 11 characters.').optional(),
});

export const SepaCreditor = SepaDebtor.extend({
  SEPA_CREDITOR_ID: code().refine(
    isCreditorId,
    'This is no creditor identifier, or it has a typo. One looks like DE98ZZZ09999999999.',
  ),
});

/** Names everything that is missing or wrong at once. */
export function readOriginator<T>(schema: z.ZodType<T>, { originator }: FileOrder): T {
  const { data, error } = schema.safeParse(originator);
  if (error) {
    const faults = new Map(
      error.issues.toReversed().map(({ path: [name], message }) => {
        const isGiven = originator[name as keyof typeof originator] !== undefined;
        return [name, `${String(name)}: ${isGiven ? message : 'This format needs it.'}`];
      }),
    );
    throw new SetupError(`Check these settings:\n  ${[...faults.values()].reverse().join('\n  ')}`);
  }
  return data;
}

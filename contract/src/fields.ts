import { z } from 'zod';
import { withAsciiDigits } from './digits.ts';
import { isBlank, withoutPastedMarks } from './invisible.ts';
import { IdempotencyKey } from './route.ts';

export const PAGE_SIZE = 50;

/** A record's id as the server writes it. */
export const Id = z.string().meta({ format: 'uuid' });
/** An id that a caller sends. */
export const IdInput = z.guid('This is not an id.').toLowerCase();
export const ById = z.object({ id: IdInput });

export const Timestamp = z.string().meta({ format: 'date-time' });
export const LocalDate = z.string().meta({ format: 'date' });
export const Minor = z.int('Give a whole number of minor units.');
export const NoFields = z.object({});

export const Latitude = z.number('Give a latitude.').min(-90).max(90);
export const Longitude = z.number('Give a longitude.').min(-180).max(180);

/** A number in a query string. Unlike `z.coerce`, it does not read an empty value as zero. */
export const numberInQuery = (schema: z.ZodNumber) =>
  z.preprocess(
    (value: number | string) => (typeof value === 'string' && value.trim() ? Number(value) : value),
    schema,
  );

// Control characters other than tab and line breaks, and halves of surrogate pairs.
// eslint-disable-next-line no-control-regex
const UNSTORABLE = /[\u0000-\u0008\u000b\u000c\u000e-\u001f\u007f-\u009f\ud800-\udfff]/u;

function typedText(min: number, max: number, tidy: (value: string) => string) {
  return z
    .string('Fill this in.')
    .overwrite(value => (isBlank(value) ? '' : tidy(value).trim().normalize('NFC')))
    .min(min, min === 1 ? 'Fill this in.' : `Use at least ${min} characters.`)
    .max(max, `Use at most ${max} characters.`)
    .refine(value => !UNSTORABLE.test(value), 'Remove the hidden control characters.');
}

/** One line as a person types it: runs of white space become one space. */
export const line = (min: number, max: number) =>
  typedText(min, max, value => withoutPastedMarks(value).replace(/\s+/g, ' '));

/** Free text that may be empty and may hold line breaks. */
export const prose = (max: number, min = 0) =>
  typedText(min, max, value => value.replace(/\r\n?/g, '\n'));

/** A sign-in or pickup code, also as pasted: `004 217`, `004-217`. */
export const SixDigits = z
  .string('Enter the six digits.')
  .overwrite(typed => withAsciiDigits(typed).replace(/[\s-]/g, ''))
  .regex(/^\d{6}$/, 'Enter the six digits.');

/** The `next` of the page before, or empty for the first. */
const PageCursor = z.string().regex(/^\d{0,15}$/, 'Send the `next` of the page before.');
export const PageQuery = z.object({ page: PageCursor.optional() });
/** With `key`, a list holds only the record made under that idempotency key, if there is one. */
export const KeyedPageQuery = PageQuery.extend({ key: IdempotencyKey.optional() });

export const pageOf = <T extends z.ZodType>(item: T) =>
  z.object({ items: z.array(item), next: z.string().nullable() });

export interface Page<T> {
  items: T[];
  next: string | null;
}

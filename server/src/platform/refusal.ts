import { REFUSALS, type Problem, type RefusalCode } from '@vendor-wallet/contract';
import { SECOND_MS } from './clock.ts';

type ExtraFields = Partial<Omit<Problem, 'code' | 'title' | 'detail'>>;

/** An expected no. The API answers it as a problem document; the command line prints it. */
export class Refusal extends Error {
  readonly problem: Problem;

  constructor(code: RefusalCode, detail: string = REFUSALS[code].title, more: ExtraFields = {}) {
    super(detail);
    this.problem = { ...REFUSALS[code], code, detail, ...more };
  }
}

export function invalidFields(errors: NonNullable<Problem['errors']>): Refusal {
  const detail = errors.map(({ field, message }) => `${field}: ${message}`).join(' ');
  return new Refusal('invalid_request', detail, { errors });
}

export const invalidField = (field: string, message: string) => invalidFields([{ field, message }]);

export const tooSoon = (detail: string, waitMs: number) =>
  new Refusal('rate_limited', detail, { retryAfterSeconds: Math.ceil(waitMs / SECOND_MS) });

/** The record, or a `not_found` refusal that names what was looked for. */
export function found<T>(record: T | undefined, what: string): T {
  if (record === undefined) {
    throw new Refusal('not_found', `We could not find that ${what}.`);
  }
  return record;
}

/** The server cannot start as it is set up. The message says what to change. */
export class SetupError extends Error {}

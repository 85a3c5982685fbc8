/**
 * Who may ask for how many sign-in codes, and guess how often. A device that has signed in to an
 * account has limits of its own there. Everyone else is a stranger to it. Strangers share a limit
 * for each email, of which no one address can use up more than a part.
 */
import { DAY_MS, MINUTE_MS } from '../../platform/clock.ts';
import type { Context } from '../../platform/context.ts';
import { Refusal } from '../../platform/refusal.ts';
import { isKnownDevice } from './devices.ts';
import type { Counter, RateLimit } from './rate-counts.ts';

/** Whoever asks for a code, or enters one. */
export interface Visitor {
  email: string;
  address: string;
  deviceKey?: string;
}

const quarterHourly = (name: string, max: number) => ({ name, max, windowMs: 15 * MINUTE_MS });
const daily = (name: string, max: number) => ({ name: `${name}-daily`, max, windowMs: DAY_MS });

const CODES_PER_VISITOR = [quarterHourly('codes', 5), daily('codes', 20)];
const CODES_FROM_STRANGERS = daily('codes-from-strangers', 60);
/** A code that is used comes off again, so a crowd on one Wi-Fi hardly counts, and spam does. */
const UNUSED_CODES_PER_ADDRESS = [quarterHourly('unused-codes', 600), daily('unused-codes', 2000)];

const GUESSES_PER_VISITOR = daily('guesses', 25);
const GUESSES_FROM_STRANGERS = daily('guesses-from-strangers', 100);
const GUESSES_PER_ADDRESS = quarterHourly('guesses-per-address', 150);

const TRIES_PER_MAIL: RateLimit = {
  ...quarterHourly('tries', 5),
  refusal: () =>
    new Refusal('unauthorized', 'You have used all five tries. Ask for the code again.', {
      attemptsLeft: 0,
    }),
};

const counting = (limits: RateLimit[], ...subject: string[]) =>
  limits.map((limit): Counter => [limit, ...subject]);

export async function countersFor(ctx: Context, { email, address, deviceKey }: Visitor) {
  const tries: Counter = [TRIES_PER_MAIL, email, deviceKey ? `device ${deviceKey}` : address];
  if (deviceKey && (await isKnownDevice(ctx, email, deviceKey))) {
    return {
      codes: counting(CODES_PER_VISITOR, email, 'device', deviceKey),
      unusedCodes: [],
      guesses: counting([GUESSES_PER_VISITOR], email, 'device', deviceKey),
      tries,
    };
  }
  return {
    codes: [
      ...counting(CODES_PER_VISITOR, email, address),
      ...counting([CODES_FROM_STRANGERS], email),
    ],
    unusedCodes: counting(UNUSED_CODES_PER_ADDRESS, address),
    guesses: [
      [GUESSES_PER_VISITOR, email, address],
      [GUESSES_FROM_STRANGERS, email],
      [GUESSES_PER_ADDRESS, address],
    ] satisfies Counter[],
    tries,
  };
}

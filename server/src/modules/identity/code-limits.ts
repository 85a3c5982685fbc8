/**
 * Who may ask for how many sign-in codes, and guess how often. A device that has signed in to an
 * account has limits of its own there. Everyone else is a stranger to it. Strangers share a limit
 * for each email, of which no one address can use up more than a part.
 */
import { DAY_MS, MINUTE_MS } from '../../platform/clock.ts';
import type { Context } from '../../platform/context.ts';
import { Refusal } from '../../platform/refusal.ts';
import type { Visitor } from './codes.ts';
import { isKnownDevice } from './devices.ts';
import type { Counter, RateLimit } from './rate-counts.ts';

const quarterHourly = (name: string, max: number) => ({ name, max, windowMs: 15 * MINUTE_MS });
const daily = (name: string, max: number) => ({ name: `${name}-daily`, max, windowMs: DAY_MS });

const CODES_PER_VISITOR = [quarterHourly('codes', 5), daily('codes', 20)];
const CODES_FROM_STRANGERS = daily('codes-from-strangers', 60);
/** A code that is used comes off again, so a crowd on one Wi-Fi hardly counts, and spam does. */
const UNUSED_CODES_PER_ADDRESS = [quarterHourly('unused-codes', 600), daily('unused-codes', 2000)];

const GUESSES_PER_VISITOR = daily('guesses', 25);
const GUESSES_FROM_STRANGERS = daily('guesses-from-strangers', 100);
const UNASKED_GUESSES_PER_ADDRESS = quarterHourly('unasked-guesses', 50);

const TRIES_PER_MAIL: RateLimit = {
  ...quarterHourly('tries', 5),
  refusal: () =>
    new Refusal('unauthorized', 'You have used all five tries. Ask for the code again.', {
      attemptsLeft: 0,
    }),
};

const counting = (limits: RateLimit[], ...subject: string[]) =>
  limits.map((limit): Counter => [limit, ...subject]);

export const triesOf = ({ email, address, deviceKey }: Visitor): Counter => [
  TRIES_PER_MAIL,
  email,
  deviceKey ? `device ${deviceKey}` : address,
];

export const unusedCodesOf = ({ address }: Visitor) => counting(UNUSED_CODES_PER_ADDRESS, address);

/** Whose counters these are, if the account knows the device. */
const knownDeviceOf = async (ctx: Context, { email, deviceKey }: Visitor) =>
  deviceKey && (await isKnownDevice(ctx, email, deviceKey)) && `${email} device ${deviceKey}`;

export async function countersForAsking(ctx: Context, visitor: Visitor) {
  const device = await knownDeviceOf(ctx, visitor);
  const counters = device
    ? counting(CODES_PER_VISITOR, device)
    : [
        ...counting(CODES_PER_VISITOR, visitor.email, visitor.address),
        ...counting([CODES_FROM_STRANGERS], visitor.email),
        ...unusedCodesOf(visitor),
      ];
  return { counters, isStranger: !device };
}

/** Whoever asked for the code has their tries, whatever others at their address have guessed. */
export async function countersForGuessing(ctx: Context, visitor: Visitor, hasAsked: boolean) {
  const device = await knownDeviceOf(ctx, visitor);
  const guesses = device
    ? counting([GUESSES_PER_VISITOR], device)
    : [
        ...counting([GUESSES_PER_VISITOR], visitor.email, visitor.address),
        ...counting([GUESSES_FROM_STRANGERS], visitor.email),
        ...counting(hasAsked ? [] : [UNASKED_GUESSES_PER_ADDRESS], visitor.address),
      ];
  return [triesOf(visitor), ...guesses];
}

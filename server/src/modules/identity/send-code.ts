import { CODE_MINUTES } from '@vendor-wallet/contract';
import { SECOND_MS } from '../../platform/clock.ts';
import { transact, type Context } from '../../platform/context.ts';
import { within } from '../../platform/deadline.ts';
import { Refusal } from '../../platform/refusal.ts';
import { sharingOutcomes, takingTurns } from '../../platform/turns.ts';
import { countersForAsking, triesOf } from './code-limits.ts';
import { liveCodeFor, markCodeSent, wasCodeSent, type Visitor } from './codes.ts';
import { countAttempt, resetCounter, uncountAttempt } from './rate-counts.ts';

/** Shorter than the app's 15 s, so that the app hears a definite answer. */
const SEND_WITHIN_MS = 10 * SECOND_MS;

const tooSlow = () => new Refusal('unavailable', 'Email is slow right now. Try again in a moment.');

const inAddressTurn = takingTurns(2);
const onceForKey = sharingOutcomes<void>();

/** Counts the request, and gives the code to mail. Gives nothing if this key has mailed it already. */
async function prepare(ctx: Context, visitor: Visitor, key?: string) {
  if (key && (await wasCodeSent(ctx, visitor.email, key))) {
    return undefined;
  }
  const { counters, isStranger } = await countersForAsking(ctx, visitor);
  return transact(ctx, async tx => {
    // The code is locked before any counter, here and wherever both are.
    const code = await liveCodeFor(tx, visitor.email);
    await countAttempt(tx, ...counters);
    return { code, counters, isStranger };
  });
}

async function send(ctx: Context, visitor: Visitor, key?: string): Promise<void> {
  const prepared = await inAddressTurn(visitor.address, () => prepare(ctx, visitor, key));
  if (!prepared) {
    return;
  }
  const { code, counters, isStranger } = prepared;
  try {
    await ctx.sendMail({
      to: visitor.email,
      subject: `Your ${ctx.settings.marketName} sign-in code`,
      text: `Your code is ${code}.\n\nIt works once, for ${CODE_MINUTES} minutes. If you did not ask for it, ignore this message.`,
    });
  } catch (err) {
    ctx.log.error({ err }, 'could not send a sign-in code');
    await uncountAttempt(ctx, ...counters);
    throw new Refusal(
      'unavailable',
      'We could not send the email. Check the address and try again.',
    );
  }
  await transact(ctx, async tx => {
    await markCodeSent(tx, visitor, { code, key, isStranger });
    await resetCounter(tx, triesOf(visitor));
  });
}

/** Never looks at accounts, so neither its answer nor its timing tells a stranger whether one exists. */
export async function sendCode(ctx: Context, visitor: Visitor, key?: string): Promise<void> {
  const start = () => send(ctx, visitor, key);
  await within(
    SEND_WITHIN_MS,
    key ? onceForKey(`${visitor.email} ${key}`, start) : start(),
    tooSlow,
  );
}

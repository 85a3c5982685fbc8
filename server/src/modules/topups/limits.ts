import { formatMoney, topUpRange, type CardAllowance } from '@vendor-wallet/contract';
import { DAY_MS, earlier } from '../../platform/clock.ts';
import type { Context, Tx } from '../../platform/context.ts';
import type { Member } from '../../platform/http/actor.ts';
import { Refusal, tooSoon } from '../../platform/refusal.ts';
import { owedMinorOf, readRates } from '../fees/index.ts';
import { findMerchant } from '../merchants/index.ts';
import { pendingTopUps } from './queries.ts';
import { shortfallOf } from './reversals/shortfalls.ts';

const MAX_DECLINES_A_DAY = 10;
const MAX_PENDING = 10;
const MERCHANT_WINDOW_DAYS = 30;
const MERCHANT_FEES_AHEAD = 60;

interface Limit {
  maxMinor: number;
  /** For anything more. */
  refusal: Refusal;
}

type Rule = (ctx: Context, owner: Member) => Promise<Limit | undefined>;

const afterShortfall: Rule = async (ctx, { walletId }) => {
  const shortfallMinor = await shortfallOf(ctx, walletId);
  if (shortfallMinor === 0) {
    return undefined;
  }
  const message = `Card payments are paused for this wallet, because one was reversed and left it ${formatMoney(shortfallMinor, ctx.settings.currency)} short. Contact support at ${ctx.settings.supportEmail} to pay by card again.`;
  return { maxMinor: 0, refusal: new Refusal('invalid_state', message) };
};

/** Stops a wallet from being used to try one stolen card after another. */
const afterDeclines: Rule = async ({ db, clock }, { walletId }) => {
  const since = earlier(clock.now(), DAY_MS);
  const oldestThatCounts = await db
    .selectFrom('topUps')
    .select('endedAt')
    .where(eb => eb.and({ walletId, status: 'failed', failure: 'declined' }))
    .where('endedAt', '>', since)
    .orderBy('endedAt', 'desc')
    .offset(MAX_DECLINES_A_DAY - 1)
    .limit(1)
    .executeTakeFirst();
  if (!oldestThatCounts?.endedAt) {
    return undefined;
  }
  const message = `${MAX_DECLINES_A_DAY} top-ups were declined within a day, so this wallet takes no more for now. Try again tomorrow.`;
  const waitMs = oldestThatCounts.endedAt.getTime() - since.getTime();
  return { maxMinor: 0, refusal: tooSoon(message, waitMs) };
};

/** Otherwise any number could start before the first of them had failed. */
const whileManyArePending: Rule = async (ctx, { walletId }) => {
  if (!ctx.settings.rateLimits || (await pendingTopUps(ctx, walletId)).length < MAX_PENDING) {
    return undefined;
  }
  const message = `${MAX_PENDING} top-ups are still pending. Try again when one of them has ended.`;
  return { maxMinor: 0, refusal: new Refusal('rate_limited', message) };
};

/** A merchant's balance can be paid out, so without this a merchant would turn cards into cash. */
const forMerchants: Rule = async (ctx, { role, walletId }) => {
  if (role !== 'merchant') {
    return undefined;
  }
  const { currency } = ctx.settings;
  const { minMinor } = topUpRange(currency);
  const capMinor = MERCHANT_FEES_AHEAD * (await readRates(ctx)).dailyFeeMinor + minMinor;
  const recent = await ctx.db
    .selectFrom('topUps')
    .select(['amountMinor', 'status', 'givenUp'])
    .where('walletId', '=', walletId)
    .where('status', '<>', 'failed')
    .where('createdAt', '>', earlier(ctx.clock.now(), MERCHANT_WINDOW_DAYS * DAY_MS))
    .execute();
  const leftMinor = recent.reduce((left, topUp) => left - topUp.amountMinor, capMinor);

  // A debt can always be cleared, but by one payment at a time: several would all be credited.
  const merchant = await findMerchant(ctx, { walletId });
  const owedMinor = merchant ? await owedMinorOf(ctx, merchant.id) : 0;
  const clearingMinor = owedMinor > 0 ? Math.max(owedMinor, minMinor) : 0;
  const beingCleared =
    leftMinor < 0 &&
    recent.some(
      topUp => topUp.status === 'pending' && !topUp.givenUp && topUp.amountMinor <= clearingMinor,
    );
  const allowedMinor = Math.max(leftMinor, beingCleared ? 0 : clearingMinor);
  const maxMinor = allowedMinor >= minMinor ? allowedMinor : 0;
  const advice =
    maxMinor > 0
      ? `You can pay up to ${formatMoney(maxMinor, currency)} now.`
      : 'Your recent and pending payments have used that up.';
  const message = `Card payments for fees are limited to ${formatMoney(capMinor, currency)} in ${MERCHANT_WINDOW_DAYS} days. ${advice}`;
  return { maxMinor, refusal: new Refusal('limit_reached', message) };
};

async function limitsOn(ctx: Context, owner: Member): Promise<Limit[]> {
  const limits = [];
  for (const rule of [afterShortfall, afterDeclines, forMerchants, whileManyArePending]) {
    limits.push(await rule(ctx, owner));
  }
  return limits.filter(limit => limit !== undefined);
}

/** The caller holds the wallet's lock, so top-ups that start together are counted in turn. */
export async function checkLimits(tx: Tx, owner: Member, amountMinor: number): Promise<void> {
  const broken = (await limitsOn(tx, owner)).find(({ maxMinor }) => amountMinor > maxMinor);
  if (broken) {
    throw broken.refusal;
  }
}

/** The largest top-up that would be taken now. */
export async function cardAllowanceOf(ctx: Context, owner: Member): Promise<CardAllowance> {
  const { maxMinor } = topUpRange(ctx.settings.currency);
  const [tightest] = (await limitsOn(ctx, owner)).sort((a, b) => a.maxMinor - b.maxMinor);
  return tightest && tightest.maxMinor < maxMinor
    ? { maxMinor: tightest.maxMinor, reason: tightest.refusal.message }
    : { maxMinor, reason: null };
}

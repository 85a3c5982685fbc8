import { formatMoney, topUpRange } from '@vendor-wallet/contract';
import { DAY_MS, earlier } from '../../platform/clock.ts';
import type { Tx } from '../../platform/context.ts';
import type { Member } from '../../platform/http/actor.ts';
import { Refusal, tooSoon } from '../../platform/refusal.ts';
import { owedMinorOf } from '../fees/index.ts';
import { findMerchant } from '../merchants/index.ts';
import { pendingTopUps } from './queries.ts';
import { shortfallOf } from './reversals/shortfalls.ts';

const MAX_DECLINES_A_DAY = 10;
const MAX_PENDING = 10;
const MERCHANT_WINDOW_DAYS = 30;
const MERCHANT_FEES_AHEAD = 60;

async function checkShortfall(tx: Tx, walletId: string): Promise<void> {
  const shortfallMinor = await shortfallOf(tx, walletId);
  if (shortfallMinor > 0) {
    throw new Refusal(
      'invalid_state',
      `Card payments are paused for this wallet, because one was reversed and left it ${formatMoney(shortfallMinor, tx.settings.currency)} short. Contact support to pay by card again.`,
    );
  }
}

/** Stops a wallet from being used to try one stolen card after another. */
async function checkDeclines(tx: Tx, walletId: string): Promise<void> {
  const since = earlier(tx.clock.now(), DAY_MS);
  const oldestThatCounts = await tx.db
    .selectFrom('topUps')
    .select('endedAt')
    .where(eb => eb.and({ walletId, status: 'failed', failure: 'declined' }))
    .where('endedAt', '>', since)
    .orderBy('endedAt', 'desc')
    .offset(MAX_DECLINES_A_DAY - 1)
    .limit(1)
    .executeTakeFirst();
  if (oldestThatCounts?.endedAt) {
    const waitMs = oldestThatCounts.endedAt.getTime() - since.getTime();
    throw tooSoon(
      `${MAX_DECLINES_A_DAY} top-ups were declined within a day, so this wallet takes no more for now. Try again tomorrow.`,
      waitMs,
    );
  }
}

/** Otherwise any number could start before the first of them had failed. */
async function checkPending(tx: Tx, walletId: string): Promise<void> {
  if ((await pendingTopUps(tx, walletId)).length >= MAX_PENDING) {
    throw new Refusal(
      'rate_limited',
      `${MAX_PENDING} top-ups are still pending. Try again when one of them has ended.`,
    );
  }
}

/** A merchant's balance can be paid out, so without this a merchant would turn cards into cash. */
async function checkMerchantLimit(tx: Tx, walletId: string, amountMinor: number): Promise<void> {
  const { currency, dailyFeeMinor } = tx.settings;
  const { minMinor } = topUpRange(currency);
  const limitMinor = MERCHANT_FEES_AHEAD * dailyFeeMinor + minMinor;
  const recent = await tx.db
    .selectFrom('topUps')
    .select(['amountMinor', 'status', 'givenUp'])
    .where('walletId', '=', walletId)
    .where('status', '<>', 'failed')
    .where('createdAt', '>', earlier(tx.clock.now(), MERCHANT_WINDOW_DAYS * DAY_MS))
    .execute();
  const leftMinor = recent.reduce((left, topUp) => left - topUp.amountMinor, limitMinor);
  if (amountMinor <= leftMinor) {
    return;
  }

  // A debt can always be cleared, but by one payment at a time: several would all be credited.
  const merchant = await findMerchant(tx, { walletId });
  const owedMinor = merchant ? await owedMinorOf(tx, merchant.id) : 0;
  const clearingMinor = owedMinor > 0 ? Math.max(owedMinor, minMinor) : 0;
  const beingCleared =
    leftMinor < 0 &&
    recent.some(
      topUp => topUp.status === 'pending' && !topUp.givenUp && topUp.amountMinor <= clearingMinor,
    );
  const allowedMinor = Math.max(leftMinor, beingCleared ? 0 : clearingMinor);
  if (amountMinor > allowedMinor) {
    const advice =
      allowedMinor >= minMinor
        ? `You can pay up to ${formatMoney(allowedMinor, currency)} now.`
        : 'Your recent and pending payments have used that up.';
    throw new Refusal(
      'limit_reached',
      `Card payments for fees are limited to ${formatMoney(limitMinor, currency)} in ${MERCHANT_WINDOW_DAYS} days. ${advice}`,
    );
  }
}

/** The caller holds the wallet's lock, so top-ups that start together are counted in turn. */
export async function checkLimits(tx: Tx, owner: Member, amountMinor: number): Promise<void> {
  await checkShortfall(tx, owner.walletId);
  await checkDeclines(tx, owner.walletId);
  if (owner.role === 'merchant') {
    await checkMerchantLimit(tx, owner.walletId, amountMinor);
  }
  if (tx.settings.rateLimits) {
    await checkPending(tx, owner.walletId);
  }
}

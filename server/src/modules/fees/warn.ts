/** From 18:00 until the charge, a merchant whose fee is uncovered is warned, once. */
import { sql } from 'kysely';
import { MINUTE_MS } from '../../platform/clock.ts';
import type { Context, Tx } from '../../platform/context.ts';
import { rowJob } from '../../platform/jobs/index.ts';
import { queueNotices, type Review } from '../notices/index.ts';
import { unpaidFees, withFunds } from './debts.ts';
import { warningOf } from './notices.ts';
import { NEXT_FEE_MINOR } from './rates.ts';
import { selectDue, selectSchedules, updateSchedules, type DueMerchant } from './schedule.ts';

/** Comparing with the highest rate first spares working out the fee for most. */
const isUncovered = ({ clock }: Context) => sql<boolean>`(
  charge_at > ${clock.now()} and not auto_debit and exists (
    select from wallets where wallets.id = wallet_id
      and balance_minor < (select max(amount_minor) from fee_rates) and balance_minor < ${NEXT_FEE_MINOR}))`;

const CHARGE_AT = sql<Date>`charge_at`.as('chargeAt');

const NOT_WARNED = sql<boolean>`warned_of is distinct from next_date`;

/** A warning is worthless once the fee has fallen due, so it expires then. */
async function warn(tx: Tx, merchants: (DueMerchant & { chargeAt: Date })[]) {
  const warnings = (await withFunds(tx, merchants)).map(merchant => ({
    userId: merchant.userId,
    content: warningOf(merchant),
    expiresAt: merchant.chargeAt,
  }));
  await queueNotices(tx, warnings);
  await updateSchedules(tx, merchants)
    .set(eb => ({ warnAt: null, warnedOf: eb.ref('nextDate') }))
    .execute();
}

/** The 18:00 check, which takes everybody in turn. */
export const warnOfUncoveredFees = rowJob({
  name: 'warn-of-uncovered-fees',
  everyMs: MINUTE_MS,
  batchesAtOnce: 1,
  due: ctx =>
    selectDue(ctx, 'warnAt')
      .select(CHARGE_AT)
      .select(sql<boolean>`${isUncovered(ctx)} and ${NOT_WARNED}`.as('needsWarning')),
  async handle(tx, due) {
    const [toWarn, others] = [due.filter(m => m.needsWarning), due.filter(m => !m.needsWarning)];
    await warn(tx, toWarn);
    await updateSchedules(tx, others).set({ warnAt: null }).execute();
  },
});

/**
 * Keeps an eye on those who passed that check. It looks at the outcome, so nothing that empties a
 * wallet or ends automatic debit has to remember to warn.
 */
export const watchCoveredFees = rowJob({
  name: 'watch-covered-fees',
  everyMs: MINUTE_MS,
  batchesAtOnce: 1,
  due: ctx =>
    selectSchedules(ctx)
      .select(CHARGE_AT)
      .where('warnAt', 'is', null)
      .where(NOT_WARNED)
      .where(isUncovered(ctx)),
  handle: warn,
});

/** A warning goes out with the figures of that moment. One that is no longer true does not count. */
export const reviewWarning: Review = async (ctx, { userId, content }) => {
  if (content.kind !== 'fee_uncovered') {
    return content;
  }
  const merchant = await selectSchedules(ctx)
    .select(sql<boolean>`${isUncovered(ctx)} and not ${NOT_WARNED}`.as('isTrue'))
    .where('userId', '=', userId)
    .executeTakeFirst();
  if (merchant?.isTrue) {
    const unpaid = await unpaidFees(ctx, merchant.id);
    return warningOf({ ...merchant, unpaid });
  }
  if (merchant) {
    await updateSchedules(ctx, [merchant]).set({ warnedOf: null }).execute();
  }
  return undefined;
};

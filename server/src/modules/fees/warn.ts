import { MINUTE_MS } from '../../platform/clock.ts';
import { rowJob } from '../../platform/jobs/index.ts';
import { queueNotices } from '../notices/index.ts';
import { withFunds } from './debts.ts';
import { feeNotice } from './notices.ts';
import { selectDue, updateSchedules } from './schedule.ts';

/** The 18:00 check. Its warning is worthless once the fee has fallen due, so it expires then. */
export const warnOfUncoveredFees = rowJob({
  name: 'warn-of-uncovered-fees',
  everyMs: MINUTE_MS,
  batchesAtOnce: 1,
  due: ctx => selectDue(ctx, 'warnAt').select(eb => eb.ref('chargeAt').$notNull().as('chargeAt')),
  async handle(tx, due) {
    const warnings = (await withFunds(tx, due))
      .filter(merchant => !merchant.autoDebit && merchant.balanceMinor < tx.settings.dailyFeeMinor)
      .map(merchant => ({ ...feeNotice('fee_uncovered', merchant), expiresAt: merchant.chargeAt }));
    await queueNotices(tx, warnings);
    await updateSchedules(tx, due).set({ warnAt: null }).execute();
  },
});

import { MINUTE_MS } from '../../platform/clock.ts';
import { transact } from '../../platform/context.ts';
import type { Job } from '../../platform/jobs.ts';
import { queueNotices } from '../notices/index.ts';
import { withFunds } from './debts.ts';
import { feeNotice } from './notices.ts';
import { selectDue, updateSchedules } from './schedule.ts';

/** The 18:00 check. Its warning is worthless once the fee has fallen due, so it expires then. */
export const warnOfUncoveredFees: Job = {
  name: 'warn-of-uncovered-fees',
  everyMs: MINUTE_MS,
  runBatch: ctx =>
    transact(ctx, async tx => {
      const due = await selectDue(tx, 'warnAt')
        .select(eb => eb.ref('chargeAt').$notNull().as('chargeAt'))
        .forNoKeyUpdate()
        .skipLocked()
        .execute();
      if (due.length === 0) {
        return { more: false };
      }
      const uncovered = (await withFunds(tx, due)).filter(
        merchant => !merchant.autoDebit && merchant.balanceMinor < tx.settings.dailyFeeMinor,
      );
      const warnings = uncovered.map(merchant => ({
        ...feeNotice('fee_uncovered', merchant),
        expiresAt: merchant.chargeAt,
      }));
      await queueNotices(tx, warnings);
      await updateSchedules(tx, due).set({ warnAt: null }).execute();
      return { more: true };
    }),
};

import { z } from 'zod';
import type { Tx } from '../../../platform/context.ts';
import { invalidField } from '../../../platform/refusal.ts';
import { waiveAllFees, waiveFees, type Waived } from '../../fees/index.ts';
import { findMerchantOf } from '../find.ts';
import { parsed } from '../input.ts';
import { money, nothingToDoUnless, type Change } from './plan.ts';

const ASK_FOR_DATE = 'Give the last free day as a real date, like --until 2030-01-31.';
const Until = z.string(ASK_FOR_DATE).trim().pipe(z.iso.date(ASK_FOR_DATE));

function summaryOf(tx: Tx, whose: string, until: string, { before, owedMinor }: Waived) {
  nothingToDoUnless(before !== until, `These fees are waived through ${until} already.`);
  const replacing = before ? `, in place of ${before}` : '';
  const owed = owedMinor > 0 ? ` ${money(tx, owedMinor)} is owed already, and stays owed.` : '';
  return `Waive the daily fees of ${whose} through ${until}${replacing}.${owed}`;
}

export const waive: Change = async (tx, input) => {
  if (Boolean(input.all) === Boolean(input.subject)) {
    throw invalidField('person', 'Give either a person or --all.');
  }
  const until = parsed(Until, 'until', input.until);
  if (input.all) {
    return {
      subject: 'daily fee',
      apply: async () => summaryOf(tx, 'every merchant', until, await waiveAllFees(tx, until)),
    };
  }
  const { id, userId, name } = await findMerchantOf(tx, input.subject);
  return {
    subject: `user ${userId}`,
    async apply() {
      const { lastFreeDate, ...waived } = await waiveFees(tx, id, until);
      const longer =
        lastFreeDate > until ? ` The waiver for all runs through ${lastFreeDate}.` : '';
      return summaryOf(tx, name, until, waived) + longer;
    },
  };
};

import { feeStatusAfter, type DailyFee, type FeeStatement } from '@vendor-wallet/contract';
import { sql } from 'kysely';
import type { Context } from '../../platform/context.ts';
import { historyPage } from '../../platform/paging.ts';
import { readOwnMerchant } from '../merchants/index.ts';
import { chargeTimeOf } from './calendar.ts';
import { debtOf, unpaidFees } from './debts.ts';
import { nextFeeDate } from './schedule.ts';
import type { FeeRow } from './tables.ts';

const presentFee = ({ id, merchantId, date, amountMinor, status, paidLate }: FeeRow): DailyFee => ({
  id,
  merchantId,
  date,
  amountMinor,
  status: status === 'charged' ? 'charged' : 'unpaid',
  paidLate,
  writtenOff: status === 'written_off',
});

export async function readStatement(
  ctx: Context,
  owner: { userId: string },
  page?: string,
): Promise<FeeStatement> {
  const merchant = await readOwnMerchant(ctx, owner);
  const fees = ctx.db
    .selectFrom('dailyFees')
    .selectAll()
    .select(sql<number>`date - date 'epoch'`.as('seq'))
    .where('merchantId', '=', merchant.id);
  const debt = debtOf(await unpaidFees(ctx, merchant.id));
  return {
    ...(await historyPage(ctx.db.selectFrom(fees.as('fees')).selectAll(), page, presentFee)),
    ...debt,
    // Worked out again, so that it fits the debt even if a payment landed between the two reads.
    feeStatus: feeStatusAfter(merchant.feeStatus, debt.unpaidCount),
    nextChargeAt: chargeTimeOf(await nextFeeDate(ctx, merchant), merchant.timeZone).toISOString(),
  };
}

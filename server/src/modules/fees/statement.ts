import { feeStatusAfter, type DailyFee, type FeeStatement } from '@vendor-wallet/contract';
import { sql } from 'kysely';
import type { Context } from '../../platform/context.ts';
import { historyPage } from '../../platform/paging.ts';
import { readOwnMerchant } from '../merchants/index.ts';
import { addDays, chargeTimeOf, localDate } from './calendar.ts';
import { debtOf, unpaidFees } from './debts.ts';
import { readRates, riseIn } from './rates.ts';
import { nextFeeDate } from './schedule.ts';
import type { BilledMerchant, FeeRow } from './tables.ts';
import { readWaivers } from './waivers.ts';

const isOwedAgain = ({ status, reversals }: FeeRow) => status === 'unpaid' && reversals > 0;

const presentFee = (fee: FeeRow): DailyFee => ({
  id: fee.id,
  merchantId: fee.merchantId,
  date: fee.date,
  amountMinor: fee.amountMinor,
  status: fee.status === 'charged' ? 'charged' : 'unpaid',
  paidLate: fee.paidLate,
  writtenOff: fee.status === 'written_off',
  owedAgain: isOwedAgain(fee),
});

/** When the next fee falls, and what the coming ones will cost. */
async function outlookOf(ctx: Context, merchant: BilledMerchant) {
  const { timeZone } = merchant;
  const { dailyFeeMinor, feeRise } = await readRates(ctx);
  const { inForce: waivedUntil } = await readWaivers(ctx, merchant.id);
  const nextDate = await nextFeeDate(ctx, merchant);
  const chargedDate = waivedUntil && waivedUntil >= nextDate ? addDays(waivedUntil, 1) : nextDate;
  const isWaived = waivedUntil && waivedUntil >= localDate(ctx.clock.now(), timeZone);
  return {
    nextChargeAt: chargeTimeOf(chargedDate, timeZone).toISOString(),
    dailyFeeMinor,
    feeRise: feeRise && riseIn(feeRise, timeZone),
    waivedUntil: isWaived ? waivedUntil : null,
  };
}

export async function readStatement(
  ctx: Context,
  owner: { userId: string },
  page?: string,
): Promise<Omit<FeeStatement, 'card'>> {
  const merchant = await readOwnMerchant(ctx, owner);
  const fees = ctx.db
    .selectFrom('dailyFees')
    .selectAll()
    .select(sql<number>`date - date 'epoch'`.as('seq'))
    .where('merchantId', '=', merchant.id);
  const unpaid = await unpaidFees(ctx, merchant.id);
  return {
    ...(await historyPage(ctx.db.selectFrom(fees.as('fees')).selectAll(), page, presentFee)),
    ...debtOf(unpaid),
    owedAgain: unpaid.some(isOwedAgain),
    // Worked out again, so that it fits the debt even if a payment landed between the two reads.
    feeStatus: feeStatusAfter(merchant.feeStatus, unpaid.length),
    ...(await outlookOf(ctx, merchant)),
  };
}

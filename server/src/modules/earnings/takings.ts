import { EARNINGS_DAYS, totalMinorOf, type Earnings, type Takings } from '@vendor-wallet/contract';
import { sql } from 'kysely';
import { earlier, HOUR_MS } from '../../platform/clock.ts';
import type { Context } from '../../platform/context.ts';
import { addDays, instantOf, localDate } from '../fees/index.ts';
import type { MerchantRow } from '../merchants/index.ts';
import { coveredRefundsOf } from './covered-refunds.ts';

type Trade = Pick<Takings, 'orderCount' | 'salesMinor' | 'refundsMinor'>;

const NO_TRADE: Trade = { orderCount: 0, salesMinor: 0, refundsMinor: 0 };

/** Sales and refunds of orders. `day` counts from `firstDate`. */
async function tradeByDay(ctx: Context, { walletId, timeZone }: MerchantRow, firstDate: string) {
  const startOf = (day: number) => instantOf(addDays(firstDate, day), '00:00', timeZone);
  const starts = Array.from({ length: EARNINGS_DAYS }, (_, day) => startOf(day).toISOString());
  // The history is indexed by `seq`, so walking back to an older entry spares reading all the rest.
  const olderEntry = sql`
    select seq from ledger_entries
    where wallet_id = ${walletId} and created_at < ${earlier(startOf(0), HOUR_MS)}
    order by seq desc limit 1`;
  const { rows } = await sql<Trade & { day: number }>`
    select width_bucket(created_at, ${starts}::timestamptz[]) - 1 as day,
      count(*) filter (where type = 'sale') as order_count,
      coalesce(sum(amount_minor) filter (where type = 'sale'), 0)::bigint as sales_minor,
      coalesce(-sum(amount_minor) filter (where type = 'refund'), 0)::bigint as refunds_minor
    from ledger_entries
    where wallet_id = ${walletId} and seq > coalesce((${olderEntry}), 0) and order_id is not null
    group by day`.execute(ctx.db);
  return new Map(rows.map(({ day, ...trade }) => [day, trade]));
}

async function feesByDate(ctx: Context, merchantId: string, firstDate: string) {
  const fees = await ctx.db
    .selectFrom('dailyFees')
    .select(['date', 'amountMinor'])
    .where('merchantId', '=', merchantId)
    .where('date', '>=', firstDate)
    .where('status', '<>', 'written_off')
    .execute();
  return new Map(fees.map(fee => [fee.date, fee.amountMinor]));
}

function totalOf(days: Omit<Takings, 'netMinor'>[]): Takings {
  const sum = (figure: keyof (typeof days)[number]) =>
    days.reduce((total, day) => total + day[figure], 0);
  return {
    orderCount: sum('orderCount'),
    salesMinor: sum('salesMinor'),
    refundsMinor: sum('refundsMinor'),
    feesMinor: sum('feesMinor'),
    netMinor: sum('salesMinor') - sum('refundsMinor') - sum('feesMinor'),
    coveredMinor: sum('coveredMinor'),
  };
}

export async function readEarnings(ctx: Context, merchant: MerchantRow): Promise<Earnings> {
  const dateOf = (moment: Date | string) => localDate(new Date(moment), merchant.timeZone);
  const startOf = (date: string) => instantOf(date, '00:00', merchant.timeZone);
  const today = dateOf(ctx.clock.now());
  const firstDate = addDays(today, 1 - EARNINGS_DAYS);
  const trade = await tradeByDay(ctx, merchant, firstDate);
  const fees = await feesByDate(ctx, merchant.id, firstDate);
  const [from, until] = [startOf(firstDate), startOf(addDays(today, 1))];
  const coveredRefunds = await coveredRefundsOf(ctx, merchant.id, from, until);
  const days = Array.from({ length: EARNINGS_DAYS }, (_, day) => {
    const date = addDays(firstDate, day);
    const figures = {
      ...(trade.get(day) ?? NO_TRADE),
      feesMinor: fees.get(date) ?? 0,
      coveredMinor: totalMinorOf(
        coveredRefunds.filter(({ createdAt }) => dateOf(createdAt) === date),
      ),
    };
    return { date, ...totalOf([figures]) };
  });
  const dayOfWeek = new Date(today).getUTCDay() || 7;
  const week = totalOf(days.slice(-dayOfWeek));
  return { today: totalOf(days.slice(-1)), week, days, coveredRefunds };
}

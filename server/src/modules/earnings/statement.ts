import {
  STATEMENT_FIGURES,
  totalMinorOf,
  type Statement,
  type StatementFigure,
} from '@vendor-wallet/contract';
import { sql } from 'kysely';
import type { Context, Tx } from '../../platform/context.ts';
import { inSnapshot } from '../../platform/snapshot.ts';
import type { MerchantRow } from '../merchants/index.ts';
import { coveredRefundsOf } from './covered-refunds.ts';
import { cutMonth, refuseIfFuture, type MonthCut } from './months.ts';

/**
 * The figure that an entry counts in. Every correction has the type `refund`, and goes with what it
 * corrects, which its transfer's name tells. All the rest is money paid in or taken back.
 */
export const FIGURE = sql<StatementFigure>`case
  when type = 'sale' then 'salesMinor'
  when transfer like 'order:%' then 'refundsMinor'
  when type = 'daily_fee' or transfer like 'fee:%' then 'feesMinor'
  when transfer like 'payout:%:shortfall%' then 'paidInMinor'
  when type = 'payout' or transfer like 'payout:%' then 'payoutsMinor'
  else 'paidInMinor'
end`.as('figure');

export async function statementOf(
  snapshot: Tx,
  { id, timeZone }: MerchantRow,
  { month, asOf, from, until, openingMinor, closingMinor, entries }: MonthCut,
): Promise<Statement> {
  const sums = await entries
    .select(eb => [FIGURE, eb.fn.sum<number>('amountMinor').as('changeMinor')])
    .select(eb => eb.fn.countAll<number>().as('count'))
    .groupBy('figure')
    .execute();
  function totalOf(figure: StatementFigure) {
    const changeMinor = sums.find(sum => sum.figure === figure)?.changeMinor;
    return changeMinor ? changeMinor * STATEMENT_FIGURES[figure].sign : 0;
  }
  const coveredRefunds = await coveredRefundsOf(snapshot, id, from, until);
  return {
    month,
    timeZone,
    asOf: asOf.toISOString(),
    isFinal: until <= asOf,
    entryCount: sums.reduce((total, { count }) => total + count, 0),
    openingMinor,
    salesMinor: totalOf('salesMinor'),
    paidInMinor: totalOf('paidInMinor'),
    refundsMinor: totalOf('refundsMinor'),
    feesMinor: totalOf('feesMinor'),
    payoutsMinor: totalOf('payoutsMinor'),
    closingMinor,
    coveredMinor: totalMinorOf(coveredRefunds),
    coveredRefunds,
  };
}

export function readStatement(ctx: Context, merchant: MerchantRow, month: string) {
  refuseIfFuture(ctx, merchant, month);
  return inSnapshot(ctx, async snapshot =>
    statementOf(snapshot, merchant, await cutMonth(snapshot, merchant, month)),
  );
}

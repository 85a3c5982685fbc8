import {
  changesOf,
  formatMoney,
  STATEMENT_REPEAT_MINUTES,
  type Currency,
  type Statement,
} from '@vendor-wallet/contract';
import { DateTime } from 'luxon';
import { earlier, HOUR_MS, MINUTE_MS } from '../../platform/clock.ts';
import { transact, type Context, type Tx } from '../../platform/context.ts';
import { inSnapshot } from '../../platform/snapshot.ts';
import { countAttempt, type RateLimit } from '../identity/index.ts';
import { readOwnMerchant, type MerchantRow } from '../merchants/index.ts';
import { isQueued, queueNotices, type StatementWriter } from '../notices/index.ts';
import { cutMonth, refuseIfFuture } from './months.ts';
import { statementCsv } from './statement-csv.ts';
import { statementOf } from './statement.ts';

/** Two years' statements in one sitting. */
const PER_MERCHANT: RateLimit = { name: 'statement-mails', max: 24, windowMs: HOUR_MS };

/** Gives false if that month was asked for just now. The row's lock makes a double tap take turns. */
async function noteRequest({ db, clock }: Tx, merchantId: string, month: string) {
  const requestedAt = clock.now();
  const repeatsSince = earlier(requestedAt, STATEMENT_REPEAT_MINUTES * MINUTE_MS);
  const noted = await db
    .insertInto('statementRequests')
    .values({ merchantId, month, requestedAt })
    .onConflict(conflict =>
      conflict
        .columns(['merchantId', 'month'])
        .doUpdateSet({ requestedAt })
        .where('statementRequests.requestedAt', '<=', repeatsSince),
    )
    .returning('month')
    .executeTakeFirst();
  return noted !== undefined;
}

export function requestStatementMail(ctx: Context, merchant: MerchantRow, month: string) {
  refuseIfFuture(ctx, merchant, month);
  const notice = { userId: merchant.userId, content: { kind: 'statement', month } } as const;
  return transact(ctx, async tx => {
    const isRepeat = (await isQueued(tx, notice)) || !(await noteRequest(tx, merchant.id, month));
    if (!isRepeat) {
      await countAttempt(tx, [PER_MERCHANT, merchant.id]);
      await queueNotices(tx, [notice]);
    }
    return { isRepeat };
  });
}

function periodOf({ month, isFinal, asOf, timeZone }: Statement) {
  const name = DateTime.fromISO(month, { locale: 'en' }).toFormat('MMMM yyyy');
  const until = DateTime.fromISO(asOf, { zone: timeZone, locale: 'en' });
  return isFinal ? name : `${name}, up to ${until.toFormat('d MMMM, HH:mm')}`;
}

function summaryOf(statement: Statement, currency: Currency): string[] {
  const { openingMinor, closingMinor, coveredMinor, isFinal } = statement;
  const figures = [
    `Opening balance: ${formatMoney(openingMinor, currency)}`,
    ...changesOf(statement).map(
      ({ name, changeMinor }) => `${name}: ${formatMoney(changeMinor, currency, { signed: true })}`,
    ),
    `${isFinal ? 'Closing balance' : 'Balance so far'}: ${formatMoney(closingMinor, currency)}`,
  ];
  const covered = `We also covered ${formatMoney(coveredMinor, currency)} of refunds that your balance lacked. You do not owe it.`;
  return [figures.join('\n'), ...(coveredMinor > 0 ? [covered] : [])];
}

/** The mail and its file come from one snapshot, so they agree. */
export const writeStatementMail: StatementWriter = (ctx, userId, { month }) =>
  inSnapshot(ctx, async snapshot => {
    const { currency, mode } = ctx.settings;
    const merchant = await readOwnMerchant(snapshot, { userId });
    const cut = await cutMonth(snapshot, merchant, month);
    const statement = await statementOf(snapshot, merchant, cut);
    const period = periodOf(statement);
    const money = mode === 'sandbox' ? `${currency.code} (test money)` : currency.code;
    const title = `${merchant.name}: ${period}. Amounts in ${money}, times in ${merchant.timeZone}.`;
    const content = await statementCsv(snapshot, title, statement, cut);
    return {
      subject: `Your statement for ${period}`,
      text: [title, ...summaryOf(statement, currency), 'The attached file has every entry.'].join(
        '\n\n',
      ),
      attachments: [{ filename: `statement-${month}.csv`, content }],
    };
  });

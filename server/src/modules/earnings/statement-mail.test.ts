import { routes } from '@vendor-wallet/contract';
import { parse } from 'csv-parse/sync';
import { describe, expect, onTestFinished, test } from 'vitest';
import { linkAccount, passNights } from '../../../test/support/fees.ts';
import { outcomesOf, sharedMarket, startMarket } from '../../../test/support/market.ts';
import { startSmtp } from '../../../test/support/smtp.ts';
import { refundOrder } from '../disputes/index.ts';

const AT = '2030-01-30T19:00:00-06:00';

const askFor = (merchant, month) => merchant.call(routes.mailStatement, { params: { month } });

describe('a statement by mail', () => {
  const market = sharedMarket({ at: AT, env: { RATE_LIMITS: 'on' } });

  async function statementsTo({ email }) {
    await market.advance(0);
    return market.mails.filter(({ to, attachments }) => to === email && attachments);
  }

  test('has every entry and the totals, also with notifications off', async () => {
    const merchant = await market.merchant({ name: '=1+1, "Jalapeño"' });
    const consumer = await market.consumer({ balanceMinor: 5000 });
    await merchant.call(routes.updateMe, { body: { notificationsEnabled: false } });
    await linkAccount(merchant);
    const order = await market.order(consumer, merchant, { until: 'collected', quantity: 3 });
    await passNights(market, merchant);
    const payout = await merchant.call(routes.requestPayout);
    await market.topUp(merchant, 500);
    await refundOrder(market.ctx, order.id, 'case:1', 700);
    await passNights(market, merchant);

    expect(await askFor(merchant, '2030-01')).toEqual({ isRepeat: false });
    const [{ subject, text, attachments }] = await statementsTo(merchant);

    expect(subject).toBe('Your statement for January 2030');
    expect(text).toContain('Sales: +$13.50\nPaid in: +$5.00\nRefunds: −$5.00\nFees: −$1.00');
    expect(text).toContain('We also covered $2.00');
    expect(attachments[0].filename).toBe('statement-2030-01.csv');
    const rows = parse(attachments[0].content, { bom: true });
    expect(rows.map(row => row.slice(0, -1).join('|'))).toEqual([
      'date|time|kind|description|amount|balance|total',
      `||Statement|'=1+1, "Jalapeño": January 2030. Amounts in USD (test money), times in America/Chicago.|||`,
      '||Opening balance|||0.00|',
      `2030-01-30|19:00:00|Sales|Order ${order.number}|13.50|13.50|`,
      '2030-01-31|00:05:00|Fees|Fee for 2030-01-31|-1.00|12.50|',
      '2030-01-31|00:05:00|Payouts|Payout to your bank|-12.50|0.00|',
      '2030-01-31|00:05:00|Paid in|Card payment|5.00|5.00|',
      `2030-01-31|00:05:00|Refunds|Order ${order.number}, =1+1, "Jalapeño"|-5.00|0.00|`,
      '||Closing balance|||0.00|',
      '||Total|Sales|||13.50',
      '||Total|Paid in|||5.00',
      '||Total|Refunds|||-5.00',
      '||Total|Fees|||-1.00',
      '||Total|Payouts|||-12.50',
      `2030-01-31|00:05:00|Covered refund|Order ${order.number}, not taken from your balance|||2.00`,
    ]);
    expect(rows.find(row => row[2] === 'Payouts').at(-1)).toBe(payout.reference);
  });

  test('says how far a month goes that has not ended', async () => {
    const merchant = await market.merchant();
    await market.advanceTo('2030-02-02T09:30:00-06:00');
    await askFor(merchant, '2030-02');
    const [{ subject, attachments }] = await statementsTo(merchant);
    expect(subject).toBe('Your statement for February 2030, up to 2 February, 09:30');
    expect(attachments[0].content).toContain('Balance so far');
  });

  test('goes once for a double tap and its repeats, and again after ten minutes', async () => {
    const merchant = await market.merchant();
    const taps = await Promise.all([askFor(merchant, '2029-12'), askFor(merchant, '2029-12')]);
    expect(taps.filter(({ isRepeat }) => isRepeat)).toHaveLength(1);
    await market.advance(599);
    expect(await askFor(merchant, '2029-12')).toEqual({ isRepeat: true });
    expect(await statementsTo(merchant)).toHaveLength(1);

    await market.advance(1);
    await askFor(merchant, '2029-12');
    expect(await statementsTo(merchant)).toHaveLength(2);
  });

  test('goes 24 times an hour, and a refused month can be asked for afterwards', async () => {
    const merchant = await market.merchant();
    for (let year = 2001; year <= 2024; year++) {
      await askFor(merchant, `${year}-01`);
    }
    await market.advance(3599);
    expect(await outcomesOf([askFor(merchant, '2025-01')])).toEqual(['rate_limited']);
    await market.advance(1);
    expect(await askFor(merchant, '2025-01')).toEqual({ isRepeat: false });
    expect(await statementsTo(merchant)).toHaveLength(25);
  });
});

test('one mail waits out a mail server that is down, however often it is asked for', async () => {
  const smtp = await startSmtp();
  onTestFinished(smtp.close);
  const env = { SMTP_URL: smtp.url, MAIL_FROM: 'market@example.com', LOG_LEVEL: 'silent' };
  const market = await startMarket({ at: AT, env });
  onTestFinished(market.close);
  const merchant = await market.merchant();

  smtp.down = true;
  await askFor(merchant, '2029-12');
  await market.advance(3600);
  expect(await askFor(merchant, '2029-12')).toEqual({ isRepeat: true });
  smtp.down = false;
  await market.advance(3600);

  const mails = smtp.inbox.filter(({ raw }) => raw.includes('statement-2029-12.csv'));
  expect(mails).toMatchObject([{ to: merchant.email, raw: expect.stringContaining('text/csv') }]);
});

import { routes } from '@vendor-wallet/contract';
import { expect, onTestFinished, test } from 'vitest';
import { onPostgres } from '../../../test/support/databases.ts';
import { feesOf, linkAccount, passNights, WEDNESDAY_NOON } from '../../../test/support/fees.ts';
import { balanceOf, outcomesOf, startMarket } from '../../../test/support/market.ts';

/** Two servers on one database. Whatever either logs as an error lands in `errors`. */
async function twoServers() {
  const errors = [];
  const world = { at: WEDNESDAY_NOON, logTo: { write: line => errors.push(line) } };
  const market = await startMarket(world);
  const other = await startMarket({ ...world, env: market.env });
  onTestFinished(() => Promise.all([market.close(), other.close()]));

  /** Moves both clocks and runs no job. */
  async function skip(seconds) {
    await market.ctx.sandboxClock.advance(seconds * 1000);
    await other.ctx.sandboxClock.advance(0);
  }
  const runJobs = () => Promise.all([market.jobs.runAll(), other.jobs.runAll()]);
  return { market, other, errors, skip, runJobs };
}

const many = (count, make) => Promise.all(Array.from({ length: count }, make));
const sumOf = rows => rows.reduce((sum, row) => sum + row.amountMinor, 0);

test.runIf(onPostgres)(
  'the job races itself, collections and payouts, and charges each fee once',
  async () => {
    const { market, errors, skip, runJobs } = await twoServers();
    const consumer = await market.consumer({ balanceMinor: 20_000 });
    const profiles = await many(12, async () => {
      const merchant = await market.merchant();
      await market.topUp(merchant, 1500);
      await linkAccount(merchant);
      return { merchant, order: await market.order(consumer, merchant, { until: 'ready' }) };
    });
    await skip(2 * 86_400);
    // Renews each session now, so that nothing but the race is left.
    await Promise.all(profiles.map(({ merchant }) => balanceOf(merchant)));

    const trade = ({ merchant, order }) => [
      merchant.call(routes.requestPayout),
      merchant.call(routes.collectOrder, { params: order, body: { code: order.pickupCode } }),
    ];
    const requests = profiles.flatMap(trade);
    await Promise.all([...requests, Promise.race(requests).then(runJobs)]);
    await runJobs();

    for (const { merchant } of profiles) {
      const fees = await feesOf(merchant);
      const { items: entries } = await merchant.call(routes.listEntries);
      const { items: payouts } = await merchant.call(routes.listPayouts);
      const paid = fees.items.filter(fee => fee.status === 'charged');
      const charges = entries.filter(entry => entry.type === 'daily_fee');
      const balanceMinor = await balanceOf(merchant);
      expect(fees.items.map(fee => fee.date)).toEqual(['2026-06-12', '2026-06-11']);
      expect(charges.map(entry => entry.memo)).toEqual(paid.map(fee => fee.date));
      expect(balanceMinor + sumOf(paid) + sumOf(payouts)).toBe(1500 + 900);
      expect(entries.filter(entry => entry.balanceAfterMinor < 0)).toEqual([]);
      expect(fees.owedMinor === 0 || balanceMinor === 0).toBe(true);
    }
    expect(errors).toEqual([]);
  },
);

test.runIf(onPostgres)(
  'a debit races a card payment and the job, and nothing is paid or mailed twice',
  async () => {
    const { market, other, errors, skip, runJobs } = await twoServers();
    const merchants = await many(8, () => market.merchant());
    await Promise.all(merchants.map(linkAccount));
    await passNights(market, merchants[0]);
    await skip(86_400);
    await Promise.all(merchants.map(balanceOf));

    const debits = merchants.map(merchant => outcomesOf([merchant.call(routes.payFees)]));
    const cards = merchants.map(merchant => market.topUp(merchant, 500));
    await Promise.all([...debits, ...cards, Promise.race(debits).then(runJobs)]);
    await runJobs();

    for (const merchant of merchants) {
      const debitedMinor = sumOf((await merchant.call(routes.listFeeDebits)).items);
      expect(await balanceOf(merchant)).toBe(500 + debitedMinor - 200);
      expect(await feesOf(merchant)).toMatchObject({ feeStatus: 'active', items: { length: 2 } });
      const mails = [...market.mails, ...other.mails].filter(mail => mail.to === merchant.email);
      const countOf = word => mails.filter(mail => mail.subject.includes(word)).length;
      expect(countOf('arrears')).toBeGreaterThan(0);
      expect(countOf('settled')).toBe(countOf('arrears'));
    }
    expect(errors).toEqual([]);
  },
);

import { routes } from '@vendor-wallet/contract';
import { describe, expect, onTestFinished, test } from 'vitest';
import {
  changeProfile,
  feesOf,
  nightsOf,
  passNights,
  runCommand,
  WEDNESDAY_NOON,
} from '../../../test/support/fees.ts';
import { sharedMarket, startMarket } from '../../../test/support/market.ts';
import { servedMarket } from '../../../test/support/operator.ts';

const HOUR = 3600;
const DAY = 24 * HOUR;
const TOKYO = { lat: 35.68, lng: 139.69 };

async function start() {
  const market = await startMarket({ at: WEDNESDAY_NOON });
  onTestFinished(market.close);
  return {
    market,
    waive: ({ email }, until) => runCommand(market, 'waive', { subject: email, until }),
    waiveAll: until => runCommand(market, 'waive', { all: true, until }),
    subjectsFor: ({ email }) =>
      market.mails.filter(mail => mail.to === email).map(mail => mail.subject),
  };
}

const datesOf = async merchant => (await nightsOf(merchant)).map(([date]) => date);

test('waived dates are neither charged nor warned of, and the one after them is', async () => {
  const { market, waive, subjectsFor } = await start();
  const [away, other] = [await market.merchant(), await market.merchant()];

  await waive(away, '2026-06-12');
  expect(await feesOf(away)).toMatchObject({
    waivedUntil: '2026-06-12',
    nextChargeAt: '2026-06-13T05:05:00.000Z',
  });
  for (let quarterDay = 0; quarterDay < 8; quarterDay++) {
    await market.advance(6 * HOUR);
  }
  expect(await feesOf(away)).toMatchObject({ items: [], waivedUntil: '2026-06-12' });
  expect(subjectsFor(away)).toEqual(['Your daily fees are waived through Friday 12 June 2026']);
  expect(await datesOf(other)).toEqual(['2026-06-11', '2026-06-12']);

  await market.advance(6 * HOUR);
  expect(subjectsFor(away).at(-1)).toContain('not covered');
  await passNights(market, away);
  expect(await feesOf(away)).toMatchObject({ items: [{ date: '2026-06-13' }], waivedUntil: null });
});

test('a waiver for all covers those who join, each by its own clocks, and outlasts downtime', async () => {
  const { market, waiveAll, subjectsFor } = await start();
  const early = await market.merchant();
  await early.call(routes.updateMe, { body: { notificationsEnabled: false } });
  await waiveAll('2026-06-15');
  await market.advance(DAY);
  const joiner = await market.merchant(TOKYO);
  expect(await feesOf(joiner)).toMatchObject({ waivedUntil: '2026-06-15' });

  await market.advance(5 * DAY);

  expect(await datesOf(early)).toEqual(['2026-06-16']);
  expect(await datesOf(joiner)).toEqual(['2026-06-16', '2026-06-17']);
  expect(subjectsFor(early)).toEqual(['Your daily fees are waived through Monday 15 June 2026']);
});

test('a waiver that is ended after 18:00 brings the warning, and its past days stay free', async () => {
  const { market, waive, subjectsFor } = await start();
  const merchant = await market.merchant();
  await waive(merchant, '2026-07-31');
  await market.advanceTo('2026-06-13T20:00:00-05:00');

  const { summary } = await waive(merchant, '2026-06-13');
  await market.advance(60);
  expect(summary).toContain('through 2026-06-13, in place of 2026-07-31');
  expect(subjectsFor(merchant).slice(1)).toEqual([
    'Your daily fees are waived through Saturday 13 June 2026',
    "Tonight's $1.00 daily fee is not covered",
  ]);

  await passNights(market, merchant);
  expect(await datesOf(merchant)).toEqual(['2026-06-14']);
});

test('of its own waiver and everybody’s, a stall has the longer, and hears only of a change', async () => {
  const { market, waive, waiveAll, subjectsFor } = await start();
  const [away, other] = [await market.merchant(), await market.merchant()];
  await waive(away, '2026-06-30');
  await waiveAll('2026-06-20');
  expect((await waive(other, '2026-06-12')).summary).toContain('for all runs through 2026-06-20');
  expect(await waiveAll('2026-06-20')).toMatchObject({ outcome: 'unchanged' });

  await waiveAll('2026-06-10');
  await market.advance(0);

  expect(await feesOf(away)).toMatchObject({ waivedUntil: '2026-06-30' });
  expect(await feesOf(other)).toMatchObject({ waivedUntil: '2026-06-12' });
  expect([subjectsFor(away).length, subjectsFor(other).length]).toEqual([1, 2]);
});

test('a suspended stall still owes, and once it has paid is free for the rest of the waiver', async () => {
  const { market, waive, waiveAll } = await start();
  const merchant = await market.merchant();
  await passNights(market, merchant, 3);

  for (const done of [await waive(merchant, '2026-06-18'), await waiveAll('2026-06-16')]) {
    expect(done.summary).toContain('$3.00 is owed already, and stays owed.');
  }
  await market.advance(2 * DAY);
  expect(await feesOf(merchant)).toMatchObject({ feeStatus: 'suspended', owedMinor: 300 });
  await market.topUp(merchant, 500);
  await passNights(market, merchant);

  expect((await datesOf(merchant)).slice(3)).toEqual(['2026-06-19']);
});

test('a truck that moves keeps its last free date', async () => {
  const { market, waive } = await start();
  const truck = await market.merchant();
  await waive(truck, '2026-06-12');
  await market.advance(DAY);

  await changeProfile(truck, TOKYO);

  expect(await feesOf(truck)).toMatchObject({ nextChargeAt: '2026-06-12T15:05:00.000Z' });
  await passNights(market, truck);
  expect(await datesOf(truck)).toEqual(['2026-06-13']);
});

describe('refusals', () => {
  const market = sharedMarket({ at: WEDNESDAY_NOON });

  test.each([
    [{ until: '2026-06-09' }, /has passed.*2026-06-10/],
    [{ until: '2026-02-30' }, /real date/],
    [{ until: '12/06/2026' }, /real date/],
    [{ until: '2062-06-30' }, /a year at most/],
    [{}, /--until/],
    [{ until: '2026-06-30', all: true }, /either a person or --all/],
    [{ until: '2026-06-30', subject: undefined }, /either a person or --all/],
    [{ until: '2026-06-09', subject: undefined, all: true }, /has passed/],
  ])('%j changes nothing', async (input, why) => {
    const merchant = await market.merchant();
    const waiving = runCommand(market, 'waive', { subject: merchant.email, ...input });
    await expect(waiving).rejects.toThrow(why);
    expect(await feesOf(merchant)).toMatchObject({ waivedUntil: null });
  });
});

describe('from the command line', () => {
  const { market, operator } = servedMarket();

  test('both forms are on the trail, and a dry run changes nothing', async () => {
    const merchant = await market.merchant();
    const { now } = await market.advance(0);
    const [soon, later] = [5, 9].map(days =>
      new Date(Date.parse(now) + days * DAY * 1000).toISOString().slice(0, 10),
    );

    await operator.change('waive', '--all', '--until', later, '--dry-run');
    await operator.change('waive', merchant.email, '--until', ` ${soon}`);
    expect(await feesOf(merchant)).toMatchObject({ waivedUntil: soon });
    await operator.change('waive', '--all', '--until', later);

    expect(await feesOf(merchant)).toMatchObject({ waivedUntil: later });
    expect((await operator.json('trail')).trail.map(action => action.summary)).toEqual([
      `Waive the daily fees of every merchant through ${later}.`,
      `Waive the daily fees of Taco Truck through ${soon}.`,
    ]);
  });
});

import { routes } from '@vendor-wallet/contract';
import { expect, onTestFinished, test } from 'vitest';
import { newDatabaseEnv } from '../../../test/support/cli.ts';
import { onPostgres } from '../../../test/support/databases.ts';
import {
  feesOf,
  passNights,
  runCommand,
  untilEvening,
  WEDNESDAY_NOON,
} from '../../../test/support/fees.ts';
import { startMarket } from '../../../test/support/market.ts';
import { adoptFee } from './rate-changes.ts';

const DAY = 24 * 3600;
const RISE_TO_2 = 'The daily fee rises to $2.00 on Thursday 18 June 2026';

async function start(env) {
  const market = await startMarket({ at: WEDNESDAY_NOON, env });
  onTestFinished(market.close);
  return market;
}

async function marketWithStall() {
  const market = await start();
  const merchant = await market.merchant();
  await market.topUp(merchant, 6000);
  return { market, merchant, startWith: amountMinor => adoptFee(market.ctx, amountMinor) };
}

const amountsOf = async merchant =>
  (await feesOf(merchant)).items.map(fee => fee.amountMinor).reverse();
const times = (count, amountMinor) => Array(count).fill(amountMinor);
const newsFor = ({ mails }, { email }) =>
  mails.filter(mail => mail.to === email && mail.subject.startsWith('The daily fee'));
const subjectsFor = (market, merchant) => newsFor(market, merchant).map(mail => mail.subject);
const trailOf = async market =>
  (await runCommand(market, 'trail')).trail.map(action => action.summary).reverse();

test('a fee that doubles at a restart is announced, and waits seven nights through more restarts', async () => {
  const env = await newDatabaseEnv();
  const first = await startMarket({ at: WEDNESDAY_NOON, env });
  const { email } = await first.merchant().then(async merchant => {
    await first.topUp(merchant, 6000);
    await merchant.call(routes.updateMe, { body: { notificationsEnabled: false } });
    return merchant;
  });
  await first.close();
  const second = await startMarket({ at: WEDNESDAY_NOON, env: { ...env, DAILY_FEE_MINOR: '200' } });
  await second.advance(3 * DAY);
  await second.close();
  expect(subjectsFor(second, { email })).toEqual([RISE_TO_2]);

  const market = await start(second.env);
  const merchant = await market.signIn(email);
  const feeRise = { amountMinor: 200, startsAt: '2026-06-17T17:00:00.000Z' };
  expect(await market.anyone.call(routes.getConfig)).toMatchObject({ dailyFeeMinor: 100, feeRise });
  expect(await feesOf(merchant)).toMatchObject({
    dailyFeeMinor: 100,
    feeRise: { ...feeRise, firstDate: '2026-06-18' },
  });

  await passNights(market, merchant, 5);

  expect(await amountsOf(merchant)).toEqual([...times(7, 100), 200]);
  expect(await market.anyone.call(routes.getConfig)).toMatchObject({
    dailyFeeMinor: 200,
    feeRise: null,
  });
  expect(subjectsFor(market, merchant)).toEqual([]);
  expect(await trailOf(market)).toEqual([
    'Raise the daily fee from $1.00 to $2.00 after 2026-06-17T17:00:00.000Z.',
  ]);
});

test.runIf(onPostgres)('servers that start together make the change once', async () => {
  const { market, merchant } = await marketWithStall();
  await Promise.all([1, 2, 3].map(() => start({ ...market.env, DAILY_FEE_MINOR: '200' })));
  await passNights(market, merchant);

  expect(await trailOf(market)).toHaveLength(1);
  expect(subjectsFor(market, merchant)).toEqual([RISE_TO_2]);
  expect(await market.anyone.call(routes.getConfig)).toMatchObject({
    feeRise: { amountMinor: 200 },
  });
});

test('with no merchants a rise applies at once', async () => {
  const market = await start();
  await adoptFee(market.ctx, 200);
  const merchant = await market.merchant();
  await passNights(market, merchant);

  expect(await amountsOf(merchant)).toEqual([200]);
  expect(await trailOf(market)).toEqual(['Change the daily fee from $1.00 to $2.00.']);
});

// prettier-ignore
test.each([
  ['a higher fee waits its own week', 300, [...times(10, 100), 300], 'rises to $3.00 on Sunday 21 June 2026'],
  ['a fee between the two keeps the date', 150, [...times(7, 100), ...times(4, 150)], 'rises to $1.50 on Thursday 18 June 2026'],
  ['the old fee calls the rise off', 100, times(11, 100), 'stays $1.00'],
  ['a lower fee applies that night', 50, [...times(3, 100), ...times(8, 50)], 'is now $0.50'],
])('three days into the wait, %s', async (_, amountMinor, amounts, news) => {
  const { market, merchant, startWith } = await marketWithStall();
  await startWith(200);
  await market.advance(3 * DAY);

  await startWith(amountMinor);
  await passNights(market, merchant, 8);

  expect(await amountsOf(merchant)).toEqual(amounts);
  expect(subjectsFor(market, merchant)).toEqual([RISE_TO_2, `The daily fee ${news}`]);
  expect(newsFor(market, merchant)[1].text).toContain('replaces the rise to $2.00');
  expect(await trailOf(market)).toHaveLength(2);
});

test('a merchant who joins during the wait is told, in the dates of its own zone', async () => {
  const { market, startWith } = await marketWithStall();
  await startWith(200);
  await market.advance(5 * DAY);
  const tokyo = await market.merchant({ lat: 35.68, lng: 139.69 });
  await market.topUp(tokyo, 2000);
  await passNights(market, tokyo, 3);

  expect(subjectsFor(market, tokyo)).toEqual([
    'The daily fee rises to $2.00 on Friday 19 June 2026',
  ]);
  expect((await feesOf(tokyo)).items).toMatchObject([
    { date: '2026-06-19', amountMinor: 200 },
    { date: '2026-06-18', amountMinor: 100 },
    { date: '2026-06-17', amountMinor: 100 },
  ]);
});

test.each([
  [300, [...times(7, 100), ...times(2, 200)]],
  [150, [...times(7, 100), ...times(2, 150)]],
])(
  'missed nights cost no more than in their own time, on a restart at %d',
  async (fee, amounts) => {
    const { market, merchant, startWith } = await marketWithStall();
    await startWith(200);
    await market.ctx.sandboxClock.advance(9 * DAY * 1000);

    await startWith(fee);
    await market.advance(0);

    expect(await amountsOf(merchant)).toEqual(amounts);
  },
);

test('the warning names the fee that will be charged, and the card limit follows the one in force', async () => {
  const market = await start();
  const merchant = await market.merchant();
  await market.topUp(merchant, 850);
  await adoptFee(market.ctx, 200);
  expect((await feesOf(merchant)).card.maxMinor).toBe(6500 - 850);

  await passNights(market, merchant, 7);
  await untilEvening(market, merchant);

  expect(market.mails.at(-1).subject).toBe("Tonight's $2.00 daily fee is not covered");
  expect((await feesOf(merchant)).card.maxMinor).toBe(12_500 - 850);
});

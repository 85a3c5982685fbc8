import { routes } from '@vendor-wallet/contract';
import { beforeEach, describe, expect, test } from 'vitest';
import { changeProfile, isListed, passNights } from '../../../test/support/fees.ts';
import { AUSTIN, balanceOf, outcomesOf, sharedMarket } from '../../../test/support/market.ts';

const MINUTE_MS = 60_000;

/** Moving this passes time with no job run, as when the jobs are behind. */
let realMs = Date.parse('2027-06-01T13:00:00Z');
const market = sharedMarket({ realTimeMs: () => realMs });
const passQuietly = ms => void (realMs += ms);
const inMinutes = minutes =>
  new Date(market.ctx.clock.now().getTime() + minutes * MINUTE_MS).toISOString();

let merchant;
let consumer;
let stalls = 0;
beforeEach(async () => {
  merchant = await market.merchant({ lat: AUSTIN.lat + 0.2 * stalls++ });
  consumer = await market.consumer({ balanceMinor: 5000 });
});

const change = body => changeProfile(merchant, body);
const pageFor = person => person.call(routes.getMerchant, { params: { id: merchant.profile.id } });
const order = () => market.order(consumer, merchant);
const stored = () =>
  market.db
    .selectFrom('merchants')
    .select(['isOpen', 'openUntil', 'pausedUntil'])
    .where('id', '=', merchant.profile.id)
    .executeTakeFirstOrThrow();

const CLOSED = { isOpen: false, openUntil: null, pausedUntil: null };

async function expectTrading(isTrading) {
  expect((await pageFor(consumer)).acceptingOrders).toBe(isTrading);
  expect(await isListed(consumer, merchant)).toBe(isTrading);
  const beforeMinor = await balanceOf(consumer);
  expect(await outcomesOf([order()])).toEqual([isTrading ? 'ok' : 'closed']);
  expect(beforeMinor - (await balanceOf(consumer))).toBe(isTrading ? 900 : 0);
}

test('a pause stops orders and listing, says until when, and ends by itself', async () => {
  const waiting = await order();
  const pausedUntil = '2027-06-01T13:05:00.000Z';
  const paused = await change({ pausedUntil: '2027-06-01T08:05:00-05:00' });
  expect(paused).toMatchObject({ isOpen: true, pausedUntil, acceptingOrders: false });
  await expect(order()).rejects.toThrow('This vendor has paused orders until 8:05 AM.');
  const accepted = await merchant.call(routes.acceptOrder, { params: { id: waiting.id } });
  expect(accepted.status).toBe('accepted');

  passQuietly(5 * MINUTE_MS - 1);
  await expectTrading(false);
  passQuietly(1);
  await expectTrading(true);
  expect(await pageFor(merchant)).toMatchObject({ isOpen: true, pausedUntil: null });
});

test('resuming ends a pause, and leaves the closing time', async () => {
  const openUntil = inMinutes(60);
  await change({ openUntil, pausedUntil: inMinutes(20) });
  expect(await change({ pausedUntil: null })).toMatchObject({ openUntil, pausedUntil: null });
  await expectTrading(true);
});

test('a pause that outlasts the closing time promises nothing', async () => {
  await change({ openUntil: inMinutes(5), pausedUntil: inMinutes(10) });
  await expect(order()).rejects.toThrow('This vendor is closed right now.');
  passQuietly(10 * MINUTE_MS);
  await expectTrading(false);
});

test('it is closed from its closing time, and the job then changes no answer', async () => {
  const openUntil = inMinutes(5);
  await change({ openUntil });
  passQuietly(5 * MINUTE_MS - 1);
  await expectTrading(true);
  passQuietly(1);
  await expectTrading(false);
  const { version, ...beforeJob } = await pageFor(merchant);
  expect(beforeJob).toMatchObject({ ...CLOSED, closedReason: 'closing_time', closedAt: openUntil });
  expect(await pageFor(consumer)).not.toHaveProperty('closedAt');
  expect((await stored()).isOpen).toBe(true);

  const signals = [];
  market.ctx.bus.subscribe(signal => signals.push(signal));
  await market.jobs.runAll();
  expect(await stored()).toEqual(CLOSED);
  expect(await pageFor(merchant)).toEqual({
    ...beforeJob,
    version: version + 1,
    digest: expect.any(String),
  });
  await expect
    .poll(() => signals)
    .toContainEqual({ kind: 'hint', userId: merchant.user.id, topics: ['stall'] });
});

async function missThreeOrders() {
  await Promise.all([order(), order(), order()]);
  await change({ pausedUntil: inMinutes(30) });
  await market.advance(600);
}

describe.each([
  ['its owner', null, () => change({ isOpen: false })],
  ['three missed orders', 'missed_orders', missThreeOrders],
  ['the job', 'closing_time', () => market.advance(15 * 60)],
  ['its time, with the job behind', 'closing_time', () => passQuietly(15 * MINUTE_MS)],
])('closed by %s', (_, closedReason, close) => {
  beforeEach(async () => {
    await change({ openUntil: inMinutes(15) });
    await close();
  });

  test('it has no times, and no late extension, pause or resumption opens it', async () => {
    const late = [
      { openUntil: inMinutes(30) },
      { pausedUntil: inMinutes(10) },
      { openUntil: null },
      { pausedUntil: null },
      { prepMinutes: 10 },
    ];
    expect(await outcomesOf(late.map(change))).toEqual(['closed', 'closed', 'ok', 'ok', 'ok']);
    expect(await stored()).toEqual(CLOSED);
    expect(await pageFor(merchant)).toMatchObject({ ...CLOSED, closedReason });
    await expectTrading(false);
  });

  test('`isOpen` alone opens it with no closing time', async () => {
    await change({ isOpen: true });
    await market.advance(20 * 60);
    expect(await pageFor(merchant)).toMatchObject({
      ...CLOSED,
      isOpen: true,
      closedReason: null,
      closedAt: null,
    });
    await expectTrading(true);
  });
});

test('a repeat of `isOpen` leaves the times of an open stall', async () => {
  const times = { openUntil: inMinutes(60), pausedUntil: inMinutes(10) };
  await change(times);
  expect(await change({ isOpen: true })).toMatchObject(times);
});

test('orders that expire after the closing time are not why it closed', async () => {
  await Promise.all([order(), order(), order()]);
  await change({ openUntil: inMinutes(1) });
  await market.advance(600);
  expect((await pageFor(merchant)).closedReason).toBe('closing_time');
});

test('orders from before the closing time do not close a stall that has opened again', async () => {
  await Promise.all([order(), order(), order()]);
  await change({ openUntil: inMinutes(1) });
  passQuietly(2 * MINUTE_MS);
  await change({ isOpen: true });
  await market.advance(600);
  await expectTrading(true);
});

test('one phone closes as another extends and pauses, and it ends closed', async () => {
  for (let round = 0; round < 10; round++) {
    await change({ isOpen: true, openUntil: inMinutes(5) });
    const bodies = [{ openUntil: inMinutes(35) }, { pausedUntil: inMinutes(10) }];
    bodies.splice(round % 3, 0, { isOpen: false });
    await outcomesOf(bodies.map(change));
    expect(await stored()).toEqual(CLOSED);
  }
});

test('the job does not close a stall that is opened again as it runs', async () => {
  for (let round = 0; round < 10; round++) {
    await change({ isOpen: true, openUntil: inMinutes(1) });
    passQuietly(MINUTE_MS);
    const openUntil = inMinutes(30);
    await Promise.all([market.jobs.runAll(), change({ isOpen: true, openUntil })]);
    expect(await pageFor(merchant)).toMatchObject({ isOpen: true, openUntil });
  }
});

test('a bad time or preparation time is refused with its cause, and changes nothing', async () => {
  const before = await pageFor(merchant);
  for (const [field, value, cause] of [
    ['openUntil', inMinutes(0), 'has passed'],
    ['openUntil', '0000-01-01T00:00:00Z', 'has passed'],
    ['openUntil', inMinutes(7 * 24 * 60 + 1), 'within 7 days'],
    ['openUntil', '14:00', 'with its zone'],
    ['openUntil', '2027-06-01T23:00:00', 'with its zone'],
    ['openUntil', '2027-06-31T23:00:00Z', 'with its zone'],
    ['pausedUntil', inMinutes(-1), 'has passed'],
    ['pausedUntil', inMinutes(241), 'within 4 hours'],
    ['pausedUntil', 20, 'with its zone'],
    ...[0, 241, 7.5, '10'].map(minutes => ['prepMinutes', minutes, 'from 1 to 240']),
  ]) {
    await expect(change({ name: 'Renamed', [field]: value })).rejects.toMatchObject({
      code: 'invalid_request',
      message: expect.stringMatching(`${field}: .*${cause}`),
    });
  }
  expect(await pageFor(merchant)).toEqual(before);
});

test('the preparation time is public, outlasts closing, and can be taken away', async () => {
  await change({ prepMinutes: 15 });
  await change({ isOpen: false });
  expect((await pageFor(consumer)).prepMinutes).toBe(15);
  expect((await change({ prepMinutes: null })).prepMinutes).toBeNull();
});

test('a stall that owes fees shows no pause, since its end would bring no orders', async () => {
  await passNights(market, merchant);
  await change({ pausedUntil: inMinutes(10) });
  expect(await pageFor(consumer)).toMatchObject({ pausedUntil: null, acceptingOrders: false });
  expect(await outcomesOf([order()])).toEqual(['suspended']);
});

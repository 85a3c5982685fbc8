import { randomUUID } from 'node:crypto';
import { checkoutReturnPath, routes } from '@vendor-wallet/contract';
import { beforeAll, expect, test } from 'vitest';
import { sharedMarket } from '../../../../../test/support/market.ts';
import {
  chooseAtCheckout,
  CREDITED,
  eventsOf,
  failed,
  holdGateway,
  newTopUp,
  PENDING,
  standingOf,
  startTopUp,
} from '../../../../../test/support/topups.ts';

const market = sharedMarket({ at: '2030-03-01T12:00:00Z' });
beforeAll(() => market.anyone.call(routes.setGateway, { body: { checkout: true } }));

const ask = (route, { id, owner }) => owner.call(route, { params: { id } });
const returnUrlOf = ({ id }) => market.url + checkoutReturnPath(id);

async function expectClosed(answer, words) {
  const html = await answer.text();
  expect(answer.status).toBe(410);
  expect(html).toContain(words);
  expect(html).not.toContain('<form');
}

test('a top-up waits on a page that shows its amount and takes no card', async () => {
  const topUp = await newTopUp(market);
  const html = await (await fetch(topUp.checkoutUrl)).text();
  expect(html).toMatch(/\$20\.00.*test money/s);
  expect(html).not.toContain('<input');
  expect(html).toContain(`href="${returnUrlOf(topUp)}"`);
  await market.advance(60);
  expect(await ask(routes.checkTopUp, topUp)).toMatchObject({ waitingFor: 'payer' });
});

test.each([
  [2000, CREDITED, 'has been paid'],
  [1313, failed('declined'), 'was declined'],
])('paying %i ends the top-up before the payer is back', async (amountMinor, end, words) => {
  const topUp = await newTopUp(market, amountMinor);
  expect((await chooseAtCheckout(topUp, 'pay')).url).toBe(returnUrlOf(topUp));
  expect(await standingOf(market, topUp)).toEqual(end);
  await expectClosed(await fetch(topUp.checkoutUrl), words);
});

test('a decline ends nothing, and the next try pays', async () => {
  const topUp = await newTopUp(market);
  expect(await (await chooseAtCheckout(topUp, 'decline')).text()).toMatch(/<form.*was declined/s);
  expect(await standingOf(market, topUp)).toEqual(PENDING);
  await chooseAtCheckout(topUp, 'pay');
  expect(await eventsOf(market, topUp)).toEqual(['credited']);
});

test('a payment that takes a while can be neither cancelled nor hurried', async () => {
  const [owner, key] = [await market.consumer(), randomUUID()];
  const topUp = { ...(await startTopUp(owner, 2000, key)), owner };
  expect((await chooseAtCheckout(topUp, 'slow')).url).toBe(returnUrlOf(topUp));
  await expectClosed(await fetch(topUp.checkoutUrl), 'being processed');
  for (const route of [routes.checkTopUp, routes.cancelTopUp]) {
    expect(await ask(route, topUp)).toMatchObject({ waitingFor: 'provider' });
  }
  await chooseAtCheckout(topUp, 'pay');
  await startTopUp(owner, 2000, key);
  await market.advance(19);
  expect(await standingOf(market, topUp)).toEqual(PENDING);
  await market.advance(1);
  expect(await standingOf(market, topUp)).toEqual(CREDITED);
});

test.each([
  ['its payer cancels', topUp => ask(routes.cancelTopUp, topUp)],
  ['30 minutes pass', () => market.advance(1800)],
])('a page that is left open charges nothing once %s', async (_, end) => {
  const topUp = await newTopUp(market);
  await end(topUp);
  for (const choice of ['pay', 'decline', 'slow']) {
    await expectClosed(await chooseAtCheckout(topUp, choice), 'was cancelled');
  }
  await market.advance(60);
  expect(await standingOf(market, topUp)).toEqual(failed('abandoned'));
  expect(await eventsOf(market, topUp)).toEqual([]);
});

test('submits that come at once make one charge, and all go on', async () => {
  const topUp = await newTopUp(market);
  const choices = ['pay', 'slow', 'pay', 'pay'];
  const answers = await Promise.all(choices.map(choice => chooseAtCheckout(topUp, choice)));
  expect(answers.map(({ url }) => url)).toEqual(choices.map(() => returnUrlOf(topUp)));
  await market.advance(20);
  expect(await standingOf(market, topUp)).toEqual(CREDITED);
  const events = market.db
    .selectFrom('paymentEvents')
    .where('intentId', '=', topUp.gatewayIntentId);
  expect(await events.select('eventId').distinct().execute()).toHaveLength(1);
});

test('of a payment and a cancellation that race, one wins whole', async () => {
  const race = async () => {
    const topUp = await newTopUp(market);
    const [, page] = await Promise.all([
      ask(routes.cancelTopUp, topUp),
      chooseAtCheckout(topUp, 'pay'),
    ]);
    expect([await standingOf(market, topUp), await eventsOf(market, topUp)]).toEqual(
      page.ok ? [CREDITED, ['credited']] : [failed('abandoned'), []],
    );
  };
  await Promise.all(Array.from({ length: 12 }, race));
});

test('a hold keeps a payment pending, and its release pays no page that is still open', async () => {
  const release = await holdGateway(market);
  const [paid, open] = [await newTopUp(market), await newTopUp(market)];
  await chooseAtCheckout(paid, 'pay');
  expect(await standingOf(market, paid)).toEqual(PENDING);
  await release();
  expect(await standingOf(market, paid)).toEqual(CREDITED);
  expect(await standingOf(market, open)).toEqual(PENDING);
});

test('an unknown checkout or choice is refused', async () => {
  const topUp = await newTopUp(market);
  const statusAt = async id => (await fetch(new URL(id, topUp.checkoutUrl))).status;
  expect(await statusAt(`local_${randomUUID()}`)).toBe(404);
  expect(await statusAt('local_%00')).toBe(404);
  expect((await chooseAtCheckout(topUp, 'twice')).status).toBe(400);
  expect(await standingOf(market, topUp)).toEqual(PENDING);
});

import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { routes } from '@vendor-wallet/contract';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { sharedMarket } from '../../../../../test/support/market.ts';
import { sumOf } from '../../../../../test/support/providers/books.ts';
import {
  CREDITED,
  eventsOf,
  failed,
  newTopUp,
  PENDING,
  sendWebhook,
  showCheckout,
  standingOf,
  webhookBody,
  whileBroken,
} from '../../../../../test/support/topups.ts';
import { conformanceChecks } from '../../../../gateway.ts';
import { transact } from '../../../../platform/context.ts';
import { openLocalGateway } from './gateway.ts';
import { payIntent, payIntentSlowly } from './intents.ts';

const market = sharedMarket({ env: { LOG_LEVEL: 'silent' } });

const setHold = hold => market.anyone.call(routes.setGateway, { body: { hold } });
beforeEach(() => setHold(true));

test('held top-ups stay pending, and end by their amounts when released', async () => {
  const topUps = [await newTopUp(market), await newTopUp(market, 1313)];
  const standings = () => Promise.all(topUps.map(topUp => standingOf(market, topUp)));
  await market.advance(60);
  expect(await standings()).toEqual([PENDING, PENDING]);
  await setHold(false);
  expect(await standings()).toEqual([CREDITED, failed('declined')]);
});

test('a webhook that the wallet could not take is sent again', async () => {
  const topUp = await newTopUp(market);
  await whileBroken(market, 'ledger_entries', () => setHold(false));
  expect(await standingOf(market, topUp)).toEqual(PENDING);
  await market.advance(5);
  expect(await standingOf(market, topUp)).toEqual(CREDITED);
});

test('a switch that is left out stays as it is', async () => {
  const set = body => market.anyone.call(routes.setGateway, { body });
  expect(await set({ checkout: true })).toEqual({ hold: true, checkout: true });
  expect(await set({ hold: false })).toEqual({ hold: false, checkout: true });
  expect(await set({})).toEqual({ hold: false, checkout: true });
  await set({ checkout: false });
  expect(await market.anyone.call(routes.getGateway)).toEqual({ hold: false, checkout: false });
});

test('OpenAPI clients find the hold under its released name', async () => {
  const { paths } = await (await fetch(`${market.url}/openapi.json`)).json();
  expect(paths['/sandbox/gateway'].post.operationId).toBe('holdGateway');
});

test('a held top-up is abandoned after 30 minutes, and a release then charges nothing', async () => {
  const topUp = await newTopUp(market);
  await market.advance(1800);
  await setHold(false);
  expect(await standingOf(market, topUp)).toEqual(failed('abandoned'));
  expect(await eventsOf(market, topUp)).toEqual([]);
});

const gateway = () => openLocalGateway(market.ctx, () => `${market.url}/webhooks/payments`).gateway;

test.each([
  [2000, 'succeeded'],
  [1313, 'failed'],
])('cancelling an intent of %i that has %s changes nothing', async (amountMinor, status) => {
  const { gatewayIntentId } = await newTopUp(market, amountMinor);
  await setHold(false);
  expect(await gateway().cancel(gatewayIntentId)).toBe(status);
  expect(await gateway().status(gatewayIntentId)).toBe(status);
});

test('a refund goes once for each id, as far as the charge lasts, and its total is echoed', async () => {
  const topUp = await newTopUp(market);
  await setHold(false);
  const refund = (refundId, amountMinor) =>
    gateway().refund(topUp.gatewayIntentId, amountMinor, { refundId });
  expect(await Promise.all([refund('a', 500), refund('a', 500)])).toEqual(['sent', 'sent']);
  expect(await standingOf(market, topUp)).toMatchObject({ balanceMinor: 1500 });
  expect(await refund('b', 1501)).toBe('refused');
  const rivals = await Promise.all([refund('c', 1500), refund('d', 1500)]);
  expect(rivals.sort()).toEqual(['refused', 'sent']);
  expect(await refund('a', 500)).toBe('sent');
  expect(await standingOf(market, topUp)).toMatchObject({ balanceMinor: 0 });
  expect(await gateway().refund('no-such-intent', 500, { refundId: 'e' })).toBe('refused');
});

test.each([
  ['after it was abandoned', 1800, {}, 'abandoned'],
  ['of a greater amount', 0, { amountMinor: 2500 }, 'mismatch'],
  ['in another currency', 0, { currency: 'EUR' }, 'mismatch'],
])('a success signed by hand %s goes back with no case', async (_, seconds, changes, failure) => {
  const topUp = await newTopUp(market);
  await market.advance(seconds);
  await sendWebhook(market, webhookBody('succeeded', topUp, changes));
  await market.advance(1);
  expect(await standingOf(market, topUp)).toEqual(failed(failure));
  const { cardRefund } = await topUp.owner.call(routes.getTopUp, { params: topUp });
  expect(cardRefund).toBe('sent');
});

describe('conformance', () => {
  const webhooks = [];
  const inbox = createServer(async (request, response) => {
    webhooks.push({ headers: request.headers, body: await buffer(request) });
    response.end();
  });
  beforeAll(() => once(inbox.listen(0, '127.0.0.1'), 'listening'));
  afterAll(() => void inbox.close());

  const open = () => openLocalGateway(market.ctx, () => `http://127.0.0.1:${inbox.address().port}`);

  const tryToPay = ({ intentId }) => transact(market.ctx, tx => payIntent(tx, intentId));

  test.each(conformanceChecks)('$name', async ({ run }) => {
    await showCheckout(market);
    await setHold(false);
    await run({
      open: () => open().gateway,
      currency: market.ctx.settings.currency,
      declineMinor: 1313,
      webhookSecret: market.ctx.settings.webhookSecrets[0],
      async finishCheckout({ intentId }) {
        await tryToPay({ intentId });
        await open().webhooks.sendNow(intentId);
        return webhooks.find(({ body }) => body.includes(intentId));
      },
      tryToPay,
      startProcessing: ({ intentId }) => transact(market.ctx, tx => payIntentSlowly(tx, intentId)),
      async refundedMinor({ intentId }) {
        const refunds = market.db.selectFrom('localRefunds').where('intentId', '=', intentId);
        return sumOf(await refunds.select('amountMinor').execute());
      },
    });
  });
});

import { routes } from '@vendor-wallet/contract';
import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { onPostgres } from '../../../test/support/databases.ts';
import { entriesOf, sharedMarket, startMarket } from '../../../test/support/market.ts';
import {
  CREDITED,
  eventsOf,
  failed,
  newSecret,
  newTopUp,
  PENDING,
  sendWebhook,
  standingOf,
  webhookBody,
  whileBroken,
} from '../../../test/support/topups.ts';

const [NEW_SECRET, OLD_SECRET] = [newSecret(), newSecret()];
const market = sharedMarket({
  env: { WEBHOOK_SECRET: `${NEW_SECRET} ${OLD_SECRET}`, LOG_LEVEL: 'silent' },
});
beforeAll(() => market.anyone.call(routes.setGateway, { body: { hold: true } }));

const report = (...event) => sendWebhook(market, webhookBody(...event));

describe('a verified webhook', () => {
  test('credits once, and nothing after it changes that', async () => {
    const topUp = await newTopUp(market);
    expect(await standingOf(market, topUp)).toEqual(PENDING);
    for (const status of ['succeeded', 'succeeded', 'failed']) {
      expect(await report(status, topUp)).toBe(200);
    }
    expect(await standingOf(market, topUp)).toEqual(CREDITED);
    expect(await eventsOf(market, topUp)).toEqual([
      'credited',
      'duplicate',
      'failure_after_success',
    ]);
    expect((await topUp.owner.call(routes.listEntries)).items).toMatchObject([
      { type: 'topup', amountMinor: 2000, externalRef: topUp.gatewayIntentId },
    ]);
  });

  test('of a charge below zero fails the top-up for good, and opens a case', async () => {
    const topUp = await newTopUp(market);
    expect(await report('succeeded', topUp, { amountMinor: -2000 })).toBe(200);
    expect(await report('succeeded', topUp)).toBe(200);
    expect(await standingOf(market, topUp)).toEqual(failed('mismatch', 'stranded_payment'));
  });

  test('is verified over its own bytes, and may name the currency in lower case', async () => {
    const topUp = await newTopUp(market);
    const body = webhookBody('succeeded', topUp, { currency: 'usd', payer: 'Ñ' });
    expect(await sendWebhook(market, `${body.replaceAll(',', ' ,\n')}\n`)).toBe(200);
    expect(await standingOf(market, topUp)).toEqual(CREDITED);
  });

  test.each([
    ['of another type', 200, 'irrelevant', topUp => webhookBody('created', topUp)],
    ['that is no JSON', 400, 'unreadable', () => 'paid'],
    [
      'with a fraction',
      400,
      'unreadable',
      topUp => webhookBody('succeeded', topUp, { amountMinor: 20.5 }),
    ],
    [
      'for an unknown intent',
      200,
      'unknown_intent',
      topUp => webhookBody('succeeded', topUp, { intentId: 'other' }),
    ],
  ])('%s gets %i, and is on record as %s', async (_, status, outcome, bodyFor) => {
    const topUp = await newTopUp(market);
    expect(await sendWebhook(market, bodyFor(topUp))).toBe(status);
    const events = market.db.selectFrom('paymentEvents').select('outcome').orderBy('seq', 'desc');
    expect(await events.executeTakeFirst()).toEqual({ outcome });
    expect(await standingOf(market, topUp)).toEqual(PENDING);
  });
});

test.each([
  ['under another secret', { secret: newSecret() }],
  ['changed after signing', { signed: '{}' }],
  ['with no signature', { headers: { 'webhook-signature': '' } }],
  ['six minutes old', { ageSeconds: 360 }],
  ['from an hour ahead', { ageSeconds: -3600 }],
])('a webhook %s gets 401 and leaves no trace', async (_, forgery) => {
  const topUp = await newTopUp(market);
  expect(await sendWebhook(market, webhookBody('succeeded', topUp), forgery)).toBe(401);
  expect(await standingOf(market, topUp)).toEqual(PENDING);
  expect(await eventsOf(market, topUp)).toEqual([]);
});

describe('rotating the secret', () => {
  test('both work while both are set', async () => {
    for (const secret of [OLD_SECRET, NEW_SECRET]) {
      const topUp = await newTopUp(market);
      await sendWebhook(market, webhookBody('succeeded', topUp), { secret });
      expect(await standingOf(market, topUp)).toEqual(CREDITED);
    }
  });

  test.runIf(onPostgres)('the old one stops working once it is taken out', async () => {
    const rotated = await startMarket({ env: { ...market.env, WEBHOOK_SECRET: NEW_SECRET } });
    onTestFinished(rotated.close);
    const body = webhookBody('succeeded', await newTopUp(market));
    expect(await sendWebhook(rotated, body, { secret: OLD_SECRET })).toBe(401);
    expect(await sendWebhook(rotated, body, { secret: NEW_SECRET })).toBe(200);
  });
});

test.runIf(onPostgres)('50 copies at once, over two servers, make one entry', async () => {
  const second = await startMarket({ env: market.env });
  onTestFinished(second.close);
  const topUp = await newTopUp(market);
  const copies = Array.from({ length: 50 }, (_, index) =>
    sendWebhook(index % 2 ? market : second, webhookBody('succeeded', topUp)),
  );
  expect(await Promise.all(copies)).toEqual(Array(50).fill(200));
  expect(await entriesOf(topUp.owner)).toEqual([['topup', 2000]]);
  expect(await eventsOf(market, topUp)).toEqual(['credited', ...Array(49).fill('duplicate')]);
});

test.each([
  ['top_ups', {}, CREDITED],
  ['wallets', {}, CREDITED],
  ['ledger_entries', {}, CREDITED],
  ['payment_events', {}, CREDITED],
  ['notices', {}, CREDITED],
  ['card_refunds', { amountMinor: 1 }, failed('mismatch')],
  ['cases', { amountMinor: 0 }, failed('mismatch', 'stranded_payment')],
])(
  'a webhook that dies writing %s changes nothing, and its retry ends right',
  async (table, difference, end) => {
    const topUp = await newTopUp(market);
    const send = () => report('succeeded', topUp, difference);
    expect(await whileBroken(market, table, send)).toBe(500);
    expect(await standingOf(market, topUp)).toEqual(PENDING);
    expect(await send()).toBe(200);
    expect(await standingOf(market, topUp)).toEqual(end);
  },
);

test('the database itself keeps an ended top-up from being reopened', async () => {
  const topUp = await newTopUp(market);
  await report('succeeded', topUp);
  const reopen = market.db.updateTable('topUps').set({ status: 'pending', endedAt: null });
  await expect(reopen.where('id', '=', topUp.id).execute()).rejects.toThrow('top_ups');
});

test('after 30 days, webhooks that said nothing new are removed and the rest stay', async () => {
  const topUp = await newTopUp(market);
  const unknown = { gatewayIntentId: 'not-ours', amountMinor: 700 };
  for (const status of ['succeeded', 'failed', 'created', 'succeeded', 'failed']) {
    await report(status, topUp);
    await report('succeeded', unknown);
  }
  await market.advance(29 * 86_400);
  expect(await eventsOf(market, topUp)).toHaveLength(4);

  await market.advance(86_400);
  expect(await eventsOf(market, topUp)).toEqual(['credited', 'failure_after_success']);
  expect(await eventsOf(market, unknown)).toEqual(['unknown_intent']);
  const aboutNoPayment = market.db.selectFrom('paymentEvents').where('intentId', 'is', null);
  expect(await aboutNoPayment.select('outcome').execute()).toEqual([]);
});

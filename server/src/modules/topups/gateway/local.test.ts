import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { routes } from '@vendor-wallet/contract';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { sharedMarket } from '../../../../test/support/market.ts';
import {
  CREDITED,
  failed,
  newTopUp,
  PENDING,
  standingOf,
  whileBroken,
} from '../../../../test/support/topups.ts';
import { conformanceChecks } from '../../../gateway.ts';
import { openLocalGateway } from './local.ts';

const market = sharedMarket({ env: { LOG_LEVEL: 'silent' } });

const setHold = hold => market.anyone.call(routes.holdGateway, { body: { hold } });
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

describe('conformance', () => {
  const webhooks = [];
  const inbox = createServer(async (request, response) => {
    webhooks.push({ headers: request.headers, body: await buffer(request) });
    response.end();
  });
  beforeAll(() => once(inbox.listen(0, '127.0.0.1'), 'listening'));
  afterAll(() => void inbox.close());

  const open = () => openLocalGateway(market.ctx, () => `http://127.0.0.1:${inbox.address().port}`);

  test.each(conformanceChecks)('$name', ({ run }) =>
    run({
      open,
      currency: market.ctx.settings.currency,
      declineMinor: 1313,
      webhookSecret: market.ctx.settings.webhookSecrets[0],
      async finishCheckout({ intentId }) {
        await open().setHold(false);
        return webhooks.find(({ body }) => body.includes(intentId));
      },
    }),
  );
});

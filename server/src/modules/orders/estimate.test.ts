import { routes } from '@vendor-wallet/contract';
import { expect, test } from 'vitest';
import { onPostgres } from '../../../test/support/databases.ts';
import { sharedMarket } from '../../../test/support/market.ts';
import { orderWithParties } from '../../../test/support/order-parties.ts';
import { MAX_CHANGES_OF_A_DETAIL } from './change-limit.ts';

const market = sharedMarket({ at: '2030-03-04T08:00:00Z' });

async function anOrder(until) {
  const { consumer, merchant, order, by } = await orderWithParties(market, until);
  return {
    merchant,
    read: by(consumer, routes.getOrder),
    accept: by(merchant, routes.acceptOrder),
    ready: by(merchant, routes.readyOrder),
    askRefund: by(merchant, routes.requestOrderRefund),
    estimate: (readyInMinutes, person = merchant) =>
      by(person, routes.setEstimate)({ readyInMinutes }),
    minutesOf: ({ readyBy }) =>
      readyBy && (Date.parse(readyBy) - Date.parse(order.placedAt)) / 60_000,
  };
}

test.each([
  [null, undefined, null],
  [12, undefined, 12],
  [12, 30, 30],
])('usually %s minutes, and accepted with %s, is due in %s', async (prepMinutes, given, due) => {
  const { merchant, accept, minutesOf } = await anOrder();
  await merchant.call(routes.updateMerchant, {
    params: { id: merchant.profile.id },
    body: { prepMinutes },
  });
  expect(minutesOf(await accept({ readyInMinutes: given }))).toBe(due);
});

test('an estimate counts from now, and a repeat of it is not a second change', async () => {
  const { estimate, read, minutesOf } = await anOrder('accepted');
  await market.advance(20 * 60);
  const changed = await estimate(5);
  await market.advance(10);
  expect(await estimate(5)).toEqual(changed);

  const seen = await read();
  expect(minutesOf(seen)).toBe(25);
  expect(seen.status).toBe('accepted');
  expect(seen.amendments).toMatchObject([{ kind: 'estimate_changed', by: 'merchant' }]);
});

test.each(['placed', 'ready', 'collected'])('a %s order takes no estimate', async until => {
  const { estimate, read } = await anOrder(until);
  const before = await read();
  await expect(estimate(5)).rejects.toMatchObject({ code: 'invalid_state' });
  expect(await read()).toEqual(before);
});

test('nor does one that awaits a refund', async () => {
  const { estimate, askRefund } = await anOrder('accepted');
  await askRefund({});
  await expect(estimate(5)).rejects.toThrow('on hold');
});

test('a time in the past, a fraction, over four hours or another merchant is refused', async () => {
  const { estimate, read } = await anOrder('accepted');
  const before = await read();
  for (const minutes of [-5, 0, 2.5, 241, '5']) {
    await expect(estimate(minutes)).rejects.toMatchObject({
      code: 'invalid_request',
      detail: 'readyInMinutes: Give whole minutes, from 1 to 240.',
    });
  }
  await expect(estimate(5, await market.merchant())).rejects.toMatchObject({ code: 'not_found' });
  expect(await read()).toEqual(before);
});

test('an estimate cannot be changed without end', async () => {
  const { estimate } = await anOrder('accepted');
  for (let minutes = 1; minutes <= MAX_CHANGES_OF_A_DETAIL; minutes++) await estimate(minutes);
  await expect(estimate(60)).rejects.toMatchObject({ code: 'invalid_state' });
});

test.runIf(onPostgres)('two phones that give the same estimate make one change', async () => {
  const { estimate, read } = await anOrder('accepted');
  await Promise.all([estimate(15), estimate(15), estimate(15)]);
  expect((await read()).amendments).toHaveLength(1);
});

test.runIf(onPostgres)('an estimate that races Ready is made before it, or refused', async () => {
  const { estimate, ready, read } = await anOrder('accepted');
  const [estimated] = await Promise.allSettled([estimate(15), ready()]);
  const { status, amendments } = await read();
  expect(status).toBe('ready');
  expect(amendments).toHaveLength(estimated.status === 'fulfilled' ? 1 : 0);
  expect(estimated.value?.status ?? estimated.reason.code).toMatch(/^(accepted|invalid_state)$/);
});

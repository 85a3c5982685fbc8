import { routes } from '@vendor-wallet/contract';
import { expect, test } from 'vitest';
import { sharedMarketWithProvider } from '../../../../test/support/card-provider.ts';
import { WEDNESDAY_NOON } from '../../../../test/support/fees.ts';
import { failed, newTopUp, standingOf } from '../../../../test/support/topups.ts';
import { operate } from '../index.ts';

const market = sharedMarketWithProvider({ at: WEDNESDAY_NOON });

async function run(command, subject) {
  const request = {
    command,
    subject: String(subject),
    reason: 'Agreed by phone',
    by: 'back-office',
  };
  return (await operate(market.ctx, request)).report;
}

test('a payment whose webhook never comes cannot be waved away, and is not credited once refunded', async () => {
  const topUp = await newTopUp(market);
  market.provider.charges.get(topUp.gatewayIntentId).state = 'captured';
  await market.advance(30 * 60);
  const [{ id }] = (await run('cases')).cases;

  await expect(run('resolve', id)).rejects.toThrow('paid and not credited');
  await run('gateway-refund', id);
  expect(await standingOf(market, topUp)).toEqual(failed('abandoned'));
  expect(await run('gateway-refund', id)).toMatchObject({ outcome: 'unchanged' });

  await market.provider.notify(topUp.gatewayIntentId);
  expect(await standingOf(market, topUp)).toEqual(failed('abandoned', 'stranded_payment'));
  await run('gateway-refund', (await run('cases')).cases[0].id);
  expect(await standingOf(market, topUp)).toEqual(failed('abandoned'));
});

test('a payment that the gateway calls paid and then failed stays with the operator', async () => {
  const topUp = await newTopUp(market);
  const charge = market.provider.charges.get(topUp.gatewayIntentId);
  charge.state = 'captured';
  await market.advance(30 * 60);
  charge.state = 'refused';
  await market.provider.notify(topUp.gatewayIntentId);

  expect(await standingOf(market, topUp)).toEqual(failed('declined', 'stranded_payment'));
  const [{ id }] = (await run('cases')).cases;
  await expect(run('resolve', id)).rejects.toThrow('A card may have been charged');
});

test('an overdue order that is collected after all closes its case, but not a complaint', async () => {
  const [consumer, merchant] = [await market.consumer(), await market.merchant()];
  const topUp = await consumer.call(routes.startTopUp, { body: { amountMinor: 900 } });
  await market.provider.pay(topUp.gatewayIntentId);
  const { id, pickupCode: code } = await market.order(consumer, merchant, { until: 'ready' });
  await market.advance(12 * 3600);
  await consumer.call(routes.reportProblem, { params: { id }, body: { text: 'Cold' } });

  await merchant.call(routes.collectOrder, { params: { id }, body: { code } });

  expect((await run('order', id)).cases).toMatchObject([
    { kind: 'order_overdue', resolution: 'It was collected.' },
    { kind: 'order_problem', resolution: null },
  ]);
});

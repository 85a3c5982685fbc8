import { routes } from '@vendor-wallet/contract';
import { expect, test } from 'vitest';
import { WEDNESDAY_NOON } from '../../../../test/support/fees.ts';
import { sharedMarket } from '../../../../test/support/market.ts';
import { operate } from '../index.ts';

const market = sharedMarket({ at: WEDNESDAY_NOON });

test('an overdue order that is collected after all closes its case, but not a complaint', async () => {
  const [consumer, merchant] = [await market.consumer(), await market.merchant()];
  await market.topUp(consumer, 900);
  const { id, pickupCode: code } = await market.order(consumer, merchant, { until: 'ready' });
  await market.advance(12 * 3600);
  await consumer.call(routes.reportProblem, { params: { id }, body: { text: 'Cold' } });

  await merchant.call(routes.collectOrder, { params: { id }, body: { code } });

  const { report } = await operate(market.ctx, { command: 'order', subject: id });
  expect(report.cases).toMatchObject([
    { kind: 'order_overdue', resolution: 'It was collected.' },
    { kind: 'order_problem', resolution: null },
  ]);
});

import { routes } from '@vendor-wallet/contract';
import { expect, onTestFinished, test } from 'vitest';
import { sharedMarket } from '../../../test/support/market.ts';
import { openRelease } from '../../../test/support/releases.ts';

const market = sharedMarket();

const numbersOf = async person =>
  (await person.call(routes.listEntries)).items
    .map(({ type, orderNumber }) => [type, orderNumber])
    .reverse();

test('each entry of an order has its number, and no other entry has one', async () => {
  const consumer = await market.consumer({ balanceMinor: 2000 });
  const merchant = await market.merchant();
  const sold = await market.order(consumer, merchant, { until: 'collected' });
  const { id, number, lines } = await market.order(consumer, merchant);
  const body = { lines: [{ lineId: lines[0].id, quantity: 1 }] };
  await merchant.call(routes.removeItems, { params: { id }, body });
  await consumer.call(routes.cancelOrder, { params: { id } });

  expect(await numbersOf(consumer)).toEqual([
    ['topup', null],
    ['purchase', sold.number],
    ['purchase', number],
    ['refund', number],
    ['refund', number],
  ]);
  expect(await numbersOf(merchant)).toEqual([['sale', sold.number]]);
});

test('so has each such entry of release 0.1.0', async () => {
  const release = await openRelease('0.1.0-every-ending.json.gz');
  onTestFinished(release.market.close);
  const { email, entries, orders } = release.people.find(
    person => person.email === 'consumer@example.com',
  );
  const numberOf = orderId => orders.find(({ id }) => id === orderId)?.number ?? null;
  const expected = entries.map(({ type, orderId }) => [type, numberOf(orderId)]).reverse();
  expect(expected).toContainEqual(['refund', expect.any(String)]);
  expect(await numbersOf(await release.market.signIn(email))).toEqual(expected);
});

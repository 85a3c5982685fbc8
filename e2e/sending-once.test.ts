import { routes } from '@vendor-wallet/contract';
import { expect, test } from 'vitest';
import { LIMITS_ON } from '../server/test/support/limits.ts';
import { balanceOf, sharedMarket } from '../server/test/support/market.ts';
import { doubleTap, recordRequests } from './support/mishaps.ts';
import { openApp, openTab, tap } from './support/browser.ts';
import { fillIn, loseNextReply, openSetting } from './support/forms.ts';
import { cardOf, LUNCHTIME, openCart, pair, payButton, soon } from './support/ordering.ts';
import { figure } from './support/wallet.ts';

const market = sharedMarket({ ...LUNCHTIME, env: LIMITS_ON });

const copiesOf = text =>
  market.db.selectFrom('feedback').select('id').where('text', '=', text).execute();

async function writeFeedback(text) {
  const page = await openApp(market, { as: await market.consumer() });
  await openSetting(page, 'Send feedback');
  await fillIn(page, { 'Your feedback': text });
  return page;
}

test('feedback that is tapped twice is sent once', async () => {
  const page = await writeFeedback('Tapped twice');
  const sent = recordRequests(page, 'POST', /feedback/);
  await doubleTap(page, 'Send');
  await expect(page).toShow('Your feedback was sent');
  expect(sent).toHaveLength(1);
  expect(await copiesOf('Tapped twice')).toHaveLength(1);
});

test('feedback that is sent again after a lost reply is stored once', async () => {
  const page = await writeFeedback('Sent again');
  await loseNextReply(page, 'POST', '**/feedback');
  await tap(page, 'Send');
  await expect(page).toShow('We couldn’t reach the server');
  await tap(page, 'Send');
  await expect(page).toShow('Your feedback was sent');
  expect(await copiesOf('Sent again')).toHaveLength(1);
});

test('a merchant’s double taps each send one request', async () => {
  const { consumer, merchant } = await pair(market);
  const [first, second] = [
    await market.order(consumer, merchant),
    await market.order(consumer, merchant),
  ];
  const page = await openApp(market, { as: merchant });
  const sent = recordRequests(page, 'POST', /./);

  await tap(page, `Reject ${second.number}`);
  await fillIn(page, { Reason: 'Out of gas' });
  await doubleTap(page, /^Reject and refund/);
  await expect(cardOf(page, second)).not.toBeVisible();
  await doubleTap(page, `Accept ${first.number}`);

  await openTab(page, 'Menu');
  await tap(page, 'Add a dish');
  await fillIn(page, { 'Dish name': 'Elote', Price: '3' });
  await doubleTap(page, 'Add to menu');
  await expect(page).toShow('Added to your menu');
  expect(sent.map(request => request.url().split('/').at(-1))).toEqual([
    'reject',
    'accept',
    'items',
  ]);
});

test('an order over the limit says why, keeps the cart and charges nothing', async () => {
  const { consumer, merchant } = await pair(market, { consumer: { balanceMinor: 5000 } });
  const [{ id }] = await Promise.all([1, 2, 3].map(() => market.order(consumer, merchant)));
  const page = await openCart(market, { consumer, merchant });
  await payButton(page).click();
  await expect(page).toShow('This vendor has yet to answer 3 of your orders.');
  await expect(figure(page, 'Total')).toShow('$9.00');
  expect(await balanceOf(consumer)).toBe(2300);

  await merchant.call(routes.acceptOrder, { params: { id }, body: {} });
  await payButton(page).click();
  await soon(() => balanceOf(consumer)).toBe(1400);
});

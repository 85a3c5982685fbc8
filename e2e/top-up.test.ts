import { describe, expect, onTestFinished, test } from 'vitest';
import {
  DECLINED_CARD,
  GOOD_CARD,
  sharedMarketWithProvider,
} from '../server/test/support/card-provider.ts';
import { entriesOf, sharedMarket, startMarket } from '../server/test/support/market.ts';
import { holdGateway } from '../server/test/support/topups.ts';
import { button, openTab, tap } from './support/browser.ts';
import { addMoney, amountField, figure, openWallet, topUpsOf } from './support/wallet.ts';

const market = sharedMarket();

test('acceptance 3: a top-up of 20 is pending, then shows 20.00 and one entry', async () => {
  const person = await market.consumer();
  const release = await holdGateway(market);
  const page = await openWallet(market, person, { hints: false });
  await tap(page, 'Top up');
  await page.getByRole('radio', { name: '$50.00' }).click();
  await expect(figure(page, 'After top-up')).toShow('$50.00');
  await page.getByRole('radio', { name: '$20.00' }).click();
  await button(page, 'Add $20.00').click({ trial: true });
  await button(page, 'Add $20.00').evaluate(add => [1, 2, 3].forEach(() => add.click()));
  await expect(page).toShow('$20.00 pending');
  await expect(figure(page, 'Balance')).toShow('$0.00');

  await release();
  await expect(figure(page, 'New balance')).toShow('$20.00');
  await tap(page, 'Done');
  await expect(figure(page, 'Balance')).toShow('$20.00');
  await expect(page.getByTestId('ledger-entry')).toShow('+$20.00');
  expect(await entriesOf(person)).toEqual([['topup', 2000]]);
});

test('acceptance 4: the decline amount shows an error, changes no balance and is failed', async () => {
  const person = await market.consumer({ balanceMinor: 500 });
  const page = await openWallet(market, person);
  await addMoney(page, '13.13');
  await expect(page.getByRole('alert')).toShow('Card declined');
  await expect(figure(page, 'Balance')).toShow('$5.00');
  expect((await topUpsOf(person))[0]).toMatchObject({ amountMinor: 1313, status: 'failed' });
  expect(await entriesOf(person)).toEqual([['topup', 500]]);

  await tap(page, 'Try again');
  await expect(page).toShow('To see a decline, add $13.13');
  await tap(page, 'Close');
  await expect(page).toShow('$13.13 top-up failed');
});

test('trying again from a failed top-up’s row offers its amount', async () => {
  const person = await market.consumer();
  await market.topUp(person, 1313);
  const page = await openWallet(market, person);
  await tap(page, /^\$13\.13 top-up failed/);
  await tap(page, 'Try again');
  expect(await amountField(page).inputValue()).toBe('13.13');
});

test('an amount is read as typed, refused with its cause, and kept when the sheet closes', async () => {
  const person = await market.consumer({ balanceMinor: 500 });
  const page = await openWallet(market, person);
  await addMoney(page, '4.99');
  await expect(page).toShow('Enter an amount from $5.00 to $500.00.');
  await amountField(page).fill('1,234');
  await expect(page).toShow('could mean thousands or decimals');
  await amountField(page).fill(' $12,4 ');
  await expect(figure(page, 'After top-up')).toShow('$17.40');

  await tap(page, 'Close');
  await tap(page, 'Top up');
  await tap(page, 'Add $12.40');
  await expect(figure(page, 'New balance')).toShow('$17.40');
  expect(await topUpsOf(person)).toHaveLength(2);
});

test('pending survives a closed sheet, lost signal and a restart, and polling ends it', async () => {
  const release = await holdGateway(market);
  const page = await openWallet(market, await market.consumer(), { hints: false });
  await addMoney(page, '20');
  await expect(page).toShow('$20.00 pending');
  await tap(page, 'Close');
  await tap(page, 'Top up');
  await expect(page).toShow('$20.00 pending');

  await page.context().setOffline(true);
  await expect(page).toShow('We’ll check when the signal is back');
  await tap(page, 'Close');
  await expect(button(page, 'Top up')).toBeDisabled();
  await expect(page).toShow('$20.00 top-up pending');

  await page.context().setOffline(false);
  await page.reload();
  const polled = page.waitForResponse(/\/topups\/[\w-]+$/);
  await openTab(page, 'Wallet');
  await expect(page).toShow('$20.00 top-up pending');
  await polled;
  await release();
  await expect(figure(page, 'Balance')).toShow('$20.00');
  await expect(page.getByTestId('ledger-entry')).toShow('+$20.00');
  await expect(page).not.toShow('top-up pending');
});

test('a lost request is sent again only on a tap, and a lost answer is found by its key', async () => {
  const person = await market.consumer();
  const page = await openWallet(market, person);
  let arrives = false;
  await page.route('**/topups', async route => {
    if (route.request().method() !== 'POST') return route.continue();
    if (arrives) await route.fetch();
    return route.abort();
  });
  await addMoney(page, '20');
  await expect(page).toShow('nothing was charged');
  expect(await topUpsOf(person)).toEqual([]);

  arrives = true;
  await tap(page, 'Add $20.00');
  await expect(page).toShow('$20.00 added');
  expect(await entriesOf(person)).toEqual([['topup', 2000]]);
});

test.each([
  ['JPY', '¥20', 20],
  ['KWD', 'KWD 20.000', 20_000],
])('in %s the middle preset adds %s', async (CURRENCY, shown, amountMinor) => {
  const abroad = await startMarket({ env: { CURRENCY } });
  onTestFinished(abroad.close);
  const person = await abroad.consumer();
  const page = await openWallet(abroad, person);
  await tap(page, 'Top up');
  await tap(page, `Add ${shown}`);
  await expect(figure(page, 'New balance')).toShow(shown);
  expect(await entriesOf(person)).toEqual([['topup', amountMinor]]);
});

describe('with a gateway that has a checkout page, but neither leads back nor cancels', () => {
  const hosted = sharedMarketWithProvider();

  async function payAndGoBack(page, card) {
    await page.getByLabel('Card number').fill(card);
    await tap(page, 'Pay');
    await page.getByText('go back to the app').waitFor();
    await page.goBack();
    await page.goBack();
  }

  test('a card is declined there, another pays, and each time the sheet comes back', async () => {
    const person = await hosted.consumer();
    const page = await openWallet(hosted, person);
    await addMoney(page, '35');
    await payAndGoBack(page, DECLINED_CARD);
    await expect(page.getByRole('dialog')).toShow('Card declined');

    await tap(page, 'Try again');
    await expect(amountField(page)).toBeVisible();
    await expect(page).not.toShow('To see a decline');
    await tap(page, 'Add $35.00');
    await payAndGoBack(page, GOOD_CARD);
    await expect(figure(page, 'New balance')).toShow('$35.00');
    expect(await entriesOf(person)).toEqual([['topup', 3500]]);
  });

  test('a gateway that is down is named, and the same button works once it is back', async () => {
    const page = await openWallet(hosted, await hosted.consumer());
    hosted.provider.beforeCall = () => Promise.reject(new Error('Down.'));
    await addMoney(page, '20');
    await expect(page).toShow('Card payments are not available right now');
    await expect(figure(page, 'Balance')).toShow('$0.00');
    hosted.provider.beforeCall = null;
    await tap(page, 'Add $20.00');
    await payAndGoBack(page, GOOD_CARD);
    await expect(figure(page, 'New balance')).toShow('$20.00');
  });
});

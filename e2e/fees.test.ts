import { routes } from '@vendor-wallet/contract';
import { describe, expect, test } from 'vitest';
import { feesOf, linkAccount, passNights, WEDNESDAY_NOON } from '../server/test/support/fees.ts';
import { balanceOf, entriesOf, sharedMarket } from '../server/test/support/market.ts';
import { button, openApp, tap } from './support/browser.ts';
import { openFeeIntro, sheetOf, submitAccount } from './support/fees.ts';
import { loseNextReply, toggle } from './support/forms.ts';
import { stage } from './support/ordering.ts';

const FEE = ['daily_fee', -100];

describe('when arrears stop trading', () => {
  const market = sharedMarket({ at: WEDNESDAY_NOON });

  test('paying from another stage is confirmed, although its banner goes', async () => {
    const merchant = await market.merchant();
    await passNights(market, merchant);
    const page = await openApp(market, { as: merchant });
    await stage(page, 'Preparing').click();
    await tap(page, 'Pay now');
    await tap(page, 'Pay $5.00 by card');
    await expect(page).toShow('$5.00 paid towards your fees');
  });

  test.each([
    {
      way: 'card',
      credit: ['topup', 500],
      afterwards: 'Fees covered for 2 days',
      async recover({ page }) {
        await tap(page, 'Pay now');
        await page.getByRole('radio', { name: 'Card' }).click();
        await expect(page.getByRole('radio', { name: '$5.00 2 days' })).toBeVisible();
        await tap(page, 'Pay $5.00 by card');
      },
    },
    {
      way: 'debit',
      credit: ['topup', 300],
      afterwards: 'Next $1.00 fee isn’t covered',
      async recover({ page }) {
        await tap(page, 'Pay now');
        await expect(page).toShow('Starts once you have paid what you owe.');
        await tap(page, 'Debit $3.00');
      },
    },
    {
      way: 'an earlier order’s collection',
      credit: ['sale', 900],
      afterwards: 'Fees covered for 6 days',
      async recover({ page, order }) {
        await tap(page, /^Scan any code/);
        await page.getByLabel('Six-digit code').fill(order.pickupCode);
        await tap(page, 'Done');
      },
    },
  ])(
    'acceptance 9: three unpaid nights hide a stall, and $way brings it back',
    async ({ way, credit, afterwards, recover }) => {
      const name = `Saved by ${way}`;
      const merchant = await market.merchant({ name });
      const consumer = await market.consumer({ balanceMinor: 2000 });
      const order = await market.order(consumer, merchant, { until: 'ready' });
      await linkAccount(merchant);
      const page = await openApp(market, { as: merchant });
      const search = await openApp(market, { as: consumer });
      await expect(page).toShow('Next $1.00 fee isn’t covered');
      await expect(search).toShow(name);

      for (const [feeStatus, banner] of [
        ['arrears', 'In arrears, day 1 of 3: $1.00 owed'],
        ['arrears', 'In arrears, day 2 of 3: $2.00 owed'],
        ['suspended', 'Suspended: $3.00 owed'],
      ]) {
        await passNights(market, merchant);
        expect(await feesOf(merchant)).toMatchObject({ feeStatus });
        await expect(page).toShow(banner);
        await expect(page).toShow('Open, but hidden');
      }
      await market.merchant({ name: `Neighbour of ${way}` });
      await search.reload();
      await expect(search).toShow(`Neighbour of ${way}`);
      await expect(search).not.toShow(name);

      await recover({ page, order });

      await expect(page).toShow(afterwards);
      await expect(page).toShow('Customers can order');
      await expect(sheetOf(page)).not.toBeVisible();
      expect(await entriesOf(merchant)).toEqual([credit, FEE, FEE, FEE]);
      await search.reload();
      await expect(search).toShow(name);
    },
  );

  test('set-up ends by stating the fee, and offers to pay ahead', async () => {
    const { merchant, page } = await openFeeIntro(market);
    await expect(page).toShow('Your daily fee is $1.00');
    await expect(page).toShow('First charge: Tomorrow, 12:05 AM');
    await expect(page).toShow('Customers can’t find you or order until you pay.');

    await tap(page, 'Pay ahead');
    await page.getByRole('radio', { name: '14 days' }).click();
    await tap(page, 'Pay $14.00 by card');
    await tap(page, 'Go to Dashboard');

    await expect(toggle(page, 'Open for orders')).toBeVisible();
    await expect(page).toShow('Fees covered for 14 days');
    expect(await balanceOf(merchant)).toBe(1400);
  });

  test('the banner leads through linking an account to automatic debit', async () => {
    const merchant = await market.merchant();
    const page = await openApp(market, { as: merchant });
    await tap(page, 'Pay ahead');
    await page.getByRole('button', { name: 'Automatic debit' }).click();
    await submitAccount(page, 'Taco Truck LLC', '000123454321');
    await expect(sheetOf(page)).toShow('•••• 4321');
    await toggle(page, 'Automatic debit').click();
    await tap(page, 'Agree and turn on');
    await expect(page).toShow('Covered by automatic debit');

    await passNights(market, merchant);

    expect(await entriesOf(merchant)).toEqual([['topup', 100], FEE]);
  });

  test('a debit waits for a signal, and one whose reply is lost is found and not repeated', async () => {
    const merchant = await market.merchant();
    await linkAccount(merchant);
    await passNights(market, merchant);
    const page = await openApp(market, { as: merchant });
    await tap(page, 'Pay now');
    await page.context().setOffline(true);
    await expect(button(page, 'Debit $1.00')).toBeDisabled();
    await expect(sheetOf(page)).toShow('You’re offline');
    await page.context().setOffline(false);

    await loseNextReply(page, 'POST', '**/fees/pay');
    await tap(page, 'Debit $1.00');

    await expect(sheetOf(page)).not.toBeVisible();
    await expect(page).toShow('Customers can order');
    expect((await merchant.call(routes.listFeeDebits)).items).toHaveLength(1);
  });
});

describe('when a stall may trade in arrears', () => {
  const market = sharedMarket({ at: WEDNESDAY_NOON, env: { TRADE_IN_ARREARS: 'on' } });

  test('the banner and the Open switch say so, until suspension', async () => {
    const merchant = await market.merchant();
    const page = await openApp(market, { as: merchant });
    await expect(page).toShow('you’ll fall into arrears');

    await passNights(market, merchant, 2);
    await expect(page).toShow('day 2 of 3');
    await expect(page).toShow('You can still trade');
    await expect(page).toShow('Customers can order');

    await passNights(market, merchant);
    await expect(page).toShow('Suspended: $3.00 owed');
    await expect(page).toShow('Open, but hidden');
  });
});

import { test } from 'vitest';
import { refundMarket } from '../../server/test/support/order-refunds.ts';
import { openApp, tap } from '../support/browser.ts';
import { openSetting } from '../support/forms.ts';
import {
  amountField,
  letTwentyMinutesPass,
  openMore,
  openOrder,
  openRepayment,
} from '../support/order-refunds.ts';
import { breakRoute, LONG_NAME, photographAt } from '../support/photograph.ts';

const { market, trade } = refundMarket();
const REASON = 'The generator has died, and the spare one is forty minutes away. I am very sorry.';

const tradeAtLongName = async until =>
  trade(until, { merchant: await market.merchant({ name: LONG_NAME }) });

test('a vendor who cannot make an order', async () => {
  const { consumer, merchant, order, resolveLatest, ask, operate } = await tradeAtLongName('ready');
  const customer = await openOrder(market, consumer, order);
  const vendor = await openMore(market, merchant, order);
  await photographAt(vendor, 'You can use this in', 'no-show-too-early');
  await letTwentyMinutesPass(market, merchant);
  await photographAt(vendor, 'Sets it aside', 'no-show-offered');
  await tap(vendor, 'Can’t make it');
  await vendor.getByLabel('Reason (optional)').fill(REASON);
  await photographAt(vendor, 'Ask to refund', 'refund-ask');
  await tap(vendor, 'Ask to refund $13.50');
  await photographAt(customer, 'The vendor asked for', 'refund-waiting');
  await resolveLatest();
  await photographAt(customer, 'Refund declined', 'refund-declined');
  await ask({ reason: 'Out of gas' });
  await operate('refund');
  await photographAt(customer, 'was granted', 'refund-granted');
});

test('a customer who turns an order down', async () => {
  const { consumer, merchant, order, takeOneOff } = await tradeAtLongName('accepted');
  await takeOneOff();
  const customer = await openOrder(market, consumer, order);
  const vendor = await openMore(market, merchant, order);
  await photographAt(customer, 'Turn it down', 'turn-down-offered');
  await tap(customer, 'Turn it down');
  await customer.context().setOffline(true);
  await photographAt(customer, 'Waiting for a signal', 'turn-down-offline');
  await customer.context().setOffline(false);
  await tap(customer, 'Ask to refund $9.00');
  await photographAt(vendor, 'The customer asked for', 'turn-down-for-vendor');
});

test('a repayment', async () => {
  const { consumer, merchant, ask } = await tradeAtLongName('collected');
  const vendor = await openRepayment(market, merchant);
  await amountField(vendor).fill('5');
  await breakRoute(vendor, /refund-request/);
  await tap(vendor, 'Ask to refund $5.00');
  await photographAt(vendor, 'We don’t know yet', 'repay-unknown');
  await ask({ amountMinor: 450, reason: 'One taco was missing' });
  await photographAt(vendor, 'got there first', 'repay-overtaken');
  await tap(vendor, 'Close');

  const customer = await openApp(market, { as: consumer });
  await openSetting(customer, 'Delete account');
  await tap(customer, 'Delete my account');
  await tap(customer, 'Delete for good');
  await photographAt(customer, 'A refund is still waiting', 'delete-with-refund');
  await tap(customer, 'Withdraw and delete');
  await photographAt(vendor, 'Refund request withdrawn', 'repay-withdrawn');
});

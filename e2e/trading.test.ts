import { expect, test } from 'vitest';
import { changeProfile } from '../server/test/support/fees.ts';
import { button, openApp, openTab, tap } from './support/browser.ts';
import { holdReply } from './support/mishaps.ts';
import { openCart, payButton, recordAlerts, stage } from './support/ordering.ts';
import { adjust, friday, lunchStall, openSwitch, readStall } from './support/trading.ts';

const STALL = /\/merchants\/[\w-]+$/;
const EXTEND = 'Stay open 30 min longer';

test('a rush: the wait shows before paying, and a pause stops the cart until it ends', async () => {
  const { market, people, merchant, openPhone } = await lunchStall();
  const vendor = await openPhone();
  await adjust(vendor);
  await vendor.getByRole('radio', { name: '15 min' }).click();
  await expect(vendor.getByRole('radio', { name: '15 min', checked: true })).toBeVisible();
  const customer = await openCart(market, people);
  await expect(customer).toShow('Usually ready in 15 min');
  await expect(customer).not.toShow('Outside their usual hours');

  const reply = await holdReply(vendor, 'PATCH', STALL, () => tap(vendor, 'Pause for 20 min'));
  await reply.lose();
  await expect(vendor.getByRole('dialog')).not.toBeVisible();
  await expect(vendor).toShow(/Paused until 12:2\d\sPM/);
  await expect(vendor.getByRole('alert')).not.toBeVisible();
  await expect(customer).toShow(/paused orders until 12:2\d\sPM/);
  await expect(payButton(customer)).toBeDisabled();

  await adjust(vendor);
  await tap(vendor, 'Resume now');
  await expect(vendor).toShow('Customers can order');
  await payButton(customer).click();
  await expect(customer).toShow('Waiting for the vendor');
  expect((await readStall(merchant)).prepMinutes).toBe(15);
});

test('forgetting to close: one tap opens until the hours end, with a reminder to extend', async () => {
  const { market, people, merchant, openPhone } = await lunchStall(
    { isOpen: false },
    { timezoneId: 'Europe/Berlin' },
  );
  const vendor = await openPhone();
  await recordAlerts(vendor);
  await openSwitch(vendor).click();
  await expect(vendor).toShow('Open until 2:00 PM');

  await openTab(vendor, 'Menu');
  await market.advanceTo(friday('13:51'));
  await expect(vendor).toShow('Closing at 2:00 PM. Stay open longer');
  await openTab(vendor, 'Dashboard');
  await stage(vendor, 'Preparing').click();
  await (await holdReply(vendor, 'PATCH', STALL, () => tap(vendor, EXTEND))).lose();
  await expect(button(vendor, EXTEND)).not.toBeVisible();
  expect((await readStall(merchant)).openUntil).toBe(friday('14:30'));

  await market.advanceTo(friday('14:10'));
  const customer = await openCart(market, people);
  await expect(customer).toShow('Outside their usual hours');
  await market.advanceTo(friday('14:30'));
  await expect(vendor).toShow('Your closing time was 2:30 PM.');
  const notices = await vendor.evaluate(() => window.alerts.notices);
  expect(notices.map(notice => notice.replace(/\s/g, ' ').split(' | ')[0])).toEqual([
    'Closing at 2:00 PM',
    'Closed at 2:30 PM',
  ]);
  await expect(customer).toShow('This vendor is closed right now.');
  await expect(payButton(customer)).toBeDisabled();
});

test('two phones: a late answer undoes nothing, and a late extension reopens nothing', async () => {
  const { merchant, openPhone } = await lunchStall({ isOpen: false });
  const vendor = await openPhone();
  const opened = await holdReply(vendor, 'PATCH', STALL, () => openSwitch(vendor).click());
  await changeProfile(merchant, { openUntil: friday('15:00') });
  await expect(vendor).toShow('Open until 3:00 PM');
  const silence = route => route.request().method() === 'GET' || route.fallback();
  await vendor.route(STALL, silence);
  await opened.deliver();
  await expect(openSwitch(vendor)).not.toBeDisabled();
  await expect(vendor).toShow('Open until 3:00 PM');

  await adjust(vendor);
  await vendor.getByLabel('Closing time', { exact: true }).last().fill('11:30');
  await tap(vendor, /^Close at 11:30\sAM tomorrow/);
  await expect(vendor).toShow('Open until 11:30 AM tomorrow');

  await adjust(vendor);
  await changeProfile(merchant, { isOpen: false });
  await tap(vendor, 'Close 30 min later');
  await expect(vendor.getByRole('alert')).toShow('You are closed.');
  expect(await readStall(merchant)).toMatchObject({ isOpen: false, openUntil: null });
});

test('with no signal, the card ends a pause and closes on time by itself', async () => {
  const { merchant, openPhone } = await lunchStall();
  await changeProfile(merchant, { openUntil: friday('14:00'), pausedUntil: friday('12:20') });
  const vendor = await openPhone();
  await expect(vendor).toShow('Paused until 12:20 PM');
  await vendor.context().setOffline(true);
  await expect(vendor).toShow('With no signal');

  const phoneMs = Date.now();
  await vendor.clock.setFixedTime(phoneMs + 21 * 60_000);
  await expect(vendor).toShow('Open until 2:00 PM');
  await vendor.clock.setFixedTime(phoneMs + 121 * 60_000);
  await expect(vendor).toShow('Your closing time has passed');
  expect(await openSwitch(vendor).isChecked()).toBe(false);
});

test('on Saturday at 01:00, Friday’s hours last until 2:00 AM', async () => {
  const { market, consumer, merchant } = await lunchStall();
  await market.topUp(merchant, 500);
  await market.advanceTo('2027-06-05T06:00:00Z');
  const customer = await openApp(market, { as: consumer, timezoneId: 'America/Los_Angeles' });
  await customer.getByRole('button', { name: merchant.profile.name }).click();
  await expect(customer).toShow('Since yesterday, until 2:00 AM');
});

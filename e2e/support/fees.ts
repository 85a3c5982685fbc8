import { expect } from 'vitest';
import { openApp, openTab, tap } from './browser.ts';

export const sheetOf = page => page.getByRole('dialog');

export async function openEarnings(market, merchant) {
  const page = await openApp(market, { as: merchant });
  await openTab(page, 'Earnings');
  return page;
}

/** A new merchant's phone, just after set-up. */
export async function openFeeIntro(market) {
  const merchant = await market.member('merchant', 'New Vendor');
  const page = await openApp(market, { as: merchant });
  await page.getByLabel('Business name', { exact: true }).fill('Taco Truck');
  await page.getByLabel('Address', { exact: true }).fill('600 Congress Ave');
  await tap(page, 'Use current location');
  await expect(page).toShow('Pinned where you are standing');
  await tap(page, 'Save business');
  await expect(page).toShow('First charge');
  return { merchant, page };
}

/** Fills in the server's page for linking a payout account, as far as its review. */
export async function enterAccount(page, holder, accountNumber) {
  // A click inside a frame does not wait for a sheet to slide out of its way.
  await expect(sheetOf(page)).not.toBeVisible();
  const form = page.frameLocator('iframe');
  await form.getByLabel('Account holder').fill(holder);
  await form.getByLabel('Routing number').fill('110000000');
  await form.getByLabel('Account number').fill(accountNumber);
  await tap(form, 'Continue');
  return form;
}

export const submitAccount = async (page, holder, accountNumber) =>
  tap(await enterAccount(page, holder, accountNumber), 'Link account');

/** Closes the app, lets time pass for the market and the phone, and opens it with no signal. */
export async function reopenOffline(market, page, seconds) {
  const saved = () => page.evaluate(() => JSON.stringify(sessionStorage));
  await expect.poll(saved).toContain('nextChargeAt');
  await page.waitForTimeout(1000);
  await page.goto(`${market.url}/health`);
  await market.advance(seconds);
  await page.clock.install({ time: Date.now() + seconds * 1000 });
  await page.route('**/*', route =>
    ['xhr', 'fetch'].includes(route.request().resourceType()) ? route.abort() : route.fallback(),
  );
  await page.routeWebSocket(/./, socket => socket.close());
  await page.goto(market.url);
}

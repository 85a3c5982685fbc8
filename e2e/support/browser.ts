import { chromium } from 'playwright-core';
import { expect, onTestFinished } from 'vitest';
import { chromiumOptions } from '../../scripts/lib/programs.ts';
import { AUSTIN } from '../../server/test/support/market.ts';

let launched;

export async function closeBrowser() {
  const closing = launched;
  launched = undefined;
  await (await closing)?.close();
}

/**
 * Opens the app on a phone of its own, which lasts for one test. `as` is someone from the market,
 * who arrives signed in. `position: null` denies location. An uncaught error fails the test.
 */
export async function openApp(market, { as, path = '/', position = AUSTIN, ...device } = {}) {
  launched ??= chromium.launch(chromiumOptions());
  const browser = await launched;
  const context = await browser.newContext({
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/Chicago',
    reducedMotion: 'reduce',
    // A worker's requests would pass by `page.route` and the emulated loss of signal.
    serviceWorkers: 'block',
    permissions: position ? ['geolocation'] : [],
    geolocation: position ? { latitude: position.lat, longitude: position.lng } : undefined,
    ...device,
  });
  const page = await context.newPage();
  const uncaught = [];
  context.on('weberror', failure => uncaught.push(failure.error().stack));
  onTestFinished(async () => {
    await context.close();
    expect(uncaught).toEqual([]);
  });

  if (as) {
    // A sign-in of its own, so that the test's client and the app do not rotate each other's tokens.
    const { tokens } = await market.signIn(as.email);
    await page.goto(`${market.url}/health`);
    await page.evaluate(pair => sessionStorage.setItem('tokens', pair), JSON.stringify(tokens));
  }
  await page.goto(market.url + path);
  return page;
}

/** `openApp`, once the service worker serves the page. */
export async function openInstalled(market, options) {
  const page = await openApp(market, { serviceWorkers: 'allow', ...options });
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  return page;
}

/** Another tab of the same browser. */
export async function openBeside(page, path = '/') {
  const tab = await page.context().newPage();
  await tab.goto(new URL(path, page.url()).href);
  return tab;
}

export const button = (scope, name) => scope.getByRole('button', { name, exact: true });

export const tap = (scope, name) => button(scope, name).click();

export const openTab = (page, name) => page.getByRole('tab', { name }).click();

/** From Welcome to whatever follows the code. For one that is mailed, pass a function that reads it. */
export async function signIn(page, email, code = '000000') {
  await tap(page, 'Continue with email');
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await tap(page, 'Send code');
  const field = page.getByLabel('Sign-in code');
  await field.waitFor();
  await field.fill(typeof code === 'function' ? code() : code);
}

/** `role` is `Consumer` or `Merchant`. */
export async function signUp(page, { email, code, role, name }) {
  await signIn(page, email, code);
  await page.getByRole('radio', { name: role }).click();
  await page.getByLabel('Your name').fill(name);
  await tap(page, 'Continue');
}

import { isAppPath, routes } from '@vendor-wallet/contract';
import { button, openApp, openTab, tap } from './browser.ts';

/** `hints: false` cuts the live connection, so that only polling can bring news. */
export async function openWallet(market, person, { hints = true } = {}) {
  const page = await openApp(market, { as: person });
  if (!hints) {
    await page.context().routeWebSocket(/./, () => {});
    await page.reload();
  }
  await openTab(page, 'Wallet');
  return page;
}

/** A labelled sum, such as `Balance`. */
export const figure = (page, name) => page.getByRole('group', { name, exact: true });

export const amountField = page => page.getByRole('textbox', { name: 'Amount' });

export async function addMoney(page, typed) {
  await tap(page, 'Top up');
  await amountField(page).fill(typed);
  await tap(page.getByRole('dialog'), /^Add /);
}

/** Leaves a checkout page by the browser's Back button, for the sheet that offers to finish. */
export async function backOut(page) {
  await button(page, 'Pay').waitFor();
  await page.goBack();
  await button(page, 'Cancel payment').waitFor();
}

/** Presses a button on a checkout page, and waits until that has led back to the app. */
export async function finishCheckout(page, name = 'Pay') {
  await tap(page, name);
  await page.waitForURL(({ pathname }) => isAppPath(pathname));
}

export const topUpsOf = async person => (await person.call(routes.listTopUps)).items;

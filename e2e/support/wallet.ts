import { openApp, openTab, tap } from './browser.ts';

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
  await tap(page, /^Add /);
}

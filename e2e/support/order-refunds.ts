import { openApp, tap } from './browser.ts';
import { stage, track } from './ordering.ts';

export async function openOrder(market, consumer, order) {
  const page = await openApp(market, { as: consumer });
  await track(page, order);
  return page;
}

/** The sheet behind a ticket's More. */
export async function openMore(market, merchant, { number, status }) {
  const page = await openApp(market, { as: merchant });
  await stage(page, status === 'ready' ? 'Ready' : 'Preparing').click();
  await tap(page, `More for ${number}`);
  return page;
}

/** The form that repays a merchant's only sale. */
export async function openRepayment(market, merchant) {
  const page = await openApp(market, { as: merchant });
  await tap(page, 'Past orders');
  await tap(page, /Collected/);
  await tap(page, /^More for/);
  await tap(page, 'Repay the customer');
  return page;
}

/** An app learns that the clock has jumped from its next answer, which a top-up brings about. */
export async function letTwentyMinutesPass(market, merchant) {
  await market.advance(20 * 60);
  await market.topUp(merchant, 500);
}

export const amountField = page => page.getByLabel('Amount');

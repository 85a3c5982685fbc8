/** A tab as release 0.1.0 left it, which then loads today's app. */
import { routes } from '@vendor-wallet/contract';
import released from '../../app/src/shared/services/storage/test/0.1.0.json' with { type: 'json' };
import { openApp } from './browser.ts';

const { key } = JSON.parse(released.consumer['attempt:/orders']);
const cart = JSON.parse(released.consumer['@@remember-cart']);

/** The stored text as if it were saved just now, by this person and about this merchant. */
function adapted(store, person, merchant, mode) {
  const ageMs = Date.now() - Date.parse(released.savedAt);
  const { user } = JSON.parse(store['@@remember-session']);
  return Object.entries(store).map(([name, text]) => [
    `store:${name}`,
    text
      .replace(/(?<=":)\d{13}\b/g, timeMs => Number(timeMs) + ageMs)
      .replace('"mode":"sandbox"', `"mode":"${mode}"`)
      .replaceAll(user.id, person.user.id)
      .replaceAll(cart.merchant.id, merchant.profile.id)
      .replaceAll(cart.lines[0].menuItemId, merchant.menu[0].id),
  ]);
}

/** It is in a browser of its own, unless `page` gives a tab that is at `/health`. */
export async function openReleasedTab(market, store, { as, merchant, offline = false, page }) {
  // Not the app itself, whose last save could land on top of what is put here.
  page ??= await openApp(market, { path: '/health' });
  const { tokens } = await market.signIn(as.email);
  await page.evaluate(
    entries => entries.forEach(entry => sessionStorage.setItem(...entry)),
    [['tokens', JSON.stringify(tokens)], ...adapted(store, as, merchant, market.ctx.settings.mode)],
  );
  if (offline) {
    const isApi = ({ pathname }) => pathname !== '/' && !pathname.startsWith('/assets');
    await page.route(isApi, route => route.abort());
  }
  await page.goto(market.url);
  return page;
}

/** The request that the released app sent under its waiting key. */
export function placeWaitingOrder(consumer, merchant) {
  const lines = [{ menuItemId: merchant.menu[0].id, quantity: 2 }];
  const body = { merchantId: merchant.profile.id, lines, note: cart.note, expectedTotalMinor: 900 };
  return consumer.call(routes.placeOrder, { key, body });
}

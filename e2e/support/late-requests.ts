/** Requests that move money and are still on their way when the app gives up on them. */
import { routes } from '@vendor-wallet/contract';
import { linkAccount, passNights } from '../../server/test/support/fees.ts';
import { openApp, openTab, tap } from './browser.ts';
import { openCart, pair, viewCart } from './ordering.ts';

/**
 * Runs `act`, and holds the request that it sends until the app has timed out, which is made to come
 * early. Gives a function that lets the request reach the server after all, and gives the answer.
 */
export async function holdPastTimeOut(page, { path }, act) {
  await page.evaluate(heldPath => {
    const { open } = XMLHttpRequest.prototype;
    XMLHttpRequest.prototype.open = function (method, url, ...rest) {
      if (method === 'POST' && url.endsWith(heldPath)) window.heldRequest = this;
      return open.call(this, method, url, ...rest);
    };
  }, path);
  const { send } = await interceptNext(page, path, act);
  await page.evaluate(() => void (window.heldRequest.timeout = 1));
  return send;
}

/** Stops the POST that `act` sends. The test can `send` it on, and `drop` the app's connection. */
export async function interceptNext(page, path, act) {
  let take;
  const taken = new Promise(resolve => (take = resolve));
  await page.route(`**${path}`, route => {
    if (!take || route.request().method() !== 'POST') return route.fallback();
    take(route);
    take = undefined;
  });
  await act();
  const route = await taken;
  const request = route.request();
  const copy = { method: 'POST', headers: request.headers(), body: request.postData() };
  return {
    send: async () => (await fetch(request.url(), copy)).json(),
    drop: () => route.abort(),
  };
}

/** Keeps the app's withdrawals of keys from the server, until the function that this gives is called. */
export async function holdWithdrawals(page) {
  let release;
  const released = new Promise(resolve => (release = resolve));
  await page.route(`**${routes.withdrawKey.path}`, route => released.then(() => route.fallback()));
  return release;
}

async function linkedMerchant(market, prepare) {
  const person = await market.merchant();
  await linkAccount(person);
  await prepare(person);
  return { person, page: await openApp(market, { as: person }) };
}

/**
 * Each way in which the app moves money. `start` gives someone and their phone, and `reach` goes from
 * its first screen to the button named `pay`.
 */
export const PAYMENTS = {
  order: {
    route: routes.placeOrder,
    lookUp: routes.listOrders,
    pay: 'Pay from wallet',
    unsent: 'nothing was charged',
    done: 'Waiting for the vendor',
    async start(market) {
      const people = await pair(market);
      const page = await openCart(market, people);
      await tap(page, 'Back');
      return { person: people.consumer, page };
    },
    reach: viewCart,
  },
  'top-up': {
    route: routes.startTopUp,
    lookUp: routes.listTopUps,
    pay: 'Add $20.00',
    unsent: 'nothing was charged',
    done: '$20.00 added',
    async start(market) {
      const person = await market.consumer();
      return { person, page: await openApp(market, { as: person }) };
    },
    async reach(page) {
      await openTab(page, 'Wallet');
      await tap(page, 'Top up');
    },
  },
  payout: {
    route: routes.requestPayout,
    lookUp: routes.listPayouts,
    pay: 'Pay out $20.00 and turn on automatic debit',
    unsent: 'No money moved',
    done: 'Payout of $20.00 requested',
    start: market => linkedMerchant(market, merchant => market.topUp(merchant, 2000)),
    async reach(page) {
      await openTab(page, 'Earnings');
      await tap(page, 'Request payout');
    },
  },
  debit: {
    route: routes.payFees,
    lookUp: routes.listFeeDebits,
    pay: 'Debit $1.00',
    unsent: 'No money moved',
    done: /Fees paid by debit|Your debit of \$1.00 was made/,
    start: market => linkedMerchant(market, merchant => passNights(market, merchant)),
    reach: page => tap(page, 'Pay now'),
  },
};

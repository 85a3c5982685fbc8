/** In live mode a browser's tabs share one sign-in, which outlives them. */
import { routes } from '@vendor-wallet/contract';
import { afterAll, beforeAll, expect, test } from 'vitest';
import released from '../../app/src/shared/services/storage/test/0.1.0.json' with { type: 'json' };
import { entriesOf } from '../../server/test/support/market.ts';
import { openApp, openBeside, openTab, tap } from '../support/browser.ts';
import { openSetting, toggle } from '../support/forms.ts';
import { startLiveMarket } from '../support/live-market.ts';
import { blockStorage, holdReply, recordRequests } from '../support/mishaps.ts';
import { openCart, pair, payButton, soon, viewCart } from '../support/ordering.ts';
import { openReleasedTab, placeWaitingOrder } from '../support/released-tab.ts';

let market;
beforeAll(async () => void (market = await startLiveMarket()));
afterAll(() => market.close());

const PAID_ONCE = [
  ['topup', 2000],
  ['purchase', -900],
];

const stored = page => page.evaluate(() => JSON.stringify([localStorage, sessionStorage]));
const waitingTabs = page =>
  page.evaluate(async () => (await navigator.locks.query()).pending.length);

/** As if hours had passed: session tokens have lapsed, and so has the grace of used refresh tokens. */
async function letHoursPass() {
  await market.db.deleteFrom('sessionTokens').execute();
  const used = market.db.updateTable('refreshTokens').where('replacedAt', 'is not', null);
  await used.set({ replacedAt: new Date(0) }).execute();
}

async function twoTabs(person) {
  const first = await openApp(market, { as: person ?? (await market.consumer()) });
  await openTab(first, 'Settings');
  const second = await openBeside(first);
  await openTab(second, 'Settings');
  return [first, second];
}

const saveSetting = page => toggle(page, 'Notifications').click();

const saved = page =>
  page.waitForResponse(answer => answer.request().method() === 'PATCH' && answer.ok());

const expectToSave = page => Promise.all([saved(page), saveSetting(page)]);

test('a sign-in outlives its tab, and signing in, out and in again reaches the other tab', async () => {
  const [ana, ben] = await Promise.all(
    ['Ana Ruiz', 'Ben Cole'].map(name => market.consumer({ name })),
  );
  const first = await openApp(market);
  const second = await openBeside(first);
  await expect(second).toShow('Continue with email');
  await market.signInAt(first, ana);
  await openTab(second, 'Settings');
  await expect(second).toShow('Ana Ruiz');

  const blank = await openBeside(first, '/health');
  await Promise.all([first.close(), second.close()]);
  const [third, fourth] = [await openBeside(blank), await openBeside(blank)];
  await openTab(fourth, 'Settings');
  await expect(fourth).toShow('Ana Ruiz');

  await openSetting(third, 'Sign out');
  await tap(third.getByRole('dialog'), 'Sign out');
  await expect(fourth).toShow('Continue with email');
  expect(await stored(fourth)).not.toMatch(/Ana Ruiz|refreshToken/);

  await market.signInAt(fourth, ben);
  await openTab(third, 'Settings');
  await expect(third).toShow('Ben Cole');
});

test('a tab that has not heard of a new sign-in stores nothing under it', async () => {
  const [first, deaf] = await twoTabs(await market.consumer({ name: 'Ana Ruiz' }));
  await deaf.addInitScript(() =>
    window.addEventListener('storage', e => e.stopImmediatePropagation()),
  );
  await deaf.reload();
  await openTab(deaf, 'Settings');
  const reply = await holdReply(deaf, 'POST', '**/auth/refresh', async () => {
    await letHoursPass();
    await saveSetting(deaf);
  });
  await openSetting(first, 'Sign out');
  await tap(first.getByRole('dialog'), 'Sign out');
  await market.signInAt(first, await market.consumer({ name: 'Ben Cole' }));
  await openTab(first, 'Settings');

  await reply.deliver();
  await first.reload();
  await openTab(first, 'Settings');
  await expect(first).toShow('Ben Cole');
  expect(await stored(first)).not.toContain('Ana Ruiz');
});

test('a refusal signs every tab out, and each says why', async () => {
  const person = await market.consumer();
  const tabs = await twoTabs(person);
  await market.db.deleteFrom('signIns').where('userId', '=', person.user.id).execute();
  await saveSetting(tabs[0]);
  for (const tab of tabs) await expect(tab).toShow('You were signed out');
});

test('two tabs that refresh at once share one refresh', async () => {
  const [first, second] = await twoTabs();
  const refreshes = recordRequests(first.context(), 'POST', /auth\/refresh/);
  await letHoursPass();
  const saves = [saved(first), saved(second)];
  const reply = await holdReply(first, 'POST', '**/auth/refresh', () => saveSetting(first));
  await saveSetting(second);
  await soon(() => waitingTabs(first)).toBe(1);

  await reply.deliver();
  await Promise.all(saves);
  expect(refreshes).toHaveLength(1);
});

test('a tab that closes in the middle of a refresh leaves the sign-in to the other', async () => {
  const [first, second] = await twoTabs();
  await letHoursPass();
  await holdReply(first, 'POST', '**/auth/refresh', () => saveSetting(first));
  await first.close();
  await letHoursPass();
  await expectToSave(second);
});

test('a tab that slept through two refreshes, and the hour after them, goes on', async () => {
  const [awake, asleep] = await twoTabs();
  for (let refreshes = 0; refreshes < 2; refreshes++) {
    await letHoursPass();
    await expectToSave(awake);
  }
  await letHoursPass();
  await expectToSave(asleep);
  await letHoursPass();
  await expectToSave(awake);
});

test('a tab that falls asleep in a refresh loses its turn, and its late answer undoes nothing', async () => {
  const [asleep, awake] = await twoTabs();
  await asleep.context().clock.install();
  await letHoursPass();
  const reply = await holdReply(asleep, 'POST', '**/auth/refresh', () => saveSetting(asleep));
  const save = saved(awake);
  await saveSetting(awake);
  await soon(() => waitingTabs(awake)).toBe(1);
  await asleep.context().clock.fastForward(20_000);
  await save;
  await letHoursPass();
  await expectToSave(awake);

  await reply.deliver();
  await letHoursPass();
  await expectToSave(awake);
});

async function cartInTwoTabs() {
  const people = await pair(market);
  const first = await openCart(market, people);
  const second = await openBeside(first);
  await viewCart(second);
  await payButton(second).click({ trial: true });
  return { ...people, first, second };
}

test('a cart is one in both tabs, and a payment on its way is neither withdrawn nor repeated', async () => {
  const { consumer, first, second } = await cartInTwoTabs();
  await first.getByLabel('Note for the vendor').pressSequentially('No onions, please');
  await soon(() => second.getByLabel('Note for the vendor').inputValue()).toBe('No onions, please');

  const withdrawals = recordRequests(second, 'POST', /withdraw/);
  const onItsWay = new Promise(hold => first.route('**/orders', hold));
  await payButton(first).click();
  const request = await onItsWay;
  await soon(() => waitingTabs(second)).toBe(1);
  await expect(second).toShow('Checking');
  expect(withdrawals).toEqual([]);

  await request.continue();
  await expect(first).toShow('Waiting for the vendor');
  await expect(payButton(second)).not.toBeVisible();
  expect((await consumer.call(routes.listOrders)).items).toMatchObject([
    { note: 'No onions, please' },
  ]);
  expect(await entriesOf(consumer)).toEqual(PAID_ONCE);
});

test('a payment whose reply is lost is found by both tabs, and neither keeps the cart', async () => {
  const { consumer, first, second } = await cartInTwoTabs();
  const reply = await holdReply(first, 'POST', '**/orders', () => payButton(first).click());
  await reply.lose();
  for (const tab of [first, second]) {
    await expect(tab).toShow('Waiting for the vendor');
    await tab.goto(`${market.url}/app/cart`);
    await expect(tab).toShow('Your cart is empty');
  }
  expect(await entriesOf(consumer)).toEqual(PAID_ONCE);
});

test('a payment whose tab closes is found by the other', async () => {
  const { consumer, first, second } = await cartInTwoTabs();
  await holdReply(first, 'POST', '**/orders', () => payButton(first).click());
  await first.close();
  await expect(second).toShow('Waiting for the vendor');
  expect(await entriesOf(consumer)).toEqual(PAID_ONCE);
  await soon(() => stored(second)).not.toContain('attempt:');
});

test('a tab that was offline does not save its old lists over another’s pickup code', async () => {
  const { consumer, merchant } = await pair(market);
  const [fresh, stale] = await twoTabs(consumer);
  await stale.route(/\/(orders|health)/, route => route.abort());
  const { pickupCode } = await market.order(consumer, merchant, { until: 'ready' });
  await soon(() => stored(fresh)).toContain('\\"status\\":\\"ready\\"');
  await fresh.close();

  const before = await stored(stale);
  await openTab(stale, 'Wallet');
  await soon(() => stored(stale)).not.toBe(before);
  expect(await stored(stale)).toContain(`\\"pickupCode\\":\\"${pickupCode}`);
});

test('tabs of release 0.1.0 keep their sign-ins, carts and waiting keys', async () => {
  const { consumer, merchant } = await pair(market);
  const order = await placeWaitingOrder(consumer, merchant);
  const first = await openReleasedTab(market, released.consumer, { as: consumer, merchant });
  await expect(first).toShow(`Your order ${order.number} at Taco Truck went through.`);
  expect(await entriesOf(consumer)).toEqual(PAID_ONCE);

  const page = await openBeside(first, '/health');
  const as = await market.consumer({ balanceMinor: 2000 });
  await openReleasedTab(market, released.consumer, { as, merchant, page });
  await viewCart(page);
  await expect(page).toShow('Your order didn’t get through');

  const third = await openBeside(first);
  await openTab(third, 'Settings');
  await expect(third).toShow(consumer.email);
});

test('with storage full, saved answers make room, and then a payment is refused unsent', async () => {
  const people = await pair(market);
  const page = await openCart(market, people);
  const fill = () =>
    page.evaluate(() => {
      for (let size = 2 ** 22; size >= 1;) {
        try {
          localStorage.filler = (localStorage.filler ?? '') + 'x'.repeat(size);
        } catch {
          size /= 2;
        }
      }
    });
  await soon(() => stored(page)).toContain('store:queries');
  await fill();
  await page.getByLabel('Note for the vendor').fill('No onions');
  await soon(() => stored(page)).toContain('No onions');

  await page.evaluate(() =>
    Object.keys(localStorage).forEach(
      key => key.endsWith('queries') && localStorage.removeItem(key),
    ),
  );
  await fill();
  await payButton(page).click();
  await expect(page).toShow('This browser has no room');
  expect(await entriesOf(people.consumer)).toEqual([['topup', 2000]]);
});

test('with local storage blocked a tab keeps its own sign-in, and with none the page says so', async () => {
  const page = await openApp(market);
  await page.addInitScript(blockStorage, 'localStorage');
  await page.reload();
  await market.signInAt(page, await market.consumer());
  await openTab(page, 'Wallet');
  await page.reload();
  await openTab(page, 'Settings');

  await page.addInitScript(blockStorage, 'sessionStorage');
  await page.reload();
  await expect(page).toShow('This browser is blocking the site from saving data');
});

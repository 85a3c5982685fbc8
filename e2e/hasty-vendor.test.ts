/** A vendor with one free hand taps twice, and does not wait for an answer. */
import { routes } from '@vendor-wallet/contract';
import { expect, test } from 'vitest';
import { sharedMarket } from '../server/test/support/market.ts';
import { mixedOrder } from '../server/test/support/removals.ts';
import { button, openApp, openTab, tap } from './support/browser.ts';
import { PAYMENTS } from './support/late-requests.ts';
import { holdReply, refuseWith } from './support/mishaps.ts';
import { cardOf, LUNCHTIME, pair, stage, tellServer } from './support/ordering.ts';
import { adjust, lunchStall, openSwitch } from './support/trading.ts';

const market = sharedMarket(LUNCHTIME);
const TOO_MANY = { status: 429, code: 'rate_limited', detail: 'Too many tries.' };
const SMALL = { viewport: { width: 320, height: 568 } };

/** Runs `act` and stops its request. Gives its route, for the test to answer. */
async function holdRequest(page, method, pattern, act) {
  const held = new Promise(hold =>
    page.route(pattern, route =>
      route.request().method() === method ? hold(route) : route.fallback(),
    ),
  );
  await act();
  return held;
}

/** Taps `first`, and says whether a tap could land on `second` in the frames that follow the move. */
async function isOpenToSecondTap(first, second) {
  await first.click({ trial: true });
  return first.evaluate(async (control, label) => {
    const isSheetOpen = () => !!document.querySelector('[role="dialog"]');
    const wasSheetOpen = isSheetOpen();
    const nextFrame = () => new Promise(drawn => requestAnimationFrame(drawn));
    const middleOfSecond = () => {
      const target = [...document.querySelectorAll('button')].find(b => b.textContent === label);
      const { x = 0, y = Infinity, width = 0, height = 0 } = target?.getBoundingClientRect() ?? {};
      return y + height < innerHeight && { target, x: x + width / 2, y: y + height / 2 };
    };
    control.click();
    do await nextFrame();
    while (isSheetOpen() === wasSheetOpen || !middleOfSecond());
    const { target, x, y } = middleOfSecond();
    return target.contains(document.elementFromPoint(x, y));
  }, second);
}

test('a second tap lands neither on a sheet that opens nor on what it uncovers', async () => {
  const { merchant, order } = await mixedOrder(market);
  const page = await openApp(market, { as: merchant });
  const adjustButton = page.getByRole('button', { name: 'Adjust' });
  expect(await isOpenToSecondTap(adjustButton, '30 min')).toBe(false);
  await tap(page, 'Close');

  await stage(page, 'Preparing').click();
  expect(await isOpenToSecondTap(button(page, `More for ${order.number}`), '+5 min')).toBe(false);
  expect(await isOpenToSecondTap(button(page, '+5 min'), 'Ready')).toBe(false);
  await tap(page, `Ready ${order.number}`);
  await expect(stage(page, 'Ready, 1')).toBeVisible();
});

/** Taps `first`, and says whether a tap could land on `second` just after `words` have left the page. */
async function isOpenOnceGone(words, first, second) {
  await first.click({ trial: true });
  return first.evaluate(
    async (control, [gone, target]) => {
      const nextFrame = () => new Promise(drawn => requestAnimationFrame(drawn));
      control.click();
      while (document.body.innerText.includes(gone)) await nextFrame();
      for (let frames = 0; frames < 5; frames++) await nextFrame();
      return getComputedStyle(target).pointerEvents !== 'none';
    },
    [words, await second.elementHandle()],
  );
}

test('a second tap neither undoes the switch nor lands on a ticket that a banner covered', async () => {
  const stall = await lunchStall();
  const page = await stall.openPhone();
  expect(await isOpenOnceGone('Customers can', openSwitch(page), openSwitch(page))).toBe(false);

  await openSwitch(page).click();
  await expect(page).toShow('Open until 2:00 PM');
  await stall.market.advance(111 * 60);
  const order = await stall.market.order(stall.consumer, stall.merchant);
  const extend = button(page, 'Stay open 30 min longer');
  const accept = button(page, `Accept ${order.number}`);
  await accept.click({ trial: true });
  expect(await isOpenOnceGone('Closing at', extend, accept)).toBe(false);
});

test('a payout that is refused after its sheet was closed says so', async () => {
  const { start, reach, pay, route } = PAYMENTS.payout;
  const { page } = await start(market);
  await reach(page);
  const request = await holdRequest(page, 'POST', `**${route.path}`, () => tap(page, pay));
  await tap(page, 'Close');
  await refuseWith(TOO_MANY)(request);
  await expect(page).toShow('Your payout wasn’t made');
});

test('a report that is refused after its sheet was closed says so, and keeps its words', async () => {
  const { merchant, order } = await mixedOrder(market);
  const page = await openApp(market, { as: merchant });
  await stage(page, 'Preparing').click();
  await tap(page, `More for ${order.number}`);
  await tap(page, `Details of ${order.number}`);
  await tap(page, 'Report a problem');
  await page.getByLabel('What went wrong?').fill('No gas');
  const request = await holdRequest(page, 'POST', '**/problem', () => tap(page, 'Send report'));
  await tap(page, 'Close');
  await refuseWith(TOO_MANY)(request);
  await expect(page).toShow('Your report wasn’t made');
  await tap(page, 'Report a problem');
  expect(await page.getByLabel('What went wrong?').inputValue()).toBe('No gas');
});

test('a take-off that is refused after its sheet was closed says so, on any screen', async () => {
  const { merchant, order, remove, tacos } = await mixedOrder(market, 'placed');
  const page = await openApp(market, { as: merchant });
  await tap(page, `More for ${order.number}`);
  await tap(page, 'Just 1: Tacos');
  const request = await holdRequest(page, 'POST', '**/remove-items', () =>
    tap(page, 'Take off and refund $4.50'),
  );
  await tap(page, 'Close');
  await openTab(page, 'Menu');
  await remove([tacos(1)]);
  await request.continue();

  const banner = page.getByRole('alert');
  await expect(banner).toShow(`Your change to order ${order.number} wasn’t made`);
  await openTab(page, 'Dashboard');
  await tap(banner, 'Dismiss');
  await expect(page).not.toShow('wasn’t made');
});

test('a pause or a closing that fails out of sight says so, until a change is made', async () => {
  const page = await (await lunchStall()).openPhone();
  const pausing = await holdRequest(page, 'PATCH', '**/merchants/*', async () => {
    await adjust(page);
    await tap(page, 'Pause for 10 min');
  });
  await tap(page, 'Close');
  await pausing.abort();
  await expect(page).toShow('Your change to the stall got no answer');

  const closing = await holdRequest(page, 'PATCH', '**/merchants/*', () =>
    openSwitch(page).click(),
  );
  await stage(page, 'Preparing').click();
  await expect(openSwitch(page)).not.toBeVisible();
  await refuseWith(TOO_MANY)(closing);
  await expect(page.getByRole('alert')).toShow('Too many tries.');

  await page.unrouteAll();
  await stage(page, 'New').click();
  await openSwitch(page).click();
  await expect(page).not.toShow('Your change');
});

test('a lost reply raises no doubt once the sheet has seen its change made', async () => {
  const { merchant, order } = await mixedOrder(market);
  const page = await openApp(market, { as: merchant });
  await stage(page, 'Preparing').click();
  await tap(page, `More for ${order.number}`);
  const reply = await holdReply(page, 'POST', '**/estimate', () => tap(page, '+5 min'));
  await expect(page).toShow('is now due at');
  await reply.lose();
  await expect(page).not.toShow('Your change');
});

test('on the smallest phone Accept needs no scrolling, also after a missed order', async () => {
  const { consumer, merchant } = await pair(market, { consumer: { balanceMinor: 5000 } });
  await market.order(consumer, merchant);
  await market.advance(11 * 60);
  await market.order(consumer, merchant, { until: 'ready' });
  const page = await openApp(market, { as: merchant, ...SMALL });
  await expect(page).toShow('You missed 1 order');

  const order = await market.order(consumer, merchant);
  const accept = await button(cardOf(page, order), `Accept ${order.number}`).boundingBox();
  const scanBar = await page.getByRole('button', { name: 'Scan any code' }).boundingBox();
  expect(accept.y + accept.height).toBeLessThanOrEqual(scanBar.y);

  await tellServer(merchant, routes.acceptOrder, order);
  await expect(page).toShow('You missed 1 order');
});

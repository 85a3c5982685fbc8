import { randomUUID } from 'node:crypto';
import { routes } from '@vendor-wallet/contract';
import { expect } from 'vitest';
import { AUSTIN } from '../../server/test/support/market.ts';
import { button, openApp, openTab, tap } from './browser.ts';

/** Noon in Austin, so that moving the clock by minutes never meets the nightly fee. */
export const LUNCHTIME = { at: '2027-06-01T17:00:00Z' };

export const TABLET = { viewport: { width: 1024, height: 768 }, hasTouch: true, isMobile: true };

export const soon = read => expect.poll(read, { timeout: 30_000 });

export const cardOf = (scope, order) =>
  scope.getByRole('group', { name: `Order ${order.number}`, exact: true });

export const stage = (page, name) => page.getByRole('radio', { name });

export const payButton = page => button(page, 'Pay from wallet');

export const readOrder = (person, { id }) => person.call(routes.getOrder, { params: { id } });

/** Changes an order as if from a phone that the test has not opened. */
export const tellServer = (person, route, { id }, body = {}) =>
  person.call(route, { params: { id }, body });

export const takeOneOff = (merchant, { id, lines }) =>
  merchant.call(routes.removeItems, {
    params: { id },
    key: randomUUID(),
    body: { lines: [{ lineId: lines[0].id, quantity: 1 }] },
  });

export const changeItem = (merchant, item, body) =>
  merchant.call(routes.updateMenuItem, {
    params: { id: merchant.profile.id, itemId: item.id },
    body,
  });

export const setOpen = (merchant, isOpen) =>
  merchant.call(routes.updateMerchant, { params: { id: merchant.profile.id }, body: { isOpen } });

/** A consumer with 20.00, and a merchant whose merchant is the only one for miles. */
export async function pair(market, { consumer, ...profile } = {}) {
  market.pairsMade ??= 0;
  const lat = AUSTIN.lat + 0.5 * market.pairsMade++;
  return {
    consumer: await market.consumer({ balanceMinor: 2000, ...consumer }),
    merchant: await market.merchant({ lat, ...profile }),
  };
}

/** From Discover to the cart. A dish named twice is ordered twice. */
export async function openCart(market, { consumer, merchant }, dishes = ['Tacos', 'Tacos']) {
  const page = await openApp(market, { as: consumer, position: merchant.profile });
  await page.getByRole('button', { name: merchant.profile.name }).click();
  for (const [place, dish] of dishes.entries()) {
    await tap(page, dishes.indexOf(dish) === place ? `Add ${dish}` : `Add one ${dish}`);
  }
  await viewCart(page);
  return page;
}

export const viewCart = page => page.getByRole('button', { name: 'View cart' }).click();

export async function track(page, order) {
  await openTab(page, 'Orders');
  await cardOf(page, order).getByRole('button').first().click();
}

/** Notes each chime and each notification in `window.alerts`, from a fresh start of the app. */
export async function recordAlerts(page) {
  await page.addInitScript(() => {
    const alerts = (window.alerts = { ringing: false, notices: [] });
    window.Audio.prototype.play = async () => void (alerts.ringing = true);
    window.Audio.prototype.pause = () => void (alerts.ringing = false);
    window.Notification = class extends EventTarget {
      static permission = 'granted';
      static requestPermission = async () => 'granted';
      constructor(title, { body }) {
        super();
        alerts.notices.push(`${title} | ${body}`);
      }
    };
  });
  await page.reload();
  return () => page.evaluate(() => window.alerts);
}

/** Gives the page a camera that sees this PNG. Calling it again holds up another picture. */
export const holdUpToCamera = (page, png) =>
  page.evaluate(
    async bytes => {
      window.inView = await window.createImageBitmap(new Blob([new Uint8Array(bytes)]));
      navigator.mediaDevices.getUserMedia = async () => {
        const canvas = Object.assign(document.createElement('canvas'), { width: 390, height: 844 });
        setInterval(() => canvas.getContext('2d').drawImage(window.inView, 0, 0), 100);
        return canvas.captureStream();
      };
    },
    [...png],
  );

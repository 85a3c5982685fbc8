/** An Android phone on a link that can be spoilt, to a server of its own whose clock can be moved. */
/* global afterAll, afterEach, beforeAll, expect */
import { randomUUID } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';
import { onlineManager } from '@tanstack/react-query';
import { render } from '@testing-library/react-native';
import { routes, SANDBOX_SIGN_IN_CODE } from '@vendor-wallet/contract';
import { createElement } from 'react';
import { Client } from '../../scripts/lib/client.ts';
import { android } from './android';
import { emailOf, PATIENCE, signIn } from './driver';
import { startLink } from './link';
import { startSandbox } from './sandbox';

const LOOK_EVERY_MS = 20;
/** On a cold cache the whole app is compiled as it loads, beside whatever else is being checked. */
const LOAD_WITHIN_MS = 600_000;

export let link;
let sandbox;
let App;
let device;
let queryClient;

beforeAll(async () => {
  sandbox = await startSandbox();
  link = await startLink(sandbox.url);
  // The app reads the address as it loads.
  process.env.EXPO_PUBLIC_SERVER_URL = link.url;
  App = require('@/App').default;
  queryClient = require('@/shared/queries/client').queryClient;
  device = require('@/shared/services/signIn');
}, LOAD_WITHIN_MS);

afterEach(async () => {
  link.mend();
  android.takeOut();
  await device.forgetSignIn();
  android.permitNotifications(true);
  android.blockChannel(undefined);
  android.posted.length = 0;
});

afterAll(() => {
  link.close();
  return sandbox.stop();
});

/** Waits for an expectation to hold. The testing library's own wait needs timers. */
export async function until(check) {
  for (let waitedMs = 0; ; waitedMs += LOOK_EVERY_MS) {
    try {
      return await check();
    } catch (error) {
      if (waitedMs > PATIENCE.timeout) throw error;
      await pause(LOOK_EVERY_MS);
    }
  }
}

export const launch = () => render(createElement(App));

/** As the app's probe does, which needs a timer and so runs in a hidden tab. */
export function endAnOutage() {
  onlineManager.setOnline(false);
  onlineManager.setOnline(true);
}

/** The process ends, and with it all that it had not saved. */
export const loseMemory = () => queryClient.clear();

/** Moves the server's clock and the phone's together. */
export async function letPass(seconds) {
  await new Client(sandbox.url).call(routes.moveClock, { body: { advanceSeconds: seconds } });
  android.skip(seconds * 1000);
}

export const endSignInAtServer = () =>
  new Client(sandbox.url, device.heldTokens()).call(routes.signOut);

/** Someone's second phone, which is always in signal. */
async function member(role) {
  const name = randomUUID();
  const body = { email: emailOf(name), code: SANDBOX_SIGN_IN_CODE };
  const tokens = await new Client(sandbox.url).call(routes.verifyCode, { body });
  const person = Object.assign(new Client(sandbox.url, tokens), { name });
  await person.call(routes.chooseRole, { body: { role, displayName: `Test ${role}` } });
  return person;
}

/** An open stall, a customer with money, and what each can do from a second phone. */
export async function startTrading() {
  const [merchant, consumer] = await Promise.all([member('merchant'), member('consumer')]);
  const profile = { name: 'Taco Truck', addressText: 'By the fountain', lat: 30.27, lng: -97.74 };
  const { id } = await merchant.call(routes.createMerchant, { body: profile });
  const dish = { name: 'Tacos', priceMinor: 450 };
  const tacos = await merchant.call(routes.addMenuItem, { params: { id }, body: dish });
  const trade = body => merchant.call(routes.updateMerchant, { params: { id }, body });
  await trade({ isOpen: true });
  await consumer.call(routes.startTopUp, { body: { amountMinor: 2000 } });
  await until(async () => expect((await consumer.call(routes.getWallet)).balanceMinor).toBe(2000));

  const lines = [{ menuItemId: tacos.id, quantity: 1 }];
  const move = (person, route) => order =>
    person.call(route, { params: { id: order.id }, body: {} });
  return {
    merchant,
    consumer,
    trade,
    place: () => consumer.call(routes.placeOrder, { body: { merchantId: id, lines } }),
    cancel: move(consumer, routes.cancelOrder),
    accept: move(merchant, routes.acceptOrder),
    reject: move(merchant, routes.rejectOrder),
    markReady: move(merchant, routes.readyOrder),
    markNoShow: move(merchant, routes.markNoShow),
  };
}

/** No read is under way, which could bring news by chance. */
export const settles = () =>
  until(() => expect([link.isHearing(), queryClient.isFetching()]).toEqual([true, 0]));

export async function openAs({ name }) {
  const app = launch();
  await signIn(name);
  await settles();
  return app;
}

export const serviceSays = (title, body = expect.anything()) =>
  until(() => {
    expect(android.service()).toMatchObject({ title, body });
    expect(android.holdsWakeLock()).toBe(true);
  });

export const OPEN = 'Open for orders';

export async function vendorInPocket() {
  const market = await startTrading();
  const app = await openAs(market.merchant);
  await serviceSays(OPEN);
  android.pocket();
  return { ...market, app };
}

export const serviceEnds = () =>
  until(() => expect([android.service(), android.holdsWakeLock()]).toEqual([undefined, false]));

export const rings = title => until(() => expect(android.ring()?.title).toBe(title));

export const ringsFor = order => rings(`New order: ${order.number}`);

export const fallsSilent = () => rings(undefined);

export const isTold = title =>
  until(() => {
    const notification = android.notifications().find(shown => shown.title === title);
    expect(notification).toBeDefined();
    return notification;
  });

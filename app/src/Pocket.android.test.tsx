/** The whole app on Android, out of sight and with its timers frozen. */
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { screen } from '@testing-library/react-native';
import { LIVE_BEAT_SECONDS } from '@vendor-wallet/contract';
import { createAudioPlayer } from 'expo-audio';
import notifyKit, { AndroidImportance } from 'react-native-notify-kit';
import { android } from '#jest/android';
import { see, signIn, signOut, tap } from '#jest/driver';
import {
  endSignInAtServer,
  fallsSilent,
  isTold,
  launch,
  letPass,
  link,
  openAs,
  rings,
  ringsFor,
  serviceEnds,
  serviceSays,
  settles,
  startTrading,
  until,
} from '#jest/pocket';

const OPEN = 'Open for orders';

async function vendorInPocket() {
  const market = await startTrading();
  const app = await openAs(market.merchant);
  await serviceSays(OPEN);
  android.pocket();
  return { ...market, app };
}

async function customerInPocket() {
  const market = await startTrading();
  const order = await market.place();
  const app = await openAs(market.consumer);
  await serviceSays(`Waiting for the vendor: ${order.number}`, 'Taco Truck');
  android.pocket();
  return { ...market, order, app };
}

const alarmsSounding = () =>
  createAudioPlayer.mock.results.filter(({ value }) => value.release.mock.calls.length === 0)
    .length;

const minutesOn = minutes => new Date(Date.now() + minutes * 60_000).toISOString();

describe('the ring', () => {
  test('loops our chime and lights the screen, until a second phone answers', async () => {
    const { place, accept } = await vendorInPocket();
    const order = await place();
    await ringsFor(order);
    await serviceSays(OPEN, '1 order waiting for your answer');

    const ring = android.ring();
    expect(ring.body).toBe('Test consumer · 1 × Tacos');
    expect(ring.android.lightUpScreen).toBe(true);
    expect(ring.android.timeoutAfter).toBeLessThanOrEqual(602_000);
    expect(ring.channel.importance).toBe(AndroidImportance.HIGH);
    expect(
      readFileSync(join(__dirname, `../android/app/src/main/res/raw/${ring.channel.sound}.wav`)),
    ).toEqual(readFileSync(join(__dirname, 'view/assets/sounds/new-order.wav')));
    expect([android.notifications().length, alarmsSounding()]).toEqual([1, 0]);

    await accept(order);
    await fallsSilent();
  });

  test('is one for several orders, sounds afresh, and ends with the last of them', async () => {
    const { place, cancel } = await vendorInPocket();
    const [first, second] = [await place(), await place()];
    await rings('2 new orders');
    await settles();
    android.posted.length = 0;
    android.skip(15_000);
    await until(() => expect(android.posted).toContain('2 new orders'));

    await cancel(first);
    await isTold(`Order cancelled: ${first.number}`);
    await ringsFor(second);
    await letPass(600);
    await isTold(`Order expired: ${second.number}`);
    await fallsSilent();
  });

  test('takes turns with the app’s own alarm, and a tap leads to the answer', async () => {
    const { place } = await vendorInPocket();
    android.takeOut();
    const order = await place();
    await until(() => expect(alarmsSounding()).toBe(1));
    expect(android.posted).toEqual([]);

    android.pocket();
    await ringsFor(order);
    await until(() => expect(alarmsSounding()).toBe(0));
    android.takeOut();
    await fallsSilent();
    await until(() => expect(alarmsSounding()).toBe(1));

    android.pocket();
    await ringsFor(order);
    android.tap(android.ring());
    await see(`Order ${order.number}`);
    await tap(/^Accept( \S+)?$/);
    await until(() => expect(alarmsSounding()).toBe(0));
    android.pocket();
    await serviceSays(OPEN, 'Listening for new orders');
    expect(android.ring()).toBeUndefined();
  });

  test('goes on after the app is swiped away, and a tap opens the order in new screens', async () => {
    const { place, app } = await vendorInPocket();
    app.unmount();
    link.dropSockets();
    const order = await place();
    await ringsFor(order);

    android.tap(android.ring());
    launch();
    await see(`Order ${order.number}`);
    await until(() => expect(alarmsSounding()).toBe(1));
  });
});

describe('an order still rings after', () => {
  test('a dropped socket', async () => {
    const { place } = await vendorInPocket();
    link.dropSockets();
    await until(() => expect(link.socketCount()).toBe(0));
    await settles();
    await ringsFor(await place());
  });

  test('a socket that fell silent', async () => {
    const { place } = await vendorInPocket();
    link.silenceSockets();
    const order = await place();
    android.skip(2 * LIVE_BEAT_SECONDS * 1000);
    await ringsFor(order);
  });

  test('a lapsed token', async () => {
    const { place } = await vendorInPocket();
    link.requests.length = 0;
    await letPass(61 * 60);
    await until(() => expect(link.requests).toContain('GET /live'));
    await settles();
    await ringsFor(await place());
    expect(link.requests.filter(request => request.includes('refresh'))).toHaveLength(1);
  });

  test('an outage that broke a read, through which the service owns up', async () => {
    const { place } = await vendorInPocket();
    link.refuse(request => request !== 'GET /live');
    const order = await place();
    await serviceSays('No signal');
    link.mend();
    await ringsFor(order);
    await serviceSays(OPEN);
  });

  test('a read that the server failed, whose hint does not come again', async () => {
    const { place } = await vendorInPocket();
    link.refuse(request => request.includes('stage=unfinished'), '502 Bad Gateway');
    const order = await place();
    await serviceSays('Connecting…');
    link.mend();
    android.skip(15_000);
    await ringsFor(order);
  });

  test('sockets are blocked, which it tries less and less often', async () => {
    const { place } = await vendorInPocket();
    link.requests.length = 0;
    link.refuse(request => request === 'GET /live');
    link.dropSockets();
    const order = await place();
    for (let second = 0; second < 60; second++) await letPass(1);
    await ringsFor(order);
    expect(link.requests.filter(request => request === 'GET /live').length).toBeLessThan(12);
  });
});

describe('the service', () => {
  test('is silent, follows a pause, and outlasts closing until the last answer', async () => {
    const { trade, place, reject } = await vendorInPocket();
    expect(android.service().channel.importance).toBe(AndroidImportance.LOW);
    const order = await place();
    await trade({ pausedUntil: minutesOn(20) });
    await serviceSays(expect.stringMatching(/^Paused until \d/));
    await trade({ isOpen: false });
    await serviceSays('Closed', '1 order waiting for your answer');
    await ringsFor(order);
    await reject(order);
    await serviceEnds();
    await fallsSilent();
  });

  test('waits for the front if Android refuses it, and ends at sign-out', async () => {
    const { merchant, trade } = await startTrading();
    await trade({ isOpen: false });
    await openAs(merchant);
    await see('No new orders');
    android.pocket();
    await trade({ isOpen: true });
    await until(() => expect(notifyKit.displayNotification).toHaveBeenCalled());
    expect(android.service()).toBeUndefined();
    expect(notifyKit.stopForegroundService).not.toHaveBeenCalled();

    android.takeOut();
    await serviceSays(OPEN);
    await signOut();
    await serviceEnds();
  });

  test('and the ring end with a sign-in that the server ends', async () => {
    const { place } = await vendorInPocket();
    await ringsFor(await place());
    await endSignInAtServer();
    await serviceEnds();
    await fallsSilent();
  });

  test('ends itself if it starts with nobody listening', async () => {
    android.startServiceUnasked();
    await serviceEnds();
  });

  test('needs the device’s permission and the account’s switch', async () => {
    const { merchant } = await startTrading();
    android.permitNotifications(false);
    await openAs(merchant);
    await until(() => expect(notifyKit.requestPermission).toHaveBeenCalled());
    expect(android.service()).toBeUndefined();

    await android.permitInSettings();
    await serviceSays(OPEN);
    await tap('Settings', 'tab');
    await tap('Notifications', 'switch');
    await serviceEnds();
  });

  test('brings the closing reminder, and lets go of the server once the stall has closed', async () => {
    const { trade, app } = await vendorInPocket();
    app.unmount();
    await trade({ openUntil: minutesOn(15) });
    await letPass(6 * 60);
    await until(() => expect(android.posted).toEqual([expect.stringMatching(/^Closing at/)]));
    await letPass(10 * 60);
    await serviceEnds();
    expect(android.posted.slice(1)).toEqual([expect.stringMatching(/^Closed at/)]);
    await until(() => expect(link.socketCount()).toBe(0));
  });

  test('stays for an order that came in unheard just before closing time', async () => {
    const { trade, place } = await vendorInPocket();
    await trade({ openUntil: minutesOn(5) });
    await until(() => expect(android.posted).toEqual([expect.stringMatching(/^Closing at/)]));
    link.cut();
    const order = await place();
    await letPass(60);
    await serviceSays('No signal');
    await letPass(5 * 60);
    link.mend();
    await ringsFor(order);
    await serviceSays('Closed');
  });
});

describe('a customer', () => {
  test('hears that the food is ready, and a tap opens its code', async () => {
    const { order, accept, markReady } = await customerInPocket();
    await accept(order);
    await markReady(order);
    const notification = await isTold(`Ready for pickup: ${order.number}`);
    await serviceSays(`Ready for pickup: ${order.number}`);
    expect(android.ring()).toBeUndefined();

    android.tap(notification);
    await see(`Order ${order.number}`);
    await tap('Back');
    await until(() => expect(screen.queryByText(`Order ${order.number}`)).toBeNull());
    android.tap(android.service());
    await see(`Order ${order.number}`);
  });

  test('hears the news that ends the service, and its tap starts the app at the order', async () => {
    const { order, reject, app } = await customerInPocket();
    app.unmount();
    await reject(order);
    await serviceEnds();
    const [notification] = android.notifications();
    expect(notification.title).toBe(`Order rejected: ${order.number}`);

    android.tap(notification, { heard: false });
    launch();
    await see(`Order ${order.number}`);
  });

  test('who opens the app with no signal and pockets it hears what happened meanwhile', async () => {
    const { consumer, place, accept } = await startTrading();
    const order = await place();
    android.permitNotifications(false);
    const app = await openAs(consumer);
    await until(() => expect(notifyKit.requestPermission).toHaveBeenCalled());
    app.unmount();
    link.cut();
    await accept(order);

    android.permitNotifications(true);
    launch();
    await serviceSays('No signal');
    android.pocket();
    link.mend();
    await isTold(`Being prepared: ${order.number}`);
  });

  test('whose phone could tell of nothing leaves the news unfetched, for the mail', async () => {
    const { consumer, place, reject } = await startTrading();
    const order = await place();
    android.permitNotifications(false);
    await openAs(consumer);
    android.pocket();
    link.requests.length = 0;
    await reject(order);
    // The same hint tells of the refund.
    await until(() => expect(link.requests).toContain('GET /topups'));
    expect(link.requests.filter(request => request.includes('/orders'))).toEqual([]);

    android.takeOut();
    await see(`Order rejected: ${order.number}`);
  });

  test('leaves no tap behind for the next person', async () => {
    const { order, merchant } = await customerInPocket();
    const notification = android.service();
    android.takeOut();
    await signOut();
    await see('Continue with email');
    android.tap(notification);
    await signIn(merchant.name);
    await serviceSays(OPEN);
    await see('Dashboard');
    expect(screen.queryByText(`Order ${order.number}`)).toBeNull();
  });
});

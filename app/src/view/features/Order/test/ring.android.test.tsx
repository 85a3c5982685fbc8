/** A vendor’s ring, in the whole app on Android with its timers frozen. */
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { LIVE_BEAT_SECONDS } from '@vendor-wallet/contract';
import { createAudioPlayer } from 'expo-audio';
import { AndroidImportance } from 'react-native-notify-kit';
import { android } from '#jest/android';
import { see, tap } from '#jest/driver';
import {
  fallsSilent,
  isTold,
  launch,
  letPass,
  link,
  OPEN,
  rings,
  ringsFor,
  serviceSays,
  settles,
  until,
  vendorInPocket,
} from '#jest/pocket';

const APP = join(__dirname, '../../../../..');

const alarmsSounding = () =>
  createAudioPlayer.mock.results.filter(({ value }) => value.release.mock.calls.length === 0)
    .length;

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
      readFileSync(join(APP, `android/app/src/main/res/raw/${ring.channel.sound}.wav`)),
    ).toEqual(readFileSync(join(APP, 'src/view/assets/sounds/new-order.wav')));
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

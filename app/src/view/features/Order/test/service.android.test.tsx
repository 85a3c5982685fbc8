/** The service of a vendor’s phone, in the whole app on Android with its timers frozen. */
import notifyKit, { AndroidImportance } from 'react-native-notify-kit';
import { android } from '#jest/android';
import { see, signOut, tap } from '#jest/driver';
import {
  endSignInAtServer,
  fallsSilent,
  letPass,
  link,
  OPEN,
  openAs,
  ringsFor,
  serviceEnds,
  serviceSays,
  startTrading,
  until,
  vendorInPocket,
} from '#jest/pocket';

const minutesOn = minutes => new Date(Date.now() + minutes * 60_000).toISOString();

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
    const { merchant, trade, place } = await startTrading();
    await trade({ isOpen: false });
    await openAs(merchant);
    await see('No new orders');
    android.pocket();
    await trade({ isOpen: true });
    await until(() => expect(notifyKit.displayNotification).toHaveBeenCalled());
    expect(android.service()).toBeUndefined();
    expect(notifyKit.stopForegroundService).not.toHaveBeenCalled();
    // While the process lasts, the ring needs no service.
    await ringsFor(await place());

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

  test('does not claim to listen while the ring’s channel is blocked', async () => {
    await vendorInPocket();
    android.blockChannel('new-orders');
    android.takeOut();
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

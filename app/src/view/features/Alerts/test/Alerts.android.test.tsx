/** The whole app on Android, against a real server. */
import { DeviceEventEmitter, NativeModules } from 'react-native';
import { android } from '#jest/android';
import { see, tap } from '#jest/driver';
import { letPass, openAs, rings, ringsFor, serviceSays, startTrading, until } from '#jest/pocket';

function setRingerMode(mode) {
  NativeModules.VolumeManager.getRingerMode.mockResolvedValue(mode);
  DeviceEventEmitter.emit('RNVMSilentEvent', {});
}

test('the Open card follows the ringer, and an order takes over from a test in a pocket', async () => {
  const { merchant, place } = await startTrading();
  await openAs(merchant);
  await see('Customers can order. It rings with the screen off too.');
  await serviceSays('Open for orders');

  setRingerMode(1);
  await see('Customers can order.');
  await tap(/^Phone is on vibrate/);
  setRingerMode(2);
  await see('The ringer is on');
  await tap('Play the ring');
  await rings('Test of your alert');
  const { channel } = android.ring();

  android.pocket();
  const order = await place();
  await ringsFor(order);
  await until(() => expect(android.notifications()).toHaveLength(1));
  expect(android.ring().channel).toEqual(channel);
});

test('a customer is promised the screen off only while the phone listens', async () => {
  const { consumer, place, accept } = await startTrading();
  await accept(await place());
  android.permitNotifications(false);
  await openAs(consumer);
  await tap(/^Orders/, 'tab');
  await tap('Track order');
  await see('Stay in this app, or watch your email.');
  await android.permitInSettings();
  await see('We’ll notify you, with the screen off too.');
  await letPass(2 * 60 * 60);
  await see('Stay in this app, or watch your email.');
});

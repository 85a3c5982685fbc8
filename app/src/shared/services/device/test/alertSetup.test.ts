/** Runs as Android and as iOS, where loading the ringer's library would throw. */
import { DeviceEventEmitter, Linking, NativeModules, Platform } from 'react-native';
import notifyKit, { AuthorizationStatus } from 'react-native-notify-kit';
import { alertSetup } from '@/shared/services/device/alertSetup';

const { VolumeManager, VolumeManagerSilentListener } = NativeModules;
const CHANNEL = { blocked: false, importance: 4, soundURI: 'android.resource://app/raw/new_order' };

test.each([
  [AuthorizationStatus.AUTHORIZED, 'granted'],
  [AuthorizationStatus.NOT_DETERMINED, 'unasked'],
  [AuthorizationStatus.DENIED, 'refused'],
])('status %d reads as %s, without a prompt', async (authorizationStatus, permission) => {
  notifyKit.getNotificationSettings.mockResolvedValueOnce({ authorizationStatus });
  expect(await alertSetup.read()).toMatchObject({ platform: Platform.OS, permission });
  expect(notifyKit.requestPermission).not.toHaveBeenCalled();
});

if (Platform.OS === 'ios') {
  test('an iPhone claims to know nothing but the permission', async () => {
    expect(await alertSetup.read()).toEqual({ platform: 'ios', permission: 'granted' });
  });

  test('its notification settings are on the app’s page', async () => {
    Linking.openSettings.mockResolvedValueOnce();
    await alertSetup.open('notifications');
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
} else {
  test.each([
    ['as it was made', CHANNEL, 'on'],
    ['not made yet', null, 'on'],
    ['switched off', { ...CHANNEL, blocked: true, importance: 0 }, 'blocked'],
    ['set to Silent', { ...CHANNEL, importance: 2 }, 'muted'],
    ['given no sound', { ...CHANNEL, soundURI: undefined }, 'muted'],
  ])('the ring’s channel, %s', async (_, answer, channel) => {
    notifyKit.getChannel.mockResolvedValueOnce(answer);
    expect(await alertSetup.read()).toMatchObject({ channel });
    expect(notifyKit.getChannel).toHaveBeenCalledWith('new-orders');
  });

  test.each([
    [2, { volume: 0.5, notification: 0.5 }, 'on', 'on'],
    [2, { volume: 0, notification: 0.5 }, 'on', 'zero'],
    [2, { volume: 0.5, notification: 0 }, 'zero', 'on'],
    [1, { volume: 0.5, notification: 0 }, 'vibrate', 'on'],
    [0, { volume: 0.5, notification: 0 }, 'silent', 'on'],
  ])('ringer mode %d at %j', async (mode, levels, ringer, media) => {
    VolumeManager.getRingerMode.mockResolvedValueOnce(mode);
    VolumeManager.getVolume.mockResolvedValueOnce(levels);
    expect(await alertSetup.read()).toMatchObject({ ringer, media });
  });

  test('a reading that fails is left out, and the others stay', async () => {
    VolumeManager.getVolume.mockRejectedValueOnce(new Error('No audio service'));
    notifyKit.getChannel
      .mockRejectedValueOnce(new Error('No channel service'))
      .mockResolvedValueOnce(CHANNEL);
    notifyKit.getPowerManagerInfo.mockResolvedValueOnce({ activity: 'BatteryActivity' });
    expect(await alertSetup.read()).toEqual({
      platform: 'android',
      permission: 'granted',
      newsChannel: 'on',
      battery: 'saving',
      hasPowerManager: true,
    });
  });

  test('one listener’s leaving does not deafen another', () => {
    const [card, sheet] = [jest.fn(), jest.fn()];
    const stopCard = alertSetup.onChange(card);
    alertSetup.onChange(sheet)();
    expect(VolumeManager.removeListeners).not.toHaveBeenCalled();
    expect(VolumeManagerSilentListener.unregisterObserver).not.toHaveBeenCalled();

    DeviceEventEmitter.emit('RNVMSilentEvent', {});
    DeviceEventEmitter.emit('RNVMEventVolume', {});
    expect([card.mock.calls.length, sheet.mock.calls.length]).toEqual([2, 0]);
    stopCard();
    expect(VolumeManager.removeListeners).toHaveBeenCalledTimes(1);
    expect(VolumeManagerSilentListener.unregisterObserver).toHaveBeenCalledTimes(1);
  });

  test('a phone without a page for sound opens the app’s own', async () => {
    Linking.sendIntent.mockRejectedValueOnce(new Error('Could not launch Intent'));
    await alertSetup.open('sound');
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
}

/** The sheet over its real adapters, as Android and as iOS. The server's answers are played. */
import { PortalProvider } from '@gorhom/portal';
import { NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { routes } from '@vendor-wallet/contract';
import { createAudioPlayer } from 'expo-audio';
import { AppState, DeviceEventEmitter, Linking, NativeModules, Platform } from 'react-native';
import notifyKit, { AuthorizationStatus } from 'react-native-notify-kit';
import { Provider } from 'react-redux';
import { queryClient, refreshTopics } from '@/shared/queries/client';
import { setMe } from '@/shared/queries/me';
import { signedIn } from '@/shared/redux/session';
import { store } from '@/shared/redux/store';
import { api } from '@/shared/services/api';
import { useConnectivityWatch } from '@/shared/services/connectivity';
import { AlertTestSheet } from '@/view/features/Alerts';
import { TEST_RING_MS } from '@/view/features/Alerts/useTestRing';
import { orderThrough } from '@/view/features/Order/test/samples';

jest.mock('@/shared/services/api');
jest.useFakeTimers();

const isAndroid = Platform.OS === 'android';
const VENDOR = { id: 'vendor', role: 'merchant', merchantId: 'stall', notificationsEnabled: true };

let orders;

const settled = (action, ms = 10) =>
  act(async () => {
    action?.();
    await jest.advanceTimersByTimeAsync(ms);
  });

async function tap(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await settled();
}

const permit = status =>
  notifyKit.getNotificationSettings.mockResolvedValue({
    authorizationStatus: AuthorizationStatus[status],
  });

async function visitSystemSettings(change) {
  const become = state => AppState.addEventListener.mock.calls.forEach(([, tell]) => tell(state));
  await settled(() => become('background'));
  change();
  await settled(() => become('active'));
}

function Phone({ open = true }) {
  useConnectivityWatch();
  return (
    <Provider store={store}>
      <QueryClientProvider client={queryClient}>
        <NavigationContainer>
          <PortalProvider>
            <AlertTestSheet open={open} onClose={() => {}} />
          </PortalProvider>
        </NavigationContainer>
      </QueryClientProvider>
    </Provider>
  );
}

async function openSheet() {
  render(<Phone />);
  await settled();
}

const displayed = () => notifyKit.displayNotification.mock.calls.map(([notice]) => notice);
const cancelled = () => notifyKit.cancelDisplayedNotification.mock.calls.flat();
const players = () => createAudioPlayer.mock.results.map(({ value }) => value);

/** What can be heard now. */
const sounds = () => [
  ...displayed()
    .filter(({ id }) => !cancelled().includes(id))
    .map(({ android }) => android.loopSound && android.channelId),
  ...players()
    .filter(({ play, release }) => play.mock.calls.length && !release.mock.calls.length)
    .map(() => 'chime'),
];

const REAL_RING = isAndroid ? 'new-orders' : 'chime';

beforeEach(() => {
  orders = [];
  queryClient.clear();
  store.dispatch(signedIn());
  setMe(VENDOR);
  permit('AUTHORIZED');
  notifyKit.getChannel.mockResolvedValue(null);
  notifyKit.isBatteryOptimizationEnabled.mockResolvedValue(false);
  api.mockImplementation(async (route, { body }) =>
    route === routes.updateMe ? { ...VENDOR, ...body } : { items: orders, next: null },
  );
});

test.each([
  ['a tap', () => tap('Stop the ring')],
  ['closing the sheet', () => settled(() => screen.rerender(<Phone open={false} />))],
  ['itself', () => settled(undefined, TEST_RING_MS)],
])('the real ring plays, and stops by %s', async (_, stop) => {
  await openSheet();
  expect(sounds()).toEqual([]);
  await tap('Play the ring');
  expect(sounds()).toEqual([REAL_RING]);
  await stop();
  await settled();
  expect(sounds()).toEqual([]);
});

test('a real order ends the test, which does not come back after it', async () => {
  await openSheet();
  await tap('Play the ring');
  orders = [orderThrough([])];
  await settled(() => refreshTopics('orders'));
  expect(screen.getByText('A real order is waiting')).toBeOnTheScreen();
  expect(screen.queryByText(/the ring$/)).toBeNull();
  expect(sounds()).toEqual([]);
  expect(notifyKit.cancelDisplayedNotifications).not.toHaveBeenCalled();

  orders = [orderThrough(['accepted'])];
  await settled(() => refreshTopics('orders'));
  expect(screen.getByText('Play the ring')).toBeOnTheScreen();
  expect(sounds()).toEqual([]);
});

test('without permission the chime plays, and the check follows the prompt and the settings', async () => {
  permit('NOT_DETERMINED');
  await openSheet();
  await tap('Play the ring');
  expect(sounds()).toEqual(['chime']);

  permit('DENIED');
  await tap(/^Allow/);
  expect(notifyKit.requestPermission).toHaveBeenCalledTimes(1);
  const opener = isAndroid ? notifyKit.openNotificationSettings : Linking.openSettings;
  opener.mockResolvedValueOnce();
  await tap('Settings: Notifications are blocked');
  expect(opener).toHaveBeenCalledTimes(1);

  await visitSystemSettings(() => permit('AUTHORIZED'));
  expect(screen.getByText('This phone allows notifications')).toBeOnTheScreen();
  expect(screen.queryAllByLabelText('Problem')).toEqual([]);
});

test('the account’s switch is turned on from its check', async () => {
  setMe({ ...VENDOR, notificationsEnabled: false });
  await openSheet();
  await tap(/^Turn on/);
  expect(api).toHaveBeenCalledWith(routes.updateMe, { body: { notificationsEnabled: true } });
  expect(screen.getByText('Notifications are on')).toBeOnTheScreen();
});

if (isAndroid) {
  test('the test is no order, and Android ends it even if the app sleeps', async () => {
    await openSheet();
    await tap('Play the ring');
    const [{ body, data, android }] = displayed();
    expect(body).toBe('This is not an order.');
    expect(data?.orderId).toBeUndefined();
    expect(android.timeoutAfter).toBe(TEST_RING_MS);
  });

  test('a ring that is slow to start is taken back all the same', async () => {
    let finishChannel;
    notifyKit.createChannel.mockReturnValueOnce(new Promise(made => (finishChannel = made)));
    await openSheet();
    await tap('Play the ring');
    await tap('Stop the ring');
    expect(cancelled()).toEqual([]);
    await settled(() => finishChannel('new-orders'));
    expect(cancelled()).toEqual([displayed()[0].id]);
  });

  test('a ring that fails says so, and no chime stands in for it', async () => {
    notifyKit.createChannel.mockRejectedValueOnce(new Error('No notification service'));
    await openSheet();
    await tap('Play the ring');
    expect(screen.getByText(/wouldn’t play the ring/)).toBeOnTheScreen();
    expect(sounds()).toEqual([]);
  });

  test('each fault leads to its own page of the system’s settings', async () => {
    notifyKit.getChannel.mockResolvedValue({ blocked: true });
    notifyKit.isBatteryOptimizationEnabled.mockResolvedValue(true);
    notifyKit.getPowerManagerInfo.mockResolvedValueOnce({ activity: 'BatteryActivity' });
    notifyKit.openNotificationSettings.mockResolvedValueOnce();
    Linking.sendIntent.mockResolvedValueOnce();
    NativeModules.VolumeManager.getRingerMode.mockResolvedValueOnce(0);
    await openSheet();
    expect(screen.getAllByLabelText('Problem')).toHaveLength(3);

    await tap(/is blocked/);
    expect(notifyKit.openNotificationSettings).toHaveBeenCalledWith('new-orders');
    await tap(/silenced/);
    expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.SOUND_SETTINGS');
    await tap(/Battery saving/);
    expect(notifyKit.openBatteryOptimizationSettings).toHaveBeenCalledTimes(1);
    await tap(/in the background/);
    expect(notifyKit.openPowerManagerSettings).toHaveBeenCalledTimes(1);
  });

  test('the ringer is followed without leaving the app', async () => {
    await openSheet();
    NativeModules.VolumeManager.getRingerMode.mockResolvedValueOnce(1);
    await settled(() => DeviceEventEmitter.emit('RNVMSilentEvent', {}));
    expect(screen.getByText('Phone is on vibrate')).toBeOnTheScreen();
  });
}

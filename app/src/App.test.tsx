/** The whole app with the modules that a phone loads, which the browser tests never see. */
import Geolocation from '@react-native-community/geolocation';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { SANDBOX_SIGN_IN_CODE } from '@vendor-wallet/contract';
import { DeviceEventEmitter, Dimensions, Platform } from 'react-native';
import { getGenericPassword } from 'react-native-keychain';
import App from './App';

// On Android the picker looks its dialogs up as it loads.
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () => ({}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker', () => ({}));
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker',
  () => ({}),
);
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker',
  () => ({}),
);

const PATIENCE = { timeout: 60_000 };
const LIBRARY_NOISE = /scrollable node handle/;
const MERCHANT_NAME = `Stall on ${Platform.OS}`;

const see = text => screen.findAllByText(text, {}, PATIENCE);

/** Of two controls with one name, the later lies on top. */
async function tap(name, role = 'button') {
  const controls = await screen.findAllByRole(role, { name, disabled: false }, PATIENCE);
  fireEvent.press(controls.at(-1));
}

const type = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label, {}, PATIENCE), text);

async function signIn(role) {
  await tap('Continue with email');
  await type('Email', `${role}.${Platform.OS}@example.com`);
  await tap('Send code');
  await type('Sign-in code', SANDBOX_SIGN_IN_CODE);
}

async function signUp(role) {
  await signIn(role);
  await tap(new RegExp(role), 'radio');
  await type('Your name', `Test ${role}`);
  await tap('Continue');
}

async function signOut() {
  await tap('Settings', 'tab');
  await tap('Sign out');
  await see('Sign out?');
  await tap('Sign out');
}

async function setUpAndOpen() {
  await type('Business name', MERCHANT_NAME);
  await type('Address', 'By the fountain');
  await tap('Use current location');
  await see('Pinned where you are standing');
  await tap('Open on Monday', 'switch');
  expect(screen.getByLabelText('Monday opens')).toBeOnTheScreen();
  await tap('Save business');
  await tap('Not now');

  await tap('Menu', 'tab');
  await tap('Add a dish');
  await type('Dish name', 'Tacos');
  await type('Price', '4.50');
  await tap('Add to menu');
  await see('1 dish');
  await tap('Earnings', 'tab');
  await see('Takings');
  await tap('Dashboard', 'tab');
  await tap('Open for orders', 'switch');
}

async function orderTacos() {
  await tap('Wallet', 'tab');
  await tap('Top up');
  await type('Amount', '20');
  await tap('Add $20.00');
  await tap('Done');
  await see('+$20.00');
  await tap('Discover', 'tab');
  await tap(new RegExp(MERCHANT_NAME));
  await tap('Add Tacos');
  await tap(/View cart/);
  await tap('Pay from wallet');
  await see('Cancel order');
  await tap('Back');
  await tap(/^Orders/, 'tab');
  await see('Track order');
}

beforeAll(() => {
  // A real server answers when it will, so its updates cannot be wrapped in `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  const { warn } = console;
  console.warn = (...words) => LIBRARY_NOISE.test(words[0]) || warn(...words);
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });
  Geolocation.getCurrentPosition.mockImplementation(found =>
    found({ coords: { latitude: 30.27, longitude: -97.74 } }),
  );
});

test('a keychain that fails at start leaves a way to try again', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  getGenericPassword.mockRejectedValueOnce(new Error('The keychain is locked.'));
  render(<App />);
  await tap('Open again');
  expect(await see('Continue with email')).toHaveLength(1);
  logged.mockRestore();
});

if (Platform.OS === 'android') {
  test('the back button closes a sheet', async () => {
    render(<App />);
    await tap('Continue with email');
    await see('Send code');
    DeviceEventEmitter.emit('hardwareBackPress');
    await waitFor(() => expect(screen.queryByText('Send code')).not.toBeOnTheScreen(), PATIENCE);
  });
}

test('a merchant sets up, a customer orders, and the order reaches the scanner', async () => {
  render(<App />);
  await signUp('Merchant');
  await setUpAndOpen();
  await signOut();

  await signUp('Consumer');
  await orderTacos();
  await signOut();

  await signIn('Merchant');
  await tap(/^Accept( \S+)?$/);
  await tap(/^Preparing/, 'radio');
  await tap(/ready/i);
  await tap(/^Scan any code/);
  expect(await see(/no camera/i)).toHaveLength(1);
}, 600_000);

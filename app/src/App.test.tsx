/** The whole app with the modules that a phone loads, which the browser tests never see. */
import Geolocation from '@react-native-community/geolocation';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter, Linking, PermissionsAndroid, Platform } from 'react-native';
import { getGenericPassword } from 'react-native-keychain';
import { PATIENCE, see, signIn, signOut, signUp, tap, type } from '#jest/driver';
import App from './App';
import { serverUrl } from './config';

const MERCHANT_NAME = `Stall on ${Platform.OS}`;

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
  // The switch takes no tap for a moment after it comes into sight.
  await waitFor(() => {
    fireEvent.press(screen.getByRole('switch', { name: 'Open for orders' }));
    screen.getByText(/Customers can order/);
  }, PATIENCE);
}

const webView = () => screen.findByLabelText('Card payment', {}, PATIENCE);

const goTo = async url => (await webView()).props.onShouldStartLoadWithRequest({ url });

const emit = (module, name, event) =>
  module.addEventListener.mock.calls.forEach(
    ([heard, listener]) => heard === name && listener(event),
  );

/** Presses a button of the test checkout page, and gives the address that it leads to. */
async function chooseOnPage(choice) {
  const { uri } = (await webView()).props.source;
  return (await fetch(uri, { method: 'POST', body: new URLSearchParams({ choice }) })).url;
}

async function goToCheckout(amount) {
  await type('Amount', amount);
  await tap(`Add $${amount}.00`);
  await webView();
}

async function orderTacos() {
  await tap('Wallet', 'tab');
  await tap('Top up');
  await goToCheckout('20');
  await chooseOnPage('pay');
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

beforeAll(async () => {
  await fetch(`${serverUrl}/sandbox/gateway`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ checkout: true }),
  });
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(true);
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

test('the web view is left by Back, by the return page, by its link and from a bank’s app', async () => {
  render(<App />);
  await signUp('Consumer', 'payer');
  await tap('Wallet', 'tab');
  await tap('Top up');
  await goToCheckout('10');
  Linking.openURL.mockRejectedValueOnce(new Error('No app.'));
  await goTo('upi://pay');
  await see(/No app on this phone/);
  await tap('Back');
  await tap('Continue');
  await goTo(await chooseOnPage('slow'));
  await see('$10.00 pending');

  await tap('Start another payment');
  await goToCheckout('11');
  const returnPage = await (await fetch(await chooseOnPage('slow'))).text();
  emit(Linking, 'url', { url: returnPage.match(/vendorwallet:[^"]+/)[0] });
  await see('$11.00 pending');

  await tap('Start another payment');
  await goToCheckout('12');
  emit(AppState, 'change', 'background');
  await chooseOnPage('slow');
  emit(AppState, 'change', 'active');
  await see('$12.00 pending');
  expect(screen.queryByLabelText('Card payment')).not.toBeOnTheScreen();
  await tap('Close');
  await signOut();
}, 600_000);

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

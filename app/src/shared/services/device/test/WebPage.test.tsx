import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Button, Linking, Platform } from 'react-native';
import { createOnShouldStartLoadWithRequest } from 'react-native-webview/lib/WebViewShared';
import { WebPage } from '@/shared/services/device/WebPage';

const CHECKOUT_URL = 'https://gateway.example/checkout/1';
const fallback = open => <Button title="Open in browser" onPress={open} />;
const heard = { onEnd: jest.fn(), onHandOver: jest.fn() };
const page = url => (
  <WebPage url={url} title="Checkout" renderFallback={fallback} endsAt="/return/1" {...heard} />
);

/** Whether an address would load. The library's own filter comes first, as on a phone. */
function loads(url) {
  const { originWhitelist = ['http://*', 'https://*'], onShouldStartLoadWithRequest: ask } =
    screen.getByLabelText('Checkout').props;
  const decide = jest.fn();
  createOnShouldStartLoadWithRequest(decide, originWhitelist, ask)({ nativeEvent: { url } });
  return decide.mock.lastCall[0];
}

const opened = () => Linking.openURL.mock.calls.flat();

beforeEach(() => void Linking.openURL.mockResolvedValue(true));

test('the page loads with no channel into the app', () => {
  render(page(CHECKOUT_URL));
  const { source, onMessage } = screen.getByLabelText('Checkout').props;
  expect(source).toEqual({ uri: CHECKOUT_URL });
  expect(onMessage).toBeUndefined();
});

test.each(['error', 'renderProcessGone', 'contentProcessDidTerminate'])(
  'after %s it offers the browser, and another address loads afresh',
  event => {
    render(page(CHECKOUT_URL));
    fireEvent(screen.getByLabelText('Checkout'), event);
    fireEvent.press(screen.getByText(/open in browser/i));
    expect(Linking.openURL).toHaveBeenCalledWith(CHECKOUT_URL);

    screen.rerender(page('https://gateway.example/checkout/2'));
    expect(screen.getByLabelText('Checkout')).toBeOnTheScreen();
  },
);

test.each([
  'https://bank.example/challenge',
  'https://bank.example/?then=https://wallet.example/return/1',
  'about:srcdoc',
  'about:blank',
  'blob:https://bank.example/1',
  'data:text/html,challenge',
])('%s loads in the page', url => {
  render(page(CHECKOUT_URL));
  expect(loads(url)).toBe(true);
  expect(opened()).toEqual([]);
  expect(heard.onEnd).not.toHaveBeenCalled();
});

test.each([
  ['upi://pay?pa=shop@bank&am=20', 'upi://pay?pa=shop@bank&am=20'],
  ['nl.some-bank.app://sign/1', 'nl.some-bank.app://sign/1'],
  ['intent://pay?pa=a%20b&am=20#Intent;scheme=upi;package=in.bank;end', 'upi://pay?pa=a%20b&am=20'],
  ['intent:bankpay://card?id=1#Intent;package=kr.bank;end;', 'bankpay://card?id=1'],
])('%s goes to the system', async (url, link) => {
  render(page(CHECKOUT_URL));
  expect(loads(url)).toBe(false);
  await waitFor(() => expect(heard.onHandOver).toHaveBeenCalledWith(true));
  expect(opened()).toEqual([link]);
  expect(Linking.canOpenURL).not.toHaveBeenCalled();
});

test('with no app for it, an intent’s web page is tried, and then the screen is told', async () => {
  Linking.openURL.mockRejectedValue(new Error('No app.'));
  render(page(CHECKOUT_URL));
  loads('intent://pay#Intent;scheme=upi;S.browser_fallback_url=https%3A%2F%2Fbank.example;end');
  await waitFor(() => expect(heard.onHandOver).toHaveBeenCalledWith(false));
  expect(opened()).toEqual(['upi://pay', 'https://bank.example']);
});

test('an intent that names only a package is reported as not taken', async () => {
  render(page(CHECKOUT_URL));
  expect(loads('intent:#Intent;package=in.bank;end')).toBe(false);
  await waitFor(() => expect(heard.onHandOver).toHaveBeenCalledWith(false));
});

/* eslint-disable no-script-url */
test.each([
  'javascript:alert(1)',
  ' JavaScript:alert(1)',
  'FILE:///wallet.db',
  'content://contacts/1',
  'intent:///wallet.db#Intent;scheme=file;end',
  'intent:javascript:alert(1)#Intent;end',
  'intent:#Intent;S.browser_fallback_url=file%3A%2F%2F%2Fwallet.db;end',
])('%s is neither loaded nor handed over', url => {
  render(page(CHECKOUT_URL));
  expect(loads(url)).toBe(false);
  expect(opened()).toEqual([]);
});

test('the page ends at its last address, also if it got there without asking', () => {
  render(page(CHECKOUT_URL));
  const url = 'https://wallet.example/return/1/phone?paid=yes';
  expect(loads(url)).toBe(false);
  expect(heard.onEnd).toHaveBeenCalledTimes(1);
  fireEvent(screen.getByLabelText('Checkout'), 'loadStart', { nativeEvent: { url } });
  expect(heard.onEnd).toHaveBeenCalledTimes(2);
});

test('a new window goes to the system on Android, and is left to the web view on iOS', () => {
  render(page(CHECKOUT_URL));
  const nativeEvent = { targetUrl: 'upi://pay' };
  fireEvent(screen.getByLabelText('Checkout'), 'openWindow', { nativeEvent });
  expect(opened()).toEqual(Platform.select({ android: ['upi://pay'], ios: [] }));
});

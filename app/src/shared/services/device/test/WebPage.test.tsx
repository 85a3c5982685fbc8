import { fireEvent, render, screen } from '@testing-library/react-native';
import { Button, Linking } from 'react-native';
import { WebPage } from '@/shared/services/device/WebPage';

const CHECKOUT_URL = 'https://gateway.example/checkout/1';
const fallback = open => <Button title="Open in browser" onPress={open} />;
const page = url => <WebPage url={url} title="Checkout" renderFallback={fallback} />;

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
    fireEvent.press(screen.getByText('Open in browser'));
    expect(Linking.openURL).toHaveBeenCalledWith(CHECKOUT_URL);

    screen.rerender(page('https://gateway.example/checkout/2'));
    expect(screen.getByLabelText('Checkout')).toBeOnTheScreen();
  },
);

import { waitFor } from '@testing-library/react-native';

jest.mock('expo', () => ({}));
jest.mock('react-native-get-random-values', () => ({}));

const fromPhone = path => jest.requireActual(`react-native/src/private/webapis/${path}`).default;

test("partysocket delivers a message with only a phone's globals", async () => {
  globalThis.Event = fromPhone('dom/events/Event');
  globalThis.EventTarget = fromPhone('dom/events/EventTarget');
  globalThis.MessageEvent = undefined;
  jest.requireActual('@/shared/services/device/polyfills');

  let wire;
  class PhoneSocket extends EventTarget {
    close() {}
  }
  const ReconnectingSocket = jest.requireActual('partysocket/ws').default;
  const socket = new ReconnectingSocket('wss://wallet.example', [], {
    WebSocket: jest.fn(() => (wire = new PhoneSocket())),
  });
  const received = [];
  socket.addEventListener('message', event => received.push(event.data));

  await waitFor(() => expect(wire).toBeDefined());
  wire.dispatchEvent(new Event('open'));
  wire.dispatchEvent(new (fromPhone('html/events/MessageEvent'))('message', { data: 'hint' }));
  socket.close();

  expect(received).toEqual(['hint']);
});

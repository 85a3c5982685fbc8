/** A customer’s news, in the whole app on Android with its timers frozen. */
import { screen } from '@testing-library/react-native';
import notifyKit from 'react-native-notify-kit';
import { android } from '#jest/android';
import { see, signIn, signOut, tap } from '#jest/driver';
import {
  endAnOutage,
  isTold,
  launch,
  letPass,
  link,
  loseMemory,
  OPEN,
  openAs,
  serviceEnds,
  serviceSays,
  startTrading,
  until,
} from '#jest/pocket';

async function customerInPocket() {
  const market = await startTrading();
  const order = await market.place();
  const app = await openAs(market.consumer);
  await serviceSays(`Waiting for the vendor: ${order.number}`, 'Taco Truck');
  android.pocket();
  return { ...market, order, app };
}

describe('a customer', () => {
  test('hears that the food is ready, and a tap opens its code', async () => {
    const { order, accept, markReady } = await customerInPocket();
    await accept(order);
    await markReady(order);
    const notification = await isTold(`Ready for pickup: ${order.number}`);
    await serviceSays(`Ready for pickup: ${order.number}`);
    expect(android.ring()).toBeUndefined();

    android.tap(notification);
    await see(`Order ${order.number}`);
    await tap('Back');
    await until(() => expect(screen.queryByText(`Order ${order.number}`)).toBeNull());
    android.tap(android.service());
    await see(`Order ${order.number}`);
  });

  test('hears the news that ends the service, and its tap starts the app at the order', async () => {
    const { order, reject, app } = await customerInPocket();
    app.unmount();
    await reject(order);
    await serviceEnds();
    const [notification] = android.notifications();
    expect(notification.title).toBe(`Order rejected: ${order.number}`);

    android.tap(notification, { heard: false });
    launch();
    await see(`Order ${order.number}`);
  });

  test('who opens the app with no signal and pockets it hears what happened meanwhile', async () => {
    const { consumer, place, accept } = await startTrading();
    const order = await place();
    android.permitNotifications(false);
    const app = await openAs(consumer);
    await until(() => expect(notifyKit.requestPermission).toHaveBeenCalled());
    app.unmount();
    link.cut();
    await accept(order);

    android.permitNotifications(true);
    launch();
    await serviceSays('No signal');
    android.pocket();
    link.mend();
    await isTold(`Being prepared: ${order.number}`);
  });

  test('still has the last news and the code if the process then ends out of signal', async () => {
    const { order, accept, markReady, app } = await customerInPocket();
    app.unmount();
    await accept(order);
    await markReady(order);
    const notification = await isTold(`Ready for pickup: ${order.number}`);
    link.cut();
    await letPass(2 * 60 * 60);
    await serviceEnds();
    loseMemory();

    android.tap(notification, { heard: false });
    launch();
    await see(`Order ${order.number}`);
    await see('Ready for pickup');
    expect(screen.getByLabelText(`Pickup code ${[...order.pickupCode].join(' ')}`)).toBeTruthy();
  });

  test('hears that they were marked as a no-show, and then the service ends', async () => {
    const { order, accept, markReady, markNoShow } = await customerInPocket();
    await accept(order);
    await markReady(order);
    await letPass(21 * 60);
    await serviceSays(`Ready for pickup: ${order.number}`);
    await markNoShow(order);
    await isTold(`Your food is still waiting: ${order.number}`);
    await serviceEnds();
  });

  test('leaves no tap behind for the next person', async () => {
    const { order, merchant } = await customerInPocket();
    const notification = android.service();
    android.takeOut();
    await signOut();
    await see('Continue with email');
    android.tap(notification);
    await signIn(merchant.name);
    await serviceSays(OPEN);
    await see('Dashboard');
    expect(screen.queryByText(`Order ${order.number}`)).toBeNull();
  });
});

describe('news is left unfetched, for the mail,', () => {
  const ordersRead = () => link.requests.filter(request => request.includes('/orders'));

  test.each([
    ['without permission', () => android.permitNotifications(false)],
    ['with its channel blocked', () => android.blockChannel('orders')],
  ])('%s', async (_, block) => {
    const { order, reject } = await customerInPocket();
    block();
    link.requests.length = 0;
    await reject(order);
    // The same hint tells of the refund.
    await until(() => expect(link.requests).toContain('GET /topups'));
    expect(ordersRead()).toEqual([]);

    android.takeOut();
    await see(`Order rejected: ${order.number}`);
  });

  test('also when the signal returns', async () => {
    await customerInPocket();
    android.permitNotifications(false);
    link.requests.length = 0;
    endAnOutage();
    await until(() => expect(link.requests).toContain('GET /live'));
    await until(() => expect(link.requests).toContain('GET /topups'));
    expect(ordersRead()).toEqual([]);
  });
});

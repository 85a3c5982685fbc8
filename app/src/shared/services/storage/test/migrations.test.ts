/** `0.1.0.json` is what that release's app stored, for a consumer and for a merchant. */
import { linesLeftOf, Merchant, Order, routes } from '@vendor-wallet/contract';
import { merchant, consumer as released } from './0.1.0.json';

const mockDisk = jest.requireMock('@react-native-async-storage/async-storage');

/** A new start of the app, on the same disk. */
function start() {
  jest.resetModules();
  jest.doMock('@react-native-async-storage/async-storage', () => mockDisk);
  return jest.requireActual('@/shared/services/storage').storage;
}

const { FORMAT } = jest.requireActual('@/shared/services/storage/migrations');
const format = String(FORMAT);
const CART = '@@remember-cart';

const onDisk = async () => Object.fromEntries(await mockDisk.multiGet(await mockDisk.getAllKeys()));

async function cachedAnswers(storage) {
  const { queries } = JSON.parse(await storage.getItem('queries')).clientState;
  return name => queries.find(({ queryKey }) => queryKey[1] === name).state.data;
}

async function cachedOrders(storage) {
  const list = await cachedAnswers(storage);
  return [...Object.values(list('unfinished')), ...list('past').pages[0].items];
}

const VERSIONED = [
  { status: 'ready', version: 3, pickupCode: expect.stringMatching(/^\d{6}$/) },
  { status: 'collected', version: 4 },
];

beforeEach(async () => {
  await mockDisk.clear();
  await mockDisk.multiSet(Object.entries(released));
});

test('the first read of a released store finds versions on its orders, and the rest as it was', async () => {
  expect(await cachedOrders(start())).toMatchObject(VERSIONED);

  const { queries, ...others } = await onDisk();
  expect({ ...others, queries: released.queries }).toEqual({ ...released, format });
  expect(JSON.parse(queries)).toMatchObject({ ...JSON.parse(released.queries), buster: '' });
});

test.each([
  ['consumer', released],
  ['merchant', merchant],
])(
  'a %s’s cached orders and stall are what today’s server could have answered',
  async (_, store) => {
    await mockDisk.setItem('queries', store.queries);
    const found = { pickupAddress: [], acceptingOrders: [] };
    JSON.parse(await start().getItem('queries'), (field, value) => {
      Object.entries(found).forEach(
        ([mark, all]) => value?.[mark] !== undefined && all.push(value),
      );
      return value;
    });

    expect(found.pickupAddress).not.toHaveLength(0);
    for (const order of found.pickupAddress) {
      expect(linesLeftOf(Order.parse(order))).toEqual(order.lines);
    }
    expect(found.acceptingOrders).not.toHaveLength(0);
    for (const stall of found.acceptingOrders) {
      expect(Merchant.parse(stall)).toMatchObject({ openUntil: null, pausedUntil: null });
    }
  },
);

test('its wallet and top-ups get the fields that they lack', async () => {
  const pending = ['https://gateway.example/1', null].map(checkoutUrl => ({
    status: 'pending',
    gatewayIntentId: 'intent',
    checkoutUrl,
  }));
  const withPending = `"pendingTopUps":${JSON.stringify(pending)}`;
  await mockDisk.setItem('queries', released.queries.replace('"pendingTopUps":[]', withPending));

  const answer = await cachedAnswers(start());
  expect(answer('topUps')).toMatchObject([
    { status: 'succeeded', waitingFor: null, cardRefund: null },
  ]);
  expect(answer('balance')).toMatchObject({
    refundRequest: null,
    pendingTopUps: [
      { waitingFor: 'payer', cardRefund: null },
      { waitingFor: 'provider', cardRefund: null },
    ],
  });
});

test('a merchant’s cached money is what today’s server could have answered', async () => {
  const takings = {
    orderCount: 1,
    salesMinor: 900,
    refundsMinor: 0,
    feesMinor: 100,
    netMinor: 800,
  };
  const date = '2030-01-01';
  const fee = { id: '1', merchantId: '2', date, amountMinor: 100, status: 'charged' };
  const cache = JSON.parse(merchant.queries);
  const { queries } = cache.clientState;
  queries.push(
    ...JSON.parse(released.queries).clientState.queries.filter(q => q.queryKey[1] === 'ledger'),
    {
      queryKey: ['wallet', 'earnings'],
      state: { data: { today: takings, week: takings, days: [{ ...takings, date }] } },
    },
  );
  const fees = queries.find(({ queryKey }) => queryKey[1] === 'fees').state.data;
  fees.items.push({ ...fee, paidLate: false, writtenOff: false });
  await mockDisk.setItem('queries', JSON.stringify(cache));

  const answer = await cachedAnswers(start());
  const answers = [
    [routes.listFees, answer('fees')],
    [routes.getEarnings, answer('earnings')],
    [routes.getPayoutSetup, answer('payoutSetup')],
    [routes.listEntries, answer('ledger').pages[0]],
  ];
  for (const [route, cached] of answers) {
    expect(route.response.parse(cached)).toEqual(cached);
  }
  expect(answer('fees').dailyFeeMinor).toBe(100);
});

test('its cached config is what today’s server could have answered', async () => {
  const { queries } = JSON.parse(await start().getItem('queries')).clientState;
  const config = queries.find(({ queryKey }) => queryKey[0] === 'config').state.data;
  expect(routes.getConfig.response.parse(config).market).toMatchObject({
    name: 'Food Vendor Wallet',
    privacyUrl: expect.stringMatching(/^http.*\/privacy$/),
  });
});

test('it is migrated once, however many read it and however often the app starts', async () => {
  for (const launch of [start, start]) {
    await Promise.all(Object.keys(released).map(launch().getItem));
  }
  const written = mockDisk.setItem.mock.calls.map(([key]) => key);
  expect(written.filter(key => key === 'format')).toHaveLength(FORMAT - 1);
});

test('an app killed between a step and its mark finishes at the next start', async () => {
  await start().getItem(CART);
  const whole = await onDisk();
  await mockDisk.removeItem('format');

  await start().getItem(CART);
  expect(await onDisk()).toEqual(whole);
});

test('after a migration that fails, nothing is overwritten and the next start succeeds', async () => {
  mockDisk.getItem.mockRejectedValueOnce(new Error('The disk is busy.'));
  const storage = start();
  await expect(storage.getItem(CART)).rejects.toThrow('busy');
  await expect(storage.setItem(CART, '{}')).rejects.toThrow('busy');
  expect(await onDisk()).toEqual(released);

  expect(await cachedOrders(start())).toMatchObject(VERSIONED);
});

test('a damaged cache is dropped, and the cart and the waiting key are kept', async () => {
  await mockDisk.setItem('queries', released.queries.slice(0, 100));
  await start().getItem(CART);
  expect(await onDisk()).toEqual({ ...released, format, queries: undefined });
});

test.each([String(FORMAT + 1), 'nonsense'])('a store in the format %s is emptied', async mark => {
  await mockDisk.setItem('format', mark);
  expect(await start().getItem(CART)).toBeNull();
  expect(await onDisk()).toEqual({ format });
});

test('signing out marks the emptied store before anything more is written to it', async () => {
  const storage = start();
  await Promise.all([storage.clear(), storage.setItem(CART, '{}')]);
  expect(Object.entries(await onDisk())).toEqual([
    ['format', format],
    [CART, '{}'],
  ]);
});

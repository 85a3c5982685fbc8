/** Answers about one order can arrive in any order, so here the test decides when each does. */
import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { routes } from '@vendor-wallet/contract';
import { api } from '@/shared/services/api';
import { orderThrough } from '@/view/features/Order/test/samples';
import { queryClient } from './client';
import { refreshOrders, useAdvanceOrder, useOrder, useUnfinishedOrders } from './orders';

jest.mock('@/shared/services/api');
jest.useFakeTimers();

const PLACED = orderThrough([]);
const ACCEPTED = orderThrough(['accepted']);
const READY = orderThrough(['accepted', 'ready']);
const COLLECTED = orderThrough(['accepted', 'ready', 'collected']);
const pageOf = (...items) => ({ items, next: null });

let waiting = [];

beforeEach(() => {
  waiting = [];
  queryClient.clear();
  api.mockImplementation(route => new Promise(resolve => waiting.push({ route, resolve })));
});

const settled = action =>
  act(async () => {
    action();
    await jest.advanceTimersByTimeAsync(10);
  });

/** Answers the oldest request to this route that is still waiting. */
function answer(route, body) {
  const request = waiting.find(candidate => candidate.route === route);
  waiting = waiting.filter(other => other !== request);
  return settled(() => request.resolve(body));
}

const wrapper = props => <QueryClientProvider client={queryClient} {...props} />;

/** A merchant's list and the order's own screen, both showing this copy. */
async function showing(order) {
  const useScreens = () => ({
    listed: useUnfinishedOrders().orders,
    opened: useOrder(order.id).order,
    advance: useAdvanceOrder(order.id).mutate,
  });
  const { result } = renderHook(useScreens, { wrapper });
  await answer(routes.listOrders, pageOf(order));
  await answer(routes.getOrder, order);
  return result;
}

test('the answer to a move shows at once, and a read from before it does not undo it', async () => {
  const screens = await showing(PLACED);
  await settled(refreshOrders);
  await settled(() => screens.current.advance({ move: 'accept' }));
  await answer(routes.acceptOrder, ACCEPTED);
  await answer(routes.listOrders, pageOf(PLACED));
  await answer(routes.getOrder, PLACED);
  expect(screens.current).toMatchObject({ listed: [ACCEPTED], opened: ACCEPTED });
});

test('a late answer to a move does not replace a newer copy', async () => {
  const screens = await showing(PLACED);
  await settled(() => screens.current.advance({ move: 'accept' }));
  await settled(refreshOrders);
  await answer(routes.listOrders, pageOf(READY));
  await answer(routes.getOrder, READY);
  await answer(routes.acceptOrder, ACCEPTED);
  expect(screens.current).toMatchObject({ listed: [READY], opened: READY });
});

test('a late answer to a move does not put an ended order back on the list', async () => {
  const screens = await showing(ACCEPTED);
  await settled(() => screens.current.advance({ move: 'ready' }));
  await settled(refreshOrders);
  await answer(routes.listOrders, pageOf());
  await answer(routes.getOrder, COLLECTED);
  await answer(routes.getOrder, COLLECTED);
  await answer(routes.readyOrder, READY);
  expect(screens.current.listed).toEqual([]);
});

test('an order stays on the list until its end is known, and then opens with that end', async () => {
  const screens = await showing(READY);
  await settled(refreshOrders);
  await answer(routes.getOrder, READY);
  await answer(routes.listOrders, pageOf());
  expect(screens.current.listed).toEqual([READY]);
  await answer(routes.getOrder, COLLECTED);
  expect(screens.current).toMatchObject({ listed: [], opened: COLLECTED });
});

test('of two copies with the same status, the one with the higher version is shown', async () => {
  const screens = await showing(READY);
  const afterWrongCode = { ...READY, version: READY.version + 1, attemptsLeft: 4 };
  await settled(refreshOrders);
  await answer(routes.listOrders, pageOf(afterWrongCode));
  expect(screens.current.opened).toEqual(afterWrongCode);
});

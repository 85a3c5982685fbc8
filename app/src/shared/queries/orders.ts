import { useIsFocused } from '@react-navigation/native';
import {
  infiniteQueryOptions,
  queryOptions,
  skipToken,
  useInfiniteQuery,
  useMutation,
  useQuery,
} from '@tanstack/react-query';
import {
  isOnWorkingList,
  isUnfinished,
  routes,
  type Order,
  type OrderStatus,
} from '@vendor-wallet/contract';
import { useMemo, useState } from 'react';
import { api, type BodyOf } from '@/shared/services/api';
import { MINUTE_MS } from '@/shared/utils/time';
import { byPage, queryClient, refreshTopics } from './client';
import { ENDED_KEPT, endedCopy, findOrder, keepEnded } from './endedOrders';
import { markSoldOut } from './menu';
import { useKeyedRequest } from './useKeyedRequest';
import { useSend } from './useSend';

/** Keyed by id, so that an unchanged order stays the same object when those before it leave. */
export type OrdersById = Record<string, Order>;

async function listUnfinished(signal: AbortSignal): Promise<OrdersById> {
  const newestFirst: Order[] = [];
  let page: string | undefined;
  do {
    const answer = await api(routes.listOrders, { query: { stage: 'unfinished', page }, signal });
    newestFirst.push(...answer.items);
    page = answer.next ?? undefined;
  } while (page);
  return Object.fromEntries(newestFirst.reverse().map(order => [order.id, order]));
}

export const unfinishedQuery = queryOptions({
  queryKey: ['orders', 'unfinished'],
  /** An order leaves this list only once its end is kept, so that no loss of signal leaves it in none. */
  async queryFn({ signal, queryKey }): Promise<OrdersById> {
    const orders = await listUnfinished(signal);
    const before = queryClient.getQueryData<OrdersById>(queryKey) ?? {};
    const goneIds = Object.keys(before).filter(id => !orders[id]);
    const gone = await Promise.all(goneIds.slice(-ENDED_KEPT).map(id => findOrder(id, signal)));
    for (const order of gone.filter(found => found !== undefined)) {
      if (isUnfinished(order.status)) orders[order.id] = order;
      else keepEnded(order);
    }
    return orders;
  },
});

/** Every order of the member's that has not ended, oldest first. */
export function useUnfinishedOrders() {
  const query = useQuery(unfinishedQuery);
  const orders = useMemo(() => Object.values(query.data ?? {}), [query.data]);
  return { query, orders };
}

export const cachedUnfinishedOrders = () =>
  Object.values(queryClient.getQueryData(unfinishedQuery.queryKey) ?? {});

/** How many orders are on the working list, in all or in one status. */
export function useOrderCount(status?: OrderStatus) {
  const select = (orders: OrdersById) =>
    Object.values(orders).filter(
      order => isOnWorkingList(order) && (!status || order.status === status),
    ).length;
  return useQuery({ ...unfinishedQuery, select, refetchOnMount: false }).data ?? 0;
}

const pastQuery = infiniteQueryOptions({
  ...byPage,
  queryKey: ['orders', 'past'],
  queryFn: ({ pageParam: page, signal }) =>
    api(routes.listOrders, { query: { stage: 'finished', page }, signal }),
});

/** A hint refetches every page that was loaded, so out of sight the list waits to be seen again. */
export const usePastOrders = () =>
  useInfiniteQuery({ ...pastQuery, staleTime: MINUTE_MS, subscribed: useIsFocused() });

const RECENT_ORDERS = 5;

/** The last few past orders, which are light enough to fetch at every hint. */
export const recentQuery = queryOptions({
  queryKey: ['orders', 'recent'],
  async queryFn({ signal }) {
    const query = { stage: 'finished', limit: RECENT_ORDERS } as const;
    return (await api(routes.listOrders, { query, signal })).items;
  },
  meta: { saved: false },
});

const fetchOrder = (id: string, signal?: AbortSignal) =>
  api(routes.getOrder, { params: { id }, signal });

/** Fetches an order on demand, without the cache. */
export const useLookUpOrder = () => useMutation({ mutationFn: (id: string) => fetchOrder(id) });

// Not saved: the lists are, and a merchant opens hundreds of orders in a day.
const orderQuery = (id: string | undefined) =>
  queryOptions({
    queryKey: ['orders', 'one', id],
    queryFn: id ? ({ signal }) => fetchOrder(id, signal) : skipToken,
    gcTime: 60_000,
    meta: { saved: false },
  });

/** The copy with the higher version, or the first if they are level. */
const newerOf = (first: Order | undefined, second: Order | undefined) =>
  !first || (second && second.version > first.version) ? second : first;

function listedCopy(id: string) {
  const past = queryClient.getQueryData(pastQuery.queryKey)?.pages.flatMap(page => page.items);
  const unfinished = queryClient.getQueryData(unfinishedQuery.queryKey);
  return newerOf(
    newerOf(
      past?.find(order => order.id === id),
      endedCopy(id),
    ),
    unfinished?.[id],
  );
}

/** One order. A list's copy serves while it is the newer, so whatever was listed opens offline. */
export function useOrder(id: string | undefined) {
  const query = useQuery(orderQuery(id));
  return { query, order: id ? newerOf(query.data, listedCopy(id)) : undefined };
}

/** The newest copy seen of an order, which stays when the order leaves its list. */
export function useLatestOrder(known: Order, { follow }: { follow: boolean }) {
  const [newest, setNewest] = useState(known);
  const { order } = useOrder(follow ? known.id : undefined);
  const latest = newerOf(newerOf(newest, known), order) ?? known;
  if (latest !== newest) setNewest(latest);
  return latest;
}

/**
 * Shows the answer to a change at once, unless it came late and a newer copy is cached. Refresh the
 * orders afterwards, which restarts any read that began before the change.
 */
export function cacheOrder(order: Order, { justPlaced = false } = {}) {
  const { queryKey } = orderQuery(order.id);
  const opened = queryClient.getQueryState(queryKey);
  const cached = newerOf(opened?.data, listedCopy(order.id));
  if (cached && cached.version > order.version) return;

  if (opened) queryClient.setQueryData(queryKey, order);
  if (!isUnfinished(order.status)) keepEnded(order);
  queryClient.setQueryData(unfinishedQuery.queryKey, (orders = {}) => {
    const { [order.id]: listed, ...others } = orders;
    // An order that has left the list has ended, whatever this answer says.
    if (!listed && !justPlaced) return undefined;
    return isUnfinished(order.status) ? { ...orders, [order.id]: order } : others;
  });
}

export const refreshOrders = () => refreshTopics('orders');

export const usePlaceOrder = (onPlaced: (order: Order) => void) =>
  useKeyedRequest<typeof routes.placeOrder, typeof routes.listOrders, { totalMinor?: number }>({
    route: routes.placeOrder,
    lookUp: routes.listOrders,
    onDone(order) {
      cacheOrder(order, { justPlaced: true });
      refreshTopics('orders', 'wallet');
      onPlaced(order);
    },
  });

/** Sends a change to an order. A refusal refetches too, as it means that our copy was behind. */
export const useOrderChange = <Input = void>(send: (input: Input) => Promise<Order>) =>
  useSend({
    mutationFn: send,
    onSuccess: order => cacheOrder(order),
    onSettled: () => void refreshTopics('orders', 'wallet'),
  });

export type KitchenMove = { move: 'accept'; readyInMinutes?: number } | { move: 'ready' };

export const useAdvanceOrder = (id: string) =>
  useOrderChange(({ move, ...body }: KitchenMove) =>
    move === 'accept'
      ? api(routes.acceptOrder, { params: { id }, body })
      : api(routes.readyOrder, { params: { id } }),
  );

export const useSetEstimate = (id: string) =>
  useOrderChange((readyInMinutes: number) =>
    api(routes.setEstimate, { params: { id }, body: { readyInMinutes } }),
  );

export const Rejection = routes.rejectOrder.body;

/** Marks the dishes first and apart, since they have run out even if another move wins the order. */
export const useRejectOrder = ({ id, merchantId }: Order) =>
  useOrderChange(async ({ reason, soldOutItemIds = [] }: BodyOf<typeof routes.rejectOrder>) => {
    await markSoldOut(merchantId, soldOutItemIds);
    return api(routes.rejectOrder, { params: { id }, body: { reason } });
  });

export const useCancelOrder = (id: string) =>
  useOrderChange(() => api(routes.cancelOrder, { params: { id } }));

export const ProblemReport = routes.reportProblem.body;

export const useReportProblem = (id: string) =>
  useOrderChange((body: BodyOf<typeof routes.reportProblem>) =>
    api(routes.reportProblem, { params: { id }, body }),
  );

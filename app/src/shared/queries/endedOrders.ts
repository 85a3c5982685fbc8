/** Orders that this phone saw end. They are kept until the list of past orders can be trusted to have them. */
import { queryOptions, useQuery } from '@tanstack/react-query';
import { awaitsRefund, routes, type Order } from '@vendor-wallet/contract';
import { api, isRefusal } from '@/shared/services/api';
import { queryClient } from './client';

export const ENDED_KEPT = 20;

export interface EndedOrder {
  order: Order;
  /** On the device's clock. */
  seenAtMs: number;
}

const QUERY_KEY = ['orders', 'ended'];

const kept = () => queryClient.getQueryData<EndedOrder[]>(QUERY_KEY) ?? [];

export const endedCopy = (id: string) => kept().find(({ order }) => order.id === id)?.order;

export function keepEnded(order: Order) {
  if (order.version <= (endedCopy(order.id)?.version ?? 0)) return;
  const others = kept().filter(ended => ended.order.id !== order.id);
  queryClient.setQueryData(
    QUERY_KEY,
    [{ order, seenAtMs: Date.now() }, ...others].filter(
      (ended, place) => place < ENDED_KEPT || awaitsRefund(ended.order),
    ),
  );
}

/** Nothing if the server has no such order, as after a restore from a backup. */
export const findOrder = (id: string, signal: AbortSignal) =>
  api(routes.getOrder, { params: { id }, signal }).catch((error: unknown) => {
    if (!isRefusal(error, 'not_found')) throw error;
    return undefined;
  });

export const endedQuery = queryOptions({
  queryKey: QUERY_KEY,
  /** Asks only after those that await a refund, so that the answer is heard on any screen. */
  async queryFn({ signal }) {
    const waiting = kept().filter(({ order }) => awaitsRefund(order));
    const found = await Promise.all(waiting.map(({ order }) => findOrder(order.id, signal)));
    found.forEach(order => order && keepEnded(order));
    const gone = waiting.filter((_, place) => !found[place]);
    return kept().filter(ended => !gone.includes(ended));
  },
});

/** The latest to end comes first. */
export const useEndedOrders = () => useQuery(endedQuery);

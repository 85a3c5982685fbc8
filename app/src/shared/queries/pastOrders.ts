/** A merchant looking back: orders found by number or name, and those that were missed. */
import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { routes } from '@vendor-wallet/contract';
import { api } from '@/shared/services/api';
import { useOnline } from '@/shared/services/connectivity';
import { MINUTE_MS } from '@/shared/utils/time';
import { byPage, OWN_MERCHANT, queryClient } from './client';
import { usePastOrders } from './orders';
import { useSend } from './useSend';

/** With no filter it is the saved list, which also shows offline. */
export function useFoundOrders({ text, onlyMissed }: { text: string; onlyMissed: boolean }) {
  const isFiltered = onlyMissed || text !== '';
  const filter = { q: text || undefined, status: onlyMissed ? ('expired' as const) : undefined };
  const all = usePastOrders();
  const found = useInfiniteQuery({
    ...byPage,
    queryKey: ['orders', 'found', filter],
    queryFn: ({ pageParam: page, signal }) =>
      api(routes.listOrders, { query: { stage: 'finished', ...filter, page }, signal }),
    enabled: isFiltered,
    placeholderData: useOnline() ? keepPreviousData : undefined,
    gcTime: MINUTE_MS,
    meta: { saved: false },
  });
  return isFiltered ? found : all;
}

// An expiry hints this topic too, so the far more frequent hints of orders need not refetch it.
const MISSED_KEY = [OWN_MERCHANT, 'missedOrders'];

export const useMissedOrders = () =>
  useQuery({
    queryKey: MISSED_KEY,
    queryFn: ({ signal }) => api(routes.getMissedOrders, { signal }),
    staleTime: MINUTE_MS,
  }).data;

/** Takes the latest missed order that was shown. It stays pending until the count is fresh. */
export const useDismissMissedOrders = () =>
  useSend({
    mutationFn: (id: string) => api(routes.dismissMissedOrders, { params: { id } }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: MISSED_KEY }),
  });

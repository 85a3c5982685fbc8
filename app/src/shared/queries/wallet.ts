import {
  queryOptions,
  skipToken,
  useInfiniteQuery,
  useQueries,
  useQuery,
} from '@tanstack/react-query';
import { routes, TOP_UP_POLL_MS, type EntryType, type TopUp } from '@vendor-wallet/contract';
import { api } from '@/shared/services/api';
import { byPage, OWN_MERCHANT, queryClient, refreshTopics } from './client';
import { useKeyedRequest } from './useKeyedRequest';

const ONE_TOP_UP = 'topUp';

const walletQuery = queryOptions({
  queryKey: ['wallet', 'balance'],
  queryFn: ({ signal }) => api(routes.getWallet, { signal }),
});

/** Refetches the balance and its history and, for a merchant, the fees that depend on them. */
export const refreshMoney = () => refreshTopics('wallet', OWN_MERCHANT);

/** Refetches the balance before it answers that a top-up has ended, so that the two agree. */
async function fetchTopUp(id: string, signal: AbortSignal) {
  const topUp = await api(routes.getTopUp, { params: { id }, signal });
  if (topUp.status !== 'pending') {
    await Promise.all([
      refreshTopics(OWN_MERCHANT),
      queryClient.invalidateQueries({
        queryKey: ['wallet'],
        predicate: ({ queryKey }) => queryKey[1] !== ONE_TOP_UP,
      }),
    ]);
  }
  return topUp;
}

const topUpQuery = (lastSeen: TopUp | undefined) =>
  queryOptions({
    queryKey: ['wallet', ONE_TOP_UP, lastSeen?.id],
    queryFn: lastSeen ? ({ signal }) => fetchTopUp(lastSeen.id, signal) : skipToken,
    enabled: ({ state }) => (state.data ?? lastSeen)?.status === 'pending',
    refetchInterval: TOP_UP_POLL_MS,
    meta: { saved: false },
  });

/** A top-up as it stands now. It is polled until it ends. */
export const useTopUp = (lastSeen: TopUp | undefined) =>
  useQuery(topUpQuery(lastSeen)).data ?? lastSeen;

/** Polls the wallet's pending top-ups too, so a balance on any screen follows them. */
export function useWallet() {
  const wallet = useQuery(walletQuery);
  useQueries({ queries: (wallet.data?.pendingTopUps ?? []).map(topUpQuery) });
  return wallet;
}

/** Puts a new top-up in the saved wallet at once, as the signal may not last for a refetch. */
function cacheTopUp(topUp: TopUp) {
  queryClient.setQueryData(walletQuery.queryKey, wallet => {
    if (!wallet || topUp.status !== 'pending') return undefined;
    const others = wallet.pendingTopUps.filter(({ id }) => id !== topUp.id);
    return { ...wallet, pendingTopUps: [topUp, ...others] };
  });
  refreshMoney();
}

export const useStartTopUp = (onStarted: (topUp: TopUp) => void) =>
  useKeyedRequest({
    route: routes.startTopUp,
    lookUp: routes.listTopUps,
    onDone(topUp) {
      cacheTopUp(topUp);
      onStarted(topUp);
    },
  });

export const useLatestTopUps = () =>
  useQuery({
    queryKey: ['wallet', 'topUps'],
    queryFn: async ({ signal }) => (await api(routes.listTopUps, { query: {}, signal })).items,
  });

export const useLedger = (type: EntryType | undefined) =>
  useInfiniteQuery({
    queryKey: ['wallet', 'ledger', type ?? 'all'],
    queryFn: ({ pageParam: page, signal }) =>
      api(routes.listEntries, { query: { type, page }, signal }),
    ...byPage,
  });

import { useIsFocused } from '@react-navigation/native';
import {
  queryOptions,
  skipToken,
  useInfiniteQuery,
  useQueries,
  useQuery,
  type QueryFilters,
} from '@tanstack/react-query';
import { routes, TOP_UP_POLL_MS, type EntryType, type TopUp } from '@vendor-wallet/contract';
import { api } from '@/shared/services/api';
import { MINUTE_MS } from '@/shared/utils/time';
import { byPage, letFetchesEnd, OWN_MERCHANT, queryClient, refreshTopics } from './client';

const ONE_TOP_UP = 'topUp';
const REST_OF_WALLET: QueryFilters = {
  queryKey: ['wallet'],
  predicate: ({ queryKey }) => queryKey[1] !== ONE_TOP_UP,
};

export const walletQuery = queryOptions({
  queryKey: ['wallet', 'balance'],
  queryFn: ({ signal }) => api(routes.getWallet, { signal }),
});

/** Refetches the balance and its history and, for a merchant, the fees that depend on them. */
export const refreshMoney = () => refreshTopics('wallet', OWN_MERCHANT);

/** Refetches the balance before it answers that a top-up has ended, so that the two agree. */
export async function fetchTopUp(id: string, signal?: AbortSignal) {
  const topUp = await api(routes.getTopUp, { params: { id }, signal });
  if (topUp.status !== 'pending') {
    await letFetchesEnd(REST_OF_WALLET);
    await Promise.all([refreshTopics(OWN_MERCHANT), queryClient.invalidateQueries(REST_OF_WALLET)]);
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

const latestTopUpsQuery = queryOptions({
  queryKey: ['wallet', 'topUps'],
  queryFn: async ({ signal }) => (await api(routes.listTopUps, { query: {}, signal })).items,
});

export const useLatestTopUps = () => useQuery(latestTopUpsQuery);

/** A top-up as it stands now. It is polled until it ends; the list tells of a refund after that. */
export function useTopUp(lastSeen: TopUp | undefined) {
  const polled = useQuery(topUpQuery(lastSeen)).data;
  const listed = useLatestTopUps().data?.find(({ id }) => id === lastSeen?.id);
  return listed?.status === 'failed' ? listed : (polled ?? lastSeen);
}

/** Polls those that are pending, so that no lost hint leaves one so. */
export function usePolling(topUps: TopUp[] = []) {
  const pending = topUps.filter(({ status }) => status === 'pending');
  // Nothing reads the answers here, so they need not render the caller again.
  useQueries({
    queries: pending.map(topUp => ({ ...topUpQuery(topUp), notifyOnChangeProps: [] })),
  });
}

/** Polls the wallet's pending top-ups too, so a balance on any screen follows them. */
export function useWallet() {
  const wallet = useQuery(walletQuery);
  usePolling(wallet.data?.pendingTopUps);
  return wallet;
}

/** An answer may come late, so it never replaces a copy that has ended. */
const including = (topUps: TopUp[], topUp: TopUp) =>
  topUps.some(({ id }) => id === topUp.id)
    ? topUps.map(held => (held.id === topUp.id && held.status === 'pending' ? topUp : held))
    : [topUp, ...topUps];

/** Puts a top-up in the saved lists at once, as the signal may not last for a refetch. */
export function cacheTopUp(topUp: TopUp) {
  queryClient.setQueryData(latestTopUpsQuery.queryKey, (latest = []) => including(latest, topUp));
  queryClient.setQueryData(walletQuery.queryKey, wallet => {
    if (!wallet) return undefined;
    const topUps = including(wallet.pendingTopUps, topUp);
    return { ...wallet, pendingTopUps: topUps.filter(({ status }) => status === 'pending') };
  });
}

/** A hint refetches every page that was loaded, so out of sight a long list waits to be seen again. */
export function useLedger(type: EntryType | undefined) {
  const isInSight = useIsFocused();
  return useInfiniteQuery({
    queryKey: ['wallet', 'ledger', type ?? 'all'],
    queryFn: ({ pageParam: page, signal }) =>
      api(routes.listEntries, { query: { type, page }, signal }),
    ...byPage,
    enabled: ({ state }) => isInSight || (state.data?.pages.length ?? 0) <= 1,
    staleTime: MINUTE_MS,
  });
}

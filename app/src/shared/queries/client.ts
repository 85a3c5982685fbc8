import { focusManager, onlineManager, QueryClient, type QueryFilters } from '@tanstack/react-query';
import type { HintTopic, Page } from '@vendor-wallet/contract';
import { onSignInChange } from '@/shared/services/signInScope';

export const CACHE_LIFE_MS = 7 * 24 * 60 * 60 * 1000;

/** The one query that is the same for everybody. */
export const CONFIG_KEY = 'config';

/** The topic of a merchant's own profile, menu and fees, under its name on the wire. */
export const OWN_MERCHANT = 'stall' satisfies HintTopic;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      gcTime: CACHE_LIFE_MS,
      // A read that lost the server waits for it to return. Any other failure shows at once.
      retry: () => !onlineManager.isOnline(),
      retryDelay: 0,
      // Out of sight the live updates catch up, as they know what to leave to the mail.
      refetchOnReconnect: () => focusManager.isFocused(),
    },
    // A change fails while offline. Queued, it would happen later, when nobody expects it.
    mutations: { networkMode: 'always' },
  },
});

/** Refetches every query whose key starts with one of these topics. */
export const refreshTopics = (...topics: HintTopic[]) =>
  Promise.all(topics.map(topic => queryClient.invalidateQueries({ queryKey: [topic] })));

/** Leaves the refetch until the app next comes to the front. */
export const markStale = (which: QueryFilters) =>
  queryClient.invalidateQueries({ ...which, refetchType: 'none' });

/** Waits for the fetches that are under way, which a refetch would throw away and start again. */
export const letFetchesEnd = (which: QueryFilters) =>
  queryClient.refetchQueries({ ...which, fetchStatus: 'fetching' }, { cancelRefetch: false });

/** Drops the reads that wait for a second try, which the library gives only to an app in front. */
export const dropRetries = (which: QueryFilters) =>
  queryClient.cancelQueries({ ...which, predicate: ({ state }) => state.fetchFailureCount > 0 });

/** A read that began under the last sign-in will never be answered. */
async function refetchConfig() {
  const config = { queryKey: [CONFIG_KEY] };
  await queryClient.cancelQueries(config);
  await queryClient.invalidateQueries(config);
}

onSignInChange(() => {
  queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey[0] !== CONFIG_KEY });
  queryClient.getMutationCache().clear();
  refetchConfig();
});

/** Spread into `useInfiniteQuery` for any list route, and send `pageParam` as `page`. */
export const byPage = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: ({ next }: Pick<Page<unknown>, 'next'>) => next,
};

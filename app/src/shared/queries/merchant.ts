import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { routes, type MerchantWithMenu } from '@vendor-wallet/contract';
import { api } from '@/shared/services/api';
import { queryClient } from './client';

const POLL_MS = { whileClosed: 5000, whileOpen: 10_000, longest: 60_000 };
/** On poor signal, this keeps the polls to about a tenth of the connection's time. */
const REST_PER_READ = 10;

let lastReadMs = 0;

const keyOf = (id: string) => ['merchant', 'withMenu', id];

/** A menu can be long, so it is fetched again only once the page has changed. */
async function fetchMerchant(id: string, signal: AbortSignal) {
  const request = { params: { id }, signal };
  const held = queryClient.getQueryData<MerchantWithMenu>(keyOf(id));
  const startedMs = Date.now();
  try {
    if (held && held.digest === (await api(routes.getMerchantDigest, request)).digest) return held;
    return await api(routes.getMerchant, request);
  } finally {
    lastReadMs = Date.now() - startedMs;
  }
}

function pollMsFor(acceptingOrders: boolean | undefined) {
  const usualMs = acceptingOrders === false ? POLL_MS.whileClosed : POLL_MS.whileOpen;
  return Math.min(Math.max(usualMs, lastReadMs * REST_PER_READ), POLL_MS.longest);
}

/**
 * Any merchant with its menu, as a consumer sees it. No live hint refreshes it, so it is fetched
 * when its screen comes to the top, and polled while that is in sight.
 */
export const useMerchant = (id: string, { pollsSeldom = false } = {}) =>
  useQuery({
    queryKey: keyOf(id),
    queryFn: ({ signal }) => fetchMerchant(id, signal),
    refetchInterval: ({ state }) =>
      pollsSeldom ? POLL_MS.longest : pollMsFor(state.data?.acceptingOrders),
    subscribed: useIsFocused(),
  });

import { queryOptions, useQuery } from '@tanstack/react-query';
import { routes, TOP_UP_POLL_MS } from '@vendor-wallet/contract';
import { api } from '../services/api';

export const walletQuery = queryOptions({
  queryKey: ['wallet', 'balance'],
  queryFn: ({ signal }) => api(routes.getWallet, { signal }),
  refetchInterval: ({ state }) => (state.data?.pendingTopUps.length ? TOP_UP_POLL_MS : false),
});

export const useWallet = () => useQuery(walletQuery);

import { useQuery } from '@tanstack/react-query';
import { routes } from '@vendor-wallet/contract';
import { api } from '@/shared/services/api';

const REOPENING_POLL_MS = 5000;

/** Any merchant with its menu, as a consumer sees it. No live hint refreshes it. */
export const useMerchant = (id: string, { pollWhileClosed = false } = {}) =>
  useQuery({
    queryKey: ['merchant', 'withMenu', id],
    queryFn: ({ signal }) => api(routes.getMerchant, { params: { id }, signal }),
    refetchInterval: ({ state }) =>
      pollWhileClosed && state.data?.acceptingOrders === false && REOPENING_POLL_MS,
  });

/** Starting, checking and cancelling top-ups. wallet.ts reads them. */
import { queryOptions, skipToken, useQueries, useQuery } from '@tanstack/react-query';
import { routes, type TopUp } from '@vendor-wallet/contract';
import { api } from '@/shared/services/api';
import { queryClient } from './client';
import { useKeyedRequest } from './useKeyedRequest';
import { useSend } from './useSend';
import { cacheTopUp, fetchTopUp, refreshMoney } from './wallet';

/** A first fetch that is under way would otherwise be joined, and bring an older answer. */
async function refetchMoney() {
  await queryClient.cancelQueries({ queryKey: ['wallet'] });
  await refreshMoney();
}

async function askGateway(id: string, signal: AbortSignal) {
  const topUp = await api(routes.checkTopUp, { params: { id }, body: {}, signal });
  await refetchMoney();
  return topUp;
}

/**
 * Whether a top-up has been paid on its page, which the gateway knows before its webhook comes. It
 * is asked whenever the app starts, comes to the front or regains its signal.
 */
const checkQuery = (topUp: TopUp | undefined) =>
  queryOptions({
    queryKey: ['checkout', topUp?.id],
    queryFn: topUp ? ({ signal }) => askGateway(topUp.id, signal) : skipToken,
    enabled: !!topUp?.checkoutUrl,
    staleTime: Infinity,
    refetchOnWindowFocus: 'always',
    refetchOnReconnect: 'always',
    meta: { saved: false },
  });

export const useGatewayCheck = (topUp: TopUp | undefined) => useQuery(checkQuery(topUp));

export function useGatewayChecks(topUps: TopUp[]) {
  useQueries({ queries: topUps.filter(topUp => topUp.checkoutUrl).map(checkQuery) });
}

export const checkAgain = (topUp: TopUp) =>
  queryClient.invalidateQueries({ queryKey: checkQuery(topUp).queryKey });

export const useStartTopUp = (onStarted: (topUp: TopUp) => void) =>
  useKeyedRequest({
    route: routes.startTopUp,
    lookUp: routes.listTopUps,
    onDone(topUp) {
      // Nobody has been to its page yet, so there is nothing to ask the gateway.
      queryClient.setQueryData(checkQuery(topUp).queryKey, topUp);
      cacheTopUp(topUp);
      refreshMoney();
      onStarted(topUp);
    },
  });

/** The top-up may turn out paid or impossible to end, so see what it is afterwards. */
export const useCancelTopUp = () =>
  useSend({
    mutationFn: (id: string) => api(routes.cancelTopUp, { params: { id }, body: {} }),
    onSuccess: cacheTopUp,
    onSettled: refetchMoney,
  });

export const useLookUpTopUp = () => useSend({ mutationFn: (id: string) => fetchTopUp(id) });

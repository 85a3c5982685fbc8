import { useQuery } from '@tanstack/react-query';
import { routes, type BankTransfer } from '@vendor-wallet/contract';
import { api } from '@/shared/services/api';
import { OWN_MERCHANT, refreshTopics } from './client';
import { refreshOwnMerchant, useOwnMerchantId } from './ownMerchant';
import { useKeyedRequest } from './useKeyedRequest';
import { useSend } from './useSend';

export const usePayoutSetup = () =>
  useQuery({
    queryKey: [OWN_MERCHANT, 'payoutSetup'],
    queryFn: ({ signal }) => api(routes.getPayoutSetup, { signal }),
  });

/** Asks for the single-use address of the page that links a payout account. */
export const useRequestLinkingPage = (onReady: (url: string) => void) =>
  useSend({
    mutationFn: () => api(routes.linkPayoutAccount),
    onSuccess: ({ url }) => onReady(url),
  });

/** Names the account, so that a request which arrives late cannot remove the next one. */
export const useRemovePayoutAccount = (onRemoved: () => void) =>
  useSend({
    mutationFn: (accountId: string) => api(routes.removePayoutAccount, { query: { accountId } }),
    onSuccess: () => refreshOwnMerchant().then(onRemoved),
    onError: () => void refreshOwnMerchant(),
  });

/** Stays pending until the new setting has been fetched, so that its switch never flicks back. */
export function useSetAutoDebit() {
  const params = { id: useOwnMerchantId() };
  return useSend({
    mutationFn: (body: { autoDebit: boolean; expectedAccountId: string }) =>
      api(routes.updateMerchant, { params, body }),
    onSuccess: refreshOwnMerchant,
    onError: () => void refreshOwnMerchant(),
  });
}

export const useRequestPayout = (onRequested: (payout: BankTransfer) => void) =>
  useKeyedRequest({
    route: routes.requestPayout,
    lookUp: routes.listPayouts,
    onDone(payout) {
      refreshTopics('wallet', OWN_MERCHANT);
      onRequested(payout);
    },
  });

import { useQuery } from '@tanstack/react-query';
import { routes, type BankTransfer } from '@vendor-wallet/contract';
import { api } from '@/shared/services/api';
import { OWN_MERCHANT, refreshTopics } from './client';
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

export const useRequestPayout = (onRequested: (payout: BankTransfer) => void) =>
  useKeyedRequest({
    route: routes.requestPayout,
    lookUp: routes.listPayouts,
    onDone(payout) {
      refreshTopics('wallet');
      onRequested(payout);
    },
  });

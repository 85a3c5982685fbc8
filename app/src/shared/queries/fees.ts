import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { routes } from '@vendor-wallet/contract';
import { api } from '@/shared/services/api';
import { byPage, OWN_MERCHANT, refreshTopics } from './client';
import { useKeyedRequest } from './useKeyedRequest';

/** The merchant's standing: status, debt and `nextChargeAt`. */
export const useFees = () =>
  useQuery({
    queryKey: [OWN_MERCHANT, 'fees'],
    queryFn: ({ signal }) => api(routes.listFees, { signal }),
  });

export const useFeeHistory = () =>
  useInfiniteQuery({
    ...byPage,
    queryKey: [OWN_MERCHANT, 'feeHistory'],
    queryFn: ({ pageParam: page, signal }) => api(routes.listFees, { query: { page }, signal }),
  });

/** Pays what is owed by a debit of the payout account. */
export const usePayFees = (onPaid: () => void) =>
  useKeyedRequest({
    route: routes.payFees,
    lookUp: routes.listFeeDebits,
    onDone() {
      refreshTopics(OWN_MERCHANT, 'wallet');
      onPaid();
    },
  });

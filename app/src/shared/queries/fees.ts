import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { routes, type FeeStatement, type RouteOutput } from '@vendor-wallet/contract';
import { api } from '@/shared/services/api';
import { serverNow } from '@/shared/services/serverClock';
import { byPage, OWN_MERCHANT, queryClient, refreshTopics } from './client';
import { useKeyedRequest } from './useKeyedRequest';

const [SOONEST_MS, LATEST_MS] = [30_000, 3_600_000];

const STANDING = [OWN_MERCHANT, 'fees'];

/** So that no lost hint leaves yesterday's standing on the screen. */
const untilNextCharge = ({ nextChargeAt }: FeeStatement) =>
  Math.min(Math.max(Date.parse(nextChargeAt) - serverNow(), SOONEST_MS), LATEST_MS);

/** The merchant's standing: status, debt and `nextChargeAt`. */
export const useFees = () =>
  useQuery({
    queryKey: STANDING,
    queryFn: ({ signal }) => api(routes.listFees, { signal }),
    refetchInterval: ({ state }) => !!state.data && untilNextCharge(state.data),
  });

export const refreshFees = () => queryClient.invalidateQueries({ queryKey: STANDING });

export const useFeeHistory = () =>
  useInfiniteQuery({
    ...byPage,
    queryKey: [OWN_MERCHANT, 'feeHistory'],
    queryFn: ({ pageParam: page, signal }) => api(routes.listFees, { query: { page }, signal }),
  });

/** The standing that a debit was answered with or, if that answer was lost, the debit itself. */
export type DebitOutcome = FeeStatement | RouteOutput<typeof routes.listFeeDebits>['items'][number];

/** Pays what is owed by a debit of the payout account. */
export const usePayFees = (onPaid: (outcome: DebitOutcome) => void) =>
  useKeyedRequest({
    route: routes.payFees,
    lookUp: routes.listFeeDebits,
    onDone(outcome) {
      refreshTopics(OWN_MERCHANT, 'wallet');
      onPaid(outcome);
    },
  });

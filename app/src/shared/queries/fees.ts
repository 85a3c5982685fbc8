import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { routes } from '@vendor-wallet/contract';
import { api } from '@/shared/services/api';
import { byPage } from './client';

/** The merchant's standing: status, debt and `nextChargeAt`. */
export const useFees = () =>
  useQuery({
    queryKey: ['stall', 'fees'],
    queryFn: ({ signal }) => api(routes.listFees, { signal }),
  });

export const useFeeHistory = () =>
  useInfiniteQuery({
    ...byPage,
    queryKey: ['stall', 'feeHistory'],
    queryFn: ({ pageParam: page, signal }) => api(routes.listFees, { query: { page }, signal }),
  });

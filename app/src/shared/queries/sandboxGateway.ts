import { queryOptions, useQuery } from '@tanstack/react-query';
import { routes } from '@vendor-wallet/contract';
import { api } from '@/shared/services/api';
import { queryClient } from './client';
import { useSend } from './useSend';

const gatewayQuery = queryOptions({
  queryKey: ['sandboxGateway'],
  queryFn: ({ signal }) => api(routes.getGateway, { signal }),
});

export const useSandboxGateway = () => useQuery(gatewayQuery);

export const useSetTestCheckout = () =>
  useSend({
    mutationFn: (checkout: boolean) => api(routes.setGateway, { body: { checkout } }),
    // Quick taps reach the server in their order.
    scope: { id: 'testCheckout' },
    onSuccess: switches => queryClient.setQueryData(gatewayQuery.queryKey, switches),
    // A change whose reply was lost may have been made.
    onSettled: () => void queryClient.invalidateQueries(gatewayQuery),
  });

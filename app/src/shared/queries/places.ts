import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { routes } from '@vendor-wallet/contract';
import { api } from '@/shared/services/api';

/** The towns that a name or an address may mean. The last answer stays while the next loads. */
export const usePlaces = (q: string) =>
  useQuery({
    queryKey: ['places', q],
    queryFn: ({ signal }) => api(routes.findPlaces, { query: { q }, signal }),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    gcTime: 60_000,
    meta: { saved: false },
  });

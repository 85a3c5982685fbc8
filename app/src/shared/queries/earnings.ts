import { useQuery } from '@tanstack/react-query';
import { routes } from '@vendor-wallet/contract';
import { api } from '@/shared/services/api';

export const useEarnings = () =>
  useQuery({
    queryKey: ['wallet', 'earnings'],
    queryFn: ({ signal }) => api(routes.getEarnings, { signal }),
  });

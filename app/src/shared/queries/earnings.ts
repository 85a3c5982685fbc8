import { useQuery } from '@tanstack/react-query';
import { routes } from '@vendor-wallet/contract';
import { api } from '@/shared/services/api';
import { useSend } from './useSend';

export const useEarnings = () =>
  useQuery({
    queryKey: ['wallet', 'earnings'],
    queryFn: ({ signal }) => api(routes.getEarnings, { signal }),
  });

export const useStatement = (month: string) =>
  useQuery({
    queryKey: ['wallet', 'statement', month],
    queryFn: ({ signal }) => api(routes.getStatement, { params: { month }, signal }),
  });

/** Safe to send again after a lost reply, since the server mails a repeat no second time. */
export const useMailStatement = (month: string) =>
  useSend({ mutationFn: () => api(routes.mailStatement, { params: { month } }) });

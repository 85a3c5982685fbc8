import { queryOptions, useQuery } from '@tanstack/react-query';
import { routes } from '@vendor-wallet/contract';
import { api } from '@/shared/services/api';
import { useMe } from './me';

const withMenu = (topic: 'merchant' | 'stall') => (id: string) =>
  queryOptions({
    queryKey: [topic, 'withMenu', id],
    queryFn: ({ signal }) => api(routes.getMerchant, { params: { id }, signal }),
  });

/** Any merchant, as a consumer sees it. */
export const merchantQuery = withMenu('merchant');
export const useMerchant = (id: string) => useQuery(merchantQuery(id));

/** For a merchant's screens after set-up. */
export function useOwnMerchantId(): string {
  const { merchantId } = useMe();
  if (!merchantId) throw new Error('useOwnMerchantId was called for someone who has not set up.');
  return merchantId;
}

/** The signed-in merchant's own profile and menu, which live hints keep fresh. */
export const ownMerchantQuery = withMenu('stall');
export const useOwnMerchant = () => useQuery(ownMerchantQuery(useOwnMerchantId()));

/** For a row of a list, which should cause no fetch of its own. */
export const useOwnMenu = () =>
  useQuery({ ...ownMerchantQuery(useOwnMerchantId()), refetchOnMount: false }).data?.menu;

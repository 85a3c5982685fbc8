/** The signed-in merchant's own profile. Each change is safe to send again after a lost reply. */
import { queryOptions, useQuery } from '@tanstack/react-query';
import { routes, type MerchantWithMenu } from '@vendor-wallet/contract';
import { api } from '@/shared/services/api';
import { OWN_MERCHANT, queryClient, refreshTopics } from './client';
import { useMe } from './me';
import { useSend } from './useSend';

/** For a merchant's screens after set-up. */
export function useOwnMerchantId(): string {
  const { merchantId } = useMe();
  if (!merchantId) throw new Error('useOwnMerchantId was called for someone who has not set up.');
  return merchantId;
}

export const ownMerchantQuery = (id: string) =>
  queryOptions({
    queryKey: [OWN_MERCHANT, 'withMenu', id],
    queryFn: ({ signal }) => api(routes.getMerchant, { params: { id }, signal }),
  });

export const useOwnMerchant = () => useQuery(ownMerchantQuery(useOwnMerchantId()));

/** The zone that dates a merchant's money. A consumer has none, which stands for the phone's. */
export function useMerchantZone() {
  const { merchantId } = useMe();
  return useQuery({
    ...ownMerchantQuery(merchantId ?? ''),
    enabled: merchantId !== null,
    refetchOnMount: false,
    select: ({ timeZone }) => timeZone,
  }).data;
}

/** Refetches the profile, the menu, the fees and the payout account. */
export const refreshOwnMerchant = () => refreshTopics(OWN_MERCHANT);

/** Shows a confirmed change at once. The refresh restarts any read that began before it. */
export function cacheMerchantChange(
  id: string,
  change: (merchant: MerchantWithMenu) => Partial<MerchantWithMenu>,
) {
  const { queryKey } = ownMerchantQuery(id);
  queryClient.setQueryData(queryKey, merchant => merchant && { ...merchant, ...change(merchant) });
  refreshOwnMerchant();
}

export function useSetOpen() {
  const id = useOwnMerchantId();
  return useSend({
    mutationFn: (isOpen: boolean) =>
      api(routes.updateMerchant, { params: { id }, body: { isOpen } }),
    onSuccess: saved => cacheMerchantChange(id, () => saved),
  });
}

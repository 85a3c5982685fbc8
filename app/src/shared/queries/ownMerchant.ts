/** The signed-in merchant's own profile. Each change is safe to send again after a lost reply. */
import { queryOptions, useQuery } from '@tanstack/react-query';
import { routes, type MerchantWithMenu } from '@vendor-wallet/contract';
import { api } from '@/shared/services/api';
import { OWN_MERCHANT, queryClient, refreshTopics } from './client';
import { useMe } from './me';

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

/**
 * Shows a confirmed change at once, unless its answer came late and a newer `version` is cached. The
 * refresh restarts any read that began before it.
 */
export function cacheMerchantChange(
  id: string,
  change: (merchant: MerchantWithMenu) => Partial<MerchantWithMenu>,
) {
  queryClient.setQueryData(ownMerchantQuery(id).queryKey, cached => {
    if (!cached) return undefined;
    const changed = { ...cached, ...change(cached) };
    return (changed.version ?? 0) < (cached.version ?? 0) ? undefined : changed;
  });
  refreshOwnMerchant();
}

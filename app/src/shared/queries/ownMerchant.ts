/** The signed-in merchant's own profile. Each change is safe to send again after a lost reply. */
import { queryOptions, useQuery } from '@tanstack/react-query';
import {
  routes,
  type Merchant,
  type MerchantProfile,
  type MerchantWithMenu,
} from '@vendor-wallet/contract';
import { api, isRefusal } from '@/shared/services/api';
import { OWN_MERCHANT, queryClient, refreshTopics } from './client';
import { useMe } from './me';
import { useSend } from './useSend';

/** A form's photo. It has a `file` if it was just picked. */
export interface PhotoDraft {
  url: string | null;
  file?: Blob;
}

export type ProfileDraft = MerchantProfile & { photo: PhotoDraft };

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

const updateProfile = (id: string, body: MerchantProfile) =>
  api(routes.updateMerchant, { params: { id }, body });

async function createProfile(body: MerchantProfile) {
  try {
    return await api(routes.createMerchant, { body });
  } catch (error) {
    // An earlier try made the merchant, and the form may have changed since.
    const id = isRefusal(error, 'invalid_state') && (await api(routes.getMe)).merchantId;
    if (!id) throw error;
    return updateProfile(id, body);
  }
}

async function savePhoto(merchant: Merchant, photo: PhotoDraft) {
  const params = { id: merchant.id };
  if (photo.file) return api(routes.setMerchantPhoto, { params, photo: photo.file });
  if (!photo.url && merchant.photoUrl) return api(routes.removeMerchantPhoto, { params });
  return merchant;
}

/** Saves the profile and then its photo. The first save sets the merchant up. */
export function useSaveProfile(onSaved?: () => void) {
  const { merchantId: id } = useMe();
  return useSend({
    mutationFn: async ({ photo, ...profile }: ProfileDraft) =>
      savePhoto(await (id ? updateProfile(id, profile) : createProfile(profile)), photo),
    onSuccess(saved) {
      cacheMerchantChange(saved.id, () => saved);
      onSaved?.();
    },
  });
}

export function useSetOpen() {
  const id = useOwnMerchantId();
  return useSend({
    mutationFn: (isOpen: boolean) =>
      api(routes.updateMerchant, { params: { id }, body: { isOpen } }),
    onSuccess: saved => cacheMerchantChange(id, () => saved),
  });
}

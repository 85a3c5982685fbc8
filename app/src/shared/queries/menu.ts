/** The signed-in merchant's own menu. Each change is safe to send again after a lost reply. */
import { useQuery } from '@tanstack/react-query';
import { routes, type MenuItem, type MenuItemDraft } from '@vendor-wallet/contract';
import { api, isRefusal } from '@/shared/services/api';
import {
  cacheMerchantChange,
  ownMerchantQuery,
  useOwnMerchantId,
  type PhotoDraft,
} from './ownMerchant';
import { useSend } from './useSend';

/** For a row of a list, which should cause no fetch of its own. */
export const useOwnMenu = () =>
  useQuery({ ...ownMerchantQuery(useOwnMerchantId()), refetchOnMount: false }).data?.menu;

function cacheDish(dish: MenuItem) {
  cacheMerchantChange(dish.merchantId, ({ menu }) => ({
    menu: menu.some(({ id }) => id === dish.id)
      ? menu.map(item => (item.id === dish.id ? dish : item))
      : [...menu, dish],
  }));
}

/** The form chooses a new dish's id, so that saving twice makes one dish. */
export function useSaveDish(itemId: string, onSaved: () => void) {
  const params = { id: useOwnMerchantId(), itemId };
  return useSend({
    async mutationFn({ photo, ...draft }: MenuItemDraft & { photo: PhotoDraft }) {
      const dish = await api(routes.addMenuItem, { params, body: { ...draft, id: itemId } });
      cacheDish(dish);
      if (photo.file) {
        cacheDish(await api(routes.setMenuItemPhoto, { params, photo: photo.file }));
      } else if (!photo.url && dish.photoUrl) {
        cacheDish(await api(routes.removeMenuItemPhoto, { params }));
      }
    },
    onSuccess: onSaved,
  });
}

export function useSetDishAvailable(itemId: string) {
  const params = { id: useOwnMerchantId(), itemId };
  return useSend({
    mutationFn: (available: boolean) => api(routes.updateMenuItem, { params, body: { available } }),
    // Quick taps reach the server in their order.
    scope: { id: itemId },
    onSuccess: cacheDish,
  });
}

export function useDeleteDish(itemId: string, onDeleted: () => void) {
  const params = { id: useOwnMerchantId(), itemId };
  return useSend({
    mutationFn: () =>
      api(routes.deleteMenuItem, { params }).catch((error: unknown) => {
        if (!isRefusal(error, 'not_found')) throw error;
      }),
    onSuccess() {
      cacheMerchantChange(params.id, ({ menu }) => ({
        menu: menu.filter(({ id }) => id !== itemId),
      }));
      onDeleted();
    },
  });
}

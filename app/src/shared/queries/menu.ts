/** The signed-in merchant's own menu. Each change is safe to send again after a lost reply. */
import { useQuery } from '@tanstack/react-query';
import { routes, type MenuItem, type MenuItemDraft } from '@vendor-wallet/contract';
import { useState } from 'react';
import { v4 as uuid } from 'uuid';
import { api, isRefusal } from '@/shared/services/api';
import { cacheMerchantChange, ownMerchantQuery, useOwnMerchantId } from './ownMerchant';
import { useFormSave, type PhotoDraft } from './useFormSave';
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

type DishDraft = MenuItemDraft & { photo: PhotoDraft };

/** What the form of `dish` opens with. A new dish has no price yet. */
export const draftOfDish = (dish?: MenuItem) => ({
  name: dish?.name ?? '',
  priceMinor: dish?.priceMinor,
  description: dish?.description ?? '',
  available: dish?.available ?? true,
  photo: { url: dish?.photoUrl ?? null },
});

/** Saves the form of `dish`, or of a new one. */
export function useSaveDish(dish: MenuItem | undefined, onSaved: () => void) {
  // A new dish gets its id here, so that adding it twice makes one.
  const [itemId] = useState(() => dish?.id ?? uuid());
  const [isOnMenu, setIsOnMenu] = useState(!!dish);
  const params = { id: useOwnMerchantId(), itemId };

  const saving = useFormSave<DishDraft>({
    opened: draftOfDish(dish),
    async saveFields(changes, { name, priceMinor }) {
      const saved = isOnMenu
        ? api(routes.updateMenuItem, { params, body: changes })
        : api(routes.addMenuItem, { params, body: { ...changes, id: itemId, name, priceMinor } });
      cacheDish(await saved);
      setIsOnMenu(true);
    },
    async savePhoto(photo) {
      const saved = photo
        ? api(routes.setMenuItemPhoto, { params, photo })
        : api(routes.removeMenuItemPhoto, { params });
      cacheDish(await saved);
    },
    onSaved,
  });
  return { ...saving, isOnMenu };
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

function unlessDeleted(error: unknown) {
  if (!isRefusal(error, 'not_found')) throw error;
}

export const markSoldOut = (merchantId: string, itemIds: string[]) =>
  Promise.all(
    itemIds.map(itemId =>
      api(routes.updateMenuItem, {
        params: { id: merchantId, itemId },
        body: { available: false },
      }).then(cacheDish, unlessDeleted),
    ),
  );

export function useMarkSoldOut() {
  const id = useOwnMerchantId();
  return useSend({ mutationFn: (itemIds: string[]) => markSoldOut(id, itemIds) });
}

export function useDeleteDish(onDeleted: () => void) {
  const id = useOwnMerchantId();
  return useSend({
    mutationFn: (itemId: string) =>
      api(routes.deleteMenuItem, { params: { id, itemId } }).catch(unlessDeleted),
    onSuccess(_, itemId) {
      cacheMerchantChange(id, ({ menu }) => ({
        menu: menu.filter(dish => dish.id !== itemId),
      }));
      onDeleted();
    },
  });
}

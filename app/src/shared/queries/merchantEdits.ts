/** A merchant's changes to their profile and menu. Each is safe to send again after a lost reply. */
import {
  routes,
  type MenuItem,
  type MenuItemDraft,
  type MerchantProfile,
  type MerchantWithMenu,
} from '@vendor-wallet/contract';
import { api, isRefusal } from '@/shared/services/api';
import { queryClient, refreshTopics } from './client';
import { ownMerchantQuery } from './merchant';

/** A form's photo. It has a `file` if it was just picked. */
export interface PhotoDraft {
  url: string | null;
  file?: Blob;
}

export type ProfileDraft = MerchantProfile & { photo: PhotoDraft };
export type DishDraft = MenuItemDraft & { photo: PhotoDraft };

/** Shows a confirmed change at once. The refresh overtakes any read that began before it. */
function show(
  merchantId: string,
  change: (merchant: MerchantWithMenu) => Partial<MerchantWithMenu>,
) {
  const { queryKey } = ownMerchantQuery(merchantId);
  queryClient.setQueryData(queryKey, merchant => merchant && { ...merchant, ...change(merchant) });
  refreshTopics('stall');
}

function showDish(dish: MenuItem) {
  show(dish.merchantId, ({ menu }) => ({
    menu: menu.some(({ id }) => id === dish.id)
      ? menu.map(item => (item.id === dish.id ? dish : item))
      : [...menu, dish],
  }));
  return dish;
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

/** With no `id`, sets the merchant up. Resolves to its id. */
export async function saveProfile(id: string | undefined, { photo, ...profile }: ProfileDraft) {
  let merchant = await (id ? updateProfile(id, profile) : createProfile(profile));
  const params = { id: merchant.id };
  if (photo.file) merchant = await api(routes.setMerchantPhoto, { params, photo: photo.file });
  else if (!photo.url && merchant.photoUrl)
    merchant = await api(routes.removeMerchantPhoto, { params });
  show(merchant.id, () => merchant);
  return merchant.id;
}

type DishAddress = Pick<MenuItem, 'id' | 'merchantId'>;

const paramsOf = ({ id, merchantId }: DishAddress) => ({ id: merchantId, itemId: id });

/** The form chooses a new dish's id, so that saving twice makes one dish. */
export async function saveDish(address: DishAddress, { photo, ...draft }: DishDraft) {
  const params = paramsOf(address);
  const body = { ...draft, id: address.id };
  const dish = showDish(await api(routes.addMenuItem, { params, body }));
  if (photo.file) showDish(await api(routes.setMenuItemPhoto, { params, photo: photo.file }));
  else if (!photo.url && dish.photoUrl) showDish(await api(routes.removeMenuItemPhoto, { params }));
}

export const setDishAvailable = (dish: DishAddress, available: boolean) =>
  api(routes.updateMenuItem, { params: paramsOf(dish), body: { available } }).then(showDish);

export async function deleteDish(dish: DishAddress) {
  await api(routes.deleteMenuItem, { params: paramsOf(dish) }).catch((error: unknown) => {
    if (!isRefusal(error, 'not_found')) throw error;
  });
  show(dish.merchantId, ({ menu }) => ({ menu: menu.filter(({ id }) => id !== dish.id) }));
}

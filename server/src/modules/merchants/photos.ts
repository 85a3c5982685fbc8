import type { MenuItem, Merchant } from '@vendor-wallet/contract';
import { transact, type Context, type Tx } from '../../platform/context.ts';
import type { Member } from '../../platform/http/actor.ts';
import { changeMenuItem, type ItemAddress } from './menu.ts';
import { copiesOf, type Upload } from './photo-copies.ts';
import { lockOwnMerchant } from './lookup.ts';
import { dropUnusedPhotos, storePhoto } from './photo-store.ts';
import { presentToOwner } from './present.ts';
import { updateMerchant } from './profile.ts';

/** The slow work on the picture comes first, so that no lock waits for it. */
async function replacePhoto<T>(
  ctx: Context,
  owner: Member,
  merchantId: string,
  upload: Upload | null,
  attach: (tx: Tx, photoId: string | null) => Promise<T>,
): Promise<T> {
  const copies = upload && (await copiesOf(upload));
  return transact(ctx, async tx => {
    await lockOwnMerchant(tx, owner, merchantId);
    const changed = await attach(tx, copies && (await storePhoto(tx, merchantId, copies)));
    await dropUnusedPhotos(tx, merchantId);
    return changed;
  });
}

/** With no upload, this removes the photo. */
export const setMerchantPhoto = (
  ctx: Context,
  owner: Member,
  id: string,
  upload: Upload | null,
): Promise<Merchant> =>
  replacePhoto(ctx, owner, id, upload, async (tx, photoId) =>
    presentToOwner(await updateMerchant(tx, owner, id, { photoId }), tx),
  );

/** With no upload, this removes the photo. */
export const setMenuItemPhoto = (
  ctx: Context,
  owner: Member,
  item: ItemAddress,
  upload: Upload | null,
): Promise<MenuItem> =>
  replacePhoto(ctx, owner, item.id, upload, (tx, photoId) =>
    changeMenuItem(tx, owner, item, { photoId }),
  );

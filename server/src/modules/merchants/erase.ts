import type { Tx } from '../../platform/context.ts';
import { erasePhotos } from './photo-store.ts';
import { erasePitches } from './pitches.ts';

const BLANK_PROFILE = {
  description: '',
  cuisineTags: [],
  hours: {},
  photoId: null,
  addressText: '',
  lat: 0,
  lng: 0,
};

/**
 * For a locked merchant whose account is being deleted. Its name and time zone stay, since bank files
 * and the dates of its fees need them. Orders hold their own copies of dishes.
 */
export async function eraseProfile(tx: Tx, merchantId: string): Promise<void> {
  await tx.db.updateTable('merchants').set(BLANK_PROFILE).where('id', '=', merchantId).execute();
  await tx.db.deleteFrom('menuItems').where('merchantId', '=', merchantId).execute();
  await tx.db.deleteFrom('listings').where('merchantId', '=', merchantId).execute();
  await erasePhotos(tx, merchantId);
  await erasePitches(tx, merchantId);
}

import { EXPIRIES_TO_CLOSE, type MenuItem, type Merchant } from '@vendor-wallet/contract';
import type { Context } from '../../platform/context.ts';
import type { MenuItemRow, MerchantRow } from './tables.ts';
import { whyNotTrading } from './trading.ts';

const photoUrlOf = (photoId: string | null) => photoId && `/photos/${photoId}`;

export const presentToPublic = (row: MerchantRow, ctx: Context): Merchant => ({
  id: row.id,
  name: row.name,
  description: row.description,
  cuisineTags: row.cuisineTags,
  photoUrl: photoUrlOf(row.photoId),
  lat: row.lat,
  lng: row.lng,
  addressText: row.addressText,
  hours: row.hours,
  timeZone: row.timeZone,
  isOpen: row.isOpen,
  openUntil: row.openUntil?.toISOString() ?? null,
  pausedUntil: row.pausedUntil?.toISOString() ?? null,
  prepMinutes: row.prepMinutes,
  acceptingOrders: whyNotTrading(row, ctx) === null,
  createdAt: row.createdAt.toISOString(),
});

export const presentToOwner = (row: MerchantRow, ctx: Context): Merchant => ({
  ...presentToPublic(row, ctx),
  userId: row.userId,
  feeStatus: row.feeStatus,
  autoDebit: row.autoDebit,
  payoutAccountId: row.payoutAccountId,
  closedReason: !row.isOpen && row.missedOrders >= EXPIRIES_TO_CLOSE ? 'missed_orders' : null,
});

export const presentItem = ({ seq, photoId, deletedAt, ...item }: MenuItemRow): MenuItem => ({
  ...item,
  photoUrl: photoUrlOf(photoId),
  deletedAt: deletedAt?.toISOString() ?? null,
});

import { EXPIRIES_TO_CLOSE, type MenuItem, type Merchant } from '@vendor-wallet/contract';
import type { Context } from '../../platform/context.ts';
import { switchAt } from './open-switch.ts';
import type { MenuItemRow, MerchantRow } from './tables.ts';
import { whyNotTrading } from './trading.ts';

export const photoUrlOf = (photoId: string | null) => photoId && `/photos/${photoId}`;

export function presentToPublic(row: MerchantRow, ctx: Context): Merchant {
  const { isOpen, openUntil, pausedUntil } = switchAt(row, ctx.clock.now());
  const whyNot = whyNotTrading(row, ctx);
  return {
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
    isOpen,
    openUntil: openUntil?.toISOString() ?? null,
    pausedUntil: pausedUntil && whyNot === 'closed' ? pausedUntil.toISOString() : null,
    prepMinutes: row.prepMinutes,
    acceptingOrders: whyNot === null,
    createdAt: row.createdAt.toISOString(),
  };
}

export function presentToOwner(row: MerchantRow, ctx: Context): Merchant {
  const { isOpen, closedAt } = switchAt(row, ctx.clock.now());
  const missedTooMany = !isOpen && row.missedOrders >= EXPIRIES_TO_CLOSE;
  return {
    ...presentToPublic(row, ctx),
    userId: row.userId,
    feeStatus: row.feeStatus,
    autoDebit: row.autoDebit,
    payoutAccountId: row.payoutAccountId,
    closedReason: closedAt ? 'closing_time' : missedTooMany ? 'missed_orders' : null,
    closedAt: closedAt?.toISOString() ?? null,
    version: row.version,
  };
}

export const presentItem = ({ seq, photoId, deletedAt, ...item }: MenuItemRow): MenuItem => ({
  ...item,
  photoUrl: photoUrlOf(photoId),
  deletedAt: deletedAt?.toISOString() ?? null,
});

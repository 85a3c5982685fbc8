import { z } from 'zod';
import { FeeStatus } from './fees.ts';
import { ById, Id, IdInput, Latitude, line, Longitude, Minor, prose, Timestamp } from './fields.ts';
import { Hours } from './hours.ts';
import { ExpectedAccount } from './mandates.ts';
import { unitsToMinor, type AmountRange, type Currency } from './money.ts';
import { defineRoutes } from './route.ts';

export const DESCRIPTION_MAX_LENGTH = 500;
export const ADDRESS_MAX_LENGTH = 200;
export const MAX_CUISINE_TAGS = 10;
export const MAX_MENU_ITEMS = 300;
export const MAX_PHOTO_BYTES = 15 * 1024 * 1024;
export const MAX_PREP_MINUTES = 240;
/** How far ahead a closing time may lie, and the end of a pause. */
export const MAX_OPEN_DAYS = 7;
export const MAX_PAUSE_HOURS = 4;
export const OUT_OF_TOUCH_MINUTES = 5;

export const priceRange = (currency: Currency): AmountRange => ({
  minMinor: 1,
  maxMinor: unitsToMinor(10_000, currency),
});

export const MenuItem = z.object({
  id: Id,
  merchantId: Id,
  name: z.string(),
  description: z.string(),
  priceMinor: Minor,
  /** A path on the server. Adding `?size=thumb` gives the small copy for lists. */
  photoUrl: z.string().nullable(),
  available: z.boolean(),
  deletedAt: Timestamp.nullable(),
});
export type MenuItem = z.output<typeof MenuItem>;

export const PublicMerchant = z.object({
  id: Id,
  name: z.string(),
  description: z.string(),
  cuisineTags: z.array(z.string()),
  photoUrl: z.string().nullable(),
  lat: z.number(),
  lng: z.number(),
  addressText: z.string(),
  hours: Hours,
  timeZone: z.string(),
  isOpen: z.boolean(),
  /** When the Open switch turns itself off. */
  openUntil: Timestamp.nullable(),
  /** Until then an open merchant takes no new orders. Null while its fees stop them anyway. */
  pausedUntil: Timestamp.nullable(),
  /** How long an order usually takes, and so its estimate unless another is given. */
  prepMinutes: z.int().nullable(),
  /** Open, not paused, and in good enough standing with fees to trade. */
  acceptingOrders: z.boolean(),
  createdAt: Timestamp,
});

const OwnerFields = z.object({
  userId: Id,
  feeStatus: FeeStatus,
  autoDebit: z.boolean(),
  payoutAccountId: z.string().nullable(),
  /** Set when the server turned `isOpen` off, until the merchant opens again. */
  closedReason: z.enum(['missed_orders', 'closing_time']).nullable(),
  /** With `closing_time`: the time that passed. */
  closedAt: Timestamp.nullable(),
  /** Grows with each change of the profile or the Open switch. */
  version: z.int(),
});

/** The owner's fields are there only in answers to the owner. */
export const Merchant = PublicMerchant.extend(OwnerFields.partial().shape);
export type Merchant = z.output<typeof Merchant>;

/** It changes whenever anything on a merchant's page does, so a poll need not fetch the menu. */
const PageDigest = z.object({ digest: z.string() });

export const MerchantWithMenu = Merchant.extend({
  /** It takes orders, but none of its phones has been heard from for `OUT_OF_TOUCH_MINUTES`. */
  outOfTouch: z.boolean().optional(),
  menu: z.array(MenuItem),
  ...PageDigest.partial().shape,
});
export type MerchantWithMenu = z.output<typeof MerchantWithMenu>;

export const MerchantProfile = z.object({
  name: line(2, 60),
  description: prose(DESCRIPTION_MAX_LENGTH),
  cuisineTags: z.array(line(1, 30)).max(MAX_CUISINE_TAGS, `Use at most ${MAX_CUISINE_TAGS} tags.`),
  lat: Latitude,
  lng: Longitude,
  addressText: line(1, ADDRESS_MAX_LENGTH),
  hours: Hours,
});
export type MerchantProfile = z.output<typeof MerchantProfile>;

const TIME_RULE = 'Give a time with its zone, such as 2030-01-31T14:00:00Z.';

/** Also with no seconds, and with a zone such as `-0600`, as many clients write them. */
const TimeInput = z
  .string(TIME_RULE)
  .overwrite(text =>
    text.replace(/(T\d\d:\d\d)(?!:)/, '$1:00').replace(/([+-]\d\d)(\d\d)$/, '$1:$2'),
  )
  .check(z.iso.datetime({ offset: true, error: TIME_RULE }));

const PREP_RANGE = `Give whole minutes, from 1 to ${MAX_PREP_MINUTES}.`;
export const ReadyInMinutes = z
  .int(PREP_RANGE)
  .min(1, PREP_RANGE)
  .max(MAX_PREP_MINUTES, PREP_RANGE);

/** Only `isOpen` opens a closed merchant, so a time needs one that is open or is being opened. */
export const TradingChanges = z
  .object({
    isOpen: z.boolean(),
    openUntil: TimeInput.nullable(),
    pausedUntil: TimeInput.nullable(),
    prepMinutes: ReadyInMinutes.nullable(),
  })
  .partial();
export type TradingChanges = z.output<typeof TradingChanges>;

/** When a paused merchant takes orders again, or null if it closes first. */
export const resumesAt = <Time extends string | Date>(times: {
  openUntil: Time | null;
  pausedUntil: Time | null;
}): Time | null =>
  times.openUntil && times.pausedUntil && times.openUntil <= times.pausedUntil
    ? null
    : times.pausedUntil;

export const MenuItemDraft = z.object({
  name: line(1, 60),
  description: prose(DESCRIPTION_MAX_LENGTH),
  priceMinor: Minor,
  available: z.boolean(),
});
export type MenuItemDraft = z.output<typeof MenuItemDraft>;

const ownProfile = { access: 'merchant', params: ById, response: Merchant } as const;
const item = { access: 'merchant', params: ById.extend({ itemId: IdInput }) } as const;

export const merchantRoutes = defineRoutes({
  createMerchant: {
    method: 'POST',
    path: '/merchants',
    summary: "Sets up the caller's one business, closed",
    access: 'merchant',
    creates: true,
    body: MerchantProfile.partial({ description: true, cuisineTags: true, hours: true }),
    response: Merchant,
  },
  getMerchant: {
    method: 'GET',
    path: '/merchants/:id',
    summary: 'A merchant with its menu',
    access: 'member',
    params: ById,
    response: MerchantWithMenu,
  },
  getMerchantDigest: {
    method: 'GET',
    path: '/merchants/:id/digest',
    summary: "The `digest` of a merchant's page, to learn cheaply whether it has changed",
    access: 'member',
    params: ById,
    response: PageDigest,
  },
  updateMerchant: {
    ...ownProfile,
    method: 'PATCH',
    path: '/merchants/:id',
    summary: 'Changes the profile, opens, pauses or closes, or switches automatic debit',
    body: MerchantProfile.extend({
      ...TradingChanges.shape,
      autoDebit: z.boolean(),
      ...ExpectedAccount.shape,
    }).partial(),
  },
  setMerchantPhoto: {
    ...ownProfile,
    method: 'PUT',
    path: '/merchants/:id/photo',
    summary: "Replaces the stall's photo",
    upload: true,
  },
  removeMerchantPhoto: {
    ...ownProfile,
    method: 'DELETE',
    path: '/merchants/:id/photo',
    summary: "Removes the stall's photo",
  },
  addMenuItem: {
    ...ownProfile,
    method: 'POST',
    path: '/merchants/:id/items',
    summary: 'Adds a menu item; sent again with the same `id`, it changes that item instead',
    creates: true,
    body: MenuItemDraft.extend({ id: IdInput }).partial({
      id: true,
      description: true,
      available: true,
    }),
    response: MenuItem,
  },
  updateMenuItem: {
    ...item,
    method: 'PATCH',
    path: '/merchants/:id/items/:itemId',
    summary: 'Changes a menu item',
    body: MenuItemDraft.partial(),
    response: MenuItem,
  },
  deleteMenuItem: {
    ...item,
    method: 'DELETE',
    path: '/merchants/:id/items/:itemId',
    summary: 'Takes an item off the menu; past orders keep their copy',
  },
  setMenuItemPhoto: {
    ...item,
    method: 'PUT',
    path: '/merchants/:id/items/:itemId/photo',
    summary: "Replaces an item's photo",
    upload: true,
    response: MenuItem,
  },
  removeMenuItemPhoto: {
    ...item,
    method: 'DELETE',
    path: '/merchants/:id/items/:itemId/photo',
    summary: "Removes an item's photo",
    response: MenuItem,
  },
});

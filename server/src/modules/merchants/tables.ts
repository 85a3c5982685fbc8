import type { FeeStatus, Hours } from '@vendor-wallet/contract';
import type { Generated, Selectable } from 'kysely';
import type { Tables } from '../../platform/database/index.ts';

declare module '../../platform/database/index.ts' {
  interface Tables {
    merchants: {
      id: Generated<string>;
      userId: string;
      walletId: string;
      name: string;
      description: Generated<string>;
      cuisineTags: Generated<string[]>;
      photoId: string | null;
      lat: number;
      lng: number;
      addressText: string;
      hours: Generated<Hours>;
      timeZone: string;
      isOpen: Generated<boolean>;
      /** When `isOpen` was last turned on, if that is known. */
      openedAt: Date | null;
      openUntil: Date | null;
      pausedUntil: Date | null;
      /** The `openUntil` that closed it, until it opens again. */
      closedAt: Date | null;
      prepMinutes: number | null;
      version: Generated<number>;
      missedOrders: Generated<number>;
      feeStatus: Generated<FeeStatus>;
      autoDebit: Generated<boolean>;
      payoutAccountId: string | null;
      createdAt: Date;
      deletedAt: Date | null;
    };
    menuItems: {
      id: Generated<string>;
      seq: Generated<number>;
      merchantId: string;
      name: string;
      description: Generated<string>;
      priceMinor: number;
      photoId: string | null;
      available: Generated<boolean>;
      deletedAt: Date | null;
    };
    pitches: {
      merchantId: string;
      seq: Generated<number>;
      addressText: string;
      lat: number;
      lng: number;
      leftAt: Date;
    };
    listings: { merchantId: string; position: string; searchText: string; dishes: string[] };
    photos: { id: Generated<string>; merchantId: string; large: Buffer; thumb: Buffer };
  }
}

export type MerchantRow = Selectable<Tables['merchants']>;
export type MenuItemRow = Selectable<Tables['menuItems']>;

import { randomUUID } from 'node:crypto';
import {
  formatMoney,
  MenuItemDraft,
  MerchantProfile,
  priceCart,
  type MenuItem,
  type OrderRequest,
} from '@vendor-wallet/contract';
import { sql } from 'kysely';
import type { z } from 'zod';
import { batched } from '../../platform/batched.ts';
import type { Context } from '../../platform/context.ts';
import { preparedFor, tableOf } from '../../platform/database/index.ts';
import { found, Refusal } from '../../platform/refusal.ts';
import { refuseUnlessTrading, type MerchantRow, type TradingFacts } from '../merchants/index.ts';

/** The merchant beside one wanted item, or beside no item if that was never on this menu. */
type Offer = TradingFacts &
  Pick<MerchantRow, 'addressText' | 'lat' | 'lng' | 'timeZone'> & {
    requestIndex: number;
    merchantName: string;
  } & (Pick<MenuItem, 'id' | 'name' | 'priceMinor' | 'available'> | { id: null });

const readOffers = batched<OrderRequest, Offer[]>(async (ctx, requests) => {
  const wanted = requests.flatMap(({ merchantId, lines }, index) =>
    lines.map(line => ({ request_index: index, merchant_id: merchantId, id: line.menuItemId })),
  );
  const { rows } = await sql<Offer>`
    select request_index, merchants.name as merchant_name,
      is_open, open_until, paused_until, fee_status, time_zone, address_text, lat, lng,
      item.id, item.name, price_minor, available and item.deleted_at is null as available
    from ${tableOf(wanted, 'request_index integer, merchant_id uuid, id uuid')} wanted
    join merchants on merchants.id = wanted.merchant_id and merchants.deleted_at is null
    left join menu_items item on item.id = wanted.id and item.merchant_id = wanted.merchant_id
    ${preparedFor(wanted)}`.execute(ctx.db);
  return requests.map((_, index) => rows.filter(offer => offer.requestIndex === index));
});

/** What was expected has been tidied by `field`, perhaps more than text from an earlier release. */
const isAsExpected = (stored: string, expected: string | undefined, field: z.ZodString) =>
  expected === undefined || expected === stored || expected === field.safeParse(stored).data;

/** Prices a request from today's menu, or refuses it for the first reason that applies. */
export async function quote(ctx: Context, request: OrderRequest) {
  const offers = await readOffers(ctx, request);
  const merchant = found(offers[0], 'vendor');
  refuseUnlessTrading(merchant, ctx);

  const { merchantName, addressText: pickupAddress, lat: pickupLat, lng: pickupLng } = merchant;
  if (
    !isAsExpected(pickupAddress, request.expectedPickupAddress, MerchantProfile.shape.addressText)
  ) {
    throw new Refusal('place_changed', `This vendor has moved to ${pickupAddress}.`, {
      pickupAddress,
    });
  }

  const menu = offers.filter(offer => offer.id !== null);
  const { lines: priced, totalMinor } = priceCart(request.lines, menu);
  const lines = [];
  const gone = [];
  const renamed = [];
  for (const { line, item, available, unitPriceMinor } of priced) {
    const { expectedName, ...wanted } = line;
    if (!available) {
      gone.push({ menuItemId: line.menuItemId, name: item?.name ?? null });
    } else if (!isAsExpected(item.name, expectedName, MenuItemDraft.shape.name)) {
      renamed.push({ menuItemId: line.menuItemId, name: item.name });
    } else {
      lines.push({ id: randomUUID(), ...wanted, nameSnapshot: item.name, unitPriceMinor });
    }
  }
  if (gone.length > 0) {
    const names = gone.map(({ name }) => name ?? 'an unknown item').join(', ');
    throw new Refusal('item_unavailable', `No longer available: ${names}.`, { items: gone });
  }
  if (renamed.length > 0) {
    const names = renamed.map(({ name }) => name).join(', ');
    throw new Refusal('item_renamed', `Renamed on the menu, and now called: ${names}.`, {
      items: renamed,
    });
  }

  if ((request.expectedTotalMinor ?? totalMinor) !== totalMinor) {
    const total = formatMoney(totalMinor, ctx.settings.currency);
    throw new Refusal('price_changed', `Prices have changed. The total is now ${total}.`, {
      totalMinor,
    });
  }
  return { merchantName, pickupAddress, pickupLat, pickupLng, lines, totalMinor };
}

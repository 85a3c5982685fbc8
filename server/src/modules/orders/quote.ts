import { randomUUID } from 'node:crypto';
import { formatMoney, priceCart, type MenuItem, type OrderRequest } from '@vendor-wallet/contract';
import { sql } from 'kysely';
import { batched } from '../../platform/batched.ts';
import type { Context } from '../../platform/context.ts';
import { preparedFor, tableOf } from '../../platform/database/index.ts';
import { found, Refusal } from '../../platform/refusal.ts';
import { whyNotTrading, type MerchantRow, type TradingFacts } from '../merchants/index.ts';

/** The merchant beside one wanted item, or beside no item if that was never on this menu. */
type Offer = TradingFacts &
  Pick<MerchantRow, 'addressText' | 'lat' | 'lng'> & {
    requestIndex: number;
    merchantName: string;
  } & (Pick<MenuItem, 'id' | 'name' | 'priceMinor' | 'available'> | { id: null });

const readOffers = batched<OrderRequest, Offer[]>(async (ctx, requests) => {
  const wanted = requests.flatMap(({ merchantId, lines }, index) =>
    lines.map(line => ({ request_index: index, merchant_id: merchantId, id: line.menuItemId })),
  );
  const { rows } = await sql<Offer>`
    select request_index, merchants.name as merchant_name,
      is_open, open_until, paused_until, fee_status, address_text, lat, lng,
      item.id, item.name, price_minor, available and item.deleted_at is null as available
    from ${tableOf(wanted, 'request_index integer, merchant_id uuid, id uuid')} wanted
    join merchants on merchants.id = wanted.merchant_id and merchants.deleted_at is null
    left join menu_items item on item.id = wanted.id and item.merchant_id = wanted.merchant_id
    ${preparedFor(wanted)}`.execute(ctx.db);
  return requests.map((_, index) => rows.filter(offer => offer.requestIndex === index));
});

/** Prices a request from today's menu, or refuses it for the first reason that applies. */
export async function quote(ctx: Context, request: OrderRequest) {
  const offers = await readOffers(ctx, request);
  const merchant = found(offers[0], 'vendor');
  const notTrading = whyNotTrading(merchant, ctx);
  if (notTrading) {
    throw new Refusal(notTrading);
  }

  const { merchantName, addressText: pickupAddress, lat: pickupLat, lng: pickupLng } = merchant;
  if ((request.expectedPickupAddress ?? pickupAddress) !== pickupAddress) {
    throw new Refusal('place_changed', `This vendor has moved to ${pickupAddress}.`, {
      pickupAddress,
    });
  }

  const menu = offers.filter(offer => offer.id !== null);
  const { lines: priced, totalMinor } = priceCart(request.lines, menu);
  const lines = [];
  const gone = [];
  for (const { line, item, available, unitPriceMinor } of priced) {
    if (available) {
      lines.push({ id: randomUUID(), ...line, nameSnapshot: item.name, unitPriceMinor });
    } else {
      gone.push({ menuItemId: line.menuItemId, name: item?.name ?? null });
    }
  }
  if (gone.length > 0) {
    const names = gone.map(({ name }) => name ?? 'an unknown item').join(', ');
    throw new Refusal('item_unavailable', `No longer available: ${names}.`, { items: gone });
  }

  if ((request.expectedTotalMinor ?? totalMinor) !== totalMinor) {
    const total = formatMoney(totalMinor, ctx.settings.currency);
    throw new Refusal('price_changed', `Prices have changed. The total is now ${total}.`, {
      totalMinor,
    });
  }
  return { merchantName, pickupAddress, pickupLat, pickupLng, lines, totalMinor };
}

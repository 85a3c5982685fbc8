import { formatMoney, totalOf, type OrderRequest } from '@vendor-wallet/contract';
import { sql } from 'kysely';
import type { Context } from '../../platform/context.ts';
import { PREPARED } from '../../platform/database/index.ts';
import { found, Refusal } from '../../platform/refusal.ts';
import { whyNotTrading, type MerchantRow } from '../merchants/index.ts';

/** The merchant beside each wanted item that was ever on its menu, or once with no item. */
type Offer = Pick<MerchantRow, 'isOpen' | 'feeStatus'> & {
  merchantName: string;
  itemId: string | null;
  name: string;
  priceMinor: number;
  onSale: boolean;
};

async function readOffers(ctx: Context, { merchantId, lines }: OrderRequest): Promise<Offer[]> {
  const { rows } = await sql<Offer>`
    select merchants.name as merchant_name, is_open, fee_status, item.id as item_id, item.name,
      price_minor, available and item.deleted_at is null as on_sale
    from merchants
    left join menu_items item
      on item.id = any(${lines.map(line => line.menuItemId)}) and merchant_id = merchants.id
    where merchants.id = ${merchantId} and merchants.deleted_at is null ${PREPARED}`.execute(
    ctx.db,
  );
  return rows;
}

/** Prices a request from today's menu, or refuses it for the first reason that applies. */
export async function quote(ctx: Context, request: OrderRequest) {
  const offers = await readOffers(ctx, request);
  const merchant = found(offers[0], 'vendor');
  const notTrading = whyNotTrading(merchant, ctx.settings);
  if (notTrading) {
    throw new Refusal(notTrading);
  }

  const lines = [];
  const gone = [];
  for (const { menuItemId, quantity } of request.lines) {
    const offer = offers.find(({ itemId }) => itemId === menuItemId);
    if (offer?.onSale) {
      lines.push({
        menuItemId,
        nameSnapshot: offer.name,
        unitPriceMinor: offer.priceMinor,
        quantity,
      });
    } else {
      gone.push({ menuItemId, name: offer?.name ?? null });
    }
  }
  if (gone.length > 0) {
    const names = gone.map(({ name }) => name ?? 'an unknown item').join(', ');
    throw new Refusal('item_unavailable', `No longer available: ${names}.`, { items: gone });
  }

  const totalMinor = totalOf(lines);
  if ((request.expectedTotalMinor ?? totalMinor) !== totalMinor) {
    const total = formatMoney(totalMinor, ctx.settings.currency);
    throw new Refusal('price_changed', `Prices have changed. The total is now ${total}.`, {
      totalMinor,
    });
  }
  return { merchantName: merchant.merchantName, lines, totalMinor };
}

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import {
  lineKeyOf,
  MAX_ORDER_LINES,
  MAX_QUANTITY,
  priceCart,
  type MenuItem,
  type Order,
  type WantedLine,
} from '@vendor-wallet/contract';

export interface CartLine extends WantedLine {
  name: string;
  /** The price that the person last agreed to. The menu's may have changed since. */
  unitPriceMinor: number;
}

export interface CartMerchant {
  id: string;
  name: string;
}

interface Cart {
  merchant: CartMerchant | null;
  lines: CartLine[];
  note: string;
}

const empty: Cart = { merchant: null, lines: [], note: '' };

/** What a line asks for, without its name and price. */
export const wantedOf = ({ menuItemId, quantity }: WantedLine): WantedLine => ({
  menuItemId,
  quantity,
});

export const oneOf = (item: MenuItem): WantedLine => ({ menuItemId: item.id, quantity: 1 });

export const findLine = (lines: CartLine[], wanted: WantedLine) =>
  lines.find(line => lineKeyOf(line) === lineKeyOf(wanted));

export const cartSlice = createSlice({
  name: 'cart',
  initialState: empty,
  reducers: {
    /** A cart holds one merchant's items, so another's item starts it afresh. */
    itemAdded(cart, { payload }: PayloadAction<{ merchant: CartMerchant; item: MenuItem }>): Cart {
      const { merchant, item } = payload;
      const { lines, note } = cart.merchant?.id === merchant.id ? cart : empty;
      const [added] = priceCart([oneOf(item)], [item]).lines;
      const hasRoom = lines.length < MAX_ORDER_LINES;
      if (!hasRoom || !added?.available || findLine(lines, added.line)) return cart;
      const line = { ...added.line, name: item.name, unitPriceMinor: added.unitPriceMinor };
      return { merchant, lines: [...lines, line], note };
    },
    /** Zero removes the line. */
    quantitySet(cart, { payload }: PayloadAction<WantedLine>) {
      const line = findLine(cart.lines, payload);
      if (line) line.quantity = Math.min(payload.quantity, MAX_QUANTITY);
      cart.lines = cart.lines.filter(({ quantity }) => quantity > 0);
    },
    pricesAgreed(cart, { payload: menu }: PayloadAction<MenuItem[]>) {
      for (const { line, available, unitPriceMinor } of priceCart(cart.lines, menu).lines) {
        if (available) line.unitPriceMinor = unitPriceMinor;
      }
    },
    noteTyped(cart, { payload: note }: PayloadAction<string>) {
      cart.note = note;
    },
    /** The old prices go in, so that the cart can point out those that have changed since. */
    orderRepeated: (_, { payload: order }: PayloadAction<Order>): Cart => ({
      merchant: { id: order.merchantId, name: order.merchantName },
      lines: order.lines.map(line => ({
        ...wantedOf(line),
        name: line.nameSnapshot,
        unitPriceMinor: line.unitPriceMinor,
      })),
      note: order.note ?? '',
    }),
    /** A payment may be confirmed late, when the cart already holds another merchant's items. */
    cartPaid: (cart, { payload }: PayloadAction<{ merchantId: string }>) =>
      cart.merchant?.id === payload.merchantId ? empty : cart,
  },
});

export const { itemAdded, quantitySet, pricesAgreed, noteTyped, orderRepeated, cartPaid } =
  cartSlice.actions;

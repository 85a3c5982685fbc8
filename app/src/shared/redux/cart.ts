import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { MAX_ORDER_LINES, MAX_QUANTITY, type MenuItem, type Order } from '@vendor-wallet/contract';

export interface CartLine {
  menuItemId: string;
  name: string;
  /** The price that the person last agreed to, which the menu may since have left behind. */
  unitPriceMinor: number;
  quantity: number;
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

const oneOf = (item: MenuItem): CartLine => ({
  menuItemId: item.id,
  name: item.name,
  unitPriceMinor: item.priceMinor,
  quantity: 1,
});

export const cartSlice = createSlice({
  name: 'cart',
  initialState: empty,
  reducers: {
    /** A cart holds one merchant's items, so another's item starts it afresh. */
    itemAdded(cart, { payload }: PayloadAction<{ merchant: CartMerchant; item: MenuItem }>): Cart {
      const { merchant, item } = payload;
      const { lines, note } = cart.merchant?.id === merchant.id ? cart : empty;
      const hasRoom = lines.length < MAX_ORDER_LINES;
      if (!hasRoom || lines.some(line => line.menuItemId === item.id)) return cart;
      return { merchant, lines: [...lines, oneOf(item)], note };
    },
    /** Zero removes the line. */
    quantitySet(cart, { payload }: PayloadAction<Pick<CartLine, 'menuItemId' | 'quantity'>>) {
      const line = cart.lines.find(({ menuItemId }) => menuItemId === payload.menuItemId);
      if (line) line.quantity = Math.min(payload.quantity, MAX_QUANTITY);
      cart.lines = cart.lines.filter(({ quantity }) => quantity > 0);
    },
    pricesAgreed(cart, { payload: menu }: PayloadAction<MenuItem[]>) {
      for (const line of cart.lines) {
        const item = menu.find(({ id }) => id === line.menuItemId);
        if (item?.available) line.unitPriceMinor = item.priceMinor;
      }
    },
    noteTyped(cart, { payload: note }: PayloadAction<string>) {
      cart.note = note;
    },
    /** The old prices go in, so that the cart can point out those that have changed since. */
    orderRepeated: (_, { payload: order }: PayloadAction<Order>): Cart => ({
      merchant: { id: order.merchantId, name: order.merchantName },
      lines: order.lines.map(({ menuItemId, nameSnapshot: name, unitPriceMinor, quantity }) => ({
        menuItemId,
        name,
        unitPriceMinor,
        quantity,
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

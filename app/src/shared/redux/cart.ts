import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { MAX_ORDER_LINES, MAX_QUANTITY, type MenuItem } from '@vendor-wallet/contract';

export interface CartLine {
  menuItemId: string;
  name: string;
  photoUrl: string | null;
  /** The price that the person last agreed to, which the menu may since have left behind. */
  unitPriceMinor: number;
  quantity: number;
}

export interface CartMerchant {
  id: string;
  name: string;
}

export interface Cart {
  merchant: CartMerchant | null;
  lines: CartLine[];
  note: string;
}

const empty: Cart = { merchant: null, lines: [], note: '' };

export const lineOf = (item: MenuItem, quantity: number): CartLine => ({
  menuItemId: item.id,
  name: item.name,
  photoUrl: item.photoUrl,
  unitPriceMinor: item.priceMinor,
  quantity,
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
      return { merchant, lines: [...lines, lineOf(item, 1)], note };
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
    cartReplaced: (_, { payload: cart }: PayloadAction<Cart>) => cart,
    /** A payment may be confirmed late, when the cart already holds another merchant's items. */
    cartPaid: (cart, { payload }: PayloadAction<{ merchantId: string }>) =>
      cart.merchant?.id === payload.merchantId ? empty : cart,
  },
});

export const { itemAdded, quantitySet, pricesAgreed, noteTyped, cartReplaced, cartPaid } =
  cartSlice.actions;

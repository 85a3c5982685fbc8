import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import {
  lineKeyOf,
  MAX_ORDER_LINES,
  MAX_QUANTITY,
  OrderRequest,
  priceCart,
  type MenuItem,
  type Order,
  type Pitch,
  type WantedLine,
} from '@vendor-wallet/contract';

export interface CartLine extends WantedLine {
  /** The name and the price that the person last agreed to. The menu's may have changed since. */
  name: string;
  unitPriceMinor: number;
}

export interface CartMerchant {
  id: string;
  name: string;
}

type Pickup = Pick<Order, 'pickupAddress' | 'pickupLat' | 'pickupLng'>;

/** A cart that an earlier release stored has none of the optional fields. */
interface Cart {
  merchant: CartMerchant | null;
  lines: CartLine[];
  note: string;
  /** The place that the person last agreed to. The merchant may have moved since. */
  pickup?: Pickup;
  /** Nothing in it has been sent to be paid, so the outcome of a payment is not about this cart. */
  isFresh?: boolean;
  /** An order at this merchant that was confirmed only after the cart had changed. */
  earlierOrder?: Pick<Order, 'id' | 'number'>;
}

const empty: Cart = { merchant: null, lines: [], note: '', isFresh: true };

const pickupAt = ({ addressText, lat, lng }: Pitch): Pickup => ({
  pickupAddress: addressText,
  pickupLat: lat,
  pickupLng: lng,
});

const startAt = (merchant: CartMerchant & Pitch): Cart => ({
  ...empty,
  merchant: { id: merchant.id, name: merchant.name },
  pickup: pickupAt(merchant),
});

/** What a line asks for, without its name and price. */
export const wantedOf = ({ menuItemId, quantity }: WantedLine): WantedLine => ({
  menuItemId,
  quantity,
});

export const oneOf = (item: MenuItem): WantedLine => ({ menuItemId: item.id, quantity: 1 });

export const findLine = <Line extends WantedLine>(lines: Line[], wanted: WantedLine) =>
  lines.find(line => lineKeyOf(line) === lineKeyOf(wanted));

const wasSentAs = (cart: Cart, order: Order) =>
  !cart.isFresh && cart.merchant?.id === order.merchantId;

const hasNoteOf = (cart: Cart, order: Order) =>
  OrderRequest.shape.note.safeParse(cart.note).data === (order.note ?? '');

/** Whether the order was paid from this cart, and the cart has not changed since. */
export const isExactly = (cart: Cart, order: Order) =>
  wasSentAs(cart, order) &&
  hasNoteOf(cart, order) &&
  cart.lines.length === order.lines.length &&
  cart.lines.every(line => findLine(order.lines, line)?.quantity === line.quantity);

function without(cart: Cart, order: Order): Cart {
  const lines = cart.lines
    .map(line => ({
      ...line,
      quantity: line.quantity - (findLine(order.lines, line)?.quantity ?? 0),
    }))
    .filter(({ quantity }) => quantity > 0);
  if (lines.length === 0) return empty;
  return { ...cart, lines, note: hasNoteOf(cart, order) ? '' : cart.note, isFresh: true };
}

export const cartSlice = createSlice({
  name: 'cart',
  initialState: empty,
  reducers: {
    /** A cart holds one merchant's items, so another's item starts it afresh. */
    itemAdded(
      cart,
      { payload }: PayloadAction<{ merchant: CartMerchant & Pitch; item: MenuItem }>,
    ): Cart {
      const { merchant, item } = payload;
      const isBegun = cart.merchant?.id === merchant.id && cart.lines.length > 0;
      const before = isBegun ? cart : startAt(merchant);
      const [added] = priceCart([oneOf(item)], [item]).lines;
      const hasRoom = before.lines.length < MAX_ORDER_LINES;
      if (!hasRoom || !added?.available || findLine(before.lines, added.line)) return cart;
      const line = { ...added.line, name: item.name, unitPriceMinor: added.unitPriceMinor };
      return { ...before, lines: [...before.lines, line] };
    },
    /** Zero removes the line, and the last line takes the note with it. */
    quantitySet(cart, { payload }: PayloadAction<WantedLine>): Cart {
      const quantity = Math.min(payload.quantity, MAX_QUANTITY);
      const changed = findLine(cart.lines, payload);
      const lines = cart.lines
        .map(line => (line === changed ? { ...line, quantity } : line))
        .filter(line => line.quantity > 0);
      return lines.length > 0 ? { ...cart, lines } : empty;
    },
    namesAgreed(cart, { payload: menu }: PayloadAction<MenuItem[]>) {
      for (const { line, available, item } of priceCart(cart.lines, menu).lines) {
        if (available) line.name = item.name;
      }
    },
    pricesAgreed(cart, { payload: menu }: PayloadAction<MenuItem[]>) {
      for (const { line, available, unitPriceMinor } of priceCart(cart.lines, menu).lines) {
        if (available) line.unitPriceMinor = unitPriceMinor;
      }
    },
    placeAgreed(cart, { payload: pitch }: PayloadAction<Pitch>) {
      cart.pickup = pickupAt(pitch);
    },
    noteTyped(cart, { payload: note }: PayloadAction<string>) {
      cart.note = note;
    },
    /**
     * All that was ordered, also what was taken off. The old names, prices and place go in, so that
     * the cart can point out those that have changed since.
     */
    orderRepeated: (_, { payload: order }: PayloadAction<Order>): Cart => ({
      ...empty,
      merchant: { id: order.merchantId, name: order.merchantName },
      lines: order.lines.map(line => ({
        ...wantedOf(line),
        name: line.nameSnapshot,
        unitPriceMinor: line.unitPriceMinor,
      })),
      note: order.note ?? '',
      pickup: {
        pickupAddress: order.pickupAddress,
        pickupLat: order.pickupLat,
        pickupLng: order.pickupLng,
      },
    }),
    cartSent(cart) {
      cart.isFresh = false;
      delete cart.earlierOrder;
    },
    /** A payment may be confirmed late, when the cart has changed. Only what it paid for leaves. */
    cartPaid(cart, { payload: order }: PayloadAction<Order>): Cart {
      if (isExactly(cart, order)) return empty;
      if (cart.merchant?.id !== order.merchantId) return cart;
      const left = wasSentAs(cart, order) ? without(cart, order) : cart;
      return { ...left, earlierOrder: { id: order.id, number: order.number } };
    },
  },
});

export const {
  itemAdded,
  quantitySet,
  namesAgreed,
  pricesAgreed,
  placeAgreed,
  noteTyped,
  orderRepeated,
  cartSent,
  cartPaid,
} = cartSlice.actions;

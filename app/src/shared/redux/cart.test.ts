import type { UnknownAction } from '@reduxjs/toolkit';
import { dish, orderThrough } from '@/view/features/Order/test/samples';
import {
  cartPaid,
  cartSent,
  cartSlice,
  itemAdded,
  noteTyped,
  orderRepeated,
  pricesAgreed,
  quantitySet,
} from './cart';

const after = (...actions: UnknownAction[]) =>
  actions.reduce(cartSlice.reducer, cartSlice.getInitialState());
const stall = (id: string, addressText = 'Main St') => ({
  id,
  name: id,
  addressText,
  lat: 0,
  lng: 0,
});
const add = (name: string, id = 'truck') =>
  itemAdded({ merchant: stall(id), item: dish(name, 450) });
const setTacos = (quantity: number) => quantitySet({ menuItemId: 'Tacos', quantity });

test('a dish has one line, of at most 20', () => {
  expect(after(add('Tacos'), add('Tacos'), setTacos(21)).lines).toMatchObject([{ quantity: 20 }]);
});

test('a cart holds at most 50 lines', () => {
  expect(after(...Array.from({ length: 51 }, (_, n) => add(`Dish ${n}`))).lines).toHaveLength(50);
});

test('the note outlives neither the last line nor a change of merchant', () => {
  const noted = [add('Tacos'), noteTyped('No onions')];
  expect(after(...noted, add('Elote'), setTacos(0)).note).toBe('No onions');
  expect(after(...noted, setTacos(0), add('Elote')).note).toBe('');
  expect(after(...noted, add('Ramen', 'cart')).note).toBe('');
});

test('agreeing to prices leaves out a sold-out dish, whose price was not shown', () => {
  const menu = [dish('Tacos', 500), dish('Elote', 900, false)];
  const { lines } = after(add('Tacos'), add('Elote'), pricesAgreed(menu));
  expect(lines.map(line => line.unitPriceMinor)).toEqual([500, 450]);
});

test('adding a dish after a move does not agree to the new place', () => {
  const moved = itemAdded({ merchant: stall('truck', 'Pier 9'), item: dish('Elote', 300) });
  expect(after(add('Tacos'), moved).pickup?.pickupAddress).toBe('Main St');
  expect(after(add('Tacos'), setTacos(0), moved).pickup?.pickupAddress).toBe('Pier 9');
});

describe('when two tacos with no onions are confirmed', () => {
  const order = orderThrough([], { merchantId: 'truck', note: 'No onions' });
  const sent = [add('Tacos'), setTacos(2), noteTyped(' No onions\n'), cartSent()];
  const paidAfter = (...changes: UnknownAction[]) => after(...sent, ...changes, cartPaid(order));
  const earlierOrder = { id: order.id, number: 'B42' };

  test('a cart that has not changed is emptied', () => {
    expect(paidAfter()).toEqual(after());
  });

  test('only they and their note leave, and only once', () => {
    expect(paidAfter(setTacos(3), add('Elote'), cartPaid(order))).toMatchObject({
      lines: [
        { name: 'Tacos', quantity: 1 },
        { name: 'Elote', quantity: 1 },
      ],
      note: '',
      earlierOrder,
    });
  });

  test('a note that was not sent stays', () => {
    expect(paidAfter(add('Elote'), noteTyped('Nut allergy')).note).toBe('Nut allergy');
  });

  test('a cart that has shrunk is told of the order', () => {
    expect(paidAfter(setTacos(1))).toMatchObject({ lines: [], earlierOrder });
  });

  test('a cart that was started again stays whole', () => {
    const whole = { lines: [{ name: 'Tacos', quantity: 2 }], earlierOrder };
    expect(paidAfter(setTacos(0), add('Tacos'), setTacos(2))).toMatchObject(whole);
    expect(paidAfter(orderRepeated(order))).toMatchObject(whole);
  });

  test('another merchant’s cart is left alone', () => {
    expect(paidAfter(add('Ramen', 'cart'))).toEqual(after(add('Ramen', 'cart')));
  });
});

import type { UnknownAction } from '@reduxjs/toolkit';
import { dish } from '@/view/features/Order/test/samples';
import { cartPaid, cartSlice, itemAdded, noteTyped, pricesAgreed, quantitySet } from './cart';

const after = (...actions: UnknownAction[]) =>
  actions.reduce(cartSlice.reducer, cartSlice.getInitialState());
const add = (name: string, id = 'truck') =>
  itemAdded({ merchant: { id, name: id }, item: dish(name, 450) });
const setTacos = (quantity: number) => quantitySet({ menuItemId: 'Tacos', quantity });

test('a dish has one line, of at most 20', () => {
  expect(after(add('Tacos'), add('Tacos'), setTacos(21)).lines).toMatchObject([{ quantity: 20 }]);
});

test('a cart holds at most 50 lines', () => {
  expect(after(...Array.from({ length: 51 }, (_, n) => add(`Dish ${n}`))).lines).toHaveLength(50);
});

test('the note outlives the last line, but not a change of merchant', () => {
  const emptied = [add('Tacos'), noteTyped('No onions'), setTacos(0)];
  expect(after(...emptied, add('Elote'))).toMatchObject({
    note: 'No onions',
    lines: [{ name: 'Elote' }],
  });
  expect(after(...emptied, add('Ramen', 'cart')).note).toBe('');
});

test('agreeing to prices leaves out a sold-out dish, whose price was not shown', () => {
  const menu = [dish('Tacos', 500), dish('Elote', 900, false)];
  const { lines } = after(add('Tacos'), add('Elote'), pricesAgreed(menu));
  expect(lines.map(line => line.unitPriceMinor)).toEqual([500, 450]);
});

test('a payment confirmed late leaves another merchant’s cart alone', () => {
  expect(after(add('Tacos'), cartPaid({ merchantId: 'truck' })).lines).toHaveLength(0);
  expect(after(add('Ramen', 'cart'), cartPaid({ merchantId: 'truck' })).lines).toHaveLength(1);
});

import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { priceCart, WantedLines } from './cart.ts';

const [tacos, elote, deleted] = [randomUUID(), randomUUID(), randomUUID()];

test('lines that ask for the same thing become one, where the first of them stood', () => {
  const lines = WantedLines.parse([
    { menuItemId: tacos, quantity: 2 },
    { menuItemId: elote, quantity: 1 },
    { menuItemId: tacos.toUpperCase(), quantity: 3 },
  ]);
  expect(lines).toEqual([
    { menuItemId: tacos, quantity: 5 },
    { menuItemId: elote, quantity: 1 },
  ]);
});

test('a cart costs what its available lines do at the menu’s prices', () => {
  const menu = [
    { id: elote, priceMinor: 300, available: false },
    { id: tacos, priceMinor: 450, available: true },
  ];
  const wanted = [tacos, elote, deleted].map(menuItemId => ({ menuItemId, quantity: 3 }));
  const { lines, totalMinor } = priceCart(wanted, menu);
  expect(totalMinor).toBe(1350);
  expect(lines.map(({ available, unitPriceMinor }) => [available, unitPriceMinor])).toEqual([
    [true, 450],
    [false, 300],
    [false, undefined],
  ]);
});

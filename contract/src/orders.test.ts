import { expect, test } from 'vitest';
import { heldMinorOf } from './orders.ts';

test.each([
  ['placed', 0, 1350],
  ['ready', 450, 900],
  ['collected', 450, 0],
  ['rejected', 1350, 0],
])('an order of 1350 that is %s, with %i refunded, holds %i', (status, refundedMinor, held) => {
  expect(heldMinorOf({ status, totalMinor: 1350, refundedMinor })).toBe(held);
});

import { expect, test } from 'vitest';
import { feeStatusAfter } from './fees.ts';

test.each([
  ['active', ['active', 'arrears', 'arrears', 'suspended']],
  ['arrears', ['active', 'arrears', 'arrears', 'suspended']],
  ['suspended', ['active', 'suspended', 'suspended', 'suspended']],
])('from %s, zero to three unpaid fees give %j', (before, statuses) => {
  expect([0, 1, 2, 3].map(unpaidCount => feeStatusAfter(before, unpaidCount))).toEqual(statuses);
});

import { expect, test } from 'vitest';
import { balanceOf, sharedMarket } from '../../../test/support/market.ts';
const market = sharedMarket();
test('a top-up credits the wallet', async () => {
  expect(await balanceOf(await market.consumer({ balanceMinor: 2000 }))).toBe(2000);
  await market.advance(4000);
});

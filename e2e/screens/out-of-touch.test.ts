import { test } from 'vitest';
import { sharedMarket } from '../../server/test/support/market.ts';
import { tap } from '../support/browser.ts';
import { LUNCHTIME, openCart, pair } from '../support/ordering.ts';
import { photographAt } from '../support/photograph.ts';

const market = sharedMarket(LUNCHTIME);

test('a vendor whose phone has not been heard from', async () => {
  const people = await pair(market, { consumer: { balanceMinor: 1000 } });
  await market.advance(5 * 60);
  const page = await openCart(market, people);
  await photographAt(page, 'They may not see your order', 'cart-out-of-touch');
  await tap(page, 'Add one Tacos');
  await photographAt(page, 'Top up', 'cart-out-of-touch-short');
  await tap(page, 'Back');
  await photographAt(page, 'so they may not see an order', 'stall-out-of-touch');
});

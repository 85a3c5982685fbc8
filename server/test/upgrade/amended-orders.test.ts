import { readdirSync } from 'node:fs';
import { isUnfinished, routes } from '@vendor-wallet/contract';
import { expect, onTestFinished, test } from 'vitest';
import { runCommand } from '../support/fees.ts';
import { BREWERY } from '../support/pitches.ts';
import { openRelease, readRelease, RELEASES } from '../support/releases.ts';

const unfinishedIn = ({ people }) =>
  people.flatMap(({ email, orders = [] }) =>
    orders
      .filter(order => isUnfinished(order.status) && !order.pickupCode)
      .map(order => ({ email, order })),
  );

test.each(readdirSync(RELEASES).filter(name => unfinishedIn(readRelease(name)).length > 0))(
  'the unfinished orders of %s can be amended, and then refunded',
  async name => {
    const { market, ...release } = await openRelease(name);
    onTestFinished(market.close);

    for (const { email, order } of unfinishedIn(release)) {
      const merchant = await market.signIn(email);
      const change = (route, body) => merchant.call(route, { params: order, body });
      const [{ id: lineId, unitPriceMinor }] = order.lines;
      expect(await change(routes.removeItems, { lines: [{ lineId, quantity: 1 }] })).toMatchObject({
        refundedMinor: unitPriceMinor,
        pickupLat: expect.any(Number),
      });
      if (order.status === 'placed') await change(routes.acceptOrder);
      await merchant.call(routes.updateMerchant, {
        params: { id: order.merchantId },
        body: BREWERY,
      });
      expect((await change(routes.movePickup)).pickupLat).toBe(BREWERY.lat);
      await change(routes.requestOrderRefund);
      const { orders } = await runCommand(market, 'refund', { requested: true });
      expect(orders).toMatchObject([{ amountMinor: order.totalMinor - unitPriceMinor }]);
    }
    expect(await runCommand(market, 'audit')).toMatchObject({ clean: true });
  },
);

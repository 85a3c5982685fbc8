import { expect, onTestFinished, test } from 'vitest';
import { openRelease } from '../support/releases.ts';

/** What deletion in release 0.1.0 did to a stall, for the one that has rejected an order. */
const DELETED = `
  update merchants set is_open = false, deleted_at = now(), description = 'At my home'
  where id in (select merchant_id from orders where status = 'rejected' and accepted_at is null);
  update orders set reason = 'Ill today' where status = 'rejected' and accepted_at is null`;

test('a stall that was deleted earlier loses its profile and menu, and no other does', async () => {
  const { market } = await openRelease('0.1.0-every-ending.json.gz', DELETED);
  onTestFinished(market.close);
  const all = table => market.db.selectFrom(table).selectAll();
  const [deleted, trading] = await all('merchants').orderBy('deletedAt').execute();

  expect(deleted).toMatchObject({ description: '', addressText: '', lat: 0, lng: 0 });
  expect(trading).toMatchObject({ addressText: 'Austin', lat: 30.26715 });
  for (const table of ['menuItems', 'listings']) {
    const owners = market.db.selectFrom(table).select('merchantId').distinct();
    expect(await owners.execute()).toEqual([{ merchantId: trading.id }]);
  }
  expect(await all('orders').where('reason', '=', 'Ill today').execute()).toEqual([]);
});

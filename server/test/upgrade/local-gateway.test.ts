import { expect, onTestFinished, test } from 'vitest';
import { openLocalGateway } from '../../src/modules/topups/gateway/local/gateway.ts';
import { openRelease } from '../support/releases.ts';

test('the local intents of release 0.1.0 keep their meaning, and a paid one can be refunded', async () => {
  const { market } = await openRelease(
    '0.1.0.json.gz',
    `insert into local_intents (id, amount_minor, held, retry_at) values
      ('old-paid', 2000, false, null), ('old-paid-unsent', 2000, false, '2030-01-01'),
      ('old-declined', 1313, false, null), ('old-declined-unsent', 1313, false, '2030-01-01'),
      ('old-held', 2000, true, '2030-01-01')`,
  );
  onTestFinished(market.close);
  const { gateway, setSwitches } = openLocalGateway(
    market.ctx,
    () => `${market.url}/webhooks/payments`,
  );
  const events = market.db.selectFrom('paymentEvents').where('intentId', 'like', 'old-%');
  const reported = () => events.select(['intentId', 'status']).orderBy('intentId').execute();

  const statuses = await Promise.all(['old-paid', 'old-declined', 'old-held'].map(gateway.status));
  expect(statuses).toEqual(['succeeded', 'failed', 'pending']);
  await market.advance(0);
  expect(await reported()).toEqual([
    { intentId: 'old-declined-unsent', status: 'failed' },
    { intentId: 'old-paid-unsent', status: 'succeeded' },
  ]);
  await setSwitches({ hold: false });
  expect(await reported()).toContainEqual({ intentId: 'old-held', status: 'succeeded' });
  expect(await gateway.refund('old-paid', 2001, { refundId: 'a' })).toBe('refused');
  expect(await gateway.refund('old-paid', 2000, { refundId: 'b' })).toBe('sent');
});

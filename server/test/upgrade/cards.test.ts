import { routes } from '@vendor-wallet/contract';
import { afterAll, afterEach, beforeAll, describe, expect, test } from 'vitest';
import { winDispute } from '../../src/modules/disputes/index.ts';
import { audit } from '../../src/modules/operator/index.ts';
import { balanceOf } from '../support/market.ts';
import { openRelease } from '../support/releases.ts';
import { sendWebhook, standingOf, startTopUp, webhookBody } from '../support/topups.ts';

describe('in a database of release 0.1.0', () => {
  let market;
  beforeAll(async () => {
    ({ market } = await openRelease('0.1.0-cards.json.gz'));
  });
  afterEach(async () => expect((await audit(market.ctx)).faults).toEqual([]));
  afterAll(() => market.close());

  const topUpsOf = async person => (await person.call(routes.listTopUps)).items.reverse();
  const report = async (...event) =>
    expect(await sendWebhook(market, webhookBody(...event))).toBe(200);

  test('chargebacks of 15.00, 8.50 short, stop no top-up, are not booked again, and can be won', async () => {
    const disputer = await market.signIn('disputer@example.com');
    const [disputed] = await topUpsOf(disputer);
    await report('succeeded', await startTopUp(disputer, 5000));
    await report('reversed', disputed, { amountMinor: 1500 });
    expect(await balanceOf(disputer)).toBe(5000);
    await winDispute(market.ctx, disputed.id, 'case:won');
    expect(await balanceOf(disputer)).toBe(5650);
  });

  test('a charge that the operator has refunded, or been asked to, is not refunded again', async () => {
    const owner = await market.signIn('unlucky-payer@example.com');
    const topUps = await topUpsOf(owner);
    for (const topUp of topUps) {
      await report('succeeded', topUp);
    }
    await market.advance(0);

    const standings = await Promise.all(topUps.map(({ id }) => standingOf(market, { id, owner })));
    expect(standings.flatMap(({ cases }) => cases)).toEqual(['stranded_payment']);
    expect(await topUpsOf(owner)).toMatchObject([
      { amountMinor: 1100, failure: 'mismatch', cardRefund: 'pending' },
      { amountMinor: 1200, failure: 'declined', cardRefund: 'sent' },
      { amountMinor: 1400, status: 'succeeded' },
      { amountMinor: 1500, failure: 'abandoned', cardRefund: 'sent' },
      { amountMinor: 1600, status: 'succeeded' },
    ]);
    const tried = market.db.selectFrom('cardRefunds').select('id').where('attempts', '>', 0);
    expect(await tried.execute()).toEqual([]);
  });
});

import { expect, test } from 'vitest';
import { entriesOf } from '../../../test/support/market.ts';
import { HALF_HOUR_SECONDS, scriptedMarket } from '../../../test/support/scripted-gateway.ts';
import { failed, newTopUp, standingOf } from '../../../test/support/topups.ts';

const market = scriptedMarket();

async function paidWithNoWebhook() {
  const topUp = await newTopUp(market);
  market.gateway.cancel.mockResolvedValue('succeeded');
  await market.advance(HALF_HOUR_SECONDS);
  const [{ id: caseId }] = await market.casesOf(topUp.owner);
  await expect(market.run('resolve', caseId)).rejects.toThrow('paid and not credited');
  return { topUp, caseId };
}

test('a missing webhook that lands just before its refund is recorded is taken back, once', async () => {
  const { topUp, caseId } = await paidWithNoWebhook();
  await market.report('succeeded', topUp);
  await market.paid(5000, topUp.owner);
  expect((await market.run('gateway-refund', caseId)).summary).toContain('take $20.00 back');
  expect(await market.run('gateway-refund', caseId)).toMatchObject({ outcome: 'unchanged' });
  await market.reverse(topUp, 2000);
  expect((await entriesOf(topUp.owner)).slice(2)).toEqual([['refund', -2000]]);
  expect(await market.casesOf(topUp.owner)).toEqual([]);
});

test('one that lands just after does nothing', async () => {
  const { topUp, caseId } = await paidWithNoWebhook();
  await market.run('gateway-refund', caseId);
  await market.report('succeeded', topUp);
  await market.advance(HALF_HOUR_SECONDS);
  expect(await standingOf(market, topUp)).toEqual(failed('abandoned'));
  expect(market.refundsOf(topUp)).toEqual([]);
  expect(await market.run('gateway-refund', caseId)).toMatchObject({ outcome: 'unchanged' });
});

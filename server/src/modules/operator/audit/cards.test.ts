import { routes } from '@vendor-wallet/contract';
import { sql } from 'kysely';
import { beforeAll, expect, test } from 'vitest';
import { scriptedMarket } from '../../../../test/support/scripted-gateway.ts';
import { newTopUp } from '../../../../test/support/topups.ts';
import { CARD_CHECKS } from './cards.ts';

const market = scriptedMarket();

// A market in which money has gone back to a card in every way.
beforeAll(async () => {
  const disputed = await market.paid();
  const { owner } = disputed;
  const order = await market.order(owner, await market.merchant());
  await market.reverse(disputed, 2000);
  await owner.call(routes.cancelOrder, { params: order });
  await market.run('dispute-won', disputed.id, { amount: '5' });

  const closed = await market.paid(1000, owner);
  await market.report('succeeded', await newTopUp(market), { amountMinor: 2001 });
  market.gateway.refund.mockImplementation(async id => id === closed.gatewayIntentId && 'refused');
  await market.run('refund-balance', owner.email);
  await market.advance(0);
});

/** What a check finds after a change that is made past the triggers, and then rolled back. */
async function faultsAfter(change, checkName) {
  const tx = await market.db.startTransaction().execute();
  try {
    await sql`set local session_replication_role = replica`.execute(tx);
    await sql.raw(change).execute(tx);
    return (await CARD_CHECKS.find(({ name }) => name === checkName).faults.execute(tx)).rows;
  } finally {
    await tx.rollback().execute();
  }
}

const without = transfer => `delete from ledger_entries where transfer like '${transfer}'`;

// prettier-ignore
test.each([
  ['a lost recovery', 'chargebacks', without('%:recovery:%')],
  ['a lost win', 'chargebacks', without('%:won:%')],
  ['a reversal that was never booked', 'reported reversals', 'update card_reversals set reported_minor = 2600 where won_minor > 0'],
  ['a refund that took less than it sent', 'card refunds', "update card_refunds set amount_minor = 9999 where status = 'sent' and request_id is not null"],
  ['a refused refund that never came back', 'card refunds', without('%:refused')],
  ['a charge that nobody sees to', 'stranded charges', 'delete from card_refunds where request_id is null'],
])('the audit catches %s', async (_name, checkName, change) =>
  expect(await faultsAfter(change, checkName)).toHaveLength(1),
);

import { expect, onTestFinished, test, vi } from 'vitest';
import { legsOf, post } from '../../src/modules/ledger/index.ts';
import { transact } from '../../src/platform/context.ts';
import { newDatabaseEnv, newFolder } from '../support/cli.ts';
import { startMarket } from '../support/market.ts';
import { STEPS_PER_SEED, unreached } from './coverage.ts';
import { intentOf } from './steps/provider.ts';
import { simulationOn } from './simulation.ts';
import { openSite, PATH } from './site.ts';

/** They reach everything in `coverage.ts`. After a change to the steps, `find-seeds.ts` gives new ones. */
const SEEDS = [164, 51, 173, 24, 132, 147, 45, 106, 86, 12, 162, 152, 99, 69, 192];

async function simulate(seeds) {
  vi.stubEnv('PATH', PATH);
  const site = await openSite({ start: startMarket, newDatabaseEnv, folder: newFolder() });
  onTestFinished(site.close);
  const simulation = simulationOn(site);
  for (const seed of seeds) {
    await simulation.run(seed, STEPS_PER_SEED);
  }
  await simulation.checkBooks();
  return { ...simulation, ctx: site.server.ctx };
}

test('the services agree with the model, as every kind of step succeeds and is refused', async () => {
  const { ctx, ...simulation } = await simulate(SEEDS);
  expect(unreached(simulation)).toEqual([]);
  const entries = await ctx.db.selectFrom('ledgerEntries').select('reason').execute();
  expect(entries.map(({ reason }) => reason.code)).toEqual(
    expect.arrayContaining([
      'chargeback_rest',
      'dispute_won',
      'card_refund_refused',
      'restore_shortfall',
    ]),
  );
});

test('the same seed writes the same ledger', async () => {
  async function ledgerOf(seed) {
    const { ctx } = await simulate([seed]);
    const columns = ['createdAt', 'type', 'account', 'amountMinor'];
    const entries = await ctx.db.selectFrom('ledgerEntries').select(columns).execute();
    return entries.map(entry => JSON.stringify(entry)).sort();
  }
  const ledger = await ledgerOf(3);
  expect(await ledgerOf(3)).toEqual(ledger);
  expect(await ledgerOf(4)).not.toEqual(ledger);
});

/** Balanced, and written by the ledger itself, so that the database has no reason to refuse it. */
function refundAgain({ ctx, model }) {
  const { real, consumer, amountMinor } = model.orders.find(
    order => order.refundedMinor === order.amountMinor && !order.consumer.deleted,
  );
  const legs = legsOf(amountMinor, {
    from: { account: 'losses' },
    to: { walletId: consumer.real.walletId },
  });
  const refund = { name: `order:${real.id}:refund:case:0`, type: 'refund', orderId: real.id, legs };
  return transact(ctx, tx => post(tx, [refund]));
}

const editBalance = ({ ctx, model }) =>
  ctx.db
    .updateTable('wallets')
    .set(eb => ({ balanceMinor: eb('balanceMinor', '+', 1) }))
    .where('id', '=', model.people[0].real.walletId)
    .execute();

test.each([
  ['a double refund', refundAgain, /check: 'refunds'/],
  ['an edited balance', editBalance, /check: 'balances'/],
])('the audit and the model each catch %s', async (_name, plant, auditFault) => {
  const simulation = await simulate([7]);
  await plant(simulation);
  await expect(simulation.checkBooks()).rejects.toThrow(auditFault);
  await expect(simulation.run(7, 1)).rejects.toThrow(/Seed 7, step 101 .*\+ +balanceMinor/s);
});

test('the model catches a refund that the provider has sent twice', async () => {
  const { model, checkBooks } = await simulate([3]);
  const { topUp, reachedCardMinor } = model.refunds.find(refund => refund.reachedCardMinor > 0);
  intentOf(topUp).refunds.set('again', reachedCardMinor);
  await expect(checkBooks()).rejects.toThrow(topUp.real.id);
});

import { routes } from '@vendor-wallet/contract';
import { sql } from 'kysely';
import { beforeAll, expect, test } from 'vitest';
import { linkTestAccount, startBatch } from '../src/modules/bank/index.ts';
import { allowTopUps, chargeBack, refundOrder } from '../src/modules/disputes/index.ts';
import { returnDebit, writeOffFees } from '../src/modules/fees/index.ts';
import { audit } from '../src/modules/operator/index.ts';
import { markCollected } from '../src/modules/orders/index.ts';
import { payOutRemainder, returnPayout } from '../src/modules/payouts/index.ts';
import { transact } from '../src/platform/context.ts';
import { onPostgres } from './support/databases.ts';
import { changeProfile } from './support/fees.ts';
import { balanceOf, outcomesOf, sharedMarket } from './support/market.ts';

const DAY_SECONDS = 86_400;
const MONEY_TABLES = [
  'ledger_entries',
  'wallets',
  'orders',
  'order_changes',
  'order_removals',
  'top_ups',
  'daily_fees',
  'merchants',
  'bank_transfers',
  'covered_refunds',
];

const market = sharedMarket({ at: '2030-06-03T17:00:00Z' });

async function tradeOrders() {
  const { ctx } = market;
  const [consumer, merchant] = [await market.consumer(), await market.merchant()];
  const topUp = await market.topUp(consumer, 3200);
  await market.topUp(consumer, 1313);
  const sold = await market.order(consumer, merchant, { until: 'collected' });
  await refundOrder(ctx, sold.id, 'case:1', 200);
  const payout = await payOutRemainder(ctx, (await merchant.call(routes.getWallet)).id, 'case:2', {
    holder: 'Test Vendor',
    scheme: 'iban',
    iban: 'DE89370400440532013000',
  });
  await refundOrder(ctx, sold.id, 'case:3', 100);
  await returnPayout(ctx, payout.id, 'case:4');
  await refundOrder(ctx, (await market.order(consumer, merchant, { until: 'ready' })).id, 'case:5');
  await market.order(consumer, merchant);
  const forgotten = await market.order(consumer, merchant, { until: 'ready' });
  return { consumer, merchant, topUp, forgotten };
}

// A market in which every kind of transfer has happened.
beforeAll(async () => {
  const { ctx, db } = market;
  const { consumer, merchant, topUp, forgotten } = await tradeOrders();
  const [debited, forgiven] = [await market.merchant(), await market.merchant()];
  await linkTestAccount(ctx, debited.profile.id);
  await changeProfile(debited, { autoDebit: true });
  await market.advance(3 * DAY_SECONDS);
  await markCollected(ctx, forgotten.id, 'case:6');
  await chargeBack(ctx, topUp.id, 'case:7', 3000);
  await allowTopUps(ctx, topUp.walletId);
  await market.topUp(consumer, 1800);
  const cooking = await market.order(consumer, merchant, { until: 'accepted' });
  const lines = [{ lineId: cooking.lines[0].id, quantity: 1 }];
  await merchant.call(routes.removeItems, { params: cooking, body: { lines } });
  await writeOffFees(ctx, forgiven.profile.id, 'case:8');
  await transact(ctx, tx => startBatch(tx, 1));
  const debits = db.selectFrom('bankTransfers').select('id').where('kind', '=', 'debit');
  await returnDebit(ctx, (await debits.executeTakeFirst()).id, 'case:9');
});

/** As someone with the database's password could, past its triggers. */
const tamper = statements =>
  market.db.transaction().execute(async db => {
    for (const statement of ['set local session_replication_role = replica', ...statements]) {
      await sql.raw(statement).execute(db);
    }
  });

async function auditWith(fault) {
  await tamper([...MONEY_TABLES.map(name => `create table kept_${name} as table ${name}`), fault]);
  const report = await audit(market.ctx);
  await tamper(
    MONEY_TABLES.flatMap(name => [
      `delete from ${name}`,
      `insert into ${name} overriding system value table kept_${name}`,
      `drop table kept_${name}`,
    ]),
  );
  return report;
}

test('honest books are clean, and say where the money is', async () => {
  const { clean, faults, accounts } = await audit(market.ctx);
  expect({ clean, faults }).toEqual({ clean: true, faults: [] });
  expect(Object.fromEntries(accounts.map(row => [row.account, row.balanceMinor]))).toEqual({
    card_clearing: -2000,
    bank: -200,
    losses: -1700,
    held_orders: 450,
    fee_income: 800,
    wallets: 2650,
  });
});

const entries = (change, where) => `update ledger_entries set ${change} where ${where}`;
const without = transfer => `delete from ledger_entries where transfer like '${transfer}'`;
const copied = (transfer, name) => `
  insert into ledger_entries (transfer, leg, id, wallet_id, account, type, amount_minor, balance_after_minor, created_at)
  select ${name}, leg, id, wallet_id, account, type, amount_minor, balance_after_minor, created_at
  from ledger_entries where transfer like '${transfer}'`;
const MERCHANT_WALLET = 'wallet_id = (select merchant_wallet_id from orders limit 1)';

// prettier-ignore
test.each([
  ['an edited balance', 'balances', /^wallet:/, 'update wallets set balance_minor = balance_minor + 1'],
  ['an edited entry', 'zero sum', /^fee:/, entries('amount_minor = 99', "account = 'fee_income'")],
  ['an edited history', 'running balances', /^wallet:/, entries('balance_after_minor = 1', "type = 'sale' and account is null")],
  ['an order that ended unpaid', 'held money', /^held_orders$/, "update orders set status = 'collected', ended_at = now() where status = 'accepted'"],
  ['a lost credit', 'top-ups', /^topup:/, "update top_ups set status = 'succeeded', failure = null"],
  ['a credit for a failed top-up', 'top-ups', /^topup:/, "update top_ups set status = 'failed', failure = 'declined'"],
  ['a double chargeback', 'chargebacks', /^topup:/, copied('%:chargeback:%', "transfer || '0'")],
  ["a chargeback from another's wallet", 'chargebacks', /^topup:/, entries(MERCHANT_WALLET, "transfer like '%:chargeback:%' and account is null")],
  ['a lost settlement', 'orders', /:settle$/, without('order:%:settle')],
  ['a lost order', 'orders', /:hold$/, "delete from orders where status = 'expired'"],
  ["a purchase from another's wallet", 'orders', /:hold$/, entries(MERCHANT_WALLET, "type = 'purchase' and account is null")],
  ['items that came off unrefunded', 'orders', /:removal:3$/, without('order:%:removal:%')],
  ['a refund for items that stayed on', 'removed items', /^order:/, "update orders set lines = replace(lines::text, 'removedQuantity', 'other')::json"],
  ['a removal refunded at another price', 'removed items', /^order:/, 'update order_removals set amount_minor = 400'],
  ['a removal that its order does not count', 'refunds', /^order:/, "update orders set refunded_minor = 0 where status = 'accepted'"],
  ['a double refund', 'refunds', /^order:/, copied('%:refund:%', "transfer || '0'")],
  ['a refund to the wrong wallet', 'refunds', /^order:/, entries(MERCHANT_WALLET, "transfer like '%:refund:%' and amount_minor > 0")],
  ['a change that is in no history', 'order histories', /^order:/, "delete from order_changes where kind = 'ready'"],
  ['a covered refund that its merchant is not shown', 'covered refunds', /^order:/, 'delete from covered_refunds'],
  ['a refund that its history understates', 'order histories', /^order:/, "update order_changes set amount_minor = 1 where kind = 'refunded'"],
  ['a fee marked paid for nothing', 'fees', /^fee:/, "update daily_fees set status = 'charged' where status = 'unpaid'"],
  ['a fee taken twice', 'fees', /:07$/, copied('fee:%:0', "transfer || '7'")],
  ['a write-off that is not in the books', 'fees', /:written-off$/, without('%:written-off')],
  ['a debtor who is active', 'fee statuses', /^merchant:/, "update merchants set fee_status = 'active'"],
  ['a suspension without debt', 'fee statuses', /^merchant:/, "update merchants set fee_status = 'suspended'"],
  ['a raised payout', 'payouts and debits', /^payout:/, "update bank_transfers set amount_minor = 9999 where kind = 'payout'"],
  ['a debit that paid no fee', 'debited fees', /^debit:/, 'update daily_fees set debit_id = null'],
  ['a transfer from nowhere', 'other entries', /^gift:/, copied('payout:%', "'gift:' || transfer")],
])('catches %s', async (_name, check, subject, fault) => {
  const { clean, faults } = await auditWith(fault);
  expect(clean).toBe(false);
  expect(faults).toContainEqual(expect.objectContaining({ check, subject: expect.stringMatching(subject) }));
});

test.runIf(onPostgres)('stays clean while orders are traded and refunds race', async () => {
  const [consumer, merchant] = [
    await market.consumer({ balanceMinor: 9000 }),
    await market.merchant(),
  ];
  const trade = async () => {
    const { id } = await market.order(consumer, merchant, { until: 'collected' });
    const refs = ['case:1', 'case:1', 'case:2', 'case:3'];
    await outcomesOf(refs.map(ref => refundOrder(market.ctx, id, ref, 400)));
  };
  let busy = true;
  const trading = Promise.all(Array.from({ length: 10 }, trade)).finally(() => (busy = false));
  while (busy) {
    expect((await audit(market.ctx)).faults).toEqual([]);
  }
  await trading;
  expect([await balanceOf(consumer), await balanceOf(merchant)]).toEqual([8000, 1000]);
});

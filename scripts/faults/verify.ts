/** Holds the journal against what is left at the end. Nothing that is expected comes from there. */
import assert from 'node:assert/strict';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { UNPAID_FEES_TO_SUSPEND } from '@vendor-wallet/contract';
import { parse } from 'csv-parse/sync';
import type { Cluster } from '../lib/postgres.ts';
import type { Defer } from '../lib/tidy.ts';
import { ask } from './database.ts';
import { DECLINED_MINOR, FEE_MINOR, type Journal, type OrderEntry } from './journal.ts';
import { operate } from './operator.ts';

type Change = [walletId: string, amountMinor: number];

const AMOUNT = 'amount_minor::int as "amountMinor"';
const SOURCES = {
  topUps: `id, ${AMOUNT}, status from top_ups`,
  orders: `id, total_minor::int as "amountMinor", refunded_minor::int as "refundedMinor", status
    from orders`,
  removals: `order_id as "orderId", ${AMOUNT} from order_removals`,
  refundRequests: `order_id as "orderId" from order_refund_requests
    where order_id in (select id from orders where refund_request ->> 'status' = 'granted')`,
  payouts: `id, ${AMOUNT} from bank_transfers where kind = 'payout'`,
  debits: `${AMOUNT} from bank_transfers where kind = 'debit'`,
};

/** Each action has its one record, as `recordOf` describes it. Nothing is left over on either side. */
async function verifyRecords<Action>(
  cluster: Cluster,
  kind: keyof typeof SOURCES,
  actions: Map<string, Action>,
  recordOf: (action: Action) => object,
) {
  const rows = await ask<{ key: string }>(
    cluster,
    `select idempotency_key as key, ${SOURCES[kind]}`,
  );
  const byKey = new Map(rows.map(row => [row.key, row]));
  for (const [key, action] of actions) {
    assert.deepEqual({ [kind]: byKey.get(key) }, { [kind]: { key, ...recordOf(action) } });
  }
  assert.equal(
    rows.length,
    actions.size,
    `${rows.length} ${kind} exist for ${actions.size} acknowledged.`,
  );
  assert.notEqual(actions.size, 0, `The load made no ${kind}.`);
}

async function verifyFees(cluster: Cluster, { nights, payingStalls, idleStalls }: Journal) {
  const groups = [
    { stalls: payingStalls, dates: nights, status: 'charged' },
    { stalls: idleStalls, dates: nights.slice(0, UNPAID_FEES_TO_SUSPEND), status: 'unpaid' },
  ];
  for (const { stalls, dates, status } of groups) {
    for (const { merchantId } of stalls) {
      const fees = `daily_fees where merchant_id = '${merchantId}' order by date`;
      assert.deepEqual(
        await ask(cluster, `select date::text, ${AMOUNT}, status from ${fees}`),
        dates.map(date => ({ date, amountMinor: FEE_MINOR, status })),
      );
    }
  }
}

/** What its stall keeps of an order. Its customer has all the rest back. */
const keptMinorOf = ({ status, saleMinor, repaidMinor }: OrderEntry) =>
  status === 'collected' ? saleMinor - repaidMinor : 0;

function* changesIn({ topUps, orders, payouts, debits, ...journal }: Journal): Generator<Change> {
  for (const { walletId, amountMinor } of [...topUps.values(), ...debits.values()]) {
    yield [walletId, amountMinor === DECLINED_MINOR ? 0 : amountMinor];
  }
  for (const order of orders.values()) {
    yield [order.walletId, -keptMinorOf(order)];
    yield [order.to.walletId, keptMinorOf(order)];
  }
  for (const { walletId, amountMinor } of payouts.values()) {
    yield [walletId, -amountMinor];
  }
  for (const { walletId } of journal.payingStalls) {
    yield [walletId, -journal.nights.length * FEE_MINOR];
  }
}

async function verifyBalances(cluster: Cluster, journal: Journal) {
  const expected = new Map<string, number>();
  for (const [walletId, amountMinor] of changesIn(journal)) {
    expected.set(walletId, (expected.get(walletId) ?? 0) + amountMinor);
  }
  for (const { walletId } of journal.payingStalls) {
    assert.equal(
      expected.get(walletId),
      0,
      'A stall’s payouts differ from its sales and debits less its fees and refunds.',
    );
  }
  const balances = 'select id, balance_minor::int as "balanceMinor" from wallets';
  for (const wallet of await ask<{ id: string }>(cluster, balances)) {
    assert.deepEqual(wallet, { id: wallet.id, balanceMinor: expected.get(wallet.id) ?? 0 });
  }
}

/** For a market at rest: no top-up is pending, and each unanswered order has had time to expire. */
export async function verifyJournal(cluster: Cluster, journal: Journal): Promise<void> {
  await verifyFees(cluster, journal);
  await verifyRecords(cluster, 'topUps', journal.topUps, ({ id, amountMinor }) => ({
    id,
    amountMinor,
    status: amountMinor === DECLINED_MINOR ? 'failed' : 'succeeded',
  }));
  await verifyRecords(cluster, 'orders', journal.orders, order => ({
    id: order.id,
    amountMinor: order.amountMinor,
    refundedMinor: order.amountMinor - keptMinorOf(order),
    status: order.status,
  }));
  await verifyRecords(cluster, 'removals', journal.removals, removal => removal);
  await verifyRecords(cluster, 'refundRequests', journal.refundRequests, request => request);
  await verifyRecords(cluster, 'payouts', journal.payouts, ({ id, amountMinor }) => ({
    id,
    amountMinor,
  }));
  await verifyRecords(cluster, 'debits', journal.debits, ({ amountMinor }) => ({ amountMinor }));
  await verifyBalances(cluster, journal);
}

/** The bank is asked for each payout and debit once. */
export async function verifyBankFile(
  defer: Defer,
  cluster: Cluster,
  { payouts, debits }: Journal,
): Promise<void> {
  const folder = mkdtempSync(join(tmpdir(), 'vendor-wallet-'));
  defer(() => rmSync(folder, { recursive: true }));
  const file = join(folder, 'bank.csv');
  await operate(cluster, 'bank', 'export', file, '--reason', 'End of the run', '--yes');

  const rows = parse<Record<string, string>>(readFileSync(file), { columns: true, bom: true });
  const linesOf = (kind: string, transfers: Journal['payouts' | 'debits']) =>
    [...transfers.values()].map(
      ({ walletId, amountMinor }) => `${kind} ${walletId} ${(amountMinor / 100).toFixed(2)}`,
    );
  assert.deepEqual(
    rows.map(({ kind, wallet, amount }) => `${kind} ${wallet} ${amount}`).sort(),
    [...linesOf('payout', payouts), ...linesOf('debit', debits)].sort(),
  );
}

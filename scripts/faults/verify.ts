/** Holds the journal against the database that is left at the end. */
import assert from 'node:assert/strict';
import { launchCli } from '../lib/cli.ts';
import type { Cluster } from '../lib/postgres.ts';
import { ask } from './database.ts';
import { DECLINED_MINOR, type Journal } from './load.ts';

interface Stored {
  key: string;
  id: string;
  amountMinor: number;
  status?: string;
}

type Change = [walletId: string, amountMinor: number];

const SOURCES = {
  topUps: 'amount_minor::int as "amountMinor", status from top_ups',
  orders: 'total_minor::int as "amountMinor", status from orders',
  payouts: `amount_minor::int as "amountMinor" from bank_transfers where kind = 'payout'`,
  debits: `amount_minor::int as "amountMinor" from bank_transfers where kind = 'debit'`,
};

/** Pairs each answer with its one record. Nothing may be left over on either side. */
async function pairUp<Told>(cluster: Cluster, kind: keyof Journal, answers: Map<string, Told>) {
  const rows = await ask<Stored>(cluster, `select idempotency_key as key, id, ${SOURCES[kind]}`);
  const byKey = new Map(rows.map(row => [row.key, row]));
  const pairs = Array.from(answers, ([key, told]) => {
    const stored = byKey.get(key);
    assert(stored, `An acknowledged record is lost from the ${kind}: ${JSON.stringify(told)}`);
    return { told, stored };
  });
  assert.equal(
    rows.length,
    pairs.length,
    `${rows.length} ${kind} exist for ${pairs.length} acknowledged.`,
  );
  assert.notEqual(pairs.length, 0, `The load made no ${kind}.`);
  return pairs;
}

/** Checks each record, and gives what the acknowledged actions should have done to wallets. */
async function* checkRecords(cluster: Cluster, journal: Journal): AsyncGenerator<Change> {
  for (const { told, stored } of await pairUp(cluster, 'topUps', journal.topUps)) {
    const status = told.amountMinor === DECLINED_MINOR ? 'failed' : 'succeeded';
    assert.deepEqual([stored.id, stored.status], [told.id, status]);
    yield [told.walletId, status === 'succeeded' ? told.amountMinor : 0];
  }
  for (const { told, stored } of await pairUp(cluster, 'orders', journal.orders)) {
    const status = told.status === 'placed' ? 'expired' : told.status;
    assert.deepEqual([stored.id, stored.status], [told.id, status]);
    if (status === 'collected') {
      yield [told.consumerWalletId, -told.totalMinor];
      yield [told.vendorWalletId, told.totalMinor];
    }
  }
  for (const { told, stored } of await pairUp(cluster, 'payouts', journal.payouts)) {
    assert.equal(stored.id, told.id);
    yield [told.walletId, -told.amountMinor];
  }
  for (const { told, stored } of await pairUp(cluster, 'debits', journal.debits)) {
    yield [told.walletId, stored.amountMinor];
  }
}

/** For a market at rest: no top-up is pending, and each unanswered order has had time to expire. */
export async function verifyJournal(cluster: Cluster, journal: Journal): Promise<void> {
  const expected = new Map<string, number>();
  for await (const [walletId, amountMinor] of checkRecords(cluster, journal)) {
    expected.set(walletId, (expected.get(walletId) ?? 0) + amountMinor);
  }
  const wallets = await ask<{ id: string; beforeFeesMinor: number }>(
    cluster,
    `select id, (balance_minor + (
       select coalesce(sum(amount_minor), 0) from daily_fees join merchants on merchants.id = merchant_id
       where wallet_id = wallets.id and status = 'charged'
     ))::int as "beforeFeesMinor" from wallets`,
  );
  for (const wallet of wallets) {
    assert.deepEqual(wallet, { id: wallet.id, beforeFeesMinor: expected.get(wallet.id) ?? 0 });
  }
}

export async function verifyAudit(cluster: Cluster): Promise<void> {
  const env = { DATABASE_URL: cluster.url() };
  const { code, stdout, stderr } = await launchCli(['audit'], { env }).ended;
  assert.equal(code, 0, `The audit failed:\n${stdout}${stderr}`);
}

import assert from 'node:assert/strict';
import { sql } from 'kysely';
import { readRefundRequest } from '../../../src/modules/disputes/index.ts';
import { audit } from '../../../src/modules/operator/audit/audit.ts';
import { readTopUp } from '../../../src/modules/topups/queries.ts';
import { preparedFor, tableOf } from '../../../src/platform/database/index.ts';
import { progressOf } from '../model/balance.ts';
import { merchantsOf, sumOf } from '../model/market.ts';
import { amountLeftOf } from '../model/orders.ts';
import { intentOf } from '../steps/provider.ts';
import { bookedToBank, checkBank } from './bank.ts';
import { checkRates, checkStatements } from './fees.ts';
import { checkOrders } from './orders.ts';

const profileOf = ({ feeStatus, unpaid, isOpen, mandate, account }) => ({
  feeStatus,
  owedMinor: sumOf(unpaid),
  isOpen,
  accountId: account?.id ?? null,
  autoDebit: Boolean(mandate),
  automaticMandates: mandate ? [mandate.account.id] : [],
});

const standingOf = person => ({
  name: person.name,
  balanceMinor: person.balanceMinor,
  walletIsClosed: person.walletIsClosed,
  hasClosureCase: person.hasClosureCase,
  hasBalanceCase: Boolean(person.request?.isWaiting),
  shortfalls: Array.from(person.shortfalls, ([{ real }, minor]) => `${real.id} ${minor}`).sort(),
  profile: person.role === 'merchant' ? profileOf(person) : null,
});

const hasOpenCase = kind => sql`exists (
  select from cases where user_id = wallet.user_id and kind = ${sql.lit(kind)} and resolved_at is null)`;

/** Balances, shortfalls, cases about a balance, fee standing, accounts and mandates are the model's. */
export async function checkPeople({ db }, people) {
  const wallets = people.map(person => ({ wallet_id: person.real.walletId }));
  const { rows } = await sql`
    select balance_minor, closed_at is not null as wallet_is_closed,
    ${hasOpenCase('account_closure')} as has_closure_case,
    ${hasOpenCase('balance_refund')} as has_balance_case,
    array(
      select top_up_id || ' ' || owed_minor from card_reversals
      where wallet_id = person.wallet_id and owed_minor > 0 order by top_up_id
    ) as shortfalls, (
      select json_build_object(
        'feeStatus', fee_status, 'isOpen', is_open, 'autoDebit', auto_debit,
        'accountId', payout_account_id,
        'automaticMandates', array(
          select account_id from debit_mandates
          where merchant_id = merchants.id and kind = 'automatic' and ended_at is null
        ),
        'owedMinor', (
          select coalesce(sum(amount_minor), 0) from daily_fees
          where merchant_id = merchants.id and status = 'unpaid'
        )
      ) from merchants where wallet_id = person.wallet_id
    ) as profile
    from ${tableOf(wallets, 'wallet_id uuid')} person
    join wallets wallet on wallet.id = person.wallet_id
    order by ordinality ${preparedFor(wallets)}`.execute(db);
  people.forEach((person, place) =>
    assert.deepEqual({ name: person.name, ...rows[place] }, standingOf(person)),
  );
}

/** Their cards have had from the provider what the model says, in as many refunds. */
export function checkProvider(topUps) {
  for (const topUp of topUps) {
    const sent = Array.from(intentOf(topUp).refunds.values());
    const expected = topUp.refunds.map(refund => refund.reachedCardMinor).filter(Boolean);
    assert.deepEqual({ [topUp.real.id]: sent.sort() }, { [topUp.real.id]: expected.sort() });
  }
}

export async function checkTopUpShown(ctx, { real, status, waitingFor, failure, refunds }) {
  const shown = await readTopUp(ctx, real.walletId, real.id);
  const stray = status === 'failed' && refunds[0];
  const progress = stray?.status === 'sent' ? 'sent' : 'pending';
  const cardRefund = stray ? progress : null;
  assert.deepEqual(shown, { ...shown, status, waitingFor, failure, cardRefund });
}

export async function checkRequest(ctx, model, person) {
  const shown = await readRefundRequest(ctx, person.real.userId);
  const progress = progressOf(model, person);
  assert.deepEqual(shown, progress && { ...progress, requestedAt: shown?.requestedAt });
}

async function checkRefunds({ db }, refunds) {
  const stored = await db.selectFrom('cardRefunds').selectAll().execute();
  assert.deepEqual(
    stored.map(({ topUpId, amountMinor, status }) => [topUpId, amountMinor, status]).sort(),
    refunds.map(({ topUp, amountMinor, status }) => [topUp.real.id, amountMinor, status]).sort(),
  );
}

async function checkStatuses({ db }, table, records) {
  assert.deepEqual(
    await db.selectFrom(table).select(['id', 'status']).orderBy('seq').execute(),
    records.map(({ real, status }) => ({ id: real.id, status })),
  );
}

/** The audit is clean, and every account, order, top-up, refund, transfer and statement is the model's. */
export async function checkBooks(ctx, model) {
  const { faults, accounts } = await audit(ctx);
  assert.deepEqual(faults, []);
  const expected = {
    card_clearing: 0 - model.fromCardsMinor,
    held_orders: [...model.unfinishedOrders].reduce((sum, order) => sum + amountLeftOf(order), 0),
    bank: bookedToBank(model),
    losses: 0 - model.lostMinor,
  };
  for (const [account, balanceMinor] of Object.entries(expected)) {
    const foundMinor = accounts.find(row => row.account === account)?.balanceMinor ?? 0;
    assert.deepEqual({ [account]: foundMinor }, { [account]: balanceMinor });
  }
  await checkPeople(ctx, [...model.people, ...model.departed]);
  await checkStatuses(ctx, 'orders', model.orders);
  await checkOrders(ctx, model, model.orders);
  await checkStatuses(ctx, 'topUps', model.topUps);
  const secondCharges = model.topUps
    .filter(topUp => topUp.secondChargeMinor > 0)
    .map(topUp => ({ topUp, amountMinor: topUp.secondChargeMinor, status: 'with_operator' }));
  await checkRefunds(ctx, [...model.refunds, ...secondCharges]);
  checkProvider(model.topUps);
  await checkBank(ctx, model);
  await checkRates(ctx, model);
  for (const merchant of merchantsOf(model)) {
    await checkStatements(ctx, model, merchant);
  }
}

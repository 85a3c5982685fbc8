import assert from 'node:assert/strict';
import { sql } from 'kysely';
import { audit } from '../../src/modules/operator/audit/audit.ts';
import { preparedFor, tableOf } from '../../src/platform/database/index.ts';
import { sumOf } from './model/market.ts';

const standingOf = ({
  name,
  role,
  balanceMinor,
  feeStatus,
  unpaid,
  isOpen,
  autoDebit,
  account,
}) => ({
  name,
  balanceMinor,
  profile:
    role === 'merchant'
      ? { feeStatus, owedMinor: sumOf(unpaid), isOpen, autoDebit, linked: Boolean(account) }
      : null,
});

/** Balances and fee standing are the model's. */
export async function checkPeople({ db }, people) {
  const wallets = people.map(person => ({ wallet_id: person.real.walletId }));
  const { rows } = await sql`
    select (select balance_minor from wallets where id = person.wallet_id), (
      select json_build_object(
        'feeStatus', fee_status, 'isOpen', is_open, 'autoDebit', auto_debit,
        'linked', payout_account_id is not null,
        'owedMinor', (
          select coalesce(sum(amount_minor), 0) from daily_fees
          where merchant_id = merchants.id and status = 'unpaid'
        )
      ) from merchants where wallet_id = person.wallet_id
    ) as profile
    from ${tableOf(wallets, 'wallet_id uuid')} person
    order by ordinality ${preparedFor(wallets)}`.execute(db);
  people.forEach((person, place) =>
    assert.deepEqual({ name: person.name, ...rows[place] }, standingOf(person)),
  );
}

async function checkStatuses({ db }, table, records) {
  assert.deepEqual(
    await db.selectFrom(table).select(['id', 'status']).orderBy('seq').execute(),
    records.map(({ real, status }) => ({ id: real.id, status })),
  );
}

/** The audit is clean, and every account, order and top-up that there ever was is the model's. */
export async function checkBooks(ctx, model) {
  const { faults, accounts } = await audit(ctx);
  assert.deepEqual(faults, []);
  const expected = {
    card_clearing: 0 - model.fromCardsMinor,
    held_orders: sumOf([...model.unfinishedOrders]),
    bank: model.toBankMinor,
    losses: 0 - model.lostMinor,
  };
  for (const [account, balanceMinor] of Object.entries(expected)) {
    const foundMinor = accounts.find(row => row.account === account)?.balanceMinor ?? 0;
    assert.deepEqual({ [account]: foundMinor }, { [account]: balanceMinor });
  }
  await checkPeople(ctx, [...model.people, ...model.departed]);
  await checkStatuses(ctx, 'orders', model.orders);
  await checkStatuses(ctx, 'topUps', model.topUps);
}

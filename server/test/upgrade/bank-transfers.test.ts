import { routes } from '@vendor-wallet/contract';
import { expect, onTestFinished, test } from 'vitest';
import { passNights } from '../support/fees.ts';
import { openRelease } from '../support/releases.ts';

/** Its one merchant has a debit and a payout in an unconfirmed batch, and a debit that waits. */
async function open(changes) {
  const { market } = await openRelease('0.1.0-cards.json.gz', changes);
  onTestFinished(market.close);
  const merchant = await market.signIn('merchant@example.com');
  const statusesOf = async route =>
    (await merchant.call(route)).items.map(({ status }) => status).reverse();
  const debitMandates = () =>
    market.db
      .selectFrom('bankTransfers as debit')
      .leftJoin('debitMandates as mandate', 'mandate.id', 'mandateId')
      .selectAll('mandate')
      .where('debit.kind', '=', 'debit')
      .orderBy('seq')
      .execute();
  return { market, merchant, statusesOf, debitMandates };
}

const AS_NIGHTLY = 'update bank_transfers set idempotency_key = null where seq = 3;';
const CARRIED_OVER = { words: expect.stringContaining('Carried over from release 0.1.0') };

/** A return's entries, as 0.1.0 wrote them. */
const undo = (seq, memo) => `
  update bank_transfers set settled_at = null, sealed_account = null, returned_at = created_at
  where seq = ${seq};
  insert into ledger_entries
    (transfer, leg, id, wallet_id, account, type, amount_minor, balance_after_minor, external_ref, memo, created_at)
  select kind || ':' || id || ':returned', leg, gen_random_uuid(), wallet, account::platform_account,
    'refund', amount, balance, 'case:1', '${memo}', created_at
  from bank_transfers, lateral (values
    (0, wallet_id, null, amount_minor, 0), (1, null, 'bank', -amount_minor, null)
  ) legs (leg, wallet, account, amount, balance)
  where seq = ${seq};`;

test('automatic debit carries on, and every open debit gets a mandate that says what it is', async () => {
  const { market, merchant, debitMandates } = await open(
    `update merchants set auto_debit = true; ${AS_NIGHTLY}`,
  );
  await merchant.call(routes.requestPayout);
  await passNights(market, merchant);

  const [asked, nightly, tonight] = await debitMandates();
  expect(asked).toMatchObject({ ...CARRIED_OVER, kind: 'once' });
  expect(nightly).toMatchObject({ ...CARRIED_OVER, kind: 'automatic', endedAt: null });
  expect(tonight).toEqual(nightly);
});

test('a waiting debit of someone who has since turned automatic debit off turns nothing on', async () => {
  const { debitMandates } = await open(AS_NIGHTLY);
  expect((await debitMandates())[1]).toMatchObject({
    kind: 'automatic',
    endedAt: expect.any(Date),
  });
});

test('what a confirmed batch held is sent', async () => {
  const { statusesOf } = await open('update bank_batches set confirmed_at = exported_at;');
  expect(await statusesOf(routes.listPayouts)).toEqual(['sent']);
  expect(await statusesOf(routes.listFeeDebits)).toEqual(['sent', 'requested']);
});

test.each([
  ['Payout cancelled by support', 'cancelled'],
  ['Payout returned by your bank', 'returned'],
])('“%s” is %s, and a debit that another’s return took back is cancelled', async (memo, status) => {
  const bounced = 'Debit returned by your bank';
  const { statusesOf } = await open(undo(2, memo) + undo(1, bounced) + undo(3, bounced));
  expect(await statusesOf(routes.listPayouts)).toEqual([status]);
  expect(await statusesOf(routes.listFeeDebits)).toEqual(['returned', 'cancelled']);
});

import { routes } from '@vendor-wallet/contract';
import { describe, expect, test } from 'vitest';
import { onPostgres } from '../../../test/support/databases.ts';
import { linkAccount } from '../../../test/support/fees.ts';
import { AUSTIN, outcomesOf, sharedMarket } from '../../../test/support/market.ts';
import { holdGateway, startTopUp } from '../../../test/support/topups.ts';

const market = sharedMarket({ at: '2030-03-04T18:00:00Z' });
const rowsOf = (table, which) =>
  market.db
    .selectFrom(table)
    .selectAll()
    .where(eb => eb.and(which))
    .execute();
const expectBlocked = (person, blockers) =>
  expect(person.call(routes.deleteMe)).rejects.toMatchObject({
    code: 'deletion_blocked',
    blockers,
  });

test('name, phone and the notification switch change one at a time', async () => {
  const person = await market.consumer();
  const change = body => person.call(routes.updateMe, { body });
  await change({ phone: ' (512) 555-0100 ' });
  await change({ notificationsEnabled: false });
  expect(await change({ displayName: 'Table Two', role: 'merchant' })).toMatchObject({
    role: 'consumer',
    displayName: 'Table Two',
    phone: '(512) 555-0100',
    notificationsEnabled: false,
  });
  await expect(change({ phone: 'call me' })).rejects.toMatchObject({
    errors: [{ field: 'phone' }],
  });
  expect((await change({ phone: '' })).phone).toBeNull();
});

test('feedback is stored with no trace of who sent it', async () => {
  const person = await market.consumer();
  await person.call(routes.sendFeedback, { body: { text: 'More salsa' } });
  expect(await rowsOf('feedback', { text: 'More salsa' })).toEqual([
    { id: 1, text: 'More salsa', contact: null, receivedOn: '2030-03-04', requestHash: null },
  ]);
});

test('feedback sent again under its key is stored once', async () => {
  const person = await market.consumer();
  const send = (key, text = 'Less salsa') =>
    person.call(routes.sendFeedback, { body: { text }, key });
  await Promise.all([send('first'), send('first')]);
  await send('first');
  expect(await rowsOf('feedback', { text: 'Less salsa' })).toHaveLength(1);
  await Promise.all([send('second'), send('first', 'No salsa')]);
  expect(await rowsOf('feedback', { text: 'Less salsa' })).toHaveLength(2);
  expect(await rowsOf('feedback', { text: 'No salsa' })).toHaveLength(1);
});

describe('deleting an account', () => {
  test('needs no role', async () => {
    const newcomer = await market.signIn();
    await newcomer.call(routes.deleteMe);
    expect(await rowsOf('users', { email: newcomer.email })).toEqual([]);
    expect((await newcomer.send(routes.signOut)).status).toBe(401);
  });

  test('is blocked by a balance, an unfinished order or a pending top-up, and says which', async () => {
    const [buyer, vendor] = [await market.consumer({ balanceMinor: 900 }), await market.merchant()];
    await expect(buyer.call(routes.deleteMe)).rejects.toThrow('still holds $9.00');
    await market.order(buyer, vendor);
    await expectBlocked(buyer, ['orders']);
    await expectBlocked(vendor, ['orders']);

    await holdGateway(market);
    await startTopUp(buyer, 500);
    await expectBlocked(buyer, ['orders', 'topups']);
  });

  test('asking for help twice opens one case, which deletion closes', async () => {
    const person = await market.consumer();
    await Promise.all([person.call(routes.askForClosure), person.call(routes.askForClosure)]);
    await person.call(routes.deleteMe);
    expect(await rowsOf('cases', { userId: person.user.id })).toMatchObject([
      { kind: 'account_closure', resolution: 'It was deleted.' },
    ]);
  });

  test('erases a consumer, keeps the ledger and frees the email', async () => {
    const buyer = await market.consumer({ name: 'Regular', balanceMinor: 900 });
    const vendor = await market.merchant();
    await buyer.call(routes.updateMe, { body: { phone: '512 555 0100' } });
    const { id } = await market.order(buyer, vendor, { until: 'collected', note: 'Red coat' });
    await buyer.call(routes.reportProblem, { params: { id }, body: { text: 'Call 555 0100' } });
    const wallet = await buyer.call(routes.getWallet);
    await buyer.call(routes.deleteMe);

    expect((await buyer.send(routes.getMe)).status).toBe(401);
    expect(await rowsOf('users', { id: buyer.user.id })).toMatchObject([
      { email: null, phone: null, displayName: 'Deleted account' },
    ]);
    expect(await vendor.call(routes.getOrder, { params: { id } })).toMatchObject({
      consumerName: 'Deleted account',
      note: null,
    });
    expect(await rowsOf('cases', { orderId: id })).toMatchObject([
      { summary: 'The report was erased with its account.' },
    ]);
    expect(await rowsOf('ledgerEntries', { walletId: wallet.id })).toHaveLength(2);
    expect((await market.signIn(buyer.email)).user).toBeNull();
  });

  test('unlists a stall, writes off what it owes, stops its fees and erases its payout account', async () => {
    const [buyer, vendor] = [await market.consumer(), await market.merchant({ name: 'Last Day' })];
    const merchantId = vendor.stall.id;
    await linkAccount(vendor);
    await market.advance(86_400);
    expect((await vendor.call(routes.listFees)).owedMinor).toBe(100);
    await vendor.call(routes.deleteMe);
    await market.advance(2 * 86_400);

    expect(await rowsOf('dailyFees', { merchantId })).toMatchObject([{ status: 'written_off' }]);
    expect(await rowsOf('payoutAccounts', { merchantId })).toEqual([]);
    const query = { ...AUSTIN, q: 'Last Day' };
    expect((await buyer.call(routes.searchMerchants, { query })).items).toEqual([]);
    expect(
      await outcomesOf([
        buyer.call(routes.getMerchant, { params: { id: merchantId } }),
        market.order(buyer, vendor),
      ]),
    ).toEqual(['not_found', 'not_found']);
  });

  test.runIf(onPostgres)('leaves behind no stall that was being set up', async () => {
    const body = { name: 'Too Late', addressText: 'Main St', ...AUSTIN };
    for (let round = 0; round < 5; round++) {
      const owner = await market.member('merchant', 'Test Vendor');
      const [deletion] = await outcomesOf([
        owner.call(routes.deleteMe),
        owner.call(routes.createMerchant, { body }),
      ]);
      const stalls = await rowsOf('merchants', { userId: owner.user.id });
      expect([deletion, stalls.filter(stall => !stall.deletedAt)]).toEqual(['ok', []]);
    }
  });

  test.runIf(onPostgres)('never succeeds together with a new order or top-up', async () => {
    const buyer = await market.consumer({ balanceMinor: 20_000 });
    for (let round = 0; round < 15; round++) {
      const [vendor, leaver] = [await market.merchant(), await market.consumer()];
      const races = [
        [market.order(buyer, vendor), vendor.call(routes.deleteMe)],
        [startTopUp(leaver, 500), leaver.call(routes.deleteMe)],
      ];
      for (const outcomes of await Promise.all(races.map(outcomesOf))) {
        expect(outcomes.filter(outcome => outcome === 'ok')).toHaveLength(1);
        expect(outcomes).not.toContain('internal');
      }
    }
  });
});

test('an account with no role is erased once it has been unused for 30 days', async () => {
  const people = [await market.signIn(), await market.signIn(), await market.consumer()];
  const stillThere = () =>
    Promise.all(people.map(async ({ email }) => (await rowsOf('users', { email })).length));
  await market.advance(30 * 86_400 - 1);
  await market.signIn(people[1].email);
  expect(await stillThere()).toEqual([1, 1, 1]);
  await market.advance(1);
  expect(await stillThere()).toEqual([0, 1, 1]);
});

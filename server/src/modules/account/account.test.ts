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
    const [consumer, merchant] = [
      await market.consumer({ balanceMinor: 900 }),
      await market.merchant(),
    ];
    await expect(consumer.call(routes.deleteMe)).rejects.toThrow('still holds $9.00');
    await market.order(consumer, merchant);
    await expectBlocked(consumer, ['orders']);
    await expectBlocked(merchant, ['orders']);

    await holdGateway(market);
    await startTopUp(consumer, 500);
    await expectBlocked(consumer, ['orders', 'topups']);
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
    const consumer = await market.consumer({ name: 'Regular', balanceMinor: 900 });
    const merchant = await market.merchant();
    await consumer.call(routes.updateMe, { body: { phone: '512 555 0100' } });
    const { id } = await market.order(consumer, merchant, { until: 'collected', note: 'Red coat' });
    await consumer.call(routes.reportProblem, { params: { id }, body: { text: 'Call 555 0100' } });
    const wallet = await consumer.call(routes.getWallet);
    await consumer.call(routes.deleteMe);

    expect((await consumer.send(routes.getMe)).status).toBe(401);
    expect(await rowsOf('users', { id: consumer.user.id })).toMatchObject([
      { email: null, phone: null, displayName: 'Deleted account' },
    ]);
    expect(await merchant.call(routes.getOrder, { params: { id } })).toMatchObject({
      consumerName: 'Deleted account',
      note: null,
    });
    expect(await rowsOf('cases', { orderId: id })).toMatchObject([
      { summary: 'The report was erased with its account.' },
    ]);
    expect(await rowsOf('ledgerEntries', { walletId: wallet.id })).toHaveLength(2);
    expect((await market.signIn(consumer.email)).user).toBeNull();
  });

  test('unlists a stall, writes off what it owes, stops its fees and erases its payout account', async () => {
    const [consumer, merchant] = [
      await market.consumer(),
      await market.merchant({ name: 'Last Day' }),
    ];
    const merchantId = merchant.profile.id;
    await linkAccount(merchant);
    await market.advance(86_400);
    expect((await merchant.call(routes.listFees)).owedMinor).toBe(100);
    await merchant.call(routes.deleteMe);
    await market.advance(2 * 86_400);

    expect(await rowsOf('dailyFees', { merchantId })).toMatchObject([{ status: 'written_off' }]);
    expect(await rowsOf('payoutAccounts', { merchantId })).toEqual([]);
    const query = { ...AUSTIN, q: 'Last Day' };
    expect((await consumer.call(routes.searchMerchants, { query })).items).toEqual([]);
    expect(
      await outcomesOf([
        consumer.call(routes.getMerchant, { params: { id: merchantId } }),
        market.order(consumer, merchant),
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
      const profiles = await rowsOf('merchants', { userId: owner.user.id });
      expect([deletion, profiles.filter(profile => !profile.deletedAt)]).toEqual(['ok', []]);
    }
  });

  test.runIf(onPostgres)('never succeeds together with a new order or top-up', async () => {
    const consumer = await market.consumer({ balanceMinor: 20_000 });
    for (let round = 0; round < 15; round++) {
      const [merchant, leaver] = [await market.merchant(), await market.consumer()];
      const races = [
        [market.order(consumer, merchant), merchant.call(routes.deleteMe)],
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

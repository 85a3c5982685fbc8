import { randomUUID } from 'node:crypto';
import { routes } from '@vendor-wallet/contract';
import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { balanceOf, entriesOf, sharedMarket } from '../../../test/support/market.ts';
import { transact } from '../../platform/context.ts';
import { closeWallet, legsOf, post } from './index.ts';

const market = sharedMarket();
const pomerchant = (...transfers) => transact(market.ctx, tx => post(tx, transfers));

async function newWallet() {
  const owner = await market.consumer();
  const walletId = (await owner.call(routes.getWallet)).id;
  const change = (amountMinor, type = 'topup') => ({
    name: randomUUID(),
    type,
    legs: legsOf(amountMinor, { from: { account: 'card_clearing' }, to: { walletId } }),
  });
  return { owner, walletId, change };
}

test('each entry records the balance after it, also within one batch over two wallets', async () => {
  const [one, two] = [await newWallet(), await newWallet()];
  await pomerchant(one.change(500), two.change(70), one.change(-200), one.change(1));
  const { items } = await one.owner.call(routes.listEntries);
  expect(items.map(entry => entry.balanceAfterMinor)).toEqual([301, 300, 500]);
  expect([await balanceOf(one.owner), await balanceOf(two.owner)]).toEqual([301, 70]);
});

test('history pages have no gaps or repeats while new entries arrive, and filter by kind', async () => {
  const { owner, change } = await newWallet();
  const amounts = Array.from({ length: 100 }, (_, index) => index + 1);
  await pomerchant(...amounts.map(amount => change(amount, amount === 7 ? 'refund' : 'topup')));

  const first = await owner.call(routes.listEntries);
  await pomerchant(change(9999));
  const second = await owner.call(routes.listEntries, { query: { page: first.next } });
  expect([...first.items, ...second.items].map(entry => entry.amountMinor)).toEqual(
    amounts.reverse(),
  );
  expect(second.next).toBeNull();

  const refunds = await owner.call(routes.listEntries, { query: { type: 'refund' } });
  expect(refunds.items.map(entry => entry.amountMinor)).toEqual([7]);
});

test('an entry stores why it was made as a code and values, and is worded when it is read', async () => {
  const [consumer, merchant] = [
    await market.consumer({ balanceMinor: 900 }),
    await market.merchant(),
  ];
  const { id, number } = await market.order(consumer, merchant, { until: 'collected' });
  const stored = market.db.selectFrom('ledgerEntries').select(['reason', 'memo']);
  const ofWallets = stored.where('orderId', '=', id).where('walletId', 'is not', null);
  expect(await ofWallets.orderBy('seq').execute()).toEqual([
    { reason: { code: 'order_paid', merchantName: 'Taco Truck' }, memo: null },
    { reason: { code: 'sale', orderNumber: number }, memo: null },
  ]);
  expect((await merchant.call(routes.listEntries)).items).toMatchObject([
    { memo: `Order ${number}` },
  ]);
});

describe('the database refuses', () => {
  test('an overdraft, and with it the whole batch', async () => {
    const { owner, change } = await newWallet();
    await expect(pomerchant(change(100), change(-101))).rejects.toMatchObject({
      problem: { code: 'insufficient_balance' },
    });
    expect([await balanceOf(owner), await entriesOf(owner)]).toEqual([0, []]);
  });

  test('a transfer that does not sum to zero', async () => {
    const { owner, walletId, change } = await newWallet();
    await expect(
      pomerchant({ ...change(1), legs: [{ walletId, amountMinor: 100 }] }),
    ).rejects.toThrow('sum to zero');
    expect(await balanceOf(owner)).toBe(0);
  });

  test('the same transfer twice', async () => {
    const { owner, change } = await newWallet();
    const transfer = change(100);
    await pomerchant(transfer);
    await expect(pomerchant(transfer)).rejects.toThrow('transfer_happens_once');
    expect(await balanceOf(owner)).toBe(100);
  });

  test('settling an order under a second name', async () => {
    const { walletId, change } = await newWallet();
    const legs = legsOf(900, { from: { account: 'held_orders' }, to: { walletId } });
    await expect(
      pomerchant({ ...change(1, 'refund'), orderId: randomUUID(), legs }),
    ).rejects.toMatchObject({ constraint: 'order_releases_what_it_holds' });
  });

  test('money for a wallet that does not exist, or is closed', async () => {
    const { walletId, change } = await newWallet();
    const legs = legsOf(1, { from: { account: 'bank' }, to: { walletId: randomUUID() } });
    await expect(pomerchant({ ...change(1), legs })).rejects.toThrow(
      'entry_moves_money_on_one_account',
    );
    await transact(market.ctx, tx => closeWallet(tx, walletId));
    await expect(pomerchant(change(1))).rejects.toThrow('takes no more money');
  });

  test.each([
    'update ledger_entries set amount_minor = 1',
    'delete from ledger_entries',
    'truncate ledger_entries',
  ])('%s', async statement => {
    await expect(sql.raw(statement).execute(market.db)).rejects.toThrow('append-only');
  });
});

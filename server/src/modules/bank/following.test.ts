import { routes } from '@vendor-wallet/contract';
import { afterEach, expect, test, vi } from 'vitest';
import {
  changeProfile,
  feesOf,
  linkAccount,
  passNights,
  WEDNESDAY_NOON,
} from '../../../test/support/fees.ts';
import { balanceOf, sharedMarket } from '../../../test/support/market.ts';
import { linesOf, newFile } from '../../../test/support/operator.ts';
import { audit, operate } from '../operator/index.ts';

const market = sharedMarket({ at: WEDNESDAY_NOON });
afterEach(async () => expect((await audit(market.ctx)).faults).toEqual([]));

const run = (command, subject, more) =>
  operate(market.ctx, { command, subject, reason: 'Agreed', by: 'ops', ...more }, () => {});
const now = () => market.ctx.clock.now().toISOString();
const setupOf = merchant => merchant.call(routes.getPayoutSetup);
const payoutsOf = async merchant => (await merchant.call(routes.listPayouts)).items;
const debitsOf = async merchant => (await merchant.call(routes.listFeeDebits)).items;

/** Exports what waits, and gives the step that confirms it. */
async function exportBatch(file = newFile('bank.csv')) {
  await run('bank export', undefined, { file });
  const { id } = await market.db
    .selectFrom('bankBatches')
    .select('id')
    .where('confirmedAt', 'is', null)
    .executeTakeFirst();
  return () => run('bank confirm', String(id));
}

async function sendToBank() {
  const confirm = await exportBatch();
  await confirm();
}

async function bankMailsTo({ email }) {
  await market.advance(1);
  return market.mails.filter(({ to, subject }) => to === email && /^(Payout|Debit)/.test(subject));
}
const subjectsTo = async merchant => (await bankMailsTo(merchant)).map(mail => mail.subject);

/** With notifications off, which must not stop this mail. */
async function linkedMerchant() {
  const merchant = await market.merchant();
  await merchant.call(routes.updateMe, { body: { notificationsEnabled: false } });
  await linkAccount(merchant);
  return merchant;
}

async function paidOut(body = {}) {
  const merchant = await linkedMerchant();
  await market.topUp(merchant, 2000);
  return [merchant, await merchant.call(routes.requestPayout, { body })];
}

async function debitedFor(nights) {
  const merchant = await linkedMerchant();
  await changeProfile(merchant, { autoDebit: true });
  await passNights(market, merchant, nights);
  return merchant;
}

test('a payout is requested until its batch is confirmed, then sent, then returned', async () => {
  const [merchant, payout] = await paidOut({ autoDebit: true });
  expect(payout).toMatchObject({
    status: 'requested',
    maskedReference: '•••• 6789',
    reference: expect.stringMatching(/^P[\dA-F]{14}$/),
    createdAt: now(),
    sentAt: null,
  });
  const confirm = await exportBatch();
  expect(await payoutsOf(merchant)).toEqual([payout]);

  await market.advance(600);
  await confirm();
  await confirm();
  const sent = { ...payout, status: 'sent', sentAt: now() };
  expect(await payoutsOf(merchant)).toEqual([sent]);

  await market.advance(600);
  await run('bank returned', payout.id);
  const returned = { ...sent, status: 'returned', returnedAt: now() };
  expect(await payoutsOf(merchant)).toEqual([returned]);
  expect((await merchant.call(routes.listEntries)).items).toMatchObject([
    { type: 'refund', bankTransfer: returned },
    { type: 'payout', bankTransfer: returned },
    { type: 'topup', bankTransfer: null },
  ]);

  const mails = await bankMailsTo(merchant);
  expect(mails.map(({ subject }) => subject)).toEqual([
    'Payout of $20.00 requested',
    'Payout of $20.00 sent',
    'Payout of $20.00 returned by your bank',
  ]);
  expect(mails[1].text).toContain('your account •••• 6789');
  expect(mails[1].text).toContain(`10 June 2026, 12:10 CDT\nReference: ${payout.reference}`);
  expect(mails[2].text).toContain('unlinked that account, and automatic debit is off');
});

test('why an account was unlinked is told until another is linked', async () => {
  const [merchant, payout] = await paidOut({ autoDebit: true });
  await sendToBank();
  await run('bank returned', payout.id);

  expect((await setupOf(merchant)).unlinked).toEqual({
    cause: 'payout_returned',
    maskedReference: '•••• 6789',
    endedAutoDebit: true,
    unlinkedAt: now(),
  });
  await linkAccount(merchant);
  expect((await setupOf(merchant)).unlinked).toBeNull();
});

test('a return from an earlier account leaves the new one, and does not claim otherwise', async () => {
  const [merchant, payout] = await paidOut();
  await sendToBank();
  const { payoutAccountId: id } = await linkAccount(merchant);

  await run('bank returned', payout.id);

  expect(await setupOf(merchant)).toMatchObject({ account: { id }, unlinked: null });
  expect((await bankMailsTo(merchant)).at(-1).text).not.toContain('unlinked');
});

test('a payout that came back before its batch was confirmed is never called sent', async () => {
  const [merchant, payout] = await paidOut();
  await paidOut();
  const confirm = await exportBatch();
  await run('bank returned', payout.id);
  await confirm();

  expect(await payoutsOf(merchant)).toMatchObject([{ status: 'returned', sentAt: null }]);
  expect(await subjectsTo(merchant)).not.toContain('Payout of $20.00 sent');
});

test('confirming a batch tells the phone', async () => {
  const [merchant] = await paidOut();
  const confirm = await exportBatch();
  const heard = vi.fn();
  market.ctx.bus.subscribe(heard);

  await confirm();

  expect(heard).toHaveBeenCalledWith({
    kind: 'hint',
    userId: merchant.user.id,
    topics: ['wallet'],
  });
});

test('a cancelled payout says so', async () => {
  const [merchant, payout] = await paidOut();
  await run('bank cancel', payout.id);

  expect(await payoutsOf(merchant)).toEqual([
    { ...payout, status: 'cancelled', returnedAt: now() },
  ]);
  expect((await subjectsTo(merchant)).at(-1)).toBe('Payout of $20.00 cancelled');
});

test('the mail of a debit names its mandate as the bank’s file does', async () => {
  const merchant = await debitedFor(1);
  const file = newFile('bank.csv');
  const confirm = await exportBatch(file);
  await confirm();

  const [{ text }] = await bankMailsTo(merchant);
  const [, reference, mandate] = /Reference: (\w+)\nMandate: (\w{32})$/.exec(text);
  expect(linesOf(file).find(line => line.includes(reference))).toContain(`,${mandate},`);
});

test('a returned debit says why fees are owed again, in one mail with those that it cancels', async () => {
  const merchant = await debitedFor(1);
  await sendToBank();
  await passNights(market, merchant, 2);

  await run('bank returned', (await debitsOf(merchant)).at(-1).id);

  const statuses = (await debitsOf(merchant)).map(({ status }) => status);
  expect(statuses).toEqual(['cancelled', 'cancelled', 'returned']);
  expect(await feesOf(merchant)).toMatchObject({ owedMinor: 300, feeStatus: 'suspended' });
  expect((await setupOf(merchant)).unlinked).toMatchObject({ cause: 'debit_returned' });
  const mails = await bankMailsTo(merchant);
  expect(mails.map(({ subject }) => subject)).toEqual([
    'Debit of $1.00 for daily fees',
    'Debit of $1.00 returned by your bank',
  ]);
  expect(mails[1].text).toMatch(
    /owed again.*cancelled \$2\.00 of other debits.*unlinked that account, and automatic debit is off/s,
  );
});

test('a waiting debit can be cancelled, once, and its fees are owed again with no block', async () => {
  const merchant = await debitedFor(2);
  const [second, first] = await debitsOf(merchant);

  await run('bank cancel', first.id);
  expect((await run('bank cancel', first.id)).report.outcome).toBe('unchanged');

  expect(await debitsOf(merchant)).toMatchObject([
    { status: 'requested' },
    { status: 'cancelled' },
  ]);
  expect(await feesOf(merchant)).toMatchObject({ owedMinor: 100 });
  expect(await balanceOf(merchant)).toBe(0);
  expect(await setupOf(merchant)).toMatchObject({ account: {}, debitsBlocked: false });
  expect(await subjectsTo(merchant)).toEqual(['Debit of $1.00 cancelled']);
  await sendToBank();
  await expect(run('bank cancel', second.id)).rejects.toThrow('Only a debit that awaits export');
});

test('while transfers are paused, the setup says so and a payout is refused', async () => {
  const merchant = await linkedMerchant();
  await market.topUp(merchant, 2000);
  const pauseAt = restoredAtSeq =>
    market.db.updateTable('restoreWatch').set({ restoredAtSeq }).execute();

  await pauseAt(0);
  expect(await setupOf(merchant)).toMatchObject({ paused: true });
  await expect(merchant.call(routes.requestPayout)).rejects.toThrow('paused');
  await pauseAt(null);

  expect(await setupOf(merchant)).toMatchObject({ paused: false });
});

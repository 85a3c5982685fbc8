import { routes } from '@vendor-wallet/contract';
import { beforeEach, expect, test } from 'vitest';
import {
  changeProfile,
  linkAccount,
  passNights,
  runCommand,
  untilEvening,
  WEDNESDAY_NOON,
} from '../../../test/support/fees.ts';
import { sharedMarket } from '../../../test/support/market.ts';
import { returnDebit } from './returns.ts';

const mailServer = { down: false, received: [] };
const market = sharedMarket({
  at: WEDNESDAY_NOON,
  env: { LOG_LEVEL: 'silent' },
  async sendMail(mail) {
    if (mailServer.down) {
      throw new Error('The mail server is down.');
    }
    mailServer.received.push(mail);
  },
});
beforeEach(async () => passNights(market, await market.merchant()));

const warningsTo = ({ email }) =>
  mailServer.received.filter(mail => mail.to === email && mail.subject.includes('not covered'));
const payOut = merchant => merchant.call(routes.requestPayout, { body: {} });

async function withAccount({ balanceMinor, autoDebit = false }) {
  const merchant = await market.merchant();
  await linkAccount(merchant);
  await changeProfile(merchant, { autoDebit });
  const topUp = balanceMinor && (await market.topUp(merchant, balanceMinor));
  return Object.assign(merchant, { topUp });
}

/** Each makes a merchant whose fee is covered, and gives the step that uncovers it. */
const CAUSES = {
  async 'a payout'() {
    const merchant = await withAccount({ balanceMinor: 2000 });
    return [merchant, () => payOut(merchant)];
  },
  async 'switching automatic debit off'() {
    const merchant = await withAccount({ autoDebit: true });
    return [merchant, () => changeProfile(merchant, { autoDebit: false })];
  },
  async 'removing the account'() {
    const merchant = await withAccount({ autoDebit: true });
    return [merchant, () => merchant.call(routes.removePayoutAccount)];
  },
  async 'changing the account'() {
    const merchant = await withAccount({ autoDebit: true });
    return [merchant, () => linkAccount(merchant)];
  },
  async 'a refund of a sale'() {
    const merchant = await market.merchant();
    const consumer = await market.consumer({ balanceMinor: 2000 });
    const order = await market.order(consumer, merchant, { until: 'collected' });
    return [merchant, () => runCommand(market, 'refund', { subject: order.id })];
  },
  async 'a chargeback'() {
    const merchant = await withAccount({ balanceMinor: 500 });
    return [merchant, () => runCommand(market, 'chargeback', { subject: merchant.topUp.id })];
  },
  async 'a returned debit'() {
    const merchant = await withAccount({ autoDebit: true });
    await passNights(market, merchant);
    const { items } = await merchant.call(routes.listFeeDebits);
    return [merchant, () => returnDebit(market.ctx, items[0].id, 'case:1')];
  },
};

test.each(Object.keys(CAUSES))('%s after 18:00 brings the warning, once', async cause => {
  const [merchant, uncover] = await CAUSES[cause]();
  await untilEvening(market, merchant);
  await market.advance(3600);
  expect(warningsTo(merchant)).toEqual([]);

  await uncover();
  await market.advance(60);
  await market.advance(3600);

  expect(warningsTo(merchant)).toHaveLength(1);
});

test('a stall that sets up after 18:00 is warned', async () => {
  await untilEvening(market, await market.merchant(), -3600);
  const merchant = await market.merchant();
  await market.advance(60);
  expect(warningsTo(merchant)).toHaveLength(1);
});

test('a night has one warning, however often its fee is uncovered or the pin moves', async () => {
  const merchant = await withAccount({});
  await untilEvening(market, merchant);
  await market.topUp(merchant, 2000);
  await market.advance(60);
  await payOut(merchant);
  await changeProfile(merchant, { lat: 31.76, lng: -106.49 });
  await market.advance(2 * 3600);
  expect(warningsTo(merchant)).toHaveLength(1);
});

test('a warning that has stopped being true stays unsent, and leaves room for one that is', async () => {
  const merchant = await withAccount({});
  mailServer.down = true;
  await untilEvening(market, merchant);
  await market.topUp(merchant, 2000);
  mailServer.down = false;
  await market.advance(3600);
  expect(warningsTo(merchant)).toEqual([]);

  await payOut(merchant);
  await market.advance(60);
  expect(warningsTo(merchant)).toHaveLength(1);
});

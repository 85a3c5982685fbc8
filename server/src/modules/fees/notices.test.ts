import { routes } from '@vendor-wallet/contract';
import { expect, test } from 'vitest';
import {
  changeProfile,
  feesOf,
  linkAccount,
  passNights,
  untilEvening,
  WEDNESDAY_NOON,
} from '../../../test/support/fees.ts';
import { sharedMarket } from '../../../test/support/market.ts';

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

const UNCOVERED = "Tonight's $1.00 daily fee is not covered";
const ARREARS = 'Your stall is in arrears: $1.00 to pay';
const SUSPENDED = 'Your stall is suspended: pay $3.00 to trade again';
const RECEIPT = 'Receipt: $5.00 added to your wallet';
const RETURN = 'Your fees are settled, and your stall is active again';

const mailsTo = merchant => mailServer.received.filter(mail => mail.to === merchant.email);
const subjectsFor = merchant => mailsTo(merchant).map(mail => mail.subject);

test('one mail for each occasion: 18:00, arrears, suspension and return', async () => {
  const merchant = await market.merchant();
  await untilEvening(market, merchant, 1);
  expect(subjectsFor(merchant)).toEqual([]);
  await market.advance(1);
  expect(subjectsFor(merchant)).toEqual([UNCOVERED]);

  for (let quarterDay = 0; quarterDay < 18; quarterDay++) {
    await market.advance(6 * 3600);
  }
  await market.topUp(merchant, 500);
  await untilEvening(market, merchant);

  expect(subjectsFor(merchant)).toEqual([
    UNCOVERED,
    ARREARS,
    UNCOVERED,
    UNCOVERED,
    SUSPENDED,
    RECEIPT,
    RETURN,
  ]);
  expect(mailsTo(merchant)[0].text).toContain('customers cannot find you');
  expect(mailsTo(merchant)[3].text).toMatch(/already owe \$2\.00.*your stall is suspended/s);
});

test('nobody is warned whose fee is covered or whose notifications are off', async () => {
  const merchants = await Promise.all([1, 2, 3].map(() => market.merchant()));
  const [funded, debited, silent] = merchants;
  await market.topUp(funded, 500);
  await linkAccount(debited);
  await changeProfile(debited, { autoDebit: true });
  await silent.call(routes.updateMe, { body: { notificationsEnabled: false } });

  await untilEvening(market, funded);
  await passNights(market, funded, 3);

  expect(merchants.flatMap(subjectsFor)).toEqual([RECEIPT]);
});

test('while mail is down fees go on, and what still matters arrives later, in order', async () => {
  const merchant = await market.merchant();
  mailServer.down = true;
  await untilEvening(market, merchant);
  await passNights(market, merchant, 3);
  mailServer.down = false;
  expect(await feesOf(merchant)).toMatchObject({ feeStatus: 'suspended' });
  await market.topUp(merchant, 500);

  await market.advance(3600);
  await market.advance(3600);

  expect(subjectsFor(merchant)).toEqual([ARREARS, SUSPENDED, RECEIPT, RETURN]);
});

import { randomUUID } from 'node:crypto';
import { afterEach, beforeEach } from 'vitest';
import { sealAccount } from '../../src/modules/bank/index.ts';
import { operate } from '../../src/modules/operator/index.ts';
import { startMarket } from './market.ts';

/** Friday 12 June, at noon in Austin and at seven in the evening in Berlin. */
const FRIDAY = '2026-06-12T17:00:00.000Z';

export const ACH_SETTINGS = {
  COMPANY_NAME: 'Mercado Añejo & Co',
  ACH_ROUTING_NUMBER: '0210-0002-1',
  ACH_COMPANY_ID: '1 12-3456789',
};

export const SEPA_SETTINGS = {
  CURRENCY: 'EUR',
  COMPANY_NAME: 'Märkte & Söhne',
  SEPA_IBAN: 'de02 1203 0000 0000 2020 51',
  SEPA_BIC: 'byladem1001',
  SEPA_CREDITOR_ID: 'de98 zzz 09999999999',
};

export const achAccount = more => ({
  scheme: 'ach',
  holder: 'Test Vendor',
  routingNumber: '110000000',
  accountNumber: '000123456789',
  accountType: 'checking',
  ...more,
});

export const ibanAccount = more => ({
  scheme: 'iban',
  holder: 'Test Vendor',
  iban: 'DE89370400440532013000',
  ...more,
});

/** A market for each test, whose transfers are put in place directly, so that they can be anything. */
export function bankDesk(env) {
  const desk = {};
  beforeEach(async () => {
    const market = await startMarket({ env, at: FRIDAY });
    const { ctx, db } = market;
    const merchant = await market.merchant();
    const usualAccount = env.CURRENCY === 'EUR' ? ibanAccount() : achAccount();

    const storeMandate = kind =>
      db
        .insertInto('debitMandates')
        .values({
          merchantId: merchant.profile.id,
          accountId: randomUUID(),
          kind,
          agreedBy: merchant.user.id,
          agreedAt: new Date('2026-05-31T22:30:00Z'),
          words: 'I agree.',
          endedAt: ctx.clock.now(),
        })
        .returning('id')
        .executeTakeFirst();

    /** Leaves a transfer waiting for the bank. */
    async function wait(
      kind,
      amountMinor,
      { account = usualAccount, person = merchant, mandate, ...more } = {},
    ) {
      const wallet = await db
        .selectFrom('wallets')
        .select('id')
        .where('userId', '=', person.user.id)
        .executeTakeFirst();
      const transfer = {
        id: randomUUID(),
        kind,
        amountMinor,
        walletId: wallet.id,
        sealedAccount: sealAccount(ctx, account),
        mandateId: mandate && (await storeMandate(mandate)).id,
        createdAt: ctx.clock.now(),
        ...more,
      };
      await db.insertInto('bankTransfers').values(transfer).execute();
      return transfer;
    }

    async function bank(command, input) {
      const request = { command: `bank ${command}`, reason: 'Daily run', by: 'test', ...input };
      return (await operate(ctx, request, () => {})).report;
    }
    Object.assign(desk, market, { wait, bank });
  });
  afterEach(() => desk.close());
  return desk;
}

/** What every format tells of a transfer. */
export const filed = ({ id, kind, amountMinor, walletId }) => ({ id, kind, amountMinor, walletId });

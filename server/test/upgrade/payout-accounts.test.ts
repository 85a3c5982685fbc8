import { routes } from '@vendor-wallet/contract';
import { expect, onTestFinished, test } from 'vitest';
import { openAccount } from '../../src/modules/bank/index.ts';
import { checkOlderAccounts } from '../../src/modules/bank/older-accounts.ts';
import { seal, sha256, unseal } from '../../src/platform/crypto.ts';
import { openRelease, readRelease } from '../support/releases.ts';

const RELEASE = '0.1.0-every-ending.json.gz';
/** It has a balance and no bank transfers. The other has a debit and a payout. */
const UNLUCKY = 'unlucky-merchant@example.com';

function sealAsReleased(reference) {
  const [, secret, hex] = /'(whsec_[^']+)', '\\x(\w+)'/.exec(readRelease(RELEASE).dump);
  const dataKey = unseal(sha256(secret), Buffer.from(hex, 'hex'));
  return seal(dataKey, Buffer.from(JSON.stringify({ holder: 'Jalapeño LLC', reference })));
}

async function upgradeWith(email, reference) {
  const { market } = await openRelease(
    RELEASE,
    `update merchants set auto_debit = true from users where users.id = user_id and email = '${email}';
    update payout_accounts set sealed = '\\x${sealAsReleased(reference).toString('hex')}'
    from merchants where merchants.id = merchant_id and auto_debit`,
  );
  onTestFinished(market.close);
  return { market, merchant: await market.signIn(email) };
}

async function mailsOnAccounts(market) {
  await market.advance(3600);
  return market.mails.filter(({ subject }) => /account/i.test(subject));
}

test('an account that passes carries over as checking, and its transfers name it', async () => {
  const { market, merchant } = await upgradeWith('merchant@example.com', '021000021 1234 5678');

  const { account, unlinked } = await merchant.call(routes.getPayoutSetup);

  expect([account, unlinked]).toMatchObject([{ maskedReference: '•••• 5678' }, null]);
  const stored = await market.db
    .selectFrom('payoutAccounts')
    .selectAll()
    .where('id', '=', account.id)
    .executeTakeFirst();
  expect(stored.maskedReference).toBe('•••• 5678');
  expect(openAccount(market.ctx, stored.sealed)).toEqual({
    scheme: 'ach',
    holder: 'Jalapeño LLC',
    routingNumber: '021000021',
    accountNumber: '12345678',
    accountType: 'checking',
  });
  expect(await market.db.selectFrom('bankTransfers').select('maskedReference').execute()).toEqual(
    Array(2).fill({ maskedReference: '•••• 5678' }),
  );
  expect(await mailsOnAccounts(market)).toEqual([]);
});

test.each(['CHASE 1234', '021000022 12345678', '4242 4242 4242 4242'])(
  'the account %s is erased, and its merchant is asked again before a payout',
  async reference => {
    const { market, merchant } = await upgradeWith(UNLUCKY, reference);

    expect(await merchant.call(routes.getPayoutSetup)).toMatchObject({
      account: null,
      unlinked: { cause: 'details_invalid', maskedReference: null, endedAutoDebit: true },
    });
    await expect(merchant.call(routes.requestPayout)).rejects.toMatchObject({
      code: 'payout_account_required',
    });
    expect(
      await market.db.selectFrom('payoutAccounts').select('maskedReference').execute(),
    ).toEqual([{ maskedReference: '•••• 6789' }]);
    const mails = await mailsOnAccounts(market);
    expect(mails).toMatchObject([{ to: UNLUCKY, text: expect.stringMatching(/link/i) }]);
    expect(mails[0].text).not.toContain(reference.slice(-4));
  },
);

test('servers that start together check an account once', async () => {
  const { market, merchant } = await upgradeWith(UNLUCKY, '021000021 12345678');
  await market.db
    .updateTable('payoutAccounts')
    .set({ sealed: sealAsReleased('CHASE 1234'), maskedReference: null })
    .execute();

  await Promise.all([1, 2, 3].map(() => checkOlderAccounts(market.ctx)));

  expect((await merchant.call(routes.getPayoutSetup)).account).toBeNull();
  expect((await mailsOnAccounts(market)).map(({ to }) => to).sort()).toEqual([
    'merchant@example.com',
    UNLUCKY,
  ]);
});

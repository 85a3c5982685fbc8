import { MerchantProfile, routes } from '@vendor-wallet/contract';
import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { AUSTIN, balanceOf, sharedMarket, startMarket } from '../../test/support/market.ts';
import { transact } from '../platform/context.ts';
import { DEMO_EMAILS, seedDemo } from './index.ts';

async function listed(market, radius = 100) {
  const customer = await market.signIn(DEMO_EMAILS.customer);
  return (await customer.call(routes.searchMerchants, { query: { ...AUSTIN, radius } })).items;
}

async function profileOf(market, email) {
  const owner = await market.signIn(email);
  return owner.call(routes.getMerchant, { params: { id: owner.user.merchantId } });
}

async function ownMarket(options) {
  const market = await startMarket(options);
  onTestFinished(() => market.close());
  return market;
}

describe('a sandbox filled by two starts at once', () => {
  // 00:02 in Austin, when the day has begun and its fee has not fallen.
  const market = sharedMarket({ at: '2031-03-10T05:02:00Z' });
  beforeAll(() => Promise.all([seedDemo(market.ctx), seedDemo(market.ctx)]).then(() => {}));

  test('has a dozen vendors, some of them beyond the city', async () => {
    expect(await listed(market)).toHaveLength(12);
    expect(await listed(market, 10)).toHaveLength(7);
  });

  test('each has a photo, a preparation time, and a profile that its owner could save unchanged', async () => {
    for (const merchant of await listed(market)) {
      expect(merchant).toMatchObject(MerchantProfile.parse(merchant));
      expect(merchant.prepMinutes).toBeGreaterThan(0);
      const photo = await fetch(market.url + merchant.photoUrl);
      expect((await photo.blob()).type).toBe('image/webp');
    }
  });

  test('the customer has an empty wallet, and tacos cost 4.50', async () => {
    expect(await balanceOf(await market.signIn(DEMO_EMAILS.customer))).toBe(0);
    const { menu } = await profileOf(market, DEMO_EMAILS.merchant);
    expect(menu[0]).toMatchObject({ name: 'Tacos', priceMinor: 450, available: true });
  });

  test('one more vendor owes exactly one fee', async () => {
    expect(await profileOf(market, DEMO_EMAILS.inArrears)).toMatchObject({ feeStatus: 'arrears' });
    const fees = await market.db.selectFrom('dailyFees').select('status').execute();
    expect(fees).toEqual([{ status: 'unpaid' }]);
  });

  test('the dozen are still trading after five nights without a sale', async () => {
    await market.advance(5 * 86_400);
    expect(await listed(market)).toHaveLength(12);
  });

  test('a demo account that was deleted stays deleted at the next start', async () => {
    await (await market.signIn(DEMO_EMAILS.merchant)).call(routes.deleteMe);
    await seedDemo(market.ctx);
    expect(await listed(market)).toHaveLength(11);
  });
});

test('a start that dies leaves nothing, and the next does it all', async () => {
  const market = await ownMarket();
  const dying = transact(market.ctx, async tx => {
    await seedDemo(tx);
    throw new Error('killed');
  });
  await expect(dying).rejects.toThrow('killed');
  expect(await market.db.selectFrom('users').select('id').execute()).toEqual([]);

  await seedDemo(market.ctx);
  expect(await listed(market)).toHaveLength(12);
});

test.each([
  ['JPY', 5],
  ['KWD', 4500],
])(
  'in %s tacos cost %i minor units, and an email in use is left alone',
  async (CURRENCY, price) => {
    const market = await ownMarket({ env: { CURRENCY } });
    const earlier = await market.consumer({ email: DEMO_EMAILS.inArrears });
    await seedDemo(market.ctx);
    expect((await profileOf(market, DEMO_EMAILS.merchant)).menu[0].priceMinor).toBe(price);
    expect(await earlier.call(routes.getMe)).toEqual(earlier.user);
  },
);

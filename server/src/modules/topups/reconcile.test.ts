import { routes } from '@vendor-wallet/contract';
import { describe, expect, test } from 'vitest';
import { sharedMarketWithProvider } from '../../../test/support/card-provider.ts';
import { WEDNESDAY_NOON } from '../../../test/support/fees.ts';
import {
  CREDITED,
  eventsOf,
  failed,
  newTopUp,
  PENDING,
  standingOf,
  startTopUp,
} from '../../../test/support/topups.ts';

const HALF_HOUR_SECONDS = 30 * 60;
const market = sharedMarketWithProvider({ at: WEDNESDAY_NOON });

/** A top-up that has ended at the provider, whose webhook was lost. */
async function unreported(state) {
  const topUp = await newTopUp(market);
  market.provider.charges.get(topUp.gatewayIntentId).state = state;
  return topUp;
}

const casesNaming = intentId =>
  market.db.selectFrom('cases').select('kind').where('summary', 'like', `%${intentId}%`).execute();

describe('a top-up that is pending for 30 minutes', () => {
  test('is abandoned, and a later payment opens a case in place of a credit', async () => {
    const topUp = await newTopUp(market);
    await market.advance(HALF_HOUR_SECONDS - 1);
    expect(await standingOf(market, topUp)).toEqual(PENDING);
    await market.advance(1);
    expect(await standingOf(market, topUp)).toEqual(failed('abandoned'));
    expect(await market.provider.pay(topUp.gatewayIntentId)).toBe(200);
    expect(await standingOf(market, topUp)).toEqual(failed('abandoned', 'stranded_payment'));
  });

  test('is declined if the gateway says that it failed', async () => {
    const topUp = await unreported('refused');
    await market.advance(HALF_HOUR_SECONDS);
    expect(await standingOf(market, topUp)).toEqual(failed('declined'));
  });

  test('waits for its webhook if the gateway says that it was paid, under a case that then closes', async () => {
    const topUp = await unreported('captured');
    await market.advance(HALF_HOUR_SECONDS);
    await market.advance(HALF_HOUR_SECONDS);
    expect(await standingOf(market, topUp)).toEqual({ ...PENDING, cases: ['missing_webhook'] });
    await market.provider.notify(topUp.gatewayIntentId);
    expect(await standingOf(market, topUp)).toEqual(CREDITED);
  });

  test('stays pending while the gateway is down, which is asked again', async () => {
    const topUp = await newTopUp(market);
    market.provider.beforeCall = () => Promise.reject(new Error('Down.'));
    await market.advance(HALF_HOUR_SECONDS);
    expect(await standingOf(market, topUp)).toEqual(PENDING);
    market.provider.beforeCall = null;
    await market.advance(60);
    expect(await standingOf(market, topUp)).toEqual(failed('abandoned'));
  });

  test('is not locked while the gateway is asked, so a webhook can still win', async () => {
    const topUp = await newTopUp(market);
    market.provider.beforeCall = () => market.provider.pay(topUp.gatewayIntentId);
    await market.advance(HALF_HOUR_SECONDS);
    expect(await standingOf(market, topUp)).toEqual(CREDITED);
  });

  test('is resolved in the same run as more than a batch of others', async () => {
    const owner = await market.consumer();
    await Promise.all(Array.from({ length: 12 }, () => startTopUp(owner, 500)));
    await market.advance(HALF_HOUR_SECONDS);
    expect((await owner.call(routes.getWallet)).pendingTopUps).toEqual([]);
  });
});

describe('a success for an intent that we have no record of', () => {
  test('gets 404 if it beat our record, and credits when it is sent again', async () => {
    const answers = [];
    market.provider.afterCreating = async id => answers.push(await market.provider.pay(id));
    const topUp = await newTopUp(market);
    answers.push(await market.provider.notify(topUp.gatewayIntentId));
    await market.advance(HALF_HOUR_SECONDS);
    expect(answers).toEqual([404, 200]);
    expect(await eventsOf(market, topUp)).toEqual(['unknown_intent', 'credited']);
    expect(await standingOf(market, topUp)).toEqual(CREDITED);
    expect(await casesNaming(topUp.gatewayIntentId)).toEqual([]);
  });

  test('opens one case if no top-up has claimed it after 30 minutes', async () => {
    const id = 'ch_nobodys';
    market.provider.charges.set(id, { id, amount: '2000', currency: 'usd' });
    expect([await market.provider.pay(id), await market.provider.notify(id)]).toEqual([404, 404]);
    await market.advance(HALF_HOUR_SECONDS);
    expect(await casesNaming(id)).toEqual([{ kind: 'stranded_payment' }]);
  });
});

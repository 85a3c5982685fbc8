import { routes } from '@vendor-wallet/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { entriesOf, sharedMarket } from '../../../test/support/market.ts';
import {
  eventsOf,
  newSecret,
  sendWebhook,
  standingOf,
  startTopUp,
  webhookBody,
} from '../../../test/support/topups.ts';

const market = sharedMarket();

const AMOUNTS = [500, 2000, 50_000];

const success = (topUp, changes) => webhookBody('succeeded', topUp, changes);
const GENUINE = {
  success: topUp => [success(topUp)],
  failure: topUp => [webhookBody('failed', topUp)],
  wrongAmount: topUp => [success(topUp, { amountMinor: topUp.amountMinor + 1 })],
  wrongCurrency: topUp => [success(topUp, { currency: 'CAD' })],
};
const FORGED = {
  wrongSecret: topUp => [success(topUp), { secret: newSecret() }],
  rewritten: topUp => [success(topUp), { signed: webhookBody('failed', topUp) }],
  replayed: topUp => [success(topUp), { ageSeconds: 3600 }],
};

const anyStep = fc.record({
  kind: fc.constantFrom(
    'success',
    'success',
    'halfHour',
    ...Object.keys({ ...GENUINE, ...FORGED }),
  ),
  target: fc.nat(AMOUNTS.length - 1),
  copies: fc.integer({ min: 1, max: 3 }),
});

/** The rules, stated apart from the server: the first genuine thing to happen decides. */
function expectedAfter(history) {
  const status = { undefined: 'pending', success: 'succeeded' }[history[0]] ?? 'failed';
  const stranded = history.some(
    kind => kind.startsWith('wrong') || (kind === 'success' && status === 'failed'),
  );
  return { status, cases: stranded ? ['stranded_payment'] : [] };
}

async function take({ kind, target, copies }, topUps) {
  if (kind === 'halfHour') {
    await market.advance(30 * 60);
    return topUps.forEach(topUp => topUp.history.push(kind));
  }
  const genuine = kind in GENUINE;
  const webhook = (GENUINE[kind] ?? FORGED[kind])(topUps[target]);
  const answers = Array.from({ length: copies }, () => sendWebhook(market, ...webhook));
  expect(await Promise.all(answers)).toEqual(Array(copies).fill(genuine ? 200 : 401));
  topUps[target].history.push(...Array(genuine ? copies : 0).fill(kind));
}

test('whatever webhooks come, an intent credits at most once, and only on a valid success', async () => {
  await market.anyone.call(routes.setGateway, { body: { hold: true } });
  const endsSeen = new Set();

  const property = fc.asyncProperty(
    fc.array(anyStep, { minLength: 3, maxLength: 12 }),
    async steps => {
      const owner = await market.consumer();
      const started = await Promise.all(AMOUNTS.map(amount => startTopUp(owner, amount)));
      const topUps = started.map(topUp => ({ ...topUp, owner, history: [] }));
      for (const step of steps) {
        await take(step, topUps);
      }

      const credits = topUps
        .filter(({ history }) => history[0] === 'success')
        .map(topUp => topUp.amountMinor);
      const balanceMinor = credits.reduce((sum, amountMinor) => sum + amountMinor, 0);
      expect((await entriesOf(owner)).sort()).toEqual(
        credits.map(amount => ['topup', amount]).sort(),
      );
      for (const topUp of topUps) {
        const expected = expectedAfter(topUp.history);
        const webhooks = topUp.history.filter(kind => kind !== 'halfHour');
        expect(await standingOf(market, topUp)).toMatchObject({ ...expected, balanceMinor });
        expect(await eventsOf(market, topUp)).toHaveLength(webhooks.length);
        endsSeen.add(JSON.stringify(expected));
      }
    },
  );

  await fc.assert(property, { seed: 1313, numRuns: 40 });
  expect(endsSeen.size, 'pending, and each end with and without a case').toBe(5);
});

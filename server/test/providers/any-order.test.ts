/** For a longer run, set `PROPERTY_RUNS` and `PROPERTY_SEED`. */
import { routes } from '@vendor-wallet/contract';
import fc from 'fast-check';
import { describe, expect, onTestFinished, test } from 'vitest';
import { onPostgres } from '../support/databases.ts';
import { WEDNESDAY_NOON } from '../support/fees.ts';
import { PROVIDERS, sharedProvider, startMarketAt } from '../support/providers/index.ts';
import { checkEnd, checkStatuses } from './checks.ts';
import { mustComeUp, noteWhatCameUp } from './reach.ts';
import { anyStep, passDays, paymentsOf, sendNewestFirst, sendWaiting, take } from './steps.ts';

const { PROPERTY_RUNS = 16, PROPERTY_SEED = 1313 } = process.env;

const [seed, numRuns] = [Number(PROPERTY_SEED), Number(PROPERTY_RUNS)];
/** Shrinking a failure stops after this long, so that it is reported before the test times out. */
const SEARCH_MS = numRuns * 20_000;

/** A market whose server can be replaced by a new one, on the same database. */
async function restartableMarket(provider) {
  const start = env => startMarketAt(provider, { at: WEDNESDAY_NOON, env });
  // No stall can pay this fee, so each is soon suspended and costs later stories no time.
  const market = await start({ DAILY_FEE_MINOR: '100000' });
  onTestFinished(() => market.close());
  async function restart() {
    await market.close();
    Object.assign(market, await start(market.env));
  }
  return Object.assign(market, { restart });
}

/** Lets each of a story's `mishaps` befall the next call of its name. */
function arrangeMishaps(story) {
  function befalls(kind, call) {
    const place = story.mishaps.findIndex(mishap => mishap.kind === kind && mishap.call === call);
    if (place >= 0) {
      story.mishaps.splice(place, 1);
      story.saw(`${call}: ${kind}`);
    }
    return place >= 0;
  }
  story.provider.beforeCall = call => {
    if (befalls('failBefore', call)) throw new Error('Down.');
  };
  story.provider.afterCall = async call => {
    if (befalls('webhookFirst', call)) await sendWaiting(story);
    if (befalls('failAfter', call)) throw new Error('The answer was lost.');
  };
}

async function begin(setting) {
  const { market, provider, saw } = setting;
  const person = await market.consumer();
  const { lastSeq } = await market.db
    .selectFrom('ledgerEntries')
    .select(({ fn }) => fn.max('seq').as('lastSeq'))
    .executeTakeFirst();
  const story = {
    ...setting,
    person,
    walletId: (await person.call(routes.getWallet)).id,
    firstSeq: lastSeq + 1,
    topUps: [],
    orders: [],
    mishaps: [],
    /** How each top-up was seen to end, by its intent. */
    ends: new Map(),
    async restart() {
      await market.restart();
      person.url = market.url;
      const { refundRequest } = await person.call(routes.getWallet);
      saw(refundRequest?.status === 'sending' ? 'a restart during a refund' : 'a restart');
    },
  };
  Object.assign(provider.outbox, { messages: [], isOn: true });
  arrangeMishaps(story);
  return story;
}

/** The provider works again, its open payments lapse, and everything on its way arrives. */
async function letSettle(story) {
  for (const { id, state } of paymentsOf(story)) {
    if (state === 'processing') story.provider.books.pay(id);
  }
  await passDays(story, 5);
  do {
    await sendNewestFirst(story);
    const refusals = story.provider.outbox.waiting().map(({ answers }) => answers);
    expect(refusals, 'the answers to webhooks that were never taken').toEqual([]);
    await story.market.advance(60 * 60);
  } while (story.provider.outbox.waiting().length > 0);
}

describe.runIf(onPostgres).each(PROVIDERS)('with the $name provider', habits => {
  const shared = sharedProvider(habits);

  test(
    'in any order of events, it keeps what wallets were credited, less the losses on record',
    { timeout: 2 * SEARCH_MS },
    async () => {
      const { provider } = shared;
      const market = await restartableMarket(provider);
      const seen = new Set();
      const saw = what => seen.add(what);

      const anySteps = fc.array(anyStep, { maxLength: 60, size: 'max' });
      const property = fc.asyncProperty(anySteps, async steps => {
        const story = await begin({ provider, market, saw });
        for (const step of steps) {
          await take(story, step);
          await checkStatuses(story);
        }
        await letSettle(story);
        await checkStatuses(story);
        await checkEnd(story);
        await noteWhatCameUp(story);
      });

      const plugins = [fc.interruptAfterTimeLimit(SEARCH_MS, { failOnInterrupt: true })];
      await fc.assert(property, { seed, numRuns, unbiased: true, plugins });
      expect(
        mustComeUp(habits).filter(what => !seen.has(what)),
        'never came up',
      ).toEqual([]);
    },
  );
});

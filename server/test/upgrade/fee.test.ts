import { routes } from '@vendor-wallet/contract';
import { expect, onTestFinished, test } from 'vitest';
import { openRelease } from '../support/releases.ts';

test.each([
  ['100', { dailyFeeMinor: 100, feeRise: null }, []],
  ['50', { dailyFeeMinor: 50, feeRise: null }, [/is now \$0\.50/]],
  ['200', { dailyFeeMinor: 100, feeRise: { amountMinor: 200 } }, [/rises to \$2\.00/]],
])('a database that last charged 100 is first started at %s', async (fee, config, news) => {
  const settings = { DAILY_FEE_MINOR: fee };
  const { market } = await openRelease('0.1.0-every-ending.json.gz', '', settings);
  onTestFinished(market.close);
  await market.advance(3600);

  expect(await market.anyone.call(routes.getConfig)).toMatchObject(config);
  const subjects = market.mails
    .filter(({ to, subject }) => to === 'merchant@example.com' && subject.startsWith('The daily'))
    .map(({ subject }) => subject);
  expect(subjects).toEqual(news.map(words => expect.stringMatching(words)));
});

import { pitchOf, routes } from '@vendor-wallet/contract';
import { expect, onTestFinished, test } from 'vitest';
import { BREWERY } from '../support/pitches.ts';
import { openRelease } from '../support/releases.ts';

test('the place in use before the upgrade is a recent one after the first move', async () => {
  const { market } = await openRelease('0.1.0-cards.json.gz');
  onTestFinished(market.close);
  const merchant = await market.signIn('merchant@example.com');
  const params = { id: merchant.user.merchantId };
  const before = pitchOf(await merchant.call(routes.getMerchant, { params }));
  await merchant.call(routes.updateMerchant, { params, body: BREWERY });
  expect((await merchant.call(routes.listPitches)).items).toMatchObject([before]);
});

import { routes } from '@vendor-wallet/contract';
import { vi } from 'vitest';
import { startCardProvider } from '../../server/test/support/card-provider.ts';
import { liveEnv } from '../../server/test/support/live.ts';
import { peopleAt, startMarket } from '../../server/test/support/market.ts';
import { startSmtp } from '../../server/test/support/smtp.ts';
import { signIn } from './browser.ts';

/** `startMarket` in live mode. Its people sign in with mailed codes, and pay at a card provider. */
export async function startLiveMarket(env = {}) {
  const [provider, smtp] = await Promise.all([startCardProvider(), startSmtp()]);
  Object.entries(provider.env).forEach(([name, value]) => vi.stubEnv(name, value));
  const market = await startMarket({
    mode: 'live',
    env: { ...liveEnv({ provider, smtp }), ...env },
  });
  provider.webhookUrl = `${market.url}/webhooks/payments`;

  async function codeFor(email) {
    await market.anyone.call(routes.requestCode, { body: { email } });
    return smtp.codeFor(email);
  }

  let closing;
  return {
    ...market,
    ...peopleAt(market.url, { codeFor, pay: provider.pay }),
    provider,
    smtp,
    signInAt: (page, { email }) => signIn(page, email, () => smtp.codeFor(email)),
    close: () => (closing ??= Promise.all([market.close(), provider.close(), smtp.close()])),
  };
}

/** A new customer pays on each provider's page, at a `serve` process in live mode. */
import { expect, onTestFinished, test } from 'vitest';
import { freePort } from '../../scripts/lib/postgres.ts';
import { DECLINED_CARD, GOOD_CARD } from '../../server/test/support/card-provider.ts';
import { startServe } from '../../server/test/support/cli.ts';
import { liveEnv } from '../../server/test/support/live.ts';
import { keptOf } from '../../server/test/support/providers/books.ts';
import { lingering, secondChance, terse } from '../../server/test/support/providers/index.ts';
import { startProvider } from '../../server/test/support/providers/provider.ts';
import { CHALLENGED_CARD } from '../../server/test/support/providers/second-chance.ts';
import { startSmtp } from '../../server/test/support/smtp.ts';
import { openApp, openTab, signUp, tap } from '../support/browser.ts';
import { soon } from '../support/ordering.ts';
import { figure } from '../support/wallet.ts';

const EMAIL = 'payer@example.com';

/** Signs up with a mailed code, and taps once to add 20.00. */
async function reachCheckout(habits) {
  const [provider, smtp] = await Promise.all([startProvider(habits), startSmtp()]);
  onTestFinished(() => Promise.all([provider.close(), smtp.close()]));
  const port = await freePort();
  const address = { PORT: String(port), PUBLIC_URL: `http://127.0.0.1:${port}` };
  const env = { ...liveEnv({ provider, smtp }), ...address, WEB_DIR: process.env.WEB_DIR };
  const market = await startServe({ mode: 'live', env });
  onTestFinished(() => market.stop('SIGKILL'));
  provider.outbox.endpoint = `${market.url}/webhooks/payments`;

  const page = await openApp(market);
  const sentToMarket = [];
  page.on('request', request => {
    if (request.url().startsWith(market.url)) sentToMarket.push(request.url(), request.postData());
  });
  const code = () => smtp.codeFor(EMAIL);
  await signUp(page, { email: EMAIL, role: 'Consumer', name: 'Test Customer', code });
  await openTab(page, 'Wallet');
  await tap(page, 'Top up');
  await tap(page, 'Add $20.00');
  await page.getByLabel('Card number').waitFor();
  expect(provider.books.all().map(provider.pageOf)).toEqual([page.url()]);

  async function expectCredited() {
    await page.waitForURL(`${market.url}/app/wallet`);
    await expect(figure(page, 'New balance')).toShow('$20.00');
    await tap(page, 'Done');
    await expect(figure(page, 'Balance')).toShow('$20.00');
    await soon(() => page.getByTestId('ledger-entry').allInnerTexts()).toEqual([
      expect.stringContaining('+$20.00'),
    ]);
    await soon(() => smtp.inbox.slice(1)).toMatchObject([
      { to: EMAIL, raw: expect.stringContaining('Subject: Receipt: $20.00 added to your wallet') },
    ]);
    expect(provider.books.all().map(keptOf)).toEqual([2000]);
    expect(page.context().pages()).toHaveLength(1);
    expect(sentToMarket.join()).not.toMatch(/(4242\D{0,3}){4}|4000\D{0,3}0000\D{0,3}0000/);
  }
  return { page, provider, expectCredited };
}

async function enterCard(page, card) {
  await page.getByLabel('Card number').fill(card);
  await tap(page, 'Pay');
}

test('terse: the webhook comes first, and the payer comes back to the money', async () => {
  const { page, provider, expectCredited } = await reachCheckout(terse);
  provider.afterCall = call => call === 'checkout' && provider.outbox.sendWaiting();
  await enterCard(page, GOOD_CARD);
  await expectCredited();
});

test('second-chance: one card is declined, and another passes 3-D Secure', async () => {
  const { page, provider, expectCredited } = await reachCheckout(secondChance);
  provider.afterCall = call => call === 'checkout' && provider.outbox.sendWaiting();
  await enterCard(page, DECLINED_CARD);
  await page.getByText('That card was declined').waitFor();
  await enterCard(page, CHALLENGED_CARD);
  await tap(page.getByTitle('3-D Secure').contentFrame(), 'Approve');
  await expectCredited();
  expect(provider.outbox.messages).toMatchObject([
    { kind: 'attempt_failed', answers: [200] },
    { kind: 'paid', answers: [200] },
  ]);
});

test('lingering: the payer comes back first, and sees it pending until the webhook', async () => {
  const { page, provider, expectCredited } = await reachCheckout(lingering);
  await expect(page.getByRole('link', { name: 'Open your bank’s app' })).toBeVisible();
  await enterCard(page, GOOD_CARD);
  await page.getByText('$20.00 pending').waitFor();
  await expect(figure(page, 'Balance')).toShow('$0.00');
  await provider.outbox.sendWaiting();
  await expectCredited();
});

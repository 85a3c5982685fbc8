import { expect, onTestFinished, test } from 'vitest';
import { DEMO_EMAILS } from '../server/src/demo/index.ts';
import { newDatabaseEnv, startServe } from '../server/test/support/cli.ts';
import { openApp, openTab, signIn, signUp, tap } from './support/browser.ts';
import { payButton, stage, viewCart } from './support/ordering.ts';
import { addMoney, figure } from './support/wallet.ts';

async function serve(env) {
  const server = await startServe({ env });
  onTestFinished(() => server.stop());
  return server;
}

test('in two tabs, a newcomer tops up, orders and collects, and a restart loses none of it', async () => {
  const server = await serve({
    ...(await newDatabaseEnv()),
    DEMO_DATA: 'on',
    RATE_LIMITS: 'on',
    WEB_DIR: process.env.WEB_DIR,
  });
  const customer = await openApp(server, { position: { lat: 48.86, lng: 2.35 } });
  const merchant = await customer.context().newPage();
  await merchant.goto(server.url);
  await signIn(merchant, DEMO_EMAILS.merchant);
  await openTab(merchant, 'Earnings');
  await expect(figure(merchant, 'Balance')).toShow('$0.00');
  await openTab(merchant, 'Dashboard');

  await signUp(customer, { email: 'lunch@example.com', role: 'Consumer', name: 'Table Four' });
  await openTab(customer, 'Wallet');
  await addMoney(customer, '20');
  await tap(customer, 'Done');
  await openTab(customer, 'Discover');
  await tap(customer, 'Show demo vendors');
  await customer.getByRole('button', { name: 'Taquería El Farolito Azul' }).click();
  await tap(customer, 'Add Tacos');
  await tap(customer, 'Add one Tacos');
  await viewCart(customer);
  await payButton(customer).click();
  const shownCode = await customer.getByLabel(/^Pickup code/).getAttribute('aria-label');

  await expect(merchant).toShow('Table Four');
  await tap(merchant, /^Accept \w+$/);
  await stage(merchant, 'Preparing').click();
  await tap(merchant, /^Ready \w+$/);
  await stage(merchant, 'Ready').click();
  await tap(merchant, /^Scan code \w+$/);
  await merchant
    .getByRole('textbox', { name: 'Six-digit code' })
    .fill(shownCode.replace(/\D/g, ''));
  await expect(customer).toShow('Order collected');

  await server.stop();
  const restarted = await serve(server.env);
  // New phones, so that nothing can come from a cache.
  const [wallet, earnings] = [
    await openApp(restarted, { as: { email: 'lunch@example.com' } }),
    await openApp(restarted, { as: { email: DEMO_EMAILS.merchant } }),
  ];
  await openTab(wallet, 'Wallet');
  await expect(figure(wallet, 'Balance')).toShow('$11.00');
  await openTab(wallet, 'Orders');
  await expect(wallet).toShow('Collected');
  await openTab(earnings, 'Earnings');
  await expect(figure(earnings, 'Balance')).toShow('$9.00');
});

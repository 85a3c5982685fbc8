import { appLinks, routes } from '@vendor-wallet/contract';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { linkAccount, runCommand } from '../../../test/support/fees.ts';
import { sharedMarket } from '../../../test/support/market.ts';
import { BREWERY } from '../../../test/support/pitches.ts';
import { audit } from '../operator/index.ts';

const market = sharedMarket({
  env: {
    MARKET_NAME: 'Fish & <b>Chips</b>',
    SUPPORT_EMAIL: 'help&care@example.com',
    PUBLIC_URL: 'https://example.com/market',
  },
});

/** Words of the page, and the tables that they tell of. A new table goes here or in the next list. */
const TOLD = {
  'We keep your email address': 'users',
  'We keep each order for good': 'orders order_changes order_removals order_refund_requests',
  'every movement of your wallet':
    'wallets ledger_entries top_ups card_refunds card_reversals covered_refunds daily_fees ownerless_transfers',
  'what it told us of each payment': 'payment_events',
  'stored encrypted, until it is unlinked': 'payout_accounts payout_links',
  'A transfer keeps its own encrypted copy': 'bank_transfers bank_batch_lines',
  'The last four characters stay readable': 'unlinked_accounts',
  'When a vendor agrees to a debit': 'debit_mandates',
  'can see your stall': 'merchants menu_items listings photos',
  'places that your stall has left': 'pitches',
  'how your stall is doing':
    'dismissed_misses fee_schedules payout_holds debit_blocks statement_requests',
  'opens a case': 'cases balance_requests operator_actions',
  'If you report a stall': 'stall_reports',
  'Feedback is kept for good': 'feedback',
  'A sign-in code lasts 10 minutes': 'sign_in_codes',
  'leave it unused for 60 days': 'sign_ins session_tokens refresh_tokens',
  'We recognise a device for 2 years after': 'known_devices',
  'we count attempts': 'rate_counts',
  'calls off a payment': 'withdrawn_keys',
  'last heard from. That lasts 5 minutes': 'presence',
  'for 1 hour which news of an order': 'order_versions_told new_order_mails',
  'An email to you is kept': 'notices',
};

const ABOUT_NOBODY = `deployment restore_watch gateway_abilities fee_rates fee_terms bank_batches
  local_gateway local_intents local_webhooks local_refunds listening order_mail_progress`;

const tables = async () => (await market.db.introspection.getTables()).map(({ name }) => name);

const readPage = async () => (await fetch(`${market.url}/privacy`)).text();

test('the page tells of every table that holds something of a person', async () => {
  const considered = [...Object.values(TOLD), ABOUT_NOBODY].join(' ').split(/\s+/);
  expect((await tables()).sort()).toEqual(considered.sort());
  const html = await readPage();
  expect(Object.keys(TOLD).filter(words => !html.includes(words))).toEqual([]);
});

test('it needs no sign-in, keeps the market’s name as text, and leads to deletion', async () => {
  const html = await readPage();
  expect(html).toContain('<h1>Privacy at Fish &amp; &lt;b&gt;Chips&lt;/b&gt;</h1>');
  expect(html).toContain(`href="/market${appLinks.deleteAccount}"`);
  expect(html).toContain('href="mailto:help%26care@example.com">help&amp;care@example.com<');
});

async function tablesHolding(text) {
  const search = name =>
    sql`select distinct ${name}::text as name from ${sql.table(name)} t where t::text ilike ${`%${text}%`}`;
  const { rows } = await sql.join((await tables()).map(search), sql` union `).execute(market.db);
  return rows.map(({ name }) => name).sort();
}

test('after deletion, no table holds more of what people typed than the page says', async () => {
  const consumer = await market.consumer({ name: 'Secret', email: 'secret@a.example' });
  const merchant = await market.merchant({
    email: 'secret@b.example',
    name: 'Kept Name',
    description: 'Secret',
    cuisineTags: ['Secret'],
    addressText: 'Kept Street',
    lat: 12.3456789,
    menu: ['Kept Dish', 'Secret'].map(name => ({ name, description: 'Secret', priceMinor: 450 })),
  });
  const stall = { id: merchant.profile.id };
  await linkAccount(merchant);
  await market.topUp(consumer, 1350);
  const rejected = await market.order(consumer, merchant, { note: 'Secret' });
  await merchant.call(routes.rejectOrder, { params: rejected, body: { reason: 'Secret' } });
  const params = await market.order(consumer, merchant, { until: 'collected', quantity: 3 });
  for (const person of [consumer, merchant]) {
    await person.call(routes.updateMe, { body: { displayName: 'Secret', phone: '512 555 0199' } });
    await person.call(routes.reportProblem, { params, body: { text: 'Secret' } });
  }
  const report = { reason: 'other', note: 'Secret' };
  await consumer.call(routes.reportMerchant, { params: stall, body: report });
  const body = { ...BREWERY, addressText: 'Secret' };
  await merchant.call(routes.updateMerchant, { params: stall, body });

  await merchant.call(routes.requestPayout);
  await consumer.call(routes.deleteMe);
  await merchant.call(routes.deleteMe);

  const gone = ['555 0199', '12.3456789', `${BREWERY.lat}`, '•••• '];
  expect((await Promise.all(gone.map(tablesHolding))).flat()).toEqual([]);
  expect(await tablesHolding('Secret')).toEqual([]);
  expect(await tablesHolding('Kept Name')).toEqual([
    'cases',
    'ledger_entries',
    'merchants',
    'orders',
  ]);
  expect(await tablesHolding('Kept Street')).toEqual(['orders']);
  expect(await tablesHolding('Kept Dish')).toEqual(['orders']);
  expect((await audit(market.ctx)).faults).toEqual([]);
});

test('the page owns up to the digits that the record of an operator’s payout keeps', async () => {
  const merchant = await market.merchant();
  const consumer = await market.consumer({ balanceMinor: 900 });
  await market.order(consumer, merchant, { until: 'collected' });
  const account = { holder: 'Secret Holder', account: '011000015 123454321' };
  await runCommand(market, 'payout', { subject: merchant.email, ...account });
  await merchant.call(routes.deleteMe);

  expect(await tablesHolding('Secret Holder')).toEqual([]);
  expect(await tablesHolding('•••• 4321')).toEqual(['cases', 'operator_actions']);
  expect(await readPage()).toContain('their record keeps its last four characters');
});

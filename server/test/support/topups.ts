import { randomBytes, randomUUID } from 'node:crypto';
import { routes } from '@vendor-wallet/contract';
import { sql } from 'kysely';
import { Webhook } from 'standardwebhooks';
import { onTestFinished } from 'vitest';
import { balanceOf } from './market.ts';

export const newSecret = () => `whsec_${randomBytes(32).toString('base64')}`;

export const startTopUp = (person, amountMinor, key) =>
  person.call(routes.startTopUp, { body: { amountMinor }, key });

/** A new consumer's first top-up, with that consumer as its `owner`. */
export async function newTopUp(market, amountMinor = 2000) {
  const owner = await market.consumer();
  return { ...(await startTopUp(owner, amountMinor)), owner };
}

/** Where the money of a `newTopUp` is. `cases` are the kinds of its open cases. */
export async function standingOf(market, { id, owner }) {
  const { status, failure } = await owner.call(routes.getTopUp, { params: { id } });
  const cases = await market.db
    .selectFrom('cases')
    .select('kind')
    .where('topUpId', '=', id)
    .where('resolvedAt', 'is', null)
    .execute();
  const balanceMinor = await balanceOf(owner);
  return { status, failure, balanceMinor, cases: cases.map(({ kind }) => kind) };
}

export const PENDING = { status: 'pending', failure: null, balanceMinor: 0, cases: [] };
export const CREDITED = { ...PENDING, status: 'succeeded', balanceMinor: 2000 };
export const failed = (failure, ...cases) => ({ ...PENDING, status: 'failed', failure, cases });

/** The body of a webhook, written from the documentation and not with the server's own code. */
export const webhookBody = (status, { gatewayIntentId: intentId, amountMinor }, changes) =>
  JSON.stringify({
    type: `topup.${status}`,
    data: { intentId, amountMinor, currency: 'USD', ...changes },
  });

/** Sends `body` under a signature of `signed`, and gives the status of the answer. */
export async function sendWebhook(market, body, options = {}) {
  const { secret = market.ctx.settings.webhookSecrets[0], ageSeconds = 0, signed = body } = options;
  const id = `evt_${randomUUID()}`;
  const timestamp = Math.floor(Date.now() / 1000) - ageSeconds;
  const headers = {
    'content-type': 'application/json',
    'webhook-id': id,
    'webhook-timestamp': String(timestamp),
    'webhook-signature': new Webhook(secret).sign(id, new Date(timestamp * 1000), signed),
    ...options.headers,
  };
  return (await fetch(`${market.url}/webhooks/payments`, { method: 'POST', headers, body })).status;
}

/** What came of each verified webhook about a top-up, oldest first. */
export async function eventsOf(market, { gatewayIntentId }) {
  const events = market.db.selectFrom('paymentEvents').where('intentId', '=', gatewayIntentId);
  return (await events.select('outcome').orderBy('seq').execute()).map(event => event.outcome);
}

/** Runs `work` while every write to `table` fails, which stops a request just as a crash there would. */
export async function whileBroken(market, table, work) {
  const alter = change => sql.raw(`alter table ${table} ${change}`).execute(market.db);
  await alter('add constraint broken check (false) not valid');
  return work().finally(() => alter('drop constraint broken'));
}

/** Switches something on at the local gateway until the test ends, or calls the function that this gives. */
const switchOn = name => async market => {
  const set = value => market.anyone.call(routes.setGateway, { body: { [name]: value } });
  const switchOff = () => set(false);
  await set(true);
  onTestFinished(switchOff);
  return switchOff;
};
export const holdGateway = switchOn('hold');
export const showCheckout = switchOn('checkout');

/** Submits the test checkout page with `pay`, `decline` or `slow`, and gives the page that it leads to. */
export const chooseAtCheckout = ({ checkoutUrl }, choice) =>
  fetch(checkoutUrl, { method: 'POST', body: new URLSearchParams({ choice }) });

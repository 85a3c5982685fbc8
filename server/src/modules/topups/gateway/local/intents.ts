/** The life of an intent. Each change is made under its row's lock, so a race has one winner. */
import { randomUUID } from 'node:crypto';
import { testDeclineMinor } from '@vendor-wallet/contract';
import { later, SECOND_MS } from '../../../../platform/clock.ts';
import type { Context, Tx } from '../../../../platform/context.ts';
import type { IntentStatus } from '../types.ts';
import type { LocalIntent } from './tables.ts';
import { queueWebhook } from './webhooks.ts';

export const PROCESSING_SECONDS = 20;
export const INTENT_ID = /^local_[0-9a-f-]{36}$/;

const STATUSES = {
  unpaid: 'pending',
  held: 'pending',
  paid: 'succeeded',
  declined: 'failed',
  cancelled: 'failed',
} as const;

export const selectSwitches = ({ db }: Context) =>
  db.selectFrom('localGateway').select(['hold', 'checkout']);

/** The share lock makes a release wait for this transaction, so that no intent can stay held. */
const lockSwitches = (tx: Tx) => selectSwitches(tx).forShare().executeTakeFirstOrThrow();

export const selectIntent = ({ db }: Context, id: string) =>
  db.selectFrom('localIntents').selectAll().where('id', '=', id);

const lockIntent = (tx: Tx, id: string) =>
  selectIntent(tx, id).forNoKeyUpdate().executeTakeFirstOrThrow();

const update = ({ db }: Tx, id: string, changes: Partial<LocalIntent>) =>
  db.updateTable('localIntents').set(changes).where('id', '=', id).execute();

export const isProcessing = ({ clock }: Context, { processingUntil }: LocalIntent): boolean =>
  processingUntil !== null && processingUntil > clock.now();

export const statusOf = (ctx: Context, intent: LocalIntent): IntentStatus =>
  isProcessing(ctx, intent) ? 'pending' : STATUSES[intent.state];

/** Takes the money, unless it is the amount that is always declined. */
async function charge(tx: Tx, { id, amountMinor }: LocalIntent, reportAt?: Date) {
  const state = amountMinor === testDeclineMinor(tx.settings.currency) ? 'declined' : 'paid';
  await update(tx, id, { state });
  await queueWebhook(tx, { intentId: id, status: STATUSES[state], amountMinor }, reportAt);
}

const chargeOrHold = (tx: Tx, intent: LocalIntent, hold: boolean) =>
  hold ? update(tx, intent.id, { state: 'held' }) : charge(tx, intent);

/** With no checkout page, the payer is taken to have paid at once. */
export async function createIntent(tx: Tx, amountMinor: number, returnUrl: string) {
  const { hold, checkout } = await lockSwitches(tx);
  const id = `local_${randomUUID()}`;
  const intent = await tx.db
    .insertInto('localIntents')
    .values({ id, amountMinor, state: 'unpaid', returnUrl: checkout ? returnUrl : null })
    .returningAll()
    .executeTakeFirstOrThrow();
  if (!checkout) {
    await chargeOrHold(tx, intent, hold);
  }
  return { id, hasPage: checkout };
}

export async function payIntent(tx: Tx, id: string): Promise<void> {
  const { hold } = await lockSwitches(tx);
  const intent = await lockIntent(tx, id);
  if (intent.state === 'unpaid') {
    await chargeOrHold(tx, intent, hold);
  }
}

export async function payIntentSlowly(tx: Tx, id: string): Promise<void> {
  const intent = await lockIntent(tx, id);
  if (intent.state === 'unpaid') {
    const processingUntil = later(tx.clock.now(), PROCESSING_SECONDS * SECOND_MS);
    await update(tx, id, { processingUntil });
    await charge(tx, intent, processingUntil);
  }
}

export async function cancelIntent(tx: Tx, id: string): Promise<IntentStatus> {
  const intent = await lockIntent(tx, id);
  if (intent.state !== 'unpaid' && intent.state !== 'held') {
    return statusOf(tx, intent);
  }
  await update(tx, id, { state: 'cancelled' });
  return 'failed';
}

export async function releaseHeldIntents(tx: Tx): Promise<void> {
  const held = tx.db.selectFrom('localIntents').selectAll().where('state', '=', 'held');
  for (const intent of await held.forNoKeyUpdate().execute()) {
    await charge(tx, intent, tx.clock.now());
  }
}

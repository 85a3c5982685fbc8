/** One record with its money trail. */
import { heldMinorOf, PAGE_SIZE } from '@vendor-wallet/contract';
import { sql } from 'kysely';
import type { Context, Tx } from '../../platform/context.ts';
import { debitsBlocked, payoutsHeld, presentBankTransfer } from '../bank/index.ts';
import type { CaseSubject } from '../cases/index.ts';
import { owedMinorOf } from '../fees/index.ts';
import { readUser } from '../identity/index.ts';
import { entriesUnder, findWalletOf, memoOf } from '../ledger/index.ts';
import { findMerchantEvenIfDeleted, switchAt, type MerchantRow } from '../merchants/index.ts';
import { numberOf, presentOrder } from '../orders/index.ts';
import { selectReports } from '../reports/index.ts';
import { shortfallOf } from '../topups/index.ts';
import { findOrder, findTopUp, findUser } from './find.ts';
import { readWindow, type Input } from './input.ts';

/** For a query on `ledgerEntries`: the platform's account, or whose wallet it is. */
export const ACCOUNT_NAME = sql<string>`coalesce(account::text, (
  select coalesce(email, display_name) from wallets join users on users.id = user_id
  where wallets.id = wallet_id
))`.as('account');

const trailOf = (ctx: Context, name: string) =>
  entriesUnder(ctx, name)
    .select(['createdAt', 'type', ACCOUNT_NAME, 'amountMinor', 'balanceAfterMinor', 'externalRef'])
    .orderBy('seq')
    .execute();

const casesAbout = ({ db }: Context, subject: CaseSubject) =>
  db
    .selectFrom('cases')
    .select(['id', 'kind', 'openedAt', 'resolvedAt', 'summary', 'resolution'])
    .where(eb => eb.and(subject))
    .orderBy('id')
    .execute();

export async function showOrder(ctx: Tx, { subject }: Input) {
  const row = await findOrder(ctx, subject);
  const order = presentOrder(row, 'merchant', ctx.clock.now());
  const { id, number, status, totalMinor, refundedMinor, note, reason, noShowAt } = order;
  const { consumerId, merchantId, merchantName } = row;
  const { email: consumerEmail } = await readUser(ctx, { id: consumerId });
  const { email: merchantEmail } = await readUser(ctx, { id: row.merchantUserId });
  const amounts = { totalMinor, refundedMinor, heldMinor: heldMinorOf(order) };
  return {
    order: { id, number, status, ...amounts, note, reason, noShowAt },
    parties: { consumerId, consumerEmail, merchantId, merchantName, merchantEmail },
    pickup: { address: order.pickupAddress, lat: order.pickupLat, lng: order.pickupLng },
    lines: order.lines.map(line => ({
      quantity: line.quantity,
      unitPriceMinor: line.unitPriceMinor,
      item: line.nameSnapshot,
      removedQuantity: line.removedQuantity,
      removedReason: line.removedReason,
    })),
    refundRequest: order.refundRequest ?? undefined,
    events: order.events,
    history: row.history.map(change => ({ ...change, madeAt: new Date(change.madeAt) })),
    entries: await trailOf(ctx, `order:${id}`),
    cases: await casesAbout(ctx, { orderId: id }),
  };
}

export async function showTopUp(ctx: Tx, { subject }: Input) {
  const topUp = await findTopUp(ctx, subject);
  return {
    topUp: { ...topUp, email: (await readUser(ctx, { id: topUp.userId })).email },
    webhooks: await ctx.db
      .selectFrom('paymentEvents')
      .select([
        'receivedAt',
        'status',
        'amountMinor as minorUnits',
        'currency',
        'outcome',
        'eventId',
      ])
      .where('intentId', '=', topUp.gatewayIntentId)
      .orderBy('seq')
      .execute(),
    cardRefunds: await ctx.db
      .selectFrom('cardRefunds')
      .select(['id', 'createdAt', 'amountMinor as minorUnits', 'currency', 'status', 'attempts'])
      .where('topUpId', '=', topUp.id)
      .orderBy('createdAt')
      .execute(),
    entries: await trailOf(ctx, `topup:${topUp.id}`),
    cases: await casesAbout(ctx, { topUpId: topUp.id }),
  };
}

async function describeMerchant(ctx: Context, merchant: MerchantRow) {
  const { id, name, feeStatus } = merchant;
  return {
    id,
    name,
    isOpen: switchAt(merchant, ctx.clock.now()).isOpen,
    feeStatus,
    owedMinor: await owedMinorOf(ctx, id),
    accountLinked: merchant.payoutAccountId !== null,
    payoutsHeld: await payoutsHeld(ctx, id),
    debitsBlocked: await debitsBlocked(ctx, id),
  };
}

async function latestRecords(
  { db }: Context,
  userId: string,
  walletId: string,
  side: 'consumerId' | 'merchantUserId',
) {
  const transfers = await db
    .selectFrom('bankTransfers')
    .leftJoin('bankBatchLines', 'transferId', 'id')
    .selectAll('bankTransfers')
    .select('batchId')
    .where('walletId', '=', walletId)
    .orderBy('seq', 'desc')
    .limit(PAGE_SIZE)
    .execute();
  const orders = await db
    .selectFrom('orders')
    .select(['id', 'placedAt', 'status', 'totalMinor', 'refundedMinor', 'merchantName'])
    .select(['seq', 'ticket'])
    .where(side, '=', userId)
    .orderBy('seq', 'desc')
    .limit(PAGE_SIZE)
    .execute();
  return {
    latestOrders: orders.map(({ seq, ticket, ...order }) => ({
      number: numberOf({ seq, ticket }),
      ...order,
    })),
    latestTopUps: await db
      .selectFrom('topUps')
      .select(['id', 'createdAt', 'status', 'amountMinor', 'gatewayIntentId'])
      .where('walletId', '=', walletId)
      .orderBy('seq', 'desc')
      .limit(PAGE_SIZE)
      .execute(),
    latestBankTransfers: transfers.map(transfer => {
      const { maskedReference, ...shown } = presentBankTransfer(transfer);
      return {
        ...shown,
        account: maskedReference,
        batchId: transfer.batchId,
        mandateId: transfer.mandateId,
      };
    }),
  };
}

async function historyOf({ db }: Context, walletId: string, input: Input) {
  const history = db
    .selectFrom('ledgerEntries')
    .select(['createdAt', 'type', 'amountMinor', 'balanceAfterMinor', 'transfer'])
    .select(['reason', 'memo'])
    .where('walletId', '=', walletId)
    .orderBy('seq', 'desc');
  const { rows, more } = await readWindow(history, input);
  const entries = rows.map(({ reason, memo, ...entry }) => ({
    ...entry,
    memo: memoOf({ walletId, reason, memo }),
  }));
  return { entries, more };
}

/** An automatic one that is in force is always among them, and first. */
const latestMandates = ({ db }: Context, merchantId: string) =>
  db
    .selectFrom('debitMandates')
    .select(['id', 'kind', 'agreedAt', 'endedAt', 'accountId', 'words'])
    .where('merchantId', '=', merchantId)
    .orderBy(sql`kind = 'automatic' and ended_at is null`, 'desc')
    .orderBy('agreedAt', 'desc')
    .limit(PAGE_SIZE)
    .execute();

export async function showUser(ctx: Tx, input: Input) {
  const { id, email, displayName, phone, role, createdAt, deletedAt } = await findUser(
    ctx,
    input.subject,
  );
  const wallet = await findWalletOf(ctx, id);
  const merchant = await findMerchantEvenIfDeleted(ctx, { userId: id });
  const side = role === 'merchant' ? 'merchantUserId' : 'consumerId';
  const history = wallet && (await historyOf(ctx, wallet.id, input));
  const reports =
    merchant && (await readWindow(selectReports(ctx, { 'merchants.id': merchant.id }), input));
  return {
    user: { id, email, displayName, phone, role, createdAt, deletedAt },
    wallet: wallet && {
      id: wallet.id,
      balanceMinor: wallet.balanceMinor,
      shortfallMinor: await shortfallOf(ctx, wallet.id),
    },
    business: merchant && (await describeMerchant(ctx, merchant)),
    mandates: merchant && (await latestMandates(ctx, merchant.id)),
    cases: await casesAbout(ctx, { userId: id }),
    reports: reports?.rows,
    ...(wallet && (await latestRecords(ctx, id, wallet.id, side))),
    entries: history?.entries,
    more: reports?.more || history?.more,
  };
}

import type { RefundRequest } from '@vendor-wallet/contract';
import { sql } from 'kysely';
import { DAY_MS, earlier } from '../../platform/clock.ts';
import type { Context } from '../../platform/context.ts';

/** About as long as a bank takes to show a refund. */
const SHOWN_FOR_MS = 14 * DAY_MS;

export const latestRequestOf = ({ db }: Context, userId: string) =>
  db
    .selectFrom('balanceRequests as request')
    .where('userId', '=', userId)
    .orderBy('id', 'desc')
    .limit(1);

const ITS_REFUNDS = sql`card_refunds where request_id = request.id`;
const ITS_CASES = sql`cases where user_id = request.user_id and kind = 'balance_refund'`;

const PROGRESS = [
  sql<number>`(select coalesce(sum(amount_minor), 0) from ${ITS_REFUNDS} and ended_at is null)`.as(
    'sendingMinor',
  ),
  sql<number>`(select coalesce(sum(amount_minor), 0) from ${ITS_REFUNDS} and status = 'sent')`.as(
    'sentToCardsMinor',
  ),
  sql<number>`(
    select coalesce(sum(amount_minor), 0) from bank_transfers
    where id = any(payout_ids) and returned_at is null
  )`.as('sentToBankMinor'),
  sql<boolean>`exists (select from ${ITS_CASES} and resolved_at is null)`.as('isWaiting'),
  sql<Date>`greatest(
    (select max(ended_at) from ${ITS_REFUNDS}), (select max(resolved_at) from ${ITS_CASES})
  )`.as('changedAt'),
] as const;

export async function readRefundRequest(
  ctx: Context,
  userId: string,
): Promise<RefundRequest | null> {
  const request = await latestRequestOf(ctx, userId)
    .select(['requestedAt', 'withdrawn', ...PROGRESS])
    .executeTakeFirst();
  if (!request) {
    return null;
  }
  const { isWaiting, changedAt, withdrawn, requestedAt, ...amounts } = request;
  const shown = { ...amounts, requestedAt: requestedAt.toISOString() };
  if (isWaiting || amounts.sendingMinor > 0) {
    return { ...shown, status: isWaiting ? 'requested' : 'sending' };
  }
  if (changedAt <= earlier(ctx.clock.now(), SHOWN_FOR_MS)) {
    return null;
  }
  if (amounts.sentToCardsMinor + amounts.sentToBankMinor > 0) {
    return { ...shown, status: 'sent' };
  }
  return withdrawn ? null : { ...shown, status: 'declined' };
}

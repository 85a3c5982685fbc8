/** Sends unspent money back to the cards that paid it in. */
import { formatMoney } from '@vendor-wallet/contract';
import { sql } from 'kysely';
import { hint } from '../../../platform/bus.ts';
import type { Tx } from '../../../platform/context.ts';
import { openCaseUnlessOneWaits } from '../../cases/index.ts';
import { giveBack } from '../../fees/index.ts';
import { readUser } from '../../identity/index.ts';
import { legsOf, lockWallet, post, type Transfer } from '../../ledger/index.ts';
import { canRefund } from '../gateway/abilities.ts';
import { bookReported } from '../reversals/reported.ts';
import { recoverShortfalls } from '../reversals/shortfalls.ts';
import type { CardRefund, StartedTopUp } from '../tables.ts';
import { recordRefund, setRefundStatus } from './records.ts';

/** Shares an amount out among a wallet's top-ups, newest first. One that has refused gets no more. */
async function shareAmongCards({ db }: Tx, walletId: string, amountMinor: number) {
  const { rows } = await sql<{ topUpId: string; intentId: string; amountMinor: number }>`
    select top_up_id, intent_id, least(room, ${amountMinor} - room_in_newer) as amount_minor
    from (
      select top_ups.id as top_up_id, gateway_intent_id as intent_id, top_ups.seq, room,
        sum(room) over (order by top_ups.seq desc) - room as room_in_newer
      from top_ups
      left join card_reversals on top_up_id = top_ups.id,
      lateral (
        select coalesce(sum(amount_minor), 0) as refunded, bool_or(status = 'refused') as has_refused
        from card_refunds where top_up_id = top_ups.id and request_id is not null
      ) refunds,
      lateral (select amount_minor - refunded - coalesce(booked_minor - won_minor, 0)) rest (room)
      where top_ups.wallet_id = ${walletId} and status = 'succeeded' and room > 0
        and has_refused is not true
    ) cards
    where room_in_newer < ${amountMinor}
    order by seq desc`.execute(db);
  return rows;
}

const transferOf = ({ topUpId, id }: CardRefund) => `topup:${topUpId}:refund:${id}`;

/** Takes from the wallet as much of `upToMinor` as its cards can take, and gives that sum. */
export async function refundToCards(
  tx: Tx,
  walletId: string,
  requestId: number,
  upToMinor = Infinity,
): Promise<number> {
  if (!(await canRefund(tx))) {
    return 0;
  }
  const { balanceMinor, userId } = await lockWallet(tx, walletId);
  const shares = await shareAmongCards(tx, walletId, Math.min(balanceMinor, upToMinor));
  const currency = tx.settings.currency.code;
  const transfers: Transfer[] = [];
  for (const { intentId, ...share } of shares) {
    const refund = await recordRefund(tx, { ...share, requestId, currency });
    transfers.push({
      name: transferOf(refund),
      type: 'refund',
      reason: { code: 'card_refund' },
      legs: legsOf(share.amountMinor, { from: { walletId }, to: { account: 'card_clearing' } }),
      externalRef: intentId,
    });
  }
  await post(tx, transfers);
  hint(tx, userId, 'wallet');
  return shares.reduce((sum, share) => sum + share.amountMinor, 0);
}

/** Puts a refund that its card will never get back in the wallet, and tries the other cards. */
export async function undoRefund(
  tx: Tx,
  topUp: StartedTopUp,
  refund: CardRefund,
  requestId: number,
): Promise<void> {
  const { walletId, userId } = topUp;
  const { amountMinor } = refund;
  const name = `${transferOf(refund)}:refused`;
  const money = (minor: number) => formatMoney(minor, tx.settings.currency);
  const before = await lockWallet(tx, walletId);
  await setRefundStatus(tx, refund, 'refused');
  await giveBack(tx, walletId, `A card refund of ${money(amountMinor)}`, {
    name,
    type: 'refund',
    reason: { code: 'card_refund_refused' },
    legs: legsOf(amountMinor, { from: { account: 'card_clearing' }, to: { walletId } }),
    externalRef: topUp.gatewayIntentId,
  });
  // A reversal that looked like the echo of this refund was not, and may be why it was refused.
  await bookReported(tx, topUp);
  await recoverShortfalls(tx, walletId, amountMinor, name);

  // A deleted account's money has a case of its own by now.
  const backMinor = (await lockWallet(tx, walletId)).balanceMinor - before.balanceMinor;
  if (backMinor <= 0 || (await readUser(tx, { id: userId })).deletedAt) {
    return;
  }
  const leftMinor = backMinor - (await refundToCards(tx, walletId, requestId, backMinor));
  if (leftMinor > 0) {
    await openCaseUnlessOneWaits(tx, {
      occasion: name,
      kind: 'balance_refund',
      summary: `No card could take ${money(leftMinor)} of a refund, so it is back in the wallet. Ask for a bank account, and run "payout".`,
      userId,
    });
  }
}

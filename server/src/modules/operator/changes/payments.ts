import { heldMinorOf } from '@vendor-wallet/contract';
import type { Context } from '../../../platform/context.ts';
import { Refusal } from '../../../platform/refusal.ts';
import { heldFor, markCollected, refundOrder } from '../../orders/index.ts';
import { chargeBack } from '../../topups/index.ts';
import { findOrder, findTopUp } from '../find.ts';
import { parseAmount } from '../input.ts';
import { money, needed, type Change } from './plan.ts';

const shortfall = (ctx: Context, shortfallMinor: number) =>
  shortfallMinor > 0 ? ` The platform bears a shortfall of ${money(ctx, shortfallMinor)}.` : '';

const aboutOrder = (order: Awaited<ReturnType<typeof findOrder>>) => ({
  subject: `order ${order.id}`,
  about: { orderId: order.id, userId: order.consumerId },
  resolves: { orderId: order.id },
  walletIds: [order.merchantWalletId, order.consumerWalletId],
});

export const refund: Change = async (tx, { subject, amount }) => {
  const partMinor = parseAmount(tx, amount);
  const order = await findOrder(tx, subject);
  return {
    ...aboutOrder(order),
    particulars: [partMinor],
    async apply(externalRef) {
      const { amountMinor, shortfallMinor } = await refundOrder(
        tx,
        order.id,
        externalRef,
        partMinor,
      );
      needed(amountMinor, 'This order has been refunded in full already.');
      const before =
        order.refundedMinor > 0
          ? `, on top of ${money(tx, order.refundedMinor)} refunded earlier`
          : '';
      return `Refund ${money(tx, amountMinor)} of an order of ${money(tx, order.totalMinor)}${before}.${shortfall(tx, shortfallMinor)}`;
    },
  };
};

export const collect: Change = async (tx, { subject }) => {
  const order = await findOrder(tx, subject);
  return {
    ...aboutOrder(order),
    async apply(externalRef) {
      needed(order.status !== 'collected', 'This order is collected already.');
      await markCollected(tx, order.id, externalRef);
      return `Mark the order collected, and pay the merchant ${money(tx, heldMinorOf(order))}.`;
    },
  };
};

/** The customer could cancel those orders afterwards, and be repaid by both us and the card's bank. */
async function refuseIfMoneyIsHeld(ctx: Context, userId: string) {
  const heldMinor = await heldFor(ctx, { userId, role: 'consumer' });
  if (heldMinor > 0) {
    throw new Refusal(
      'invalid_state',
      `The wallet is short, and ${money(ctx, heldMinor)} in unfinished orders may yet return to it. Take its balance now with --amount, and the rest when those orders have ended.`,
    );
  }
}

export const chargeback: Change = async (tx, { subject, amount }) => {
  const partMinor = parseAmount(tx, amount);
  const topUp = await findTopUp(tx, subject);
  return {
    subject: `topup ${topUp.id}`,
    about: { topUpId: topUp.id, userId: topUp.userId },
    particulars: [partMinor],
    walletIds: [topUp.walletId],
    async apply(externalRef) {
      const { amountMinor, shortfallMinor } = await chargeBack(
        tx,
        topUp.id,
        externalRef,
        partMinor,
      );
      needed(amountMinor, 'This top-up has been charged back in full already.');
      if (shortfallMinor > 0) {
        await refuseIfMoneyIsHeld(tx, topUp.userId);
      }
      return `Take back ${money(tx, amountMinor)} of a top-up of ${money(tx, topUp.amountMinor)}.${shortfall(tx, shortfallMinor)}`;
    },
  };
};

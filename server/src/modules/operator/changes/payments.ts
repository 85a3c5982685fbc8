import { heldMinorOf } from '@vendor-wallet/contract';
import type { Context } from '../../../platform/context.ts';
import { chargeBack, refundOrder } from '../../disputes/index.ts';
import { markCollected } from '../../orders/index.ts';
import { findOrder, findTopUp } from '../find.ts';
import { parseAmount } from '../input.ts';
import { money, nothingToDoUnless, type Change } from './plan.ts';

const shortfall = (ctx: Context, shortfallMinor: number) =>
  shortfallMinor > 0 ? ` The platform bears a shortfall of ${money(ctx, shortfallMinor)}.` : '';

const aboutOrder = (order: Awaited<ReturnType<typeof findOrder>>) => ({
  subject: `order ${order.id}`,
  about: { orderId: order.id, userId: order.consumerId },
  resolves: { orderId: order.id },
});

export const refund: Change = async (tx, { subject, amount }) => {
  const partMinor = parseAmount(tx, amount);
  const order = await findOrder(tx, subject);
  return {
    ...aboutOrder(order),
    repeatKey: [partMinor],
    async apply(externalRef) {
      const { amountMinor, shortfallMinor } = await refundOrder(
        tx,
        order.id,
        externalRef,
        partMinor,
      );
      nothingToDoUnless(amountMinor, 'This order has been refunded in full already.');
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
      nothingToDoUnless(order.status !== 'collected', 'This order is collected already.');
      await markCollected(tx, order.id, externalRef);
      return `Mark the order collected, and pay the merchant ${money(tx, heldMinorOf(order))}.`;
    },
  };
};

export const chargeback: Change = async (tx, { subject, amount }) => {
  const partMinor = parseAmount(tx, amount);
  const topUp = await findTopUp(tx, subject);
  return {
    subject: `topup ${topUp.id}`,
    about: { topUpId: topUp.id, userId: topUp.userId },
    repeatKey: [partMinor],
    async apply(externalRef) {
      const { amountMinor, shortfallMinor } = await chargeBack(
        tx,
        topUp.id,
        externalRef,
        partMinor,
      );
      nothingToDoUnless(amountMinor, 'This top-up has been charged back in full already.');
      return `Take back ${money(tx, amountMinor)} of a top-up of ${money(tx, topUp.amountMinor)}.${shortfall(tx, shortfallMinor)}`;
    },
  };
};

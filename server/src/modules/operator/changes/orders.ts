import { heldMinorOf } from '@vendor-wallet/contract';
import { refundOrder } from '../../disputes/index.ts';
import { markCollected } from '../../orders/index.ts';
import { findOrder } from '../find.ts';
import { parseAmount } from '../input.ts';
import { money, nothingToDoUnless, shortfall, type Change } from './plan.ts';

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

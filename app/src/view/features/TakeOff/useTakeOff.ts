import { totalOf, type Order, type OrderLine } from '@vendor-wallet/contract';
import { useMoney } from '@/shared/queries/config';
import { useRemoveItems, type AskedRemoval } from '@/shared/queries/removals';
import { showToast } from '@/view/elements';

export interface Choice {
  /** With the quantity that was left when it was chosen. */
  line: OrderLine;
  quantity: number;
}

export const priceOf = ({ line, quantity }: Choice) => totalOf([{ ...line, quantity }]);

export const itemsOf = ({ quantity, dishName }: AskedRemoval) => `${quantity} × ${dishName}`;

export function useTakeOff(onRemoved?: (removal: AskedRemoval) => void) {
  const money = useMoney();
  const { send, about, ...request } = useRemoveItems(removal => {
    const { orderNumber, amountMinor } = removal;
    showToast(`Took ${itemsOf(removal)} off ${orderNumber}. ${money.format(amountMinor)} refunded`);
    onRemoved?.(removal);
  });

  function takeOff(order: Order, choice: Choice, soldOut: boolean) {
    const { line, quantity } = choice;
    const body = {
      lines: [{ lineId: line.id, quantity, expectedQuantityLeft: line.quantity }],
      reason: soldOut ? 'Sold out' : undefined,
      soldOut,
    };
    const asked: AskedRemoval = {
      orderId: order.id,
      orderNumber: order.number,
      dishName: line.nameSnapshot,
      quantity,
      amountMinor: priceOf(choice),
    };
    send(body, { params: { id: order.id }, about: asked });
  }

  const isUnsettled = request.phase === 'sending' || request.phase === 'checking';
  return { ...request, isUnsettled, asked: about, takeOff };
}

export type TakeOff = ReturnType<typeof useTakeOff>;

import { refundableMinorOf, type Order } from '@vendor-wallet/contract';

/** An order that is heard of late may have expired or been rejected meanwhile. */
export const outcomeOf = (order: Order | undefined) =>
  order && refundableMinorOf(order) === 0
    ? ({ tone: 'info', words: 'was placed, but has since been refunded' } as const)
    : ({ tone: 'success', words: 'went through' } as const);

import type { Order } from '@vendor-wallet/contract';

/** One part of the sheet behind a ticket's More. It draws nothing if the order does not allow it. */
export interface OrderSectionProps {
  /** The latest copy. The sheet outlives its ticket, so this may have ended meanwhile. */
  order: Order;
  /** Whether this section fills the sheet, as it does for its last step. */
  isAlone: boolean;
  onAlone: (isAlone: boolean) => void;
  /** Closes the sheet, and forgets what was chosen in it. */
  onDone: () => void;
}

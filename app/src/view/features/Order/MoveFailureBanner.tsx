import {
  awaitsRefund,
  canMove,
  ORDER_MOVES,
  type Order,
  type OrderMove,
} from '@vendor-wallet/contract';
import { useEffect } from 'react';
import { isRefusal, messageOf } from '@/shared/services/api';
import { Banner, StickyFooter } from '@/view/elements';

export interface MoveFailure {
  order: Order;
  move: OrderMove;
  error: unknown;
}

interface Props {
  failure: MoveFailure;
  /** The order as last fetched, unless it has left the list. */
  latest: Order | undefined;
  onDismiss: () => void;
}

/** Goes in a screen's footer, since the card that was tapped may have left with its order. */
export function MoveFailureBanner({ failure: { order, move, error }, latest, onDismiss }: Props) {
  const wasMadeAfterAll = latest?.events.some(({ status }) => status === ORDER_MOVES[move].to);
  // Why a move came too late stays true. Advice to try again holds only while that is possible.
  const isStale = isRefusal(error, 'invalid_state')
    ? wasMadeAfterAll
    : !latest || !canMove(move, latest.status) || awaitsRefund(latest);
  useEffect(() => {
    if (isStale) onDismiss();
  }, [isStale, onDismiss]);

  return (
    <StickyFooter>
      <Banner
        tone="danger"
        title={`Order ${order.number}`}
        message={messageOf(error)}
        action={{ label: 'Dismiss', onPress: onDismiss }}
      />
    </StickyFooter>
  );
}

import { ORDER_MOVES, type Order, type OrderMove } from '@vendor-wallet/contract';
import { useEffect } from 'react';
import { messageOf } from '@/shared/services/api';
import { Banner, StickyFooter } from '@/view/elements';

export interface MoveFailure {
  order: Order;
  move: OrderMove;
  error: unknown;
}

interface Props {
  failure: MoveFailure;
  /** The order as last fetched. */
  latest: Order | undefined;
  onDismiss: () => void;
}

/** Goes in a screen's footer, since the card that was tapped may have left with its order. */
export function MoveFailureBanner({ failure: { order, move, error }, latest, onDismiss }: Props) {
  const onlyAnswerWasLost = latest?.events.some(({ status }) => status === ORDER_MOVES[move].to);
  useEffect(() => {
    if (onlyAnswerWasLost) onDismiss();
  }, [onlyAnswerWasLost, onDismiss]);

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

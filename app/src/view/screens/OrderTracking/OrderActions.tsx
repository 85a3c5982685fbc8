import { canMove, heldMinorOf, isUnfinished, type Order, type Role } from '@vendor-wallet/contract';
import { useState } from 'react';
import { useMoney } from '@/shared/queries/config';
import { useCancelOrder } from '@/shared/queries/orders';
import { useOnline } from '@/shared/services/connectivity';
import { askToConfirm, Button, StickyFooter, Text } from '@/view/elements';
import { OrderAgain } from '@/view/features/Cart';
import {
  MerchantMoves,
  MoveFailureBanner,
  useOrderSheet,
  type MoveFailure,
} from '@/view/features/Order';

interface Props {
  order: Order;
  onFailure: (failure: MoveFailure) => void;
}

/** What the viewer can do with the order as it stands. */
export function OrderActions({ order, role }: { order: Order; role: Role }) {
  const [failure, setFailure] = useState<MoveFailure | null>(null);
  const { openSheet, sheet } = useOrderSheet();
  // The next version may be the move that beat ours. After that the failure no longer matters.
  const showsFailure = failure && order.version <= failure.order.version + 1;
  return (
    <>
      {showsFailure && (
        <MoveFailureBanner failure={failure} latest={order} onDismiss={() => setFailure(null)} />
      )}
      {role === 'merchant' && (isUnfinished(order.status) || order.status === 'collected') && (
        <StickyFooter>
          <MerchantMoves order={order} onOpen={openSheet} onFailure={setFailure} />
        </StickyFooter>
      )}
      {sheet}
      {role === 'consumer' && canMove('cancel', order.status) && (
        <StickyFooter>
          <Cancel order={order} onFailure={setFailure} />
        </StickyFooter>
      )}
      {role === 'consumer' && !isUnfinished(order.status) && (
        <StickyFooter>
          <OrderAgain order={order} />
        </StickyFooter>
      )}
    </>
  );
}

function Cancel({ order, onFailure }: Props) {
  const money = useMoney();
  const online = useOnline();
  const cancel = useCancelOrder(order.id);

  async function confirm() {
    const agreed = await askToConfirm({
      title: 'Cancel this order?',
      message: `${money.format(heldMinorOf(order))} goes straight back to your wallet.`,
      confirmLabel: 'Cancel and refund',
      cancelLabel: 'Keep order',
      destructive: true,
      movesMoney: true,
    });
    if (!agreed) return;
    cancel.mutateAsync().catch((error: unknown) => onFailure({ order, move: 'cancel', error }));
  }

  return (
    <>
      {!online && (
        <Text variant="caption" color="muted" align="center">
          Cancelling needs a signal.
        </Text>
      )}
      <Button
        label="Cancel order"
        variant="dangerOutlined"
        // It stands where Pay stood a moment ago.
        movesMoney
        disabled={!online}
        busy={cancel.isPending}
        onPress={confirm}
      />
    </>
  );
}

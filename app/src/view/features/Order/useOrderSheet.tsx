import type { Order } from '@vendor-wallet/contract';
import { useCallback, useState } from 'react';
import { useLatestOrder } from '@/shared/queries/orders';
import { Sheet } from '@/view/elements';
import { MoreOptions } from './MoreOptions';
import { RejectForm } from './RejectForm';

type Kind = 'more' | 'reject';

export type OpenOrderSheet = (kind: Kind, order: Order) => void;

interface Opening {
  kind: Kind;
  order: Order;
  open: boolean;
}

/**
 * The sheet behind Reject and More. A screen draws it above its tickets, so that it and its errors
 * outlive a ticket that leaves.
 */
export function useOrderSheet(onDetails?: (order: Order) => void) {
  const [opening, setOpening] = useState<Opening>();
  const openSheet = useCallback<OpenOrderSheet>(
    (kind, order) => setOpening({ kind, order, open: true }),
    [],
  );
  // An answer that comes late closes only the opening that asked.
  const close = () => setOpening(now => (now && now === opening ? { ...now, open: false } : now));
  const sheet = opening && (
    <OrderSheet key={opening.order.id} {...opening} onClose={close} onDetails={onDetails} />
  );
  return { openSheet, sheet };
}

interface Props extends Opening {
  onClose: () => void;
  onDetails?: (order: Order) => void;
}

function OrderSheet({ kind, order: opened, open, onClose, onDetails }: Props) {
  const order = useLatestOrder(opened, { follow: open });

  function showDetails() {
    onClose();
    onDetails?.(order);
  }

  const sheet = {
    open,
    onClose,
    subject: `Your change to order ${order.number}`,
    guardsTaps: true,
  };
  return kind === 'reject' ? (
    <Sheet {...sheet} title={`Reject order ${order.number}?`}>
      <RejectForm order={order} onDone={onClose} />
    </Sheet>
  ) : (
    <Sheet {...sheet} title={`Order ${order.number}`}>
      <MoreOptions order={order} onDone={onClose} onDetails={onDetails && showDetails} />
    </Sheet>
  );
}

import { isUnfinished, type Order } from '@vendor-wallet/contract';
import ReceiptIcon from 'lucide-static/icons/receipt-text.svg';
import { useState } from 'react';
import { useMoney } from '@/shared/queries/config';
import { useOnline } from '@/shared/services/connectivity';
import { Banner, Button, Text } from '@/view/elements';
import { NoShowSection, RefundSection } from '@/view/features/OrderRefund';
import { MovePickupSection } from '@/view/features/Pitch';
import { TakeOffSection } from '@/view/features/TakeOff';
import { AcceptSection } from './AcceptSection';
import { RunningLateSection } from './RunningLateSection';
import { describeOrder } from './wording';

const SECTIONS = Object.entries({
  AcceptSection,
  RunningLateSection,
  MovePickupSection,
  NoShowSection,
  TakeOffSection,
  RefundSection,
});

interface Props {
  order: Order;
  onDone: () => void;
  /** Left out on the order's own screen. */
  onDetails?: () => void;
}

/** Everything that a merchant can do with an order, besides moving it on. */
export function MoreOptions({ order, onDone, onDetails }: Props) {
  const online = useOnline();
  const { currency } = useMoney();
  const [wasUnfinished] = useState(isUnfinished(order.status));
  const [alone, setAlone] = useState<string | null>(null);
  const { title, detail } = describeOrder(order, 'merchant', currency);
  return (
    <>
      {wasUnfinished && !isUnfinished(order.status) && (
        <Banner tone="info" title={title} message={detail} />
      )}
      {!online && (
        <Text variant="caption" color="muted">
          Changing an order needs a signal.
        </Text>
      )}
      {SECTIONS.filter(([name]) => !alone || name === alone).map(([name, Section]) => (
        <Section
          key={name}
          order={order}
          isAlone={name === alone}
          onAlone={isAlone => setAlone(isAlone ? name : null)}
          onDone={onDone}
        />
      ))}
      {onDetails && !alone && (
        <Button
          label="Details"
          aria-label={`Details of ${order.number}`}
          icon={ReceiptIcon}
          variant="quiet"
          onPress={onDetails}
        />
      )}
    </>
  );
}

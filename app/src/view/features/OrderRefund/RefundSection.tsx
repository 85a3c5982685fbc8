import { awaitsRefund, canAskRefund } from '@vendor-wallet/contract';
import RefundIcon from 'lucide-static/icons/undo-2.svg';
import { useState } from 'react';
import { useOnline } from '@/shared/services/connectivity';
import { Button, SheetSection, Text } from '@/view/elements';
import type { OrderSectionProps } from '@/view/features/OrderSection';
import { RefundForm } from './RefundForm';
import { RequestBanner } from './RequestBanner';

export function RefundSection({ order, isAlone, onAlone, onDone }: OrderSectionProps) {
  const online = useOnline();
  const [chosen, setChosen] = useState('');

  if (isAlone) {
    return (
      <>
        <Text variant="overline" color="muted">
          {chosen}
        </Text>
        <RefundForm order={order} role="merchant" onDone={onDone} />
        <Button label="Other options" variant="text" onPress={() => onAlone(false)} />
      </>
    );
  }
  if (awaitsRefund(order)) return <RequestBanner order={order} role="merchant" />;
  if (!canAskRefund(order, 'merchant')) return null;

  const label = order.status === 'collected' ? 'Repay the customer' : 'Can’t make it';

  function choose() {
    setChosen(label);
    onAlone(true);
  }

  return (
    <SheetSection title="Ask for a refund">
      <Button
        label={label}
        icon={RefundIcon}
        variant="dangerOutlined"
        disabled={!online}
        onPress={choose}
      />
    </SheetSection>
  );
}

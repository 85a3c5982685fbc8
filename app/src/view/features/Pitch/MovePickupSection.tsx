import { awaitsRefund, isPickupAt, isPickupElsewhere } from '@vendor-wallet/contract';
import PinIcon from 'lucide-static/icons/map-pin.svg';
import { useMovePickup, useOwnPitch } from '@/shared/queries/pitches';
import { useOnline } from '@/shared/services/connectivity';
import { useWhen } from '@/shared/utils/useWhen';
import { Button, ErrorBanner, SheetSection, showToast, Text } from '@/view/elements';
import type { OrderSectionProps } from '@/view/features/OrderSection';

export function MovePickupSection({ order, onDone }: OrderSectionProps) {
  const online = useOnline();
  const pitch = useOwnPitch();
  const moving = useMovePickup();

  // It goes by the order and not by the reply, which may be lost.
  useWhen(!!moving.variables && isPickupAt(order, moving.variables.to), () => {
    showToast(`Pickup of ${order.number} moved`);
    onDone();
  });

  if (!pitch || !isPickupElsewhere(order, pitch) || awaitsRefund(order)) return null;
  return (
    <SheetSection title="Pickup">
      <Text variant="detail">
        It is still at {order.pickupAddress}. You are at {pitch.addressText}.
      </Text>
      <ErrorBanner error={moving.error} />
      <Button
        label="Move pickup here"
        icon={PinIcon}
        variant="outlined"
        disabled={!online}
        busy={moving.isPending}
        onPress={() => moving.mutate({ id: order.id, to: pitch })}
      />
    </SheetSection>
  );
}

import { isPickupElsewhere, type Order } from '@vendor-wallet/contract';
import PinOffIcon from 'lucide-static/icons/map-pin-off.svg';
import { View } from 'react-native';
import { useOwnPitch } from '@/shared/queries/pitches';
import { layout } from '@/view/assets/styles';
import { Icon, Text } from '@/view/elements';

/** Flags a merchant's ticket whose customer is sent to somewhere that the stall has left. */
export function PickupElsewhere({ order }: { order: Order }) {
  const merchant = useOwnPitch();
  if (!merchant || !isPickupElsewhere(order, merchant)) return null;
  return (
    <View style={layout.row}>
      <Icon icon={PinOffIcon} size={18} color="warning" />
      <Text variant="label" color="warning" numberOfLines={2} style={layout.fill}>
        Pickup is still at {order.pickupAddress}
      </Text>
    </View>
  );
}

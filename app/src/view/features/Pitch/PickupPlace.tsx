import { isUnfinished, pickupPitchOf, type Order, type Role } from '@vendor-wallet/contract';
import PinIcon from 'lucide-static/icons/map-pin.svg';
import { StyleSheet, View } from 'react-native';
import { formatTime } from '@/shared/utils/time';
import { layout, space } from '@/view/assets/styles';
import { IconRow, StatusPill } from '@/view/elements';
import { WayThere } from './WayThere';

/** A row that says where an order is collected, and for its customer how to get there. */
export function PickupPlace({ order, role }: { order: Order; role: Role }) {
  const pitch = pickupPitchOf(order);
  if (role === 'merchant' || !pitch || !isUnfinished(order.status)) {
    const title = role === 'merchant' ? 'Pickup at' : order.merchantName;
    return <IconRow icon={PinIcon} title={title} detail={order.pickupAddress} />;
  }
  const move = order.amendments.filter(({ kind }) => kind === 'pickup_moved').at(-1);
  return (
    <View style={styles.row}>
      {move && (
        <View style={layout.wrap}>
          <StatusPill tone="warning" label={`Moved here at ${formatTime(move.at)}`} />
        </View>
      )}
      <WayThere name={order.merchantName} pitch={pitch} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { ...layout.stack, paddingHorizontal: space.ladle, paddingVertical: space.spoon },
});

import {
  isOnWorkingList,
  isPickupElsewhere,
  isSamePitch,
  type Order,
  type Pitch,
} from '@vendor-wallet/contract';
import { View } from 'react-native';
import { useUnfinishedOrders } from '@/shared/queries/orders';
import {
  expectMoveTo,
  useExpectedMove,
  useMovePickups,
  useOwnPitch,
} from '@/shared/queries/pitches';
import { useOnline } from '@/shared/services/connectivity';
import { counted } from '@/shared/utils/words';
import { layout } from '@/view/assets/styles';
import { Button, ErrorBanner, Sheet, showToast, Text } from '@/view/elements';

const stopAsking = () => expectMoveTo(null);

/** Asks, on the phone that moved the stall, whether its unfinished orders move too. */
export function MovedPickupsSheet() {
  const expected = useExpectedMove();
  const pitch = useOwnPitch();
  const { orders } = useUnfinishedOrders();
  if (!pitch) return null;
  const behind = orders.filter(order => isOnWorkingList(order) && isPickupElsewhere(order, pitch));
  const isOpen = !!expected && isSamePitch(expected, pitch) && behind.length > 0;
  return (
    <Sheet
      open={isOpen}
      onClose={stopAsking}
      title="Move the pickup too?"
      subject="Your change of pickup"
      guardsTaps
    >
      <Question orders={behind} to={pitch} />
    </Sheet>
  );
}

function Question({ orders, to }: { orders: Order[]; to: Pitch }) {
  const online = useOnline();
  const moving = useMovePickups(moved => showToast(`${counted(moved, 'pickup')} moved`));
  const oldAddresses = [...new Set(orders.map(order => order.pickupAddress))];
  const numbersAt = (address: string) =>
    orders.flatMap(order => (order.pickupAddress === address ? [order.number] : [])).join(', ');

  const moveAll = () => moving.mutate({ ids: orders.map(order => order.id), to });

  return (
    <>
      <Text>Your stall is now at {to.addressText}.</Text>
      {oldAddresses.map(address => (
        <View key={address}>
          <Text variant="heading">{numbersAt(address)}</Text>
          <Text variant="detail">Still to be collected at {address}</Text>
        </View>
      ))}
      <Text variant="caption" color="muted">
        {online
          ? 'Customers are told of a change. If it is another spot, they may turn their order down.'
          : 'Moving a pickup needs a signal.'}
      </Text>
      <ErrorBanner error={moving.error} />
      <View style={layout.stack}>
        <Button
          label={orders.length > 1 ? `Move ${orders.length} pickups` : 'Move the pickup'}
          size="large"
          disabled={!online}
          busy={moving.isPending}
          onPress={moveAll}
        />
        <Button
          label="Keep the old place"
          variant="quiet"
          disabled={moving.isPending}
          onPress={stopAsking}
        />
      </View>
    </>
  );
}

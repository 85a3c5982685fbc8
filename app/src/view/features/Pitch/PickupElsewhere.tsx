import { isPickupElsewhere, type Order } from '@vendor-wallet/contract';
import PinOffIcon from 'lucide-static/icons/map-pin-off.svg';
import { useOwnPitch } from '@/shared/queries/pitches';
import { PinnedLine } from './PinnedLine';

/** Flags a merchant's ticket whose customer is sent to somewhere that the stall has left. */
export function PickupElsewhere({ order }: { order: Order }) {
  const pitch = useOwnPitch();
  if (!pitch || !isPickupElsewhere(order, pitch)) return null;
  const text = `Pickup is still at ${order.pickupAddress}`;
  return <PinnedLine icon={PinOffIcon} color="warning" text={text} />;
}

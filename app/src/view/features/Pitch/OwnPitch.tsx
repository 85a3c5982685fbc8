import type { Merchant } from '@vendor-wallet/contract';
import PinIcon from 'lucide-static/icons/map-pin.svg';
import { PinnedLine } from './PinnedLine';

/** The address that customers are sent to. */
export const OwnPitch = ({ merchant }: { merchant: Merchant }) => (
  <PinnedLine icon={PinIcon} color="text" text={merchant.addressText} />
);

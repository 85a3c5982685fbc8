import { pitchOf, type Merchant } from '@vendor-wallet/contract';
import { WayThere } from './WayThere';

export const MerchantPlaceRow = ({ merchant }: { merchant: Merchant }) => (
  <WayThere pitch={pitchOf(merchant)} />
);

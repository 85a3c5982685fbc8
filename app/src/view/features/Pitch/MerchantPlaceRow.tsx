import type { Merchant } from '@vendor-wallet/contract';

export const MerchantPlaceRow = (_: { merchant: Merchant }) => null;

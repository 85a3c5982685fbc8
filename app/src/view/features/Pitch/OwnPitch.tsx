import type { Merchant } from '@vendor-wallet/contract';

export const OwnPitch = (_: { merchant: Merchant }) => null;

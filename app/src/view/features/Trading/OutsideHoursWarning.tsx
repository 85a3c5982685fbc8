import type { Merchant } from '@vendor-wallet/contract';

export const OutsideHoursWarning = (_: { merchant: Merchant }) => null;

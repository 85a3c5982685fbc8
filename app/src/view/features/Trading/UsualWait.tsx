import type { Merchant } from '@vendor-wallet/contract';

export const UsualWait = (_: { merchant: Merchant }) => null;

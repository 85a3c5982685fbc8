import type { Merchant } from '@vendor-wallet/contract';

export const PitchSection = (_: { merchant: Merchant; onDone: () => void }) => null;

import type { Merchant, Pitch } from '@vendor-wallet/contract';

export const useOpeningPitch = (_: Merchant) => ({
  ask: async (): Promise<Partial<Pitch> | null> => ({}),
  isAsking: false,
  sheet: null,
});

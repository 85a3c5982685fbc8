import type { Place } from '@vendor-wallet/contract';

/** "Paris, Texas", or "Tokyo, Japan" where the region would add nothing. */
export const townLabel = ({ name, region, country }: Place) =>
  `${name}, ${region && region !== name ? region : country}`;

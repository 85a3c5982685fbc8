import type { Merchant } from '@vendor-wallet/contract';

/** One part of the Open card's sheet. */
export interface SectionProps {
  merchant: Merchant;
  /** Closes the sheet. */
  onDone: () => void;
}

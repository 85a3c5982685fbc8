import type { Merchant } from '@vendor-wallet/contract';

/** The `ChangeSubject` of the Open card and all that belongs to it. */
export const STALL = { name: 'Your change to the stall' };

/** One part of the Open card's sheet. */
export interface SectionProps {
  merchant: Merchant;
  /** Closes the sheet. */
  onDone: () => void;
}

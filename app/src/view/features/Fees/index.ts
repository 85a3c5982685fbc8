export { AutoDebitRow } from './AutoDebitRow';
export { BankTransferButton, TransferTrouble } from './BankTransferButton';
export { freeDaysAhead } from './cover';
export { FeeBanner } from './FeeBanner';
export { isNextFeeCovered } from './isNextFeeCovered';
export { wordsToAgree } from './mandate';
export { MandateWords } from './MandateWords';
export { PayFeesSheet } from './PayFeesSheet';
export { useAccountLink } from './useAccountLink';
export { useFeeDoubt } from './useFeeDoubt';
export { useFinances, type Finances } from './useFinances';
export {
  coverOf,
  describeFees,
  ifUnpaid,
  nextChargeOf,
  riseOf,
  uncoveredOutcomeOf,
  waiverOf,
} from './wording';

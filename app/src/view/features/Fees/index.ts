export { AutoDebitRow } from './AutoDebitRow';
export { BankTransferButton, TransferTrouble } from './BankTransferButton';
export { FeeBanner } from './FeeBanner';
export { isNextFeeCovered } from './isNextFeeCovered';
export { wordsToAgree } from './mandate';
export { PayFeesSheet } from './PayFeesSheet';
export { useAccountLink } from './useAccountLink';
export { useFinances, type Finances } from './useFinances';
export { describeFees, ifUnpaid, nextChargeOf } from './wording';

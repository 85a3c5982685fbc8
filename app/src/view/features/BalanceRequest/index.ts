export { AskSheet } from './AskSheet';
export { BalanceRequestRow } from './BalanceRequestRow';
export { ASK_LABEL, canAskForBalance } from './wording';

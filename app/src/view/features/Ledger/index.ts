export { describeBankTransfer } from './bankTransfers';
export { LedgerHistory } from './LedgerHistory';

export { describeBankTransfer } from './bankTransfers';
export { LedgerHistory } from './LedgerHistory';
export { ReceiptSheet } from './ReceiptSheet';

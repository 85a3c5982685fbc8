export { linkedAccounts, openAccount, sealAccount } from './accounts.ts';
export { writeBatchFile } from './batch-file.ts';
export {
  confirmBatch,
  nextBatchId,
  readBatch,
  refuseIfConfirmed,
  selectBatches,
  selectHeldPayouts,
  startBatch,
  unsettledTotals,
} from './batches.ts';
export { allowDebits, blockDebits, debitsBlocked, refuseIfDebitsBlocked } from './debit-blocks.ts';
export type { BankFile, FiledTransfer } from './files/contents.ts';
export { readBankFile } from './files/read.ts';
export { maskedReferenceOf, numbersOf, type BankAccount } from './details/account.ts';
export { checkOneLine } from './details/one-line.ts';
export { holdPayouts, payoutsHeld, releasePayouts } from './holds.ts';
export { eraseBankDetails, linkTestAccount } from './linking.ts';
export { IS_PAUSED, isPaused, noticeRestore, refuseIfPaused } from './pause.ts';
export { bankReferenceOf } from './reference.ts';
export { bankModule } from './routes.ts';
export type { BankTransferRow } from './tables.ts';
export {
  findBankTransfer,
  listBankTransfers,
  markReturned,
  presentBankTransfer,
  recordBankTransfers,
  unsettledDebitsOf,
  type ReturnCause,
} from './transfers.ts';

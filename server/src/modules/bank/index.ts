export { bankReferenceOf } from '@vendor-wallet/contract';
export { linkedAccounts, openAccount, sealAccount } from './accounts.ts';
export { writeBatchFile } from './batch-file.ts';
export {
  confirmBatch,
  nextBatchId,
  readBatch,
  refuseIfConfirmed,
  refuseIfUnwritten,
  screenBatch,
  selectBatches,
  selectHeldPayouts,
  startBatch,
  unsettledTotals,
} from './batches.ts';
export { agreeToOneDebit, requireAccount, switchAutoDebit } from './consent.ts';
export { allowDebits, blockDebits, debitsBlocked } from './debit-blocks.ts';
export type { BankFile, FiledTransfer } from './files/contents.ts';
export type { FileOrder } from './files/format.ts';
export { chooseFormat } from './files/formats.ts';
export { readBankFile } from './files/read.ts';
export type { LeftOut, Screened } from './files/screen.ts';
export { findByReference, readReference } from './find-transfer.ts';
export { maskedReferenceOf, numbersOf, type BankAccount } from './details/account.ts';
export { checkOneLine } from './details/one-line.ts';
export { bankTransfersNamed, listBankTransfers, presentBankTransfer } from './following.ts';
export { holdPayouts, payoutsHeld, releasePayouts } from './holds.ts';
export { eraseBankDetails, linkTestAccount } from './linking.ts';
export { automaticSourcesOf, type DebitSource } from './mandates.ts';
export {
  endPause,
  IS_PAUSED,
  isPaused,
  pausedRefusal,
  refuseIfPaused,
  startPause,
  type Pause,
} from './pause.ts';
export { bankModule } from './routes.ts';
export type { BankTransferRow } from './tables.ts';
export { tellOfTransfers } from './tell.ts';
export {
  eraseMasksInTransfers,
  findBankTransfer,
  markReturned,
  recordBankTransfers,
  unsettledDebitsOf,
  type ReturnCause,
} from './transfers.ts';
export {
  adoptAsSent,
  adoptBatch,
  adoptTransfers,
  findBatched,
  lastBatch,
  waitingPayoutsOf,
  type AdoptedTransfer,
} from './adopt.ts';
export { setShortfall, shortfallEntry } from './shortfalls.ts';

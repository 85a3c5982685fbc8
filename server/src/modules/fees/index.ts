export {
  linkAccount,
  linkedAccounts,
  sealAccount,
  unlinkAccount,
  unsealAccount,
} from './bank/accounts.ts';
export {
  findBankTransfer,
  listBankTransfers,
  markReturned,
  markSettled,
  presentBankTransfer,
  recordBankTransfers,
  type ReturnCause,
} from './bank/transfers.ts';
export { addDays, instantOf, localDate } from './calendar.ts';
export { chargeBatch } from './charge.ts';
export { allowDebits, endFees, returnDebit, writeOffFees } from './corrections.ts';
export { credit, settleFromBalance } from './credit.ts';
export { debitsBlocked, refuseIfDebitsBlocked } from './debits.ts';
export { owedMinorOf } from './debts.ts';
export { feesModule } from './routes.ts';
export { rezoneFees, startFees } from './schedule.ts';

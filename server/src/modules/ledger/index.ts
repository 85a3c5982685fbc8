export { clawBack, NO_REVERSAL, type Reversal } from './claw-back.ts';
export { entriesUnder, listEntries, type EntryFilter } from './history.ts';
export {
  insertAndPay,
  legsOf,
  post,
  type Leg,
  type Payment,
  type Side,
  type Transfer,
} from './posting.ts';
export { memoOf } from './reasons.ts';
export {
  closeWallet,
  findWalletOf,
  lockOpenWallet,
  lockWallet,
  lockWallets,
  openWallet,
  readWallet,
  reopenWallet,
  type WalletRow,
} from './wallets.ts';

export { clawBack, NO_REVERSAL, refuseBeyond, type Reversal } from './claw-back.ts';
export { entriesUnder } from './history.ts';
export { legsOf, post, postWithOrders, type Transfer } from './posting.ts';
export { ledgerModule } from './routes.ts';
export {
  closeWallet,
  lockWallet,
  lockWallets,
  openWallet,
  readWallet,
  reopenWallet,
} from './wallets.ts';

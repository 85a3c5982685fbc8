export { setAutoDebit, setFeeStatus, setPayoutAccount } from './billing.ts';
export { eraseProfile } from './erase.ts';
export { relist } from './listings.ts';
export {
  findMerchant,
  findMerchantEvenIfDeleted,
  lockMerchant,
  readOwnMerchant,
  unlistMerchant,
} from './lookup.ts';
export { addMenuItem, markSoldOut } from './menu.ts';
export { switchAt } from './open-switch.ts';
export { setMenuItemPhoto, setMerchantPhoto } from './photos.ts';
export { photoUrlOf, presentToOwner } from './present.ts';
export { createMerchant, updateMerchant, type NewMerchant } from './profile.ts';
export { merchantsModule } from './routes.ts';
export type { MerchantRow } from './tables.ts';
export {
  countMissedOrder,
  isTrading,
  refuseUnlessTrading,
  resetMissedOrders,
  whyNotTrading,
  type TradingFacts,
} from './trading.ts';

export type { Aftermath, BankNotice } from './bank-mail.ts';
export { describeAmount, type CardNotice } from './card-mail.ts';
export { SWITCH_FOOTER, type FeeNotice } from './fee-mail.ts';
export type { NewOrdersNotice, OrderNewsNotice, OrderWriter, StatementWriter } from './kinds.ts';
export {
  eraseNoticesTo,
  GIVE_UP_AFTER_MS,
  isQueued,
  queueNotices,
  queueNoticesFrom,
  type NewNotice,
} from './outbox.ts';
export { noticesModule, type Review } from './send.ts';
export type { RateNotice } from './terms-mail.ts';

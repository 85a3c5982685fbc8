import type { Module } from '../platform/module.ts';
import { accountModule } from './account/index.ts';
import { bankModule } from './bank/index.ts';
import { disputesModule } from './disputes/index.ts';
import { earningsModule, writeStatementMail } from './earnings/index.ts';
import { feesModule, reviewFeeNotice } from './fees/index.ts';
import { identityModule } from './identity/index.ts';
import { keysModule } from './keys/index.ts';
import { liveModule } from './live/index.ts';
import { merchantsModule } from './merchants/index.ts';
import { noticesModule } from './notices/index.ts';
import { ordersModule, writeOrderMail } from './orders/index.ts';
import { payoutsModule } from './payouts/index.ts';
import { placesModule } from './places/index.ts';
import { privacyModule } from './privacy/index.ts';
import { reportsModule } from './reports/index.ts';
import { topUpsModule } from './topups/index.ts';

/** A move of the sandbox's clock runs their jobs in this order, so the one that sends mail is last. */
export const MODULES: Module[] = [
  identityModule,
  keysModule,
  placesModule,
  liveModule,
  merchantsModule,
  reportsModule,
  bankModule,
  feesModule,
  topUpsModule,
  ordersModule,
  payoutsModule,
  earningsModule,
  disputesModule,
  accountModule,
  privacyModule,
  noticesModule({ review: reviewFeeNotice, writeStatement: writeStatementMail, writeOrderMail }),
];

import type { Module } from '../platform/module.ts';
import { accountModule } from './account/index.ts';
import { feesModule } from './fees/index.ts';
import { identityModule } from './identity/index.ts';
import { ledgerModule } from './ledger/index.ts';
import { merchantsModule } from './merchants/index.ts';
import { ordersModule } from './orders/index.ts';
import { payoutsModule } from './payouts/index.ts';
import { topUpsModule } from './topups/index.ts';
import { placesModule } from './places/index.ts';

export const MODULES: Module[] = [
  // In the order in which they build on each other, which is also the order of their jobs.
  ledgerModule,
  identityModule,
  placesModule,
  merchantsModule,
  feesModule,
  topUpsModule,
  ordersModule,
  payoutsModule,
  accountModule,
];

import type { Module } from '../platform/module.ts';
import { accountModule } from './account/index.ts';
import { identityModule } from './identity/index.ts';
import { ledgerModule } from './ledger/index.ts';
import { merchantsModule } from './merchants/index.ts';
import { ordersModule } from './orders/index.ts';
import { topUpsModule } from './topups/index.ts';

export const MODULES: Module[] = [
  // In the order in which they build on each other, which is also the order of their jobs.
  ledgerModule,
  identityModule,
  merchantsModule,
  topUpsModule,
  ordersModule,
  accountModule,
];

import type { FeeNotice, NewNotice } from '../notices/index.ts';
import { debtOf, type Owed } from './debts.ts';
import type { BilledMerchant } from './tables.ts';

export const feeNotice = (
  kind: FeeNotice['kind'],
  { userId, name, unpaid }: BilledMerchant & { unpaid: Owed },
): NewNotice => ({ userId, content: { kind, merchantName: name, ...debtOf(unpaid) } });

import type { FeeStatus } from '@vendor-wallet/contract';
import type { FeeNotice, NewNotice } from '../notices/index.ts';
import { debtOf, type Owed } from './debts.ts';
import type { BilledMerchant } from './tables.ts';

type Debtor = BilledMerchant & { unpaid: Owed };

const factsOf = ({ name, unpaid }: Debtor) => ({ merchantName: name, ...debtOf(unpaid) });

export const statusNotice = (status: FeeStatus, merchant: Debtor): NewNotice => ({
  userId: merchant.userId,
  content: { kind: `fee_${status}`, ...factsOf(merchant) },
});

export const warningOf = (merchant: Debtor & { feeMinor: number }): FeeNotice => ({
  kind: 'fee_uncovered',
  feeMinor: merchant.feeMinor,
  ...factsOf(merchant),
});

import { feesCovered } from './cover';
import type { Finances } from './useFinances';

/** Nothing is owed, and the balance or an automatic debit will pay the next fee. */
export const isNextFeeCovered = (finances: Finances) =>
  finances.owedMinor === 0 &&
  (finances.autoDebit || feesCovered(finances.balanceMinor, finances) > 0);

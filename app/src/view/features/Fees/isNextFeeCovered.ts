import { daysCovered } from '@vendor-wallet/contract';
import type { Finances } from './useFinances';

/** Nothing is owed, and the balance or an automatic debit will pay the next fee. */
export const isNextFeeCovered = ({ owedMinor, balanceMinor, dailyFeeMinor, autoDebit }: Finances) =>
  owedMinor === 0 && (autoDebit || daysCovered(balanceMinor, dailyFeeMinor) > 0);

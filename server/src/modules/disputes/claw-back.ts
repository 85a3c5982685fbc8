/** What a refund after collection and a chargeback have in common. */
import { formatMoney, type Currency } from '@vendor-wallet/contract';
import { invalidField, Refusal } from '../../platform/refusal.ts';
import type { Leg, WalletRow } from '../ledger/index.ts';

export interface Reversal {
  /** Zero if there was nothing to do. */
  amountMinor: number;
  /** The part that the platform bore. */
  shortfallMinor: number;
}

export const NO_REVERSAL: Reversal = { amountMinor: 0, shortfallMinor: 0 };

export function refuseMoreThan(leftMinor: number, amountMinor: number, currency: Currency): void {
  if (amountMinor <= 0) {
    throw invalidField('amount', 'Give an amount above zero.');
  }
  if (amountMinor > leftMinor) {
    throw new Refusal(
      'limit_reached',
      `That is more than the ${formatMoney(leftMinor, currency)} left of the payment.`,
    );
  }
}

/** The legs that take an amount from a locked wallet. The platform bears what the wallet lacks. */
export function clawBack(wallet: WalletRow, amountMinor: number) {
  const takenMinor = Math.min(wallet.balanceMinor, amountMinor);
  const shortfallMinor = amountMinor - takenMinor;
  const legs: Leg[] = [
    { walletId: wallet.id, amountMinor: -takenMinor },
    { account: 'losses', amountMinor: -shortfallMinor },
  ];
  return { legs, shortfallMinor };
}

import { formatMoney, type Currency } from '@vendor-wallet/contract';
import { invalidField, Refusal } from '../../platform/refusal.ts';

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

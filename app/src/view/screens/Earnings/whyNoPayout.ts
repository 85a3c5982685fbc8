import { formatMoney, minimumPayoutMinor } from '@vendor-wallet/contract';
import type { Finances } from '@/view/features/Fees';

/** Why a payout cannot be requested, or null if it can. */
export function whyNoPayout(finances: Finances | undefined, online: boolean): string | null {
  if (!online) return 'You can request a payout when the signal is back.';
  if (!finances) return 'Waiting for your balance.';
  const { account, payoutsHeld, balanceMinor, owedMinor, currency } = finances;
  if (payoutsHeld)
    return 'Payouts are on hold while we look into your account. Your balance is safe.';
  if (!account) return 'Link a payout account to get paid.';
  if (owedMinor > 0) return 'Pay the fees that you owe first.';
  const minimumMinor = minimumPayoutMinor(currency);
  if (balanceMinor >= minimumMinor) return null;
  return `Payouts start at ${formatMoney(minimumMinor, currency)}. You need ${formatMoney(minimumMinor - balanceMinor, currency)} more.`;
}

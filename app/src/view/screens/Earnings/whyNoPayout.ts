import {
  formatMoney,
  minimumPayoutMinor,
  payoutBlockers,
  payoutsHeldWords,
  type PayoutBlocker,
} from '@vendor-wallet/contract';
import type { Finances } from '@/view/features/Fees';

/** Only one of these shows: the first that applies. */
function blockerMessages(finances: Finances): Record<PayoutBlocker, string> {
  const { balanceMinor, currency, supportEmail } = finances;
  const minimumMinor = minimumPayoutMinor(currency);
  const missing = formatMoney(minimumMinor - balanceMinor, currency);
  return {
    on_hold: payoutsHeldWords(supportEmail),
    paused: 'Bank transfers are paused while we check our records. Your balance is safe.',
    no_account: 'Link a payout account to get paid.',
    fees_owed: 'Pay the fees that you owe first.',
    below_minimum: `Payouts start at ${formatMoney(minimumMinor, currency)}. You need ${missing} more.`,
  };
}

/** Why a payout cannot be requested, or null if it can. */
export function whyNoPayout(finances: Finances | undefined, online: boolean): string | null {
  if (!online) return 'You can request a payout when the signal is back.';
  if (!finances) return 'Waiting for your balance.';
  const blockers: string[] = payoutBlockers(
    { ...finances, hasAccount: !!finances.account },
    finances.currency,
  );
  const first = Object.entries(blockerMessages(finances)).find(([name]) => blockers.includes(name));
  return first?.[1] ?? null;
}

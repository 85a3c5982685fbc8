import type { BankTransfer } from '@vendor-wallet/contract';
import type { Tone } from '@/view/assets/styles';

const KINDS: Record<BankTransfer['kind'], { name: string; towards: string }> = {
  payout: { name: 'Payout', towards: 'To' },
  debit: { name: 'Debit', towards: 'From' },
};

type Look = { status: string; tone: Tone } & Record<BankTransfer['kind'], string>;

/** Each status, and what it means for each kind. */
const STATUSES: Record<BankTransfer['status'], Look> = {
  requested: {
    status: 'Requested',
    tone: 'warning',
    payout: 'It hasn’t gone to the bank yet. We’ll email you when it has.',
    debit: 'Your fees are paid. We’ll email you when the debit goes to the bank.',
  },
  sent: {
    status: 'Sent',
    tone: 'success',
    payout: 'Your bank may take a few working days to show it.',
    debit: 'Your bank may take a few working days to show it.',
  },
  returned: {
    status: 'Returned',
    tone: 'danger',
    payout: 'Your bank sent this back, so it was not paid. The money came back to your wallet.',
    debit: 'Your bank did not pay this, so its fees were due again.',
  },
  cancelled: {
    status: 'Cancelled',
    tone: 'neutral',
    payout: 'It never went to the bank. The money came back to your wallet.',
    debit: 'It never went to the bank, so its fees were due again.',
  },
};

export function describeBankTransfer({ kind, ...transfer }: BankTransfer) {
  const { status, tone, [kind]: meaning } = STATUSES[transfer.status];
  return { ...KINDS[kind], status, tone, meaning };
}

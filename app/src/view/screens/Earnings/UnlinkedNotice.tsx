import type { UnlinkedAccount } from '@vendor-wallet/contract';
import { Banner } from '@/view/elements';

const WHY: Record<UnlinkedAccount['cause'], string> = {
  payout_returned: 'Your bank returned a payout, so the money came back to your wallet.',
  debit_returned: 'Your bank returned a debit.',
  details_invalid: 'Its details are not ones that a bank can pay to.',
};

export function UnlinkedNotice({ unlinked }: { unlinked: UnlinkedAccount }) {
  const { cause, maskedReference, endedAutoDebit } = unlinked;
  const ended = endedAutoDebit ? ' Automatic debit went off too.' : '';
  return (
    <Banner
      tone="warning"
      title={`${maskedReference ? `Account ${maskedReference}` : 'Your account'} was unlinked`}
      message={WHY[cause] + ended}
    />
  );
}

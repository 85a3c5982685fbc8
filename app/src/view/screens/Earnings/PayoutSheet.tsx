import { useMoney } from '@/shared/queries/config';
import { useRequestPayout } from '@/shared/queries/payouts';
import { ChangeSubject } from '@/shared/queries/unseenFailures';
import { serverNow } from '@/shared/services/serverClock';
import { Banner, Facts, Sheet, showToast } from '@/view/elements';
import { nextChargeOf, TransferTrouble, type Finances } from '@/view/features/Fees';
import { describeBankTransfer } from '@/view/features/Ledger';
import { WaysToPayOut, type PayoutRequest } from './WaysToPayOut';
import { whyNoPayout } from './whyNoPayout';

interface Props {
  finances: Finances;
  open: boolean;
  onClose: () => void;
}

/** Things changed under the open sheet, perhaps by its own request, whose reply is still to come. */
function Overtaken({ obstacle, request: { phase } }: { obstacle: string; request: PayoutRequest }) {
  if (phase === 'sending' || phase === 'checking') {
    return <TransferTrouble request={{ phase: 'checking', error: null }} />;
  }
  return <Banner tone="info" title="You can’t request a payout now" message={obstacle} />;
}

export function PayoutSheet(props: Props) {
  // The request lives outside the sheet, so that a lost reply is followed up after it has closed.
  return (
    <ChangeSubject value={{ name: 'Your payout', exit: props.open ? undefined : 'dismissed' }}>
      <Payout {...props} />
    </ChangeSubject>
  );
}

function Payout({ finances, open, onClose }: Props) {
  const { format } = useMoney();
  const request = useRequestPayout(payout => {
    const status = describeBankTransfer(payout).status.toLowerCase();
    showToast(`Payout of ${format(payout.amountMinor)} ${status}`);
    onClose();
  });
  // A lost signal is told above the buttons, and leaves them in place.
  const obstacle = whyNoPayout(finances, true);

  function close() {
    request.clearError();
    onClose();
  }

  return (
    <Sheet title="Request payout" open={open} onClose={close}>
      <Facts
        facts={[
          { label: 'Your whole balance', value: format(finances.balanceMinor) },
          { label: 'To account', value: finances.account?.maskedReference ?? '—' },
          { label: 'Next daily fee', value: nextChargeOf(finances, serverNow()) },
        ]}
      />
      {obstacle && open ? (
        <Overtaken obstacle={obstacle} request={request} />
      ) : (
        <WaysToPayOut finances={finances} request={request} />
      )}
    </Sheet>
  );
}

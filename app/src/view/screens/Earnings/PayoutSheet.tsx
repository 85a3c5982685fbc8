import { useMoney } from '@/shared/queries/config';
import { useRequestPayout } from '@/shared/queries/payouts';
import { serverNow } from '@/shared/services/serverClock';
import { Banner, Facts, Sheet, showToast } from '@/view/elements';
import {
  AutoDebitRow,
  BankTransferButton,
  describeFees,
  type Finances,
} from '@/view/features/Fees';

interface Props {
  finances: Finances;
  open: boolean;
  onClose: () => void;
}

export function PayoutSheet({ finances, open, onClose }: Props) {
  const { format } = useMoney();
  const request = useRequestPayout(({ amountMinor }) => {
    showToast(`Payout of ${format(amountMinor)} requested`);
    onClose();
  });
  const amount = format(finances.balanceMinor);
  const afterwards = describeFees(
    { ...finances, balanceMinor: 0, cardWaitsFor: null },
    serverNow(),
  );

  function close() {
    request.clearError();
    onClose();
  }

  return (
    <Sheet title="Request payout" open={open} onClose={close}>
      <Facts
        facts={[
          { label: 'Your whole balance', value: amount },
          { label: 'To account', value: finances.account?.maskedReference ?? '—' },
        ]}
      />
      <Banner
        tone={afterwards.tone}
        title="This empties your balance"
        message={`${afterwards.title}. ${afterwards.message}`}
      />
      <AutoDebitRow finances={finances} outlined />
      <BankTransferButton request={request} label={`Pay out ${amount}`} />
    </Sheet>
  );
}

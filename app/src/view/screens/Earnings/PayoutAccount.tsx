import BankIcon from 'lucide-static/icons/landmark.svg';
import UnlinkIcon from 'lucide-static/icons/unlink.svg';
import { useState } from 'react';
import { useRemovePayoutAccount } from '@/shared/queries/payouts';
import {
  askToConfirm,
  Button,
  ErrorBanner,
  IconRow,
  RowGroup,
  SectionTitle,
  showToast,
} from '@/view/elements';
import { AutoDebitRow, useAccountLink, type Finances } from '@/view/features/Fees';

export function PayoutAccount({ finances, onPay }: { finances: Finances; onPay: () => void }) {
  const { account, autoDebit } = finances;
  const { error, ...link } = useAccountLink();
  const removal = useRemovePayoutAccount(() => showToast('Payout account removed'));
  /** The account that automatic debit drew on when Change was tapped. */
  const [debitedId, setDebitedId] = useState<string>();
  if (!account) return null;

  const change = () => {
    setDebitedId(autoDebit ? account.id : undefined);
    link.onPress();
  };

  const askToRemove = async () => {
    const ends = autoDebit ? 'Automatic debit ends, and you' : 'You';
    const agreed = await askToConfirm({
      title: `Remove ${account.maskedReference}?`,
      message: `${ends} can’t be paid out or pay fees by debit until you link an account. Payouts and debits that were already requested still go through.`,
      confirmLabel: 'Remove',
      cancelLabel: 'Keep it',
      destructive: true,
    });
    if (!agreed) return;
    setDebitedId(undefined);
    removal.mutate(account.id);
  };

  return (
    <>
      <SectionTitle title="Payout account" />
      <ErrorBanner error={error ?? (removal.variables === account.id && removal.error)} />
      <RowGroup>
        <IconRow
          icon={BankIcon}
          title={account.maskedReference}
          detail={account.holder}
          trailing={
            <Button
              {...link}
              onPress={change}
              label="Change"
              aria-label="Change payout account"
              variant="text"
              size="small"
            />
          }
        />
        <AutoDebitRow
          finances={finances}
          endedWithAccount={!!debitedId && debitedId !== account.id}
          onPay={onPay}
        />
        <IconRow
          icon={UnlinkIcon}
          title="Remove account"
          destructive
          disabled={link.disabled || removal.isPending}
          onPress={askToRemove}
        />
      </RowGroup>
    </>
  );
}

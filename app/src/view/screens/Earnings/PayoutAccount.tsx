import BankIcon from 'lucide-static/icons/landmark.svg';
import { Button, ErrorBanner, IconRow, RowGroup, SectionTitle } from '@/view/elements';
import { AutoDebitRow, useAccountLink, type Finances } from '@/view/features/Fees';

export function PayoutAccount({ finances }: { finances: Finances }) {
  const { error, ...link } = useAccountLink();
  const { account } = finances;
  if (!account) return null;
  return (
    <>
      <SectionTitle title="Payout account" />
      <ErrorBanner error={error} />
      <RowGroup>
        <IconRow
          icon={BankIcon}
          title={account.maskedReference}
          detail={account.holder}
          trailing={
            <Button
              {...link}
              label="Change"
              aria-label="Change payout account"
              variant="text"
              size="small"
            />
          }
        />
        <AutoDebitRow finances={finances} />
      </RowGroup>
    </>
  );
}

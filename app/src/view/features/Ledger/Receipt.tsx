import type { LedgerEntry } from '@vendor-wallet/contract';
import { useMoney } from '@/shared/queries/config';
import { useMerchantZone } from '@/shared/queries/ownMerchant';
import { formatDate, formatTime } from '@/shared/utils/time';
import { Facts, Outcome } from '@/view/elements';
import { describeEntry } from './kinds';

export function Receipt({ entry }: { entry: LedgerEntry }) {
  const { format } = useMoney();
  const timeZone = useMerchantZone();
  const { name, subject, icon, tone } = describeEntry(entry);
  const { amountMinor, balanceAfterMinor, createdAt } = entry;
  return (
    <>
      <Outcome
        icon={icon}
        tone={tone}
        headline={format(amountMinor, { signed: true })}
        status={name}
        message={subject ?? undefined}
      />
      <Facts
        facts={[
          {
            label: 'Date',
            value: `${formatDate(createdAt, timeZone)}, ${formatTime(createdAt, timeZone)}`,
          },
          { label: 'Balance before', value: format(balanceAfterMinor - amountMinor) },
          { label: 'Balance after', value: format(balanceAfterMinor) },
          { label: 'Reference', value: entry.externalRef ?? entry.id, small: true },
        ]}
      />
    </>
  );
}

import type { BankTransfer, LedgerEntry } from '@vendor-wallet/contract';
import { useMoney } from '@/shared/queries/config';
import { useMerchantZone } from '@/shared/queries/ownMerchant';
import { formatDate, formatTime } from '@/shared/utils/time';
import { Facts, Outcome } from '@/view/elements';
import { describeBankTransfer } from './bankTransfers';
import { describeEntry } from './kinds';

type DateOf = (moment: string) => string;

/** Its account, and each step that it has taken. */
function factsOf(transfer: BankTransfer, dateOf: DateOf) {
  const { towards, status } = describeBankTransfer(transfer);
  const { maskedReference, createdAt, sentAt, returnedAt } = transfer;
  return [
    { label: `${towards} account`, value: maskedReference },
    { label: 'Requested', value: dateOf(createdAt) },
    { label: 'Sent', value: sentAt && dateOf(sentAt) },
    { label: status, value: returnedAt && dateOf(returnedAt) },
    { label: 'Reference', value: transfer.reference },
  ].flatMap(({ label, value }) => (value ? { label, value } : []));
}

export function Receipt({ entry }: { entry: LedgerEntry }) {
  const { format } = useMoney();
  const timeZone = useMerchantZone();
  const dateOf: DateOf = at => `${formatDate(at, timeZone)}, ${formatTime(at, timeZone)}`;
  const { name, subject, icon, tone } = describeEntry(entry);
  const { amountMinor, balanceAfterMinor, bankTransfer } = entry;
  const headline = format(amountMinor, { signed: true });
  const balances = [
    { label: 'Balance before', value: format(balanceAfterMinor - amountMinor) },
    { label: 'Balance after', value: format(balanceAfterMinor) },
  ];

  if (bankTransfer) {
    const bank = describeBankTransfer(bankTransfer);
    return (
      <>
        <Outcome
          icon={icon}
          tone={bank.tone}
          headline={headline}
          status={`${bank.name} ${bank.status.toLowerCase()}`}
          message={bank.meaning}
        />
        <Facts facts={[...factsOf(bankTransfer, dateOf), ...balances]} />
      </>
    );
  }
  return (
    <>
      <Outcome
        icon={icon}
        tone={tone}
        headline={headline}
        status={name}
        message={subject ?? undefined}
      />
      <Facts
        facts={[
          { label: 'Date', value: dateOf(entry.createdAt) },
          ...balances,
          { label: 'Reference', value: entry.externalRef ?? entry.id, small: true },
        ]}
      />
    </>
  );
}

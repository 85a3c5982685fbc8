import BankIcon from 'lucide-static/icons/landmark.svg';
import { useState } from 'react';
import { useMoney } from '@/shared/queries/config';
import { useMerchantZone } from '@/shared/queries/ownMerchant';
import { useLedger } from '@/shared/queries/wallet';
import { useServerNow } from '@/shared/services/serverClock';
import { DAY_MS, formatDayMidSentence } from '@/shared/utils/time';
import { IconRow, RowGroup } from '@/view/elements';
import { describeBankTransfer, ReceiptSheet } from '@/view/features/Ledger';

/** Longer than a bank takes to show it. */
const SHOWN_AFTER_LAST_STEP_MS = 7 * DAY_MS;

/** Says where the balance went, without a scroll to the history. */
export function LatestPayout() {
  const entry = useLedger('payout').data?.pages[0]?.items[0];
  const { format } = useMoney();
  const timeZone = useMerchantZone();
  const nowMs = useServerNow(60_000);
  const [open, setOpen] = useState(false);
  if (!entry?.bankTransfer) return null;

  const { amountMinor, maskedReference, createdAt, sentAt, returnedAt } = entry.bankTransfer;
  const steppedAt = returnedAt ?? sentAt;
  if (steppedAt && nowMs - Date.parse(steppedAt) > SHOWN_AFTER_LAST_STEP_MS) return null;

  const { status, tone } = describeBankTransfer(entry.bankTransfer);
  const step = `${status} ${formatDayMidSentence(steppedAt ?? createdAt, nowMs, timeZone)}`;
  return (
    <>
      <RowGroup>
        <IconRow
          icon={BankIcon}
          tone={tone}
          title={`${format(amountMinor)} payout`}
          detail={maskedReference ? `${step}\nTo ${maskedReference}` : step}
          onPress={() => setOpen(true)}
        />
      </RowGroup>
      <ReceiptSheet entry={entry} open={open} onClose={() => setOpen(false)} />
    </>
  );
}

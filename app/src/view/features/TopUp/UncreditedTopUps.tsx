import type { TopUp } from '@vendor-wallet/contract';
import WaitIcon from 'lucide-static/icons/hourglass.svg';
import CrossIcon from 'lucide-static/icons/x.svg';
import { useMoney } from '@/shared/queries/config';
import { useLatestTopUps, useWallet } from '@/shared/queries/wallet';
import { serverNow } from '@/shared/services/serverClock';
import { formatDayAndTime } from '@/shared/utils/time';
import { IconRow, RowGroup } from '@/view/elements';
import { failuresToShow } from './failuresToShow';
import { failureOf, waitOf } from './wording';

/** Pending and lately failed top-ups, which the ledger knows nothing of. */
export function UncreditedTopUps({ onOpen }: { onOpen: (topUp: TopUp) => void }) {
  const { format } = useMoney();
  const nowMs = serverNow();
  const failed = failuresToShow(useLatestTopUps().data ?? [], nowMs);
  // The two lists are fetched apart, so for a moment one top-up can be in both.
  const pending = (useWallet().data?.pendingTopUps ?? []).filter(
    ({ id }) => !failed.some(failure => failure.id === id),
  );
  if (pending.length + failed.length === 0) return null;

  return (
    <RowGroup>
      {[...pending, ...failed].map(topUp => {
        const waiting = topUp.status === 'pending';
        const why = waiting ? waitOf(topUp) : failureOf(topUp).reason;
        return (
          <IconRow
            key={topUp.id}
            icon={waiting ? WaitIcon : CrossIcon}
            tone={waiting ? 'warning' : 'danger'}
            title={`${format(topUp.amountMinor)} top-up ${topUp.status}`}
            detail={`${why}\n${formatDayAndTime(topUp.createdAt, nowMs)}`}
            onPress={() => onOpen(topUp)}
          />
        );
      })}
    </RowGroup>
  );
}

import { useMerchantZone } from '@/shared/queries/ownMerchant';
import { useServerNow } from '@/shared/services/serverClock';
import { formatLocalDate, formatTime, localDateOf } from '@/shared/utils/time';
import { Text } from '@/view/elements';

const clockAt = (moment: string | number, timeZone?: string) =>
  `${formatLocalDate(localDateOf(moment, timeZone))}, ${formatTime(moment, timeZone)}`;

/** Says whose clock is meant, if the phone's differs: now, or `at` the moment that is shown. */
export function MerchantZoneNote({ at }: { at?: string }) {
  const timeZone = useMerchantZone();
  const nowMs = useServerNow(60_000);
  if (clockAt(at ?? nowMs, timeZone) === clockAt(at ?? nowMs)) return null;
  return (
    <Text variant="caption" color="muted">
      In your stall’s time, where it’s now {clockAt(nowMs, timeZone)}.
    </Text>
  );
}

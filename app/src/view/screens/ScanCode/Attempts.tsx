import { PICKUP_ATTEMPTS, REFUSALS, type Order } from '@vendor-wallet/contract';
import LockIcon from 'lucide-static/icons/lock.svg';
import { formatCountdown } from '@/shared/utils/time';
import { counted } from '@/shared/utils/words';
import { Banner, Text } from '@/view/elements';

export type Standing = Pick<Order, 'attemptsLeft' | 'lockedUntil'>;

export const lockLeftMs = ({ lockedUntil }: Standing, nowMs: number) =>
  lockedUntil ? Math.max(0, Date.parse(lockedUntil) - nowMs) : 0;

export function Attempts({ standing, nowMs }: { standing: Standing; nowMs: number }) {
  const lockMs = lockLeftMs(standing, nowMs);
  if (lockMs > 0) {
    // The countdown is outside the banner, which a screen reader would read out at every change.
    return (
      <>
        <Banner tone="danger" icon={LockIcon} message={REFUSALS.locked.title} />
        <Text variant="strong" color="danger" align="center">
          Try again in {formatCountdown(lockMs)}
        </Text>
      </>
    );
  }
  // A lock that has run out since it was fetched leaves a full count.
  const left = standing.lockedUntil ? PICKUP_ATTEMPTS : standing.attemptsLeft;
  return (
    <Text variant="label" color="muted" align="center">
      {counted(left, 'attempt')} left
    </Text>
  );
}

import SkipIcon from 'lucide-static/icons/fast-forward.svg';
import NightIcon from 'lucide-static/icons/moon.svg';
import { useMe } from '@/shared/queries/me';
import { useMoveClock } from '@/shared/queries/sandboxClock';
import { useOnline } from '@/shared/services/connectivity';
import { useServerNow } from '@/shared/services/serverClock';
import { formatDate, formatTime } from '@/shared/utils/time';
import { ErrorBanner, IconRow, RowGroup, SectionTitle, showToast, Text } from '@/view/elements';
import { nextChargeOf, useFinances } from '@/view/features/Fees';

const STEP_MINUTES = 10;

const formatMoment = (moment: string | number) => `${formatDate(moment)}, ${formatTime(moment)}`;

/** Lets anyone watch an order expire or a fee fall due, without the wait. */
export function SandboxClock() {
  const { role } = useMe();
  const online = useOnline();
  const moving = useMoveClock(now => showToast(`Clock moved to ${formatMoment(now)}`));
  const disabled = !online || moving.isPending;

  return (
    <>
      <SectionTitle title="Test clock" trailing={<ClockFace />} />
      <RowGroup>
        <IconRow
          icon={SkipIcon}
          tone="info"
          title={`Skip ${STEP_MINUTES} minutes`}
          detail="Unanswered orders expire"
          disabled={disabled}
          onPress={() => moving.mutate({ advanceSeconds: STEP_MINUTES * 60 })}
        />
        {role === 'merchant' && (
          <NextFeeRow disabled={disabled} onSkip={now => moving.mutate({ now })} />
        )}
      </RowGroup>
      <ErrorBanner error={moving.error} />
      <Text variant="caption" color="muted">
        {online
          ? 'The clock moves for everyone on this test server, and never goes back.'
          : 'Moving the clock needs a signal.'}
      </Text>
    </>
  );
}

function ClockFace() {
  return (
    <Text variant="caption" color="muted">
      {formatMoment(useServerNow(10_000))}
    </Text>
  );
}

function NextFeeRow({ disabled, onSkip }: { disabled: boolean; onSkip: (to: string) => void }) {
  const finances = useFinances().data;
  const nowMs = useServerNow(60_000);
  return (
    <IconRow
      icon={NightIcon}
      tone="info"
      title="Skip to the next fee"
      detail={
        finances ? `${nextChargeOf(finances, nowMs)} at your stall` : 'Its time has not loaded yet'
      }
      disabled={disabled || !finances}
      onPress={() => finances && onSkip(finances.nextChargeAt)}
    />
  );
}

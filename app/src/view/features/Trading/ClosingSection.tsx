import { useState } from 'react';
import { useChangeTrading } from '@/shared/queries/trading';
import { useOnline } from '@/shared/services/connectivity';
import { useServerNow } from '@/shared/services/serverClock';
import { clockTimeOf, nextClockTime, usualClosingTime } from '@/shared/utils/schedule';
import { formatNearTime } from '@/shared/utils/time';
import { Button, Choices, ErrorBanner, SheetSection, TimeField } from '@/view/elements';
import { shifted } from './closing';
import type { SectionProps } from './sections';

const SHIFTS = [
  { minutes: -30, label: '−30 min', 'aria-label': 'Close 30 min earlier' },
  { minutes: 30, label: '+30 min', 'aria-label': 'Close 30 min later' },
  { minutes: 60, label: '+1 h', 'aria-label': 'Close 1 h later' },
];

export function ClosingSection({ merchant, onDone }: SectionProps) {
  const { openUntil, timeZone } = merchant;
  const nowMs = useServerNow(15_000);
  const change = useChangeTrading(merchant, onDone);
  const disabled = !useOnline() || !!change.sending;
  const [picked, setPicked] = useState<string>();
  const shown = picked ?? openUntil ?? usualClosingTime(merchant, nowMs);

  return (
    <SheetSection title={openUntil ? 'Closing time' : 'No closing time is set'}>
      <TimeField
        label="Closing time"
        value={shown ? clockTimeOf(shown, timeZone) : '00:00'}
        onChange={time => setPicked(nextClockTime(time, nowMs, timeZone))}
      />
      {shown && shown !== openUntil && (
        <Button
          label={`Close at ${formatNearTime(shown, nowMs, timeZone)}`}
          disabled={disabled}
          onPress={() => change.send({ openUntil: shown })}
        />
      )}
      {shown && shown === openUntil && (
        <Choices
          choices={SHIFTS.map(({ minutes, ...labels }) => ({
            ...labels,
            disabled: disabled || Date.parse(shifted(shown, minutes)) <= nowMs,
            onPress: () => change.send({ openUntil: shifted(shown, minutes) }),
          }))}
        />
      )}
      <ErrorBanner error={change.error} />
    </SheetSection>
  );
}

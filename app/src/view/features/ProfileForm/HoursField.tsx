import { WEEKDAYS, type Hours, type Weekday } from '@vendor-wallet/contract';
import { useState } from 'react';
import { likelyHours, withHours } from '@/shared/utils/hours';
import { RowGroup, Text } from '@/view/elements';
import { DayEditor } from './DayEditor';
import { DayRow } from './DayRow';

interface Props {
  value: Hours;
  onChange: (hours: Hours) => void;
}

/** The week at a glance, with one day at a time unfolded for editing. */
export function HoursField({ value: hours, onChange }: Props) {
  const [unfolded, setUnfolded] = useState<Weekday | null>(null);

  function switchDay(day: Weekday, open: boolean) {
    onChange(withHours(hours, [day], open ? likelyHours(hours, day) : []));
    setUnfolded(open ? day : null);
  }

  function copy(times: string[], days: readonly Weekday[]) {
    onChange(withHours(hours, days, times));
    setUnfolded(null);
  }

  return (
    <>
      <RowGroup>
        {WEEKDAYS.map(day => {
          const times = hours[day] ?? [];
          return (
            <DayRow
              key={day}
              day={day}
              times={times}
              unfolded={unfolded === day}
              onFold={() => setUnfolded(unfolded === day ? null : day)}
              onSwitch={open => switchDay(day, open)}
            >
              <DayEditor
                day={day}
                times={times}
                onChange={changed => onChange(withHours(hours, [day], changed))}
                onCopy={days => copy(times, days)}
              />
            </DayRow>
          );
        })}
      </RowGroup>
      <Text variant="caption" color="muted">
        Hours tell customers when to expect you. Orders come in only while you are switched to Open
        on your Dashboard.
      </Text>
    </>
  );
}

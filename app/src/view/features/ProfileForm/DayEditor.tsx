import { closesNextDay, spansOf, WEEKDAYS, type Weekday } from '@vendor-wallet/contract';
import CopyIcon from 'lucide-static/icons/copy.svg';
import MinusIcon from 'lucide-static/icons/minus.svg';
import PlusIcon from 'lucide-static/icons/plus.svg';
import { View } from 'react-native';
import { DAY_NAMES, EVENING_HOURS } from '@/shared/utils/hours';
import { layout } from '@/view/assets/styles';
import { Chip, Text, TimeField } from '@/view/elements';
import { useStyles } from './styles';

const TIME_NAMES = ['opens', 'closes', 'opens again', 'closes again'];
const WORKING_WEEK = WEEKDAYS.slice(0, 5);

interface Props {
  day: Weekday;
  times: string[];
  onChange: (times: string[]) => void;
  onCopy: (days: readonly Weekday[]) => void;
}

export function DayEditor({ day, times, onChange, onCopy }: Props) {
  const styles = useStyles();
  const spans = spansOf(times);
  return (
    <View style={styles.editor}>
      <View style={styles.times}>
        {times.map((time, index) => (
          <View key={TIME_NAMES[index]} style={styles.time}>
            <Text variant="overline" color="muted">
              {TIME_NAMES[index]}
            </Text>
            <TimeField
              label={`${DAY_NAMES[day]} ${TIME_NAMES[index]}`}
              value={time}
              onChange={picked => onChange(times.map((old, at) => (at === index ? picked : old)))}
            />
          </View>
        ))}
      </View>
      {spans.some(closesNextDay) && (
        <Text variant="caption" color="info">
          Runs past midnight, into the next day.
        </Text>
      )}
      <View style={layout.wrap}>
        {spans.length === 1 ? (
          <Chip
            label="Add a second opening"
            icon={PlusIcon}
            onPress={() => onChange([...times, ...EVENING_HOURS])}
          />
        ) : (
          <Chip
            label="Remove second opening"
            icon={MinusIcon}
            onPress={() => onChange(times.slice(0, 2))}
          />
        )}
        <Chip label="Copy to Mon–Fri" icon={CopyIcon} onPress={() => onCopy(WORKING_WEEK)} />
        <Chip label="Copy to all" icon={CopyIcon} onPress={() => onCopy(WEEKDAYS)} />
      </View>
    </View>
  );
}

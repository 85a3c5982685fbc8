import { DayHours, type Weekday } from '@vendor-wallet/contract';
import UnfoldIcon from 'lucide-static/icons/chevron-down.svg';
import FoldIcon from 'lucide-static/icons/chevron-up.svg';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { DAY_NAMES, formatDayHours } from '@/shared/utils/hours';
import { layout } from '@/view/assets/styles';
import { FieldError, Icon, Tappable, Text, Toggle } from '@/view/elements';
import { useStyles } from './styles';

interface Props extends PropsWithChildren {
  day: Weekday;
  times: string[];
  unfolded: boolean;
  onFold: () => void;
  onSwitch: (open: boolean) => void;
}

export function DayRow({ day, times, unfolded, onFold, onSwitch, children }: Props) {
  const styles = useStyles();
  const open = times.length > 0;
  return (
    <View role="group" aria-label={DAY_NAMES[day]} style={styles.day}>
      <View style={layout.row}>
        <Tappable
          aria-expanded={unfolded}
          onPress={() => (open ? onFold() : onSwitch(true))}
          style={styles.summary}
        >
          <View style={layout.fill}>
            <Text variant="item">{DAY_NAMES[day]}</Text>
            <Text variant="caption" color={open ? 'brand' : 'muted'}>
              {formatDayHours(times)}
            </Text>
          </View>
          {open && <Icon icon={unfolded ? FoldIcon : UnfoldIcon} size={18} color="outline" />}
        </Tappable>
        <Toggle label={`Open on ${DAY_NAMES[day]}`} value={open} onChange={onSwitch} />
      </View>
      <FieldError message={DayHours.safeParse(times).error?.issues[0]?.message} />
      {unfolded && children}
    </View>
  );
}

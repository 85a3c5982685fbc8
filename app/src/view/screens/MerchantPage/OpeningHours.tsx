import { WEEKDAYS, type Merchant } from '@vendor-wallet/contract';
import DownIcon from 'lucide-static/icons/chevron-down.svg';
import UpIcon from 'lucide-static/icons/chevron-up.svg';
import ClockIcon from 'lucide-static/icons/clock.svg';
import { useState } from 'react';
import { View } from 'react-native';
import { useServerNow } from '@/shared/services/serverClock';
import { DAY_NAMES, formatDayHours, hasHours, weekdayAt } from '@/shared/utils/hours';
import { formatHoursToday } from '@/shared/utils/schedule';
import { layout } from '@/view/assets/styles';
import { Icon, Tappable, Text } from '@/view/elements';
import { styles } from './styles';

const SPAN_PER_LINE = ',\n';

/** Today's hours, which unfold into the week's. They are "usual" since the Open switch decides. */
export function OpeningHours({ hours, timeZone }: Pick<Merchant, 'hours' | 'timeZone'>) {
  const [isUnfolded, setIsUnfolded] = useState(false);
  const nowMs = useServerNow(60_000);
  const today = weekdayAt(nowMs, timeZone);
  if (!hasHours(hours)) return null;

  return (
    <>
      <Tappable
        aria-expanded={isUnfolded}
        onPress={() => setIsUnfolded(!isUnfolded)}
        style={styles.today}
      >
        <Icon icon={ClockIcon} color="brand" />
        <View style={layout.fill}>
          <Text variant="caption" color="muted">
            Usual hours today
          </Text>
          <Text variant="label">{formatHoursToday({ hours, timeZone }, nowMs, SPAN_PER_LINE)}</Text>
        </View>
        <Icon icon={isUnfolded ? UpIcon : DownIcon} color="muted" />
      </Tappable>
      {isUnfolded && (
        <View role="list" style={styles.week}>
          {WEEKDAYS.map(day => {
            const color = day === today ? 'brand' : 'muted';
            return (
              <View key={day} accessible role="listitem" style={styles.day}>
                <Text variant="label" color={color}>
                  {DAY_NAMES[day]}
                </Text>
                <Text variant="detail" color={color} align="right" style={layout.fill}>
                  {formatDayHours(hours[day], SPAN_PER_LINE)}
                </Text>
              </View>
            );
          })}
        </View>
      )}
    </>
  );
}

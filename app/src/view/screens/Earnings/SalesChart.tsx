import type { Earnings } from '@vendor-wallet/contract';
import EarlierIcon from 'lucide-static/icons/chevron-left.svg';
import LaterIcon from 'lucide-static/icons/chevron-right.svg';
import { useState } from 'react';
import { Pressable, View } from 'react-native';
import { useMoney } from '@/shared/queries/config';
import { formatLocalDate, formatWeekdayInitial } from '@/shared/utils/time';
import { counted } from '@/shared/utils/words';
import { layout } from '@/view/assets/styles';
import { Card, IconButton, Text } from '@/view/elements';
import { CHART_HEIGHT_DP, useStyles } from './styles';

interface Props extends Pick<Earnings, 'days'> {
  /** Their last date, if that is no longer today. */
  endedOn?: string;
}

/** Sales by day. A bar is too thin for a sure thumb, so the arrows reach every day as well. */
export function SalesChart({ days, endedOn }: Props) {
  const styles = useStyles();
  const { format } = useMoney();
  const [chosen, choose] = useState(days.length - 1);
  const step = (by: number) => ({
    disabled: !days[chosen + by],
    onPress: () => choose(chosen + by),
  });
  const period = endedOn
    ? `the ${days.length} days to ${formatLocalDate(endedOn)}`
    : `the last ${days.length} days`;
  const bestMinor = Math.max(...days.map(day => day.salesMinor));
  const shown = days[chosen];

  if (!shown || bestMinor === 0) {
    return (
      <Text variant="detail" color="muted" align="center">
        No sales in {period}. An order counts once it’s collected.
      </Text>
    );
  }
  return (
    <Card>
      <View style={layout.wrap}>
        <View role="status" aria-live="polite" aria-label="Chosen day" style={layout.fill}>
          <Text variant="title">{format(shown.salesMinor)}</Text>
          <Text variant="caption" color="muted">
            {formatLocalDate(shown.date)} · {counted(shown.orderCount, 'order')}
          </Text>
        </View>
        <IconButton icon={EarlierIcon} label="Day before" {...step(-1)} />
        <IconButton icon={LaterIcon} label="Day after" {...step(1)} />
      </View>
      <View aria-hidden style={styles.line}>
        {days.map(({ date, salesMinor }, index) => (
          <Pressable
            key={date}
            accessible={false}
            tabIndex={-1}
            onPress={() => choose(index)}
            style={styles.day}
          >
            <View style={styles.track}>
              <View
                style={[
                  styles.bar,
                  salesMinor === 0 && styles.emptyBar,
                  index === chosen && styles.chosenBar,
                  { height: (CHART_HEIGHT_DP * salesMinor) / bestMinor },
                ]}
              />
            </View>
            <Text
              variant="tag"
              color={index === chosen ? 'brand' : 'muted'}
              align="center"
              maxFontSizeMultiplier={1.3}
            >
              {formatWeekdayInitial(date, 'UTC')}
            </Text>
          </Pressable>
        ))}
      </View>
      <Text variant="caption" color="muted">
        Sales in {period}. Best day: {format(bestMinor)}.
      </Text>
    </Card>
  );
}

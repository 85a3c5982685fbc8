import type { Earnings, Takings } from '@vendor-wallet/contract';
import { View } from 'react-native';
import { useMoney } from '@/shared/queries/config';
import { formatLocalDate } from '@/shared/utils/time';
import { Card, Divider, Text } from '@/view/elements';
import { useStyles } from './styles';

interface Props extends Pick<Earnings, 'today' | 'week'> {
  /** The date that `today` was, if it is over. */
  endedOn?: string;
}

export function TakingsTable({ today, week, endedOn }: Props) {
  const styles = useStyles();
  const { format } = useMoney();
  // An overline is drawn in capitals.
  const headings = endedOn ? [formatLocalDate(endedOn), 'that week'] : ['today', 'this week'];

  const line = (
    label: string,
    figureOf: (takings: Takings) => string,
    variant: 'item' | 'strong' = 'item',
  ) => (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${figureOf(today)} ${headings[0]}, ${figureOf(week)} ${headings[1]}`}
      style={styles.line}
    >
      <Text variant={variant} style={styles.lineLabel}>
        {label}
      </Text>
      {[today, week].map((takings, column) => (
        <Text key={column} variant={variant} style={styles.cell}>
          {figureOf(takings)}
        </Text>
      ))}
    </View>
  );

  return (
    <Card>
      <View aria-hidden style={styles.line}>
        <View style={styles.lineLabel} />
        {headings.map(heading => (
          <Text key={heading} variant="overline" color="muted" style={styles.cell}>
            {heading}
          </Text>
        ))}
      </View>
      {line('Orders', takings => String(takings.orderCount))}
      {line('Sales', takings => format(takings.salesMinor))}
      {week.refundsMinor > 0 && line('Refunds', takings => format(-takings.refundsMinor))}
      {line('Fees', takings => format(-takings.feesMinor))}
      <Divider />
      {line('Net', takings => format(takings.netMinor), 'strong')}
      {week.coveredMinor > 0 && (
        <>
          <Divider />
          {line('Covered by us', takings => format(takings.coveredMinor))}
        </>
      )}
    </Card>
  );
}

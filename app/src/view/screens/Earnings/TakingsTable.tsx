import type { Earnings, Takings } from '@vendor-wallet/contract';
import { View } from 'react-native';
import { useMoney } from '@/shared/queries/config';
import { Card, Divider, Text } from '@/view/elements';
import { useStyles } from './styles';

export function TakingsTable({ today, week }: Pick<Earnings, 'today' | 'week'>) {
  const styles = useStyles();
  const { format } = useMoney();

  const line = (
    label: string,
    figureOf: (takings: Takings) => string,
    variant: 'item' | 'strong' = 'item',
  ) => (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${figureOf(today)} today, ${figureOf(week)} this week`}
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
        {['Today', 'This week'].map(heading => (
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
    </Card>
  );
}

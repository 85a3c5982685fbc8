import { useState } from 'react';
import { View } from 'react-native';
import { Button, Card, Text } from '@/view/elements';
import { useStyles } from './styles';
import type { DishTotal } from './toCook';

const DISHES_AT_FIRST = 6;

export function CookTotals({ totals }: { totals: DishTotal[] }) {
  const styles = useStyles();
  const [showsAll, setShowsAll] = useState(false);
  const hiddenCount = totals.length - DISHES_AT_FIRST;
  if (totals.length === 0) return null;
  return (
    <View style={styles.ticket}>
      <Card role="group" aria-label="To cook" style={styles.totals}>
        <Text variant="overline" color="muted">
          To cook
        </Text>
        {totals.slice(0, showsAll ? undefined : DISHES_AT_FIRST).map(({ id, name, quantity }) => (
          <Text key={id} variant="action" numberOfLines={1} style={styles.total}>
            <Text variant="action" color="brand">
              {quantity}×
            </Text>{' '}
            {name}
          </Text>
        ))}
        {hiddenCount > 0 && (
          <Button
            label={showsAll ? 'Show fewer' : `${hiddenCount} more`}
            variant="text"
            size="small"
            onPress={() => setShowsAll(!showsAll)}
          />
        )}
      </Card>
    </View>
  );
}

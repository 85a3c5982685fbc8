import { linesLeftOf, type Order, type OrderLine } from '@vendor-wallet/contract';
import { StyleSheet, View } from 'react-native';
import { layout, space } from '@/view/assets/styles';
import { Button, Text } from '@/view/elements';
import type { Choice } from './useTakeOff';

/** At least one item stays on an order. */
export const mostToTakeOff = (order: Order, { quantity }: OrderLine) =>
  linesLeftOf(order).length > 1 ? quantity : quantity - 1;

function offersFor(order: Order, line: OrderLine) {
  const most = mostToTakeOff(order, line);
  if (line.quantity === 1) return [{ quantity: 1, label: 'Take off' }];
  const one = { quantity: 1, label: 'Just 1' };
  return most === line.quantity ? [one, { quantity: most, label: `All ${most}` }] : [one];
}

interface Props {
  order: Order;
  disabled: boolean;
  onChoose: (choice: Choice) => void;
}

export function DishChoices({ order, disabled, onChoose }: Props) {
  return linesLeftOf(order).map(line => (
    <View key={line.id} style={styles.row}>
      <Text variant="item" numberOfLines={3} style={layout.fill}>
        {line.quantity} × {line.nameSnapshot}
      </Text>
      {offersFor(order, line).map(({ quantity, label }) => (
        <Button
          key={label}
          label={label}
          aria-label={`${label}: ${line.nameSnapshot}`}
          variant="outlined"
          disabled={disabled}
          onPress={() => onChoose({ line, quantity })}
        />
      ))}
    </View>
  ));
}

const styles = StyleSheet.create({ row: { ...layout.row, gap: space.dash } });

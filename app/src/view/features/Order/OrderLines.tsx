import { totalOf, type MenuItem, type Order } from '@vendor-wallet/contract';
import NoteIcon from 'lucide-static/icons/message-square-text.svg';
import { View } from 'react-native';
import { useMoney } from '@/shared/queries/config';
import { layout, radius, space, themedStyles } from '@/view/assets/styles';
import { Icon, StatusPill, Text } from '@/view/elements';

interface Props {
  order: Order;
  priced?: boolean;
  /** Today's menu, to mark the dishes that have sold out since. */
  menu?: MenuItem[];
}

/** What was ordered, and the note. It reads as a receipt when `priced`, or else as a kitchen ticket. */
export function OrderLines({ order, priced, menu }: Props) {
  const styles = useStyles();
  const money = useMoney();
  return (
    <View style={styles.lines}>
      {order.lines.map(line => (
        <View key={line.id} style={styles.line}>
          <Text variant={priced ? 'action' : 'heading'} color="brand" style={styles.quantity}>
            {line.quantity}×
          </Text>
          <Text variant={priced ? 'item' : 'heading'} style={layout.fill}>
            {line.nameSnapshot}
          </Text>
          {menu?.some(({ id, available }) => id === line.menuItemId && !available) && (
            <StatusPill label="Sold out" tone="danger" />
          )}
          {priced && <Text variant="item">{money.format(totalOf([line]))}</Text>}
        </View>
      ))}
      {!!order.note && (
        <View style={styles.note}>
          <Icon icon={NoteIcon} color="info" />
          <Text variant="item" style={layout.fill}>
            {order.note}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  lines: { gap: space.dash },
  line: { flexDirection: 'row', alignItems: 'baseline', gap: space.dash },
  quantity: { minWidth: 28 },
  note: {
    flexDirection: 'row',
    gap: space.dash,
    padding: space.spoon,
    borderRadius: radius.control,
    backgroundColor: colors.infoTint,
  },
}));

import {
  linesLeftOf,
  quantityLeftOf,
  totalOf,
  type MenuItem,
  type Order,
  type OrderLine,
} from '@vendor-wallet/contract';
import NoteIcon from 'lucide-static/icons/message-square-text.svg';
import { View } from 'react-native';
import { useMoney } from '@/shared/queries/config';
import { layout, radius, space, themedStyles } from '@/view/assets/styles';
import { Icon, StatusPill, Text } from '@/view/elements';

const QUANTITY_DP = 28;

/** Why a dish could not be ordered now, if it could not. */
function flagOf({ menuItemId }: OrderLine, menu: MenuItem[]) {
  const dish = menu.find(({ id }) => id === menuItemId);
  if (!dish) return 'Off the menu';
  return dish.available ? null : 'Sold out';
}

function TicketLine({ line, menu }: { line: OrderLine; menu?: MenuItem[] }) {
  const styles = useStyles();
  const flag = menu && flagOf(line, menu);
  return (
    <View style={styles.line}>
      <Text variant="heading" color="brand" style={styles.quantity}>
        {line.quantity}×
      </Text>
      <View style={styles.dish}>
        <Text variant="heading" style={layout.shrink}>
          {line.nameSnapshot}
        </Text>
        {!!flag && <StatusPill label={flag} tone="danger" />}
      </View>
    </View>
  );
}

function ReceiptLine({ line }: { line: OrderLine }) {
  const styles = useStyles();
  const money = useMoney();
  const { removedQuantity, removedReason } = line;
  const isGone = quantityLeftOf(line) === 0;
  return (
    <View>
      <View style={styles.line}>
        <Text variant="action" color="brand" style={styles.quantity}>
          {line.quantity}×
        </Text>
        <Text variant="item" style={[layout.fill, isGone && styles.gone]}>
          {line.nameSnapshot}
        </Text>
        <Text variant="item">{money.format(totalOf([line]))}</Text>
      </View>
      {removedQuantity > 0 && (
        <View style={[styles.line, styles.removal]}>
          <Text variant="label" color="warning" style={layout.fill}>
            {removedQuantity} taken off{removedReason ? `: ${removedReason}` : ''}
          </Text>
          <Text variant="label" color="warning">
            {money.format(-totalOf([{ ...line, quantity: removedQuantity }]))}
          </Text>
        </View>
      )}
    </View>
  );
}

interface Props {
  order: Order;
  priced?: boolean;
  /** Today's menu, to mark the dishes that have sold out or been deleted since. */
  menu?: MenuItem[];
}

/**
 * An order's dishes and its note. When `priced` it is a receipt, with all that was paid for and what
 * was taken off. Otherwise it is a kitchen ticket, with only what is left.
 */
export function OrderLines({ order, priced, menu }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.lines}>
      {priced
        ? order.lines.map(line => <ReceiptLine key={line.id} line={line} />)
        : linesLeftOf(order).map(line => <TicketLine key={line.id} line={line} menu={menu} />)}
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
  quantity: { minWidth: QUANTITY_DP },
  dish: { ...layout.wrap, flex: 1, justifyContent: 'space-between', rowGap: space.pinch },
  gone: { textDecorationLine: 'line-through' },
  removal: { marginLeft: QUANTITY_DP + space.dash },
  note: {
    flexDirection: 'row',
    gap: space.dash,
    padding: space.spoon,
    borderRadius: radius.control,
    backgroundColor: colors.infoTint,
  },
}));

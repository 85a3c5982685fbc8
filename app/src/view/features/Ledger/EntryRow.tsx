import type { LedgerEntry } from '@vendor-wallet/contract';
import { View } from 'react-native';
import { useMoney } from '@/shared/queries/config';
import { formatTime } from '@/shared/utils/time';
import { layout, radius, space, themedStyles } from '@/view/assets/styles';
import { IconDisc, StatusPill, Tappable, Text } from '@/view/elements';
import { describeEntry } from './kinds';

interface Props {
  entry: LedgerEntry;
  timeZone: string | undefined;
  /** A day's rows are separate items of a long list, drawn to look like one card. */
  first: boolean;
  last: boolean;
  onPress: () => void;
}

export function EntryRow({ entry, timeZone, first, last, onPress }: Props) {
  const styles = useStyles();
  const { format } = useMoney();
  const { name, subject, icon, tone, status } = describeEntry(entry);
  const isUndone = !!status && !!entry.bankTransfer?.returnedAt;
  const isOwedAgain = !!entry.feeDate && entry.amountMinor > 0;
  const ink = entry.amountMinor > 0 ? 'success' : 'text';
  const time = formatTime(entry.createdAt, timeZone);
  return (
    <View style={[styles.slice, first && styles.first, last && styles.last]}>
      <Tappable testID="ledger-entry" onPress={onPress} style={styles.row}>
        <IconDisc icon={icon} tone={tone} />
        <View style={layout.fill}>
          <View style={styles.line}>
            <Text
              variant="item"
              numberOfLines={entry.type === 'purchase' ? 2 : undefined}
              style={layout.fill}
            >
              {subject ?? name}
            </Text>
            <Text variant="action" color={isUndone || isOwedAgain ? 'muted' : ink}>
              {format(entry.amountMinor, { signed: true })}
            </Text>
          </View>
          <View style={[styles.line, styles.details]}>
            <Text variant="caption" color="muted">
              {subject ? `${name} · ${time}` : time}
            </Text>
            <Text variant="caption" color="muted" align="right" style={layout.grow}>
              Balance {format(entry.balanceAfterMinor)}
            </Text>
          </View>
          {status && (
            <View style={styles.status}>
              <StatusPill label={status} tone={tone} />
            </View>
          )}
        </View>
      </Tappable>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  slice: {
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  row: { ...layout.row, padding: space.spoon },
  line: { flexDirection: 'row', justifyContent: 'space-between', columnGap: space.dash },
  status: { marginTop: space.pinch },
  details: { flexWrap: 'wrap' },
}));

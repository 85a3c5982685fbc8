import type { Merchant } from '@vendor-wallet/contract';
import WaitIcon from 'lucide-static/icons/timer.svg';
import { View } from 'react-native';
import { formatDuration, MINUTE_MS } from '@/shared/utils/time';
import { layout } from '@/view/assets/styles';
import { Icon, Text } from '@/view/elements';

/** A row for a card. Draws nothing if the merchant has given no preparation time. */
export function UsualWait({ merchant: { prepMinutes } }: { merchant: Merchant }) {
  if (!prepMinutes) return null;
  return (
    <View style={layout.row}>
      <Icon icon={WaitIcon} color="brand" />
      <Text variant="label" style={layout.fill}>
        Usually ready in {formatDuration(prepMinutes * MINUTE_MS)}
      </Text>
    </View>
  );
}

import { NO_SHOW_AFTER_MINUTES, noShowAllowedFromMs } from '@vendor-wallet/contract';
import AbsentIcon from 'lucide-static/icons/user-x.svg';
import { View } from 'react-native';
import { useMarkNoShow } from '@/shared/queries/orderRefunds';
import { useOnline } from '@/shared/services/connectivity';
import { useServerNow } from '@/shared/services/serverClock';
import { MINUTE_MS } from '@/shared/utils/time';
import { useWhen } from '@/shared/utils/useWhen';
import { layout } from '@/view/assets/styles';
import { Button, ErrorBanner, showToast, Text } from '@/view/elements';
import type { OrderSectionProps } from '@/view/features/OrderSection';

export function NoShowSection({ order, onDone }: OrderSectionProps) {
  const online = useOnline();
  const nowMs = useServerNow();
  const noting = useMarkNoShow(order.id);

  useWhen(noting.isSuccess || (!noting.isIdle && !!order.noShowAt), () => {
    showToast(`${order.number} is set aside. Its code still collects it.`);
    onDone();
  });

  const allowedFromMs = noShowAllowedFromMs(order);
  if (allowedFromMs === null) return order.noShowAt ? null : <ErrorBanner error={noting.error} />;

  const minutesToWait = Math.min(
    Math.ceil((allowedFromMs - nowMs) / MINUTE_MS),
    NO_SHOW_AFTER_MINUTES,
  );
  return (
    <View style={layout.stack}>
      <Button
        label="Didn’t come"
        icon={AbsentIcon}
        variant="outlined"
        disabled={!online || minutesToWait > 0}
        busy={noting.isPending}
        onPress={() => noting.mutate()}
      />
      <Text variant="caption" color="muted" align="center">
        {minutesToWait > 0
          ? `You can use this in ${minutesToWait} min.`
          : 'Sets it aside and tells the customer.'}
      </Text>
      <ErrorBanner error={noting.error} />
    </View>
  );
}

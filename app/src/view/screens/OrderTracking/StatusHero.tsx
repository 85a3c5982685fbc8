import { isUnfinished, type Order, type Role } from '@vendor-wallet/contract';
import TimerIcon from 'lucide-static/icons/timer.svg';
import { View } from 'react-native';
import { useAlertFacts } from '@/shared/queries/alertSetup';
import { useMoney } from '@/shared/queries/config';
import { useOnline } from '@/shared/services/connectivity';
import { useServerNow } from '@/shared/services/serverClock';
import { HOUR_MS } from '@/shared/utils/time';
import { layout } from '@/view/assets/styles';
import { Hero, Icon, Text } from '@/view/elements';
import { describeWait } from '@/view/features/Alerts';
import { expectsNews } from '@/view/features/Order';
import { headlineOf } from './headline';
import { useStyles } from './styles';

export function StatusHero({ order, role }: { order: Order; role: Role }) {
  const styles = useStyles();
  const { currency } = useMoney();
  const online = useOnline();
  const nowMs = useServerNow(isUnfinished(order.status) ? 1000 : HOUR_MS);
  const wait = describeWait(useAlertFacts(), { isListenedFor: expectsNews(order, nowMs) });
  const { title, detail, timer } = headlineOf(order, { role, currency, nowMs, online, wait });
  return (
    <Hero>
      {/* Focusable, so that a keyboard can scroll a page that may hold no control. */}
      <View tabIndex={0} role="status" aria-live="polite" style={styles.headline}>
        <Text variant="display" color="onNavy">
          {title}
        </Text>
        <Text variant="detail" color="onNavyMuted">
          {detail}
        </Text>
      </View>
      {!!timer && (
        <View role="timer" style={styles.timer}>
          <Icon icon={TimerIcon} color="gold" />
          <Text variant="strong" color="onNavy" style={layout.fill}>
            {timer}
          </Text>
        </View>
      )}
    </Hero>
  );
}

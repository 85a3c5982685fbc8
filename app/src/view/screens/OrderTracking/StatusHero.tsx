import type { Order } from '@vendor-wallet/contract';
import TimerIcon from 'lucide-static/icons/timer.svg';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useServerNow } from '@/shared/services/serverClock';
import { formatCountdown, formatTime } from '@/shared/utils/time';
import { layout } from '@/view/assets/styles';
import { Hero, Icon, Text } from '@/view/elements';
import { useStyles } from './styles';

interface Props {
  order: Order;
  title: string;
  detail: string;
}

export function StatusHero({
  order: { status, expiresAt, readyBy, lockedUntil },
  title,
  detail,
}: Props) {
  const styles = useStyles();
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
      {status === 'placed' && <Expiry expiresAt={expiresAt} />}
      {status === 'accepted' && !!readyBy && <Timer>Ready at about {formatTime(readyBy)}</Timer>}
      {status === 'ready' && !!lockedUntil && <Lock until={lockedUntil} />}
    </Hero>
  );
}

function Expiry({ expiresAt }: Pick<Order, 'expiresAt'>) {
  const leftMs = Date.parse(expiresAt) - useServerNow();
  return <Timer>Expires in {formatCountdown(leftMs)}</Timer>;
}

function Lock({ until }: { until: string }) {
  const leftMs = Date.parse(until) - useServerNow();
  return leftMs > 0 && <Timer>Too many wrong codes. Try again in {formatCountdown(leftMs)}</Timer>;
}

function Timer({ children }: PropsWithChildren) {
  const styles = useStyles();
  return (
    <View role="timer" style={styles.timer}>
      <Icon icon={TimerIcon} color="gold" />
      <Text variant="strong" color="onNavy" style={layout.fill}>
        {children}
      </Text>
    </View>
  );
}

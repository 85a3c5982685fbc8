import type { Order } from '@vendor-wallet/contract';
import { useEffect, useRef, useState, type ComponentRef } from 'react';
import { View } from 'react-native';
import { isRefusal, messageOf } from '@/shared/services/api';
import { useOnline } from '@/shared/services/connectivity';
import { useServerNow } from '@/shared/services/serverClock';
import { layout } from '@/view/assets/styles';
import { Banner, CodeBoxes, Text } from '@/view/elements';
import { whyNotCollectable } from '@/view/features/HandOver';
import { Attempts, lockLeftMs } from './Attempts';
import { useStyles } from './styles';
import type { Pickup } from './usePickup';

const NO_ANSWER = 'No answer came. If the code got through, you’ll be told to hand over.';

interface Props {
  order: Order;
  pickup: Pickup;
  /** There is no camera to look through, so the keypad may cover the screen. */
  isOnlyWay: boolean;
}

export function CodeEntry({ order, pickup, isOnlyWay }: Props) {
  const styles = useStyles();
  const online = useOnline();
  const nowMs = useServerNow();
  const [digits, setDigits] = useState('');
  const boxes = useRef<ComponentRef<typeof CodeBoxes>>(null);
  useEffect(() => {
    if (isOnlyWay) boxes.current?.focus();
  }, [isOnlyWay]);

  const fault = whyNotCollectable(order, nowMs);
  if (fault) return pickup.qrFault === fault ? null : <Banner tone="warning" message={fault} />;

  const { error, isChecking, refused } = pickup;
  const standing = refused ?? order;
  const isLocked = lockLeftMs(standing, nowMs) > 0;
  const showsError = error && digits === '' && !isLocked && !isRefusal(error, 'locked');
  const errorWords = isRefusal(error) ? messageOf(error) : NO_ANSWER;

  return (
    <View role="group" aria-label={`Order ${order.number}`} style={styles.entry}>
      <View style={layout.row}>
        <Text variant="display">{order.number}</Text>
        <Text variant="action" numberOfLines={1} style={layout.fill}>
          {order.consumerName}
        </Text>
        <Text variant="overline" color="muted" aria-live="polite">
          {isChecking ? 'Checking…' : 'Code'}
        </Text>
      </View>
      <CodeBoxes
        ref={boxes}
        label="Six-digit code"
        value={digits}
        readOnly={!online}
        error={showsError ? errorWords : undefined}
        onChange={setDigits}
        onComplete={code => pickup.enter({ orderId: order.id, code }).catch(() => setDigits(''))}
      />
      <Attempts standing={standing} nowMs={nowMs} />
    </View>
  );
}

import { PICKUP_ATTEMPTS, REFUSALS, type Order } from '@vendor-wallet/contract';
import LockIcon from 'lucide-static/icons/lock.svg';
import { useEffect, useRef, useState, type ComponentRef } from 'react';
import { isRefusal, messageOf } from '@/shared/services/api';
import { useOnline } from '@/shared/services/connectivity';
import { serverNow, useServerNow } from '@/shared/services/serverClock';
import { formatCountdown } from '@/shared/utils/time';
import { counted } from '@/shared/utils/words';
import { layout } from '@/view/assets/styles';
import { Banner, CodeBoxes, Text } from '@/view/elements';
import { OrderSlip } from '@/view/features/Order';
import type { Pickup } from './usePickup';
import { whyNotCollectable } from './whyNotCollectable';

interface Props {
  order: Order;
  pickup: Pickup;
  /** There is no camera to look through, so the keypad may cover the screen. */
  isOnlyWay: boolean;
}

export function CodeEntry({ order, pickup, isOnlyWay }: Props) {
  const online = useOnline();
  const [digits, setDigits] = useState('');
  const boxes = useRef<ComponentRef<typeof CodeBoxes>>(null);
  useEffect(() => {
    if (isOnlyWay) boxes.current?.focus();
  }, [isOnlyWay]);

  const fault = whyNotCollectable(order, serverNow());
  if (fault) return <Banner tone="warning" message={fault} />;

  const { error, isChecking } = pickup;
  const refusal = isRefusal(error) ? error.problem : undefined;
  const showsError = error && digits === '' && refusal?.code !== 'locked';
  const strip = (
    <>
      <Text variant="display">{order.number}</Text>
      <Text variant="action" numberOfLines={2} style={layout.fill}>
        {order.consumerName}
      </Text>
    </>
  );

  return (
    <OrderSlip order={order} strip={strip}>
      <Text variant="overline" color="muted" aria-live="polite">
        {isChecking ? 'Checking…' : 'Six-digit code'}
      </Text>
      <CodeBoxes
        ref={boxes}
        label="Six-digit code"
        value={digits}
        readOnly={!online}
        error={showsError ? messageOf(error) : undefined}
        onChange={setDigits}
        onComplete={code => pickup.enter({ orderId: order.id, code }).catch(() => setDigits(''))}
      />
      <Attempts
        attemptsLeft={refusal?.attemptsLeft ?? order.attemptsLeft}
        lockedUntil={refusal?.lockedUntil ?? order.lockedUntil}
      />
    </OrderSlip>
  );
}

function Attempts({ attemptsLeft, lockedUntil }: Pick<Order, 'attemptsLeft' | 'lockedUntil'>) {
  const nowMs = useServerNow();
  const lockMs = lockedUntil ? Date.parse(lockedUntil) - nowMs : 0;
  const isLocked = lockMs > 0;
  // A lock that has run out since it was fetched leaves a full count.
  const left = lockedUntil ? PICKUP_ATTEMPTS : attemptsLeft;
  return (
    <>
      {isLocked && <Banner tone="danger" icon={LockIcon} message={REFUSALS.locked.title} />}
      <Text
        variant={isLocked ? 'strong' : 'label'}
        color={isLocked ? 'danger' : 'muted'}
        align="center"
      >
        {isLocked ? `Try again in ${formatCountdown(lockMs)}` : `${counted(left, 'attempt')} left`}
      </Text>
    </>
  );
}

import { isOnWorkingList, type Order } from '@vendor-wallet/contract';
import { useState } from 'react';
import { useSetEstimate } from '@/shared/queries/orders';
import { isRefusal } from '@/shared/services/api';
import { serverNow, useServerNow } from '@/shared/services/serverClock';
import { formatTime } from '@/shared/utils/time';
import { useWhen } from '@/shared/utils/useWhen';
import { ErrorBanner, showToast, Text } from '@/view/elements';
import type { OrderSectionProps } from '@/view/features/OrderSection';
import { hasPassed, minutesUntilLater } from './estimate';
import { MinuteChoices } from './MinuteChoices';

const CHOICES_MINUTES = [5, 10, 20];

export function RunningLateSection({ order, onDone }: OrderSectionProps) {
  const change = useSetEstimate(order.id);
  const [replaced, setReplaced] = useState<Pick<Order, 'readyBy'>>();

  function finish({ number, readyBy }: Order) {
    if (readyBy) showToast(`${number} is now due at ${formatTime(readyBy)}`);
    onDone();
  }

  // If only the reply was lost, another tap would add to the new estimate.
  const isUnanswered =
    change.isPending || (change.isError && !isRefusal(change.error, 'invalid_state'));
  useWhen(isUnanswered && replaced?.readyBy !== order.readyBy, () => finish(order));

  function add(minutes: number) {
    setReplaced(order);
    change.mutate(minutesUntilLater(order.readyBy, minutes, serverNow()), { onSuccess: finish });
  }

  if (order.status !== 'accepted' || !isOnWorkingList(order)) {
    return <ErrorBanner error={isUnanswered ? null : change.error} />;
  }
  return (
    <MinuteChoices
      title="Running late"
      choices={CHOICES_MINUTES}
      labelOf={minutes => `+${minutes} min`}
      disabled={change.isPending}
      onChoose={add}
    >
      <Estimate readyBy={order.readyBy} />
      <ErrorBanner error={change.error} />
    </MinuteChoices>
  );
}

function Estimate({ readyBy }: Pick<Order, 'readyBy'>) {
  const nowMs = useServerNow();
  const describe = (due: string) =>
    hasPassed(due, nowMs)
      ? `It was due at ${formatTime(due)}. Minutes count from now.`
      : `The customer expects it at ${formatTime(due)}.`;
  return (
    <Text variant="detail">
      {readyBy ? describe(readyBy) : 'It has no estimate. Minutes count from now.'}
    </Text>
  );
}

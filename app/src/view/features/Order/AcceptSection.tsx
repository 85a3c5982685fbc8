import { canMove } from '@vendor-wallet/contract';
import { useAdvanceOrder } from '@/shared/queries/orders';
import { useWhen } from '@/shared/utils/useWhen';
import { ErrorBanner } from '@/view/elements';
import type { OrderSectionProps } from '@/view/features/OrderSection';
import { MinuteChoices } from './MinuteChoices';

const CHOICES_MINUTES = [5, 10, 15, 20, 30, 45];

export function AcceptSection({ order, onDone }: OrderSectionProps) {
  const accept = useAdvanceOrder(order.id);
  useWhen(order.status === 'accepted' && !accept.isIdle, onDone);
  if (!canMove('accept', order.status)) return null;
  return (
    <MinuteChoices
      title="Accept, ready in"
      choices={CHOICES_MINUTES}
      labelOf={minutes => `${minutes} min`}
      disabled={accept.isPending}
      onChoose={readyInMinutes =>
        accept.mutate({ move: 'accept', readyInMinutes }, { onSuccess: onDone })
      }
    >
      <ErrorBanner error={accept.error} />
    </MinuteChoices>
  );
}

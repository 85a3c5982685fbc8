import { canRemoveItems, linesLeftOf } from '@vendor-wallet/contract';
import { useState } from 'react';
import { useOnline } from '@/shared/services/connectivity';
import { SheetSection } from '@/view/elements';
import type { OrderSectionProps } from '@/view/features/OrderSection';
import { ConfirmTakeOff } from './ConfirmTakeOff';
import { DishChoices, mostToTakeOff } from './DishChoices';
import { DoubtBanner } from './DoubtBanner';
import { useTakeOff, type Choice } from './useTakeOff';

export function TakeOffSection({ order, onAlone, onDone }: OrderSectionProps) {
  const online = useOnline();
  const [chosen, setChosen] = useState<Choice>();
  const [isDone, setIsDone] = useState(false);
  const request = useTakeOff(() => {
    if (!chosen) return;
    setIsDone(true);
    onDone();
  });

  function choose(choice: Choice | undefined) {
    request.clearError();
    setChosen(choice);
    onAlone(!!choice);
  }

  if (chosen) {
    return (
      <ConfirmTakeOff
        order={order}
        chosen={chosen}
        request={request}
        isDone={isDone}
        onBack={() => choose(undefined)}
      />
    );
  }

  const hasAnyToSpare = linesLeftOf(order).some(line => mostToTakeOff(order, line) > 0);
  if (!canRemoveItems(order) || !hasAnyToSpare) return null;

  const { isUnsettled } = request;
  return (
    <SheetSection title="Take off a dish">
      {(isUnsettled || request.asked?.orderId === order.id) && <DoubtBanner request={request} />}
      <DishChoices order={order} disabled={!online || isUnsettled} onChoose={choose} />
    </SheetSection>
  );
}

import { awaitsRefund, canRemoveItems, linesLeftOf, type Order } from '@vendor-wallet/contract';
import { useState } from 'react';
import { View } from 'react-native';
import { useMoney } from '@/shared/queries/config';
import { useOwnMenu } from '@/shared/queries/menu';
import { useOnline } from '@/shared/services/connectivity';
import { layout } from '@/view/assets/styles';
import {
  Banner,
  Button,
  ErrorBanner,
  QuantityControl,
  TapGuard,
  Text,
  Toggle,
} from '@/view/elements';
import { mostToTakeOff } from './DishChoices';
import { DoubtBanner } from './DoubtBanner';
import { priceOf, type Choice, type TakeOff } from './useTakeOff';

/** Why the choice no longer fits the order, if it does not. */
function whyOutdated(order: Order, { line, quantity }: Choice) {
  if (!canRemoveItems(order)) {
    const state = awaitsRefund(order) ? 'awaits a refund' : 'has ended';
    return `This order ${state}, so nothing can be taken off it.`;
  }
  const left = linesLeftOf(order).find(({ id }) => id === line.id)?.quantity ?? 0;
  if (left !== line.quantity) {
    return `Another phone has just taken off ${line.quantity - left} × ${line.nameSnapshot}, which leaves ${left || 'none'}. Nothing more was taken off.`;
  }
  return quantity > mostToTakeOff(order, line)
    ? 'Another phone has just taken the other dishes off, and at least one item must stay.'
    : null;
}

interface Props {
  order: Order;
  chosen: Choice;
  request: TakeOff;
  /** It has worked, and the sheet is sliding away. */
  isDone: boolean;
  onBack: () => void;
}

export function ConfirmTakeOff({ order, chosen, request, isDone, onBack }: Props) {
  const money = useMoney();
  const online = useOnline();
  const { line } = chosen;
  const [quantity, setQuantity] = useState(chosen.quantity);
  const [soldOut, setSoldOut] = useState(true);
  const dish = useOwnMenu()?.find(({ id }) => id === line.menuItemId);
  const choice = { line, quantity };
  const most = mostToTakeOff(order, line);
  // Until its own request is settled, a change to the order may be that request's doing.
  const isBusy = isDone || request.isUnsettled;
  const outdated = !isBusy && whyOutdated(order, choice);
  const back = (
    <Button
      label="Back"
      aria-label="Back to the order"
      variant="quiet"
      disabled={isBusy}
      onPress={onBack}
    />
  );

  if (outdated) {
    return (
      <>
        <Banner tone="warning" message={outdated} />
        {back}
      </>
    );
  }

  const howMany =
    quantity === line.quantity ? `all ${quantity}` : `${quantity} of ${line.quantity}`;
  const price = money.format(priceOf(choice));
  return (
    <>
      <View>
        <Text role="heading" aria-level={3} variant="heading">
          Take off {line.quantity === 1 ? 'the' : `${howMany} ×`} {line.nameSnapshot}?
        </Text>
        <Text variant="detail" color="muted">
          The customer is told, and gets {price} back at once.
        </Text>
      </View>
      <TapGuard offer={line.id} style={layout.stack}>
        {most > 1 && (
          <View style={layout.row}>
            <Text variant="item" style={layout.fill}>
              How many come off
            </Text>
            <QuantityControl
              name="to take off"
              value={quantity}
              min={1}
              max={most}
              disabled={isBusy}
              onChange={setQuantity}
            />
          </View>
        )}
        {dish && (
          <View style={layout.row}>
            <Text variant="item" style={layout.fill}>
              {dish.available ? 'Mark it sold out' : 'It is sold out already'}
            </Text>
            {dish.available && (
              <Toggle
                label="Mark it sold out"
                value={soldOut}
                disabled={isBusy}
                onChange={setSoldOut}
              />
            )}
          </View>
        )}
      </TapGuard>
      {request.asked?.orderId === order.id && <DoubtBanner request={request} />}
      <ErrorBanner error={request.error} />
      <Button
        label={online ? `Take off and refund ${price}` : 'Waiting for a signal'}
        variant="danger"
        size="large"
        movesMoney
        labelFollowsInput
        disabled={!online}
        busy={isBusy && online}
        onPress={() => request.takeOff(order, choice, soldOut)}
      />
      {back}
    </>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import {
  canMove,
  priceLeftMinorOf,
  isUnfinished,
  linesLeftOf,
  REASON_MAX_LENGTH,
  type Order,
} from '@vendor-wallet/contract';
import TickIcon from 'lucide-static/icons/check.svg';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { useMoney } from '@/shared/queries/config';
import { useMarkSoldOut, useOwnMenu } from '@/shared/queries/menu';
import { Rejection, useRejectOrder } from '@/shared/queries/orders';
import { isRefusal } from '@/shared/services/api';
import { useOnline } from '@/shared/services/connectivity';
import { useWhen } from '@/shared/utils/useWhen';
import { layout } from '@/view/assets/styles';
import { Banner, Button, Chip, ErrorBanner, FormField, Text } from '@/view/elements';
import { describeOrder, summariseLines } from './wording';

const SOLD_OUT = 'Sold out';
const USUAL_REASONS = [SOLD_OUT, 'Too busy', 'Closing soon'];

const namesOf = ({ lines }: Order, itemIds: string[]) =>
  lines
    .filter(line => itemIds.includes(line.menuItemId))
    .map(line => line.nameSnapshot)
    .join(', ');

function soldOutReason(order: Order, itemIds: string[]) {
  const named = `${SOLD_OUT}: ${namesOf(order, itemIds)}`;
  return itemIds.length > 0 && named.length <= REASON_MAX_LENGTH ? named : SOLD_OUT;
}

interface Props {
  order: Order;
  onDone: () => void;
}

export function RejectForm({ order, onDone }: Props) {
  const money = useMoney();
  const online = useOnline();
  const { control, handleSubmit, setValue } = useForm({ resolver: zodResolver(Rejection) });
  const { reason, soldOutItemIds = [] } = useWatch({ control });
  const reject = useRejectOrder(order);
  const hasRejected =
    order.status === 'rejected' && !reject.isIdle && !isRefusal(reject.error, 'invalid_state');
  useWhen(hasRejected, onDone);

  function chooseReason(usual: string) {
    const ids = usual === SOLD_OUT ? soldOutItemIds : [];
    setValue('soldOutItemIds', ids);
    setValue('reason', ids.length > 0 ? soldOutReason(order, ids) : usual, {
      shouldValidate: true,
    });
  }

  function toggleSoldOut(itemId: string) {
    const others = soldOutItemIds.filter(id => id !== itemId);
    const ids = soldOutItemIds.includes(itemId) ? others : [...others, itemId];
    setValue('soldOutItemIds', ids);
    // The reason follows the ticks, until the merchant words it differently.
    if (reason === soldOutReason(order, soldOutItemIds))
      setValue('reason', soldOutReason(order, ids));
  }

  if (!canMove('reject', order.status) && !hasRejected) {
    return (
      <>
        <TooLate order={order} />
        {soldOutItemIds.length > 0 && <SoldOutAnyway order={order} itemIds={soldOutItemIds} />}
      </>
    );
  }

  return (
    <>
      <Text variant="detail" color="muted" numberOfLines={2}>
        {summariseLines(order)} for {order.consumerName}
      </Text>
      <View role="radiogroup" aria-label="Usual reasons" style={layout.wrap}>
        {USUAL_REASONS.map(usual => (
          <Chip
            key={usual}
            role="radio"
            label={usual}
            selected={!!reason?.startsWith(usual)}
            onPress={() => chooseReason(usual)}
          />
        ))}
      </View>
      <FormField
        control={control}
        name="reason"
        label="Reason"
        placeholder="The customer sees this"
        countTo={REASON_MAX_LENGTH}
      />
      {(reason?.startsWith(SOLD_OUT) || soldOutItemIds.length > 0) && (
        <View role="group" aria-label="Also mark as sold out" style={layout.stack}>
          <Text variant="overline" color="muted">
            Also mark as sold out
          </Text>
          <View style={layout.wrap}>
            {linesLeftOf(order).map(({ id, menuItemId, nameSnapshot }) => (
              <Chip
                key={id}
                label={nameSnapshot}
                icon={soldOutItemIds.includes(menuItemId) ? TickIcon : undefined}
                selected={soldOutItemIds.includes(menuItemId)}
                onPress={() => toggleSoldOut(menuItemId)}
              />
            ))}
          </View>
        </View>
      )}
      <ErrorBanner error={hasRejected ? null : reject.error} />
      <Button
        label={
          online
            ? `Reject and refund ${money.format(priceLeftMinorOf(order))}`
            : 'Waiting for a signal'
        }
        variant="danger"
        size="large"
        movesMoney
        disabled={!online}
        busy={reject.isPending}
        onPress={handleSubmit(body => reject.mutate(body, { onSuccess: onDone }))}
      />
    </>
  );
}

function TooLate({ order }: { order: Order }) {
  const { currency } = useMoney();
  if (isUnfinished(order.status)) {
    return (
      <Banner
        tone="danger"
        title="Not rejected"
        message="This order was accepted first, and the customer expects it. To take items off or refund it, use More on its ticket."
      />
    );
  }
  const { title, detail, refund } = describeOrder(order, 'merchant', currency);
  return <Banner tone="info" title={title} message={[detail, refund].join(' ').trim()} />;
}

/** A dish has run out whatever became of the order. */
function SoldOutAnyway({ order, itemIds }: { order: Order; itemIds: string[] }) {
  const online = useOnline();
  const menu = useOwnMenu();
  const mark = useMarkSoldOut();
  const names = namesOf(order, itemIds);
  if (menu && !menu.some(({ id, available }) => available && itemIds.includes(id))) {
    return <Banner tone="success" message={`Marked as sold out: ${names}`} />;
  }
  return (
    <>
      <ErrorBanner error={mark.error} />
      <Button
        label={online ? `Mark as sold out: ${names}` : 'Waiting for a signal'}
        size="large"
        disabled={!online}
        busy={mark.isPending}
        onPress={() => mark.mutate(itemIds)}
      />
    </>
  );
}

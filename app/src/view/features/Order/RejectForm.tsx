import { zodResolver } from '@hookform/resolvers/zod';
import { heldMinorOf, REASON_MAX_LENGTH, type Order } from '@vendor-wallet/contract';
import TickIcon from 'lucide-static/icons/check.svg';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { useMoney } from '@/shared/queries/config';
import { Rejection, useRejectOrder } from '@/shared/queries/orders';
import { useOnline } from '@/shared/services/connectivity';
import { layout } from '@/view/assets/styles';
import { Button, Chip, ErrorBanner, FormField, Text } from '@/view/elements';
import { summariseLines } from './wording';

const SOLD_OUT = 'Sold out';
const USUAL_REASONS = [SOLD_OUT, 'Too busy', 'Closing soon'];

function soldOutReason({ lines }: Order, itemIds: string[]) {
  const names = lines
    .filter(line => itemIds.includes(line.menuItemId))
    .map(line => line.nameSnapshot);
  const named = `${SOLD_OUT}: ${names.join(', ')}`;
  return names.length > 0 && named.length <= REASON_MAX_LENGTH ? named : SOLD_OUT;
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
  const reject = useRejectOrder(order.id);

  function toggleSoldOut(itemId: string) {
    const others = soldOutItemIds.filter(id => id !== itemId);
    const ids = soldOutItemIds.includes(itemId) ? others : [...others, itemId];
    setValue('soldOutItemIds', ids);
    // The reason follows the ticks, until the merchant words it differently.
    if (reason === soldOutReason(order, soldOutItemIds))
      setValue('reason', soldOutReason(order, ids));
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
            onPress={() => setValue('reason', usual, { shouldValidate: true })}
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
            {order.lines.map(({ id, menuItemId, nameSnapshot }) => (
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
      <ErrorBanner error={reject.error} />
      <Button
        label={
          online ? `Reject and refund ${money.format(heldMinorOf(order))}` : 'Waiting for a signal'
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

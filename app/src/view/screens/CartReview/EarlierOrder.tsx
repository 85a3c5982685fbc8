import { useNavigation } from '@react-navigation/native';
import { useOrder } from '@/shared/queries/orders';
import { useAppSelector } from '@/shared/redux/store';
import { Banner } from '@/view/elements';
import { outcomeOf } from '@/view/features/Cart';

/** Says that an order was confirmed only after the cart had changed, so that nobody buys it twice. */
export function EarlierOrder() {
  const navigation = useNavigation();
  const order = useAppSelector(({ cart }) => cart.earlierOrder);
  const hasLines = useAppSelector(({ cart }) => cart.lines.length > 0);
  const { tone, words } = outcomeOf(useOrder(order?.id).order);
  if (!order) return null;
  return (
    <Banner
      tone={tone}
      title={`Your earlier order ${order.number} ${words}`}
      message={hasLines ? 'What is in the cart now is not part of it.' : undefined}
      action={{
        label: 'See order',
        variant: 'outlined',
        onPress: () => navigation.navigate('OrderTracking', { orderId: order.id }),
      }}
    />
  );
}

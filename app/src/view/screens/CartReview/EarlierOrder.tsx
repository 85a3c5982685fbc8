import { useNavigation } from '@react-navigation/native';
import { useAppSelector } from '@/shared/redux/store';
import { Banner } from '@/view/elements';

/** Says that an order was confirmed only after the cart had changed, so that nobody buys it twice. */
export function EarlierOrder() {
  const navigation = useNavigation();
  const order = useAppSelector(({ cart }) => cart.earlierOrder);
  const hasLines = useAppSelector(({ cart }) => cart.lines.length > 0);
  if (!order) return null;
  return (
    <Banner
      tone="success"
      title={`Your earlier order ${order.number} went through`}
      message={hasLines ? 'What is in the cart now is not part of it.' : undefined}
      action={{
        label: 'See order',
        variant: 'outlined',
        onPress: () => navigation.navigate('OrderTracking', { orderId: order.id }),
      }}
    />
  );
}

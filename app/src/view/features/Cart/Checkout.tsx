import { StackActions, useNavigation } from '@react-navigation/native';
import { createContext, useContext, type PropsWithChildren } from 'react';
import { usePlaceOrder } from '@/shared/queries/orders';
import { cartPaid } from '@/shared/redux/cart';
import { useAppDispatch } from '@/shared/redux/store';

function usePayment() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  return usePlaceOrder(order => {
    navigation.dispatch(StackActions.popTo('ConsumerTabs', { screen: 'Orders' }));
    navigation.navigate('OrderTracking', { orderId: order.id });
    dispatch(cartPaid(order));
  });
}

const Checkout = createContext<ReturnType<typeof usePayment> | null>(null);

/** Sits above the screens, so that a payment in doubt is settled also after a restart or Back. */
export function CheckoutProvider({ children }: PropsWithChildren) {
  return <Checkout value={usePayment()}>{children}</Checkout>;
}

export function useCheckout() {
  const checkout = useContext(Checkout);
  if (!checkout) throw new Error('useCheckout was called outside a consumer’s screens.');
  return { ...checkout, isPaying: checkout.phase === 'sending' || checkout.phase === 'checking' };
}

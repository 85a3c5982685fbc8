import { StackActions, useNavigation } from '@react-navigation/native';
import type { Order } from '@vendor-wallet/contract';
import { createContext, useContext, type PropsWithChildren } from 'react';
import { usePlaceOrder } from '@/shared/queries/orders';
import { cartPaid, cartSent, isExactly } from '@/shared/redux/cart';
import { store, useAppDispatch, useAppSelector } from '@/shared/redux/store';
import { useWhen } from '@/shared/utils/useWhen';
import { showToast } from '@/view/elements';
import { outcomeOf } from './outcomeOf';

function usePayment() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const isFresh = useAppSelector(({ cart }) => !!cart.isFresh);
  const isCartOnTop = () => navigation.getState()?.routes.at(-1)?.name === 'CartReview';

  /** A cart that is in sight, and has changed since, tells of the order itself. */
  function tellOf(order: Order) {
    const { cart } = store.getState();
    // Another tab may have found the order first, and emptied the cart of both.
    if (isCartOnTop() && (isExactly(cart, order) || cart.lines.length === 0)) {
      navigation.dispatch(StackActions.popTo('ConsumerTabs', { screen: 'Orders' }));
      navigation.navigate('OrderTracking', { orderId: order.id });
    } else if (!isCartOnTop() || cart.merchant?.id !== order.merchantId) {
      showToast(`Your order ${order.number} at ${order.merchantName} ${outcomeOf(order).words}.`);
    }
  }

  const { phase, error, about, send, clearError, forgetFailure } = usePlaceOrder(order => {
    tellOf(order);
    dispatch(cartPaid(order));
  });

  const hasFailed = phase === 'unsent' || error !== null;
  useWhen(hasFailed, () => {
    if (!isFresh && isCartOnTop()) return;
    showToast(`Your ${isFresh ? 'earlier order' : 'order'} wasn’t placed. Nothing was charged.`);
  });
  useWhen(hasFailed && isFresh, forgetFailure);

  const isUnderWay = phase === 'sending' || phase === 'checking';
  return {
    /** Like `error` and `isPaying`, it is about the cart as it stands, never one that it replaced. */
    phase: isFresh ? 'idle' : phase,
    error: isFresh ? null : error,
    isPaying: isUnderWay && !isFresh,
    /** Payments go one at a time. */
    awaitsEarlierOrder: isUnderWay && isFresh,
    /** The total of the payment under way. The cart's may have changed since. */
    sentMinor: about?.totalMinor,
    send(body: Parameters<typeof send>[0]) {
      dispatch(cartSent());
      send(body, { about: { totalMinor: body.expectedTotalMinor } });
    },
    clearError,
  };
}

const Checkout = createContext<ReturnType<typeof usePayment> | null>(null);

/** Sits above the screens, so that a payment in doubt is settled also after a restart or Back. */
export function CheckoutProvider({ children }: PropsWithChildren) {
  return <Checkout value={usePayment()}>{children}</Checkout>;
}

export function useCheckout() {
  const checkout = useContext(Checkout);
  if (!checkout) throw new Error('useCheckout was called outside a consumer’s screens.');
  return checkout;
}

import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import type { TopUp } from '@vendor-wallet/contract';
import { useState } from 'react';
import { useStartTopUp, useTopUp, useWallet } from '@/shared/queries/wallet';
import { useWhen } from './useWhen';

/**
 * One card payment, from the request through the gateway's checkout page to its outcome. A sheet
 * opens on a payment that is still pending, so that nobody pays twice by mistake, or on one that
 * failed while it was closed.
 */
export function useCardPayment(open: boolean, openOn?: TopUp) {
  const navigation = useNavigation();
  const focused = useIsFocused();
  const pending = useWallet().data?.pendingTopUps;
  const [followed, follow] = useState<TopUp>();
  const [atCheckout, setAtCheckout] = useState(false);
  const [leftPending, setLeftPending] = useState(false);
  const topUp = useTopUp(followed);
  // A sheet is drawn over every screen, so it steps aside for the checkout page.
  const showing = open && focused;

  function openCheckout({ checkoutUrl }: TopUp) {
    if (!checkoutUrl) return;
    setAtCheckout(true);
    navigation.navigate('WebPage', { url: checkoutUrl, title: 'Card payment' });
  }

  const { phase, error, send, clearError } = useStartTopUp(started => {
    follow(started);
    if (showing) openCheckout(started);
  });

  useWhen(open, () => {
    clearError();
    const unfinished = leftPending && topUp?.status !== 'succeeded' ? topUp : undefined;
    follow(openOn ?? pending?.[0] ?? unfinished);
  });
  useWhen(!open, () => setLeftPending(topUp?.status === 'pending'));
  useWhen(focused, () => setAtCheckout(false));
  useWhen(atCheckout && !focused && topUp?.status !== 'pending', () =>
    navigation.dispatch(StackActions.pop()),
  );

  return {
    showing,
    topUp,
    phase,
    error,
    start: (amountMinor: number) => send({ amountMinor }),
    startOver: () => follow(undefined),
    openCheckout,
  };
}

export type CardPayment = ReturnType<typeof useCardPayment>;

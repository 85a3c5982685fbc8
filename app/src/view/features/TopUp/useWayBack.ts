import { CommonActions, useNavigation } from '@react-navigation/native';
import { Id } from '@vendor-wallet/contract';
import { useEffect, useEffectEvent } from 'react';
import { useMe } from '@/shared/queries/me';
import { useLookUpTopUp } from '@/shared/queries/topUps';
import { payerReturned, type PayingScreen, type Visit } from '@/shared/redux/checkout';
import { store } from '@/shared/redux/store';
import { noteOn } from '@/shared/redux/topUpNews';
import { checkoutPage } from '@/shared/services/device/checkoutPage';

const TABS_OF: Partial<Record<PayingScreen, string>> = {
  Wallet: 'ConsumerTabs',
  Dashboard: 'MerchantTabs',
  Earnings: 'MerchantTabs',
};

/**
 * Takes the payer to the screen that they set out from, when the return page opens the app or the
 * app starts afresh during a checkout, as it does after a browser's Back button.
 */
export function useWayBack() {
  const navigation = useNavigation();
  const { role } = useMe();
  const { mutate: lookUp } = useLookUpTopUp();

  /** An empty cart has no sheet, and `FeeIntro` comes only once, straight after set-up. */
  function screenFor({ from }: Visit): PayingScreen {
    if (from === 'CartReview' && store.getState().cart.lines.length === 0) return 'Wallet';
    const isOpen = navigation.getState()?.routes.some(({ name }) => name === from);
    return from === 'FeeIntro' && !isOpen ? 'Dashboard' : from;
  }

  function comeBack(visit: Visit) {
    const from = screenFor(visit);
    const tabs = TABS_OF[from];
    store.dispatch(payerReturned({ ...visit, from }));
    navigation.dispatch(
      CommonActions.navigate(tabs ?? from, tabs ? { screen: from } : undefined, { pop: true }),
    );
  }

  const resume = useEffectEvent(() => {
    const { visit, phase } = store.getState().checkout;
    if (visit && phase === 'away') comeBack(visit);
  });

  const followLink = useEffectEvent((topUpId: string) => {
    const { checkout, topUpNews } = store.getState();
    if (!Id.safeParse(topUpId).success || noteOn(topUpNews, topUpId)?.told) return;
    if (checkout.visit?.topUp.id === topUpId) return comeBack(checkout.visit);
    // The payer set out from another tab or device. A link to someone else's top-up does nothing.
    const from = role === 'consumer' ? 'Wallet' : 'Earnings';
    lookUp(topUpId, { onSuccess: topUp => comeBack({ topUp, from }) });
  });

  useEffect(() => {
    const stopListening = checkoutPage.onReturn(topUpId => followLink(topUpId));
    resume();
    return stopListening;
  }, []);
}

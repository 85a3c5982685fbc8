import {
  CommonActions,
  NavigationContainerRefContext,
  useNavigation,
} from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent } from 'react';
import { useMe } from '@/shared/queries/me';
import { useLookUpTopUp } from '@/shared/queries/topUps';
import { payerReturned, visitEnded, type PayingScreen, type Visit } from '@/shared/redux/checkout';
import { linkFollowed } from '@/shared/redux/link';
import { store, useAppSelector } from '@/shared/redux/store';
import { noteOn } from '@/shared/redux/topUpNews';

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
  const screens = useContext(NavigationContainerRefContext);
  const returnedId = useAppSelector(state => state.link.topUpId);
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
    const { checkout, link } = store.getState();
    const { visit, phase } = checkout;
    if (!visit || phase !== 'away') return;
    const isLedElsewhere = link.path && screens?.getCurrentRoute()?.name !== visit.from;
    if (isLedElsewhere) store.dispatch(visitEnded());
    else comeBack(visit);
  });

  const followLink = useEffectEvent((topUpId: string) => {
    const { checkout, topUpNews } = store.getState();
    store.dispatch(linkFollowed());
    if (noteOn(topUpNews, topUpId)?.told) return;
    if (checkout.visit?.topUp.id === topUpId) return comeBack(checkout.visit);
    // The payer set out from another tab or device. A link to someone else's top-up does nothing.
    const from = role === 'consumer' ? 'Wallet' : 'Earnings';
    lookUp(topUpId, { onSuccess: topUp => comeBack({ topUp, from }) });
  });

  useEffect(() => {
    if (returnedId) followLink(returnedId);
  }, [returnedId]);
  useEffect(() => resume(), []);
}

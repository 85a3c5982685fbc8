import { StackActions, useIsFocused, useNavigation, useRoute } from '@react-navigation/native';
import { checkoutReturnPath, type TopUp } from '@vendor-wallet/contract';
import { useEffect, useEffectEvent } from 'react';
import { checkAgain } from '@/shared/queries/topUps';
import { payerLeft, visitEnded, type PayingScreen } from '@/shared/redux/checkout';
import { useAppDispatch, useAppSelector } from '@/shared/redux/store';
import { checkoutPage } from '@/shared/services/device/checkoutPage';
import { useWhen } from '@/shared/utils/useWhen';

/**
 * This screen's side of a visit to the provider's page. `onBack` is called however the payer comes
 * back, also if the app has started afresh meanwhile.
 */
export function useCheckoutVisit(topUp: TopUp | undefined, onBack: (topUp: TopUp) => void) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const focused = useIsFocused();
  const here = useRoute().name as PayingScreen;
  const { visit, phase } = useAppSelector(state => state.checkout);
  const isFromHere = visit?.from === here;
  const isAway = isFromHere && phase === 'away';

  function begin(payable: TopUp) {
    const { id, checkoutUrl: url } = payable;
    if (!url) return;
    dispatch(payerLeft({ topUp: payable, from: here }));
    checkoutPage.open(url, () =>
      navigation.navigate('WebPage', {
        url,
        title: 'Card payment',
        endsAt: checkoutReturnPath(id),
      }),
    );
  }

  function end() {
    if (isFromHere) dispatch(visitEnded());
  }

  function arrive() {
    if (!isFromHere || phase === 'over') return;
    end();
    checkAgain(visit.topUp);
    onBack(visit.topUp);
  }

  useWhen(focused, arrive);
  useWhen(focused && phase === 'returning', arrive);
  // A page that can take no more payment is left, even if it never leads to the return page.
  useWhen(isAway && !focused && topUp?.checkoutUrl === null, () =>
    navigation.dispatch(StackActions.pop()),
  );

  const endWithScreen = useEffectEvent(end);
  useEffect(() => () => endWithScreen(), []);

  return { isAway, begin, end };
}

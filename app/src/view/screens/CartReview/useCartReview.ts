import { useEffect, useEffectEvent } from 'react';
import { useMoney } from '@/shared/queries/config';
import { useMerchant } from '@/shared/queries/merchant';
import { useWallet } from '@/shared/queries/wallet';
import { wantedOf } from '@/shared/redux/cart';
import { useAppSelector } from '@/shared/redux/store';
import { isRefusal } from '@/shared/services/api';
import { useOnline } from '@/shared/services/connectivity';
import { useCheckout } from '@/view/features/Cart';
import { topUpUnderWay } from '@/view/features/TopUp';
import { obstacleToPaying, reviewCart } from './review';

/** The cart as it stands today, and the request that would pay for it. */
export function useCartReview(merchantId: string) {
  const cart = useAppSelector(state => state.cart);
  const { currency } = useMoney();
  const online = useOnline();
  const checkout = useCheckout();
  const wallet = useWallet();
  const { data: merchant, error, refetch } = useMerchant(merchantId, { pollWhileClosed: true });

  const { note } = cart;
  const { lines, totalMinor } = reviewCart(cart.lines, merchant?.menu);
  const shortfallMinor = wallet.data ? Math.max(0, totalMinor - wallet.data.balanceMinor) : 0;
  const obstacle = obstacleToPaying({
    lines,
    totalMinor,
    note,
    online,
    merchant,
    hasMerchantLeft: isRefusal(error, 'not_found'),
    shortfallMinor,
    topUpWaitsFor: topUpUnderWay(wallet.data)?.waitingFor,
    currency,
  });

  // A refusal means that the menu or the balance has changed. Fetched again, they show what to fix.
  const refetchBoth = useEffectEvent(() => Promise.all([refetch(), wallet.refetch()]));
  useEffect(() => {
    if (checkout.error) refetchBoth();
  }, [checkout.error]);

  const isBlocked = obstacle !== null;
  const forgetRefusal = useEffectEvent(checkout.clearError);
  useEffect(() => () => forgetRefusal(), [cart.lines, isBlocked]);

  const pay = () =>
    checkout.send({
      merchantId,
      lines: lines.map(wantedOf),
      note,
      expectedTotalMinor: totalMinor,
    });

  return {
    lines,
    note,
    menu: merchant?.menu,
    wallet: wallet.data,
    totalMinor,
    shortfallMinor,
    obstacle,
    pay,
  };
}

export type CartReview = ReturnType<typeof useCartReview>;

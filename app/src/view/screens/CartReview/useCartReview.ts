import { useEffect, useEffectEvent } from 'react';
import { useMoney } from '@/shared/queries/config';
import { useMerchant } from '@/shared/queries/merchant';
import { useWallet } from '@/shared/queries/wallet';
import { useAppSelector } from '@/shared/redux/store';
import { isRefusal } from '@/shared/services/api';
import { useOnline } from '@/shared/services/connectivity';
import { useCheckout } from '@/view/features/Cart';
import { obstacleToPaying, payableTotal, reviewLines } from './review';

/** The cart as it stands today, and the request that would pay for it. */
export function useCartReview(merchantId: string) {
  const cart = useAppSelector(state => state.cart);
  const { currency } = useMoney();
  const online = useOnline();
  const checkout = useCheckout();
  const wallet = useWallet();
  const { data: merchant, error, refetch } = useMerchant(merchantId, { pollWhileClosed: true });

  const { note } = cart;
  const lines = reviewLines(cart.lines, merchant?.menu);
  const totalMinor = payableTotal(lines);
  const shortfallMinor = wallet.data ? Math.max(0, totalMinor - wallet.data.balanceMinor) : 0;
  const obstacle = obstacleToPaying({
    lines,
    note,
    online,
    merchant,
    hasMerchantLeft: isRefusal(error, 'not_found'),
    shortfallMinor,
    isTopUpPending: !!wallet.data?.pendingTopUps.length,
    currency,
  });

  // A refusal means that the menu or the balance has moved on. Fetched again, they show what to mend.
  const catchUp = useEffectEvent(() => Promise.all([refetch(), wallet.refetch()]));
  useEffect(() => {
    if (checkout.error) catchUp();
  }, [checkout.error]);

  const forgetRefusal = useEffectEvent(checkout.clearError);
  useEffect(() => () => forgetRefusal(), [cart.lines, obstacle?.message]);

  const pay = () =>
    checkout.send({
      merchantId,
      lines: lines.map(({ menuItemId, quantity }) => ({ menuItemId, quantity })),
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

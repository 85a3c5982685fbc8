import { isPickupAt } from '@vendor-wallet/contract';
import { useEffect, useEffectEvent } from 'react';
import { useMoney } from '@/shared/queries/config';
import { useMerchant } from '@/shared/queries/merchant';
import { useWallet } from '@/shared/queries/wallet';
import { placeAgreed, wantedOf } from '@/shared/redux/cart';
import { useAppDispatch, useAppSelector } from '@/shared/redux/store';
import { isRefusal } from '@/shared/services/api';
import { useOnline } from '@/shared/services/connectivity';
import { useWhen } from '@/shared/utils/useWhen';
import { reviewCart, useCheckout, useNoOrders } from '@/view/features/Cart';
import { topUpUnderWay } from '@/view/features/TopUp';
import { obstacleToPaying } from './obstacles';

function whatIsKnown({ data, error, isFetching }: ReturnType<typeof useMerchant>) {
  // This comes first, as a saved copy may outlive the merchant.
  if (isRefusal(error, 'not_found')) return 'left';
  if (data) return 'known';
  return error && !isFetching ? 'failed' : 'loading';
}

/** The cart as it stands today, and the request that would pay for it. */
export function useCartReview(merchantId: string) {
  const dispatch = useAppDispatch();
  const cart = useAppSelector(state => state.cart);
  const { currency } = useMoney();
  const online = useOnline();
  const checkout = useCheckout();
  const wallet = useWallet();
  const query = useMerchant(merchantId);
  const { data: merchant, refetch } = query;
  const noOrders = useNoOrders(merchant);

  const { note, pickup } = cart;
  const hasMoved = !!merchant && !!pickup && !isPickupAt(pickup, merchant);
  const { lines, totalMinor } = reviewCart(cart.lines, merchant?.menu);
  const shortfallMinor = wallet.data ? Math.max(0, totalMinor - wallet.data.balanceMinor) : 0;
  const obstacle = obstacleToPaying({
    lines,
    totalMinor,
    note,
    online,
    awaitsEarlierOrder: checkout.awaitsEarlierOrder,
    merchant: whatIsKnown(query),
    whyNoOrders: noOrders?.message,
    movedTo: hasMoved ? merchant.addressText : undefined,
    shortfallMinor,
    topUpWaitsFor: topUpUnderWay(wallet.data)?.waitingFor,
    currency,
  });

  // A cart that an earlier release stored has no place, so it takes the first that it shows.
  useWhen(!!merchant && !pickup, () => merchant && dispatch(placeAgreed(merchant)));

  // A refusal means that the place, the menu or the balance has changed. A fetch shows what to fix.
  const refetchBoth = useEffectEvent(() => Promise.all([refetch(), wallet.refetch()]));
  useEffect(() => {
    if (checkout.error) refetchBoth();
  }, [checkout.error]);

  const isBlocked = obstacle !== null;
  const forgetRefusal = useEffectEvent(checkout.clearError);
  useEffect(() => () => forgetRefusal(), [cart.lines, isBlocked]);

  function pay() {
    if (!merchant) return;
    checkout.send({
      merchantId,
      lines: lines.map(line => ({ ...wantedOf(line), expectedName: line.name })),
      note,
      expectedTotalMinor: totalMinor,
      expectedPickupAddress: merchant.addressText,
    });
  }

  return {
    lines,
    note,
    merchant,
    movedFrom: hasMoved ? pickup.pickupAddress : undefined,
    wallet: wallet.data,
    totalMinor,
    shortfallMinor,
    obstacle,
    pay,
    reload: refetch,
  };
}

export type CartReview = ReturnType<typeof useCartReview>;

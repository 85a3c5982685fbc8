import { useIsFocused } from '@react-navigation/native';
import type { TopUp } from '@vendor-wallet/contract';
import { useState } from 'react';
import { useCancelTopUp, useGatewayCheck, useStartTopUp } from '@/shared/queries/topUps';
import { useTopUp, useWallet } from '@/shared/queries/wallet';
import { useAppDispatch } from '@/shared/redux/store';
import { topUpNoted } from '@/shared/redux/topUpNews';
import { checkoutPage } from '@/shared/services/device/checkoutPage';
import { useWhen } from '@/shared/utils/useWhen';
import { topUpUnderWay } from './stages';
import { useHeldNews } from './TopUpFlow';
import { useCheckoutVisit } from './useCheckoutVisit';

export interface SheetControl {
  open: boolean;
  onClose: () => void;
  /** A pending or failed top-up to show first. */
  openOn?: TopUp;
}

/**
 * One card payment, from the request through the gateway's checkout page to its outcome. Its sheet
 * opens on a payment that is under way, so that nobody pays twice by mistake, and opens by itself
 * when the payer comes back from checkout.
 */
export function useCardPayment(sheet: SheetControl) {
  const dispatch = useAppDispatch();
  const underWay = topUpUnderWay(useWallet().data);
  const [followed, setFollowed] = useState<TopUp>();
  const [reopened, setReopened] = useState(false);
  const [wasOpened, setWasOpened] = useState(false);
  // In an effect, the sheet would first see the last payment, and close again if that succeeded.
  if (sheet.open !== wasOpened) {
    setWasOpened(sheet.open);
    if (sheet.open) setFollowed(sheet.openOn ?? underWay);
  }
  const topUp = useTopUp(followed);
  const check = useGatewayCheck(topUp);
  const cancelling = useCancelTopUp();
  const open = sheet.open || reopened;
  // A sheet is drawn over every screen, so it steps aside for the checkout page.
  const showing = useIsFocused() && open;

  function follow(next: TopUp | undefined) {
    cancelling.reset();
    setFollowed(next);
  }

  const visit = useCheckoutVisit(topUp, visited => {
    follow(visited);
    setReopened(true);
  });

  const { phase, error, send, clearError } = useStartTopUp(started => {
    dispatch(topUpNoted({ id: started.id }));
    follow(started);
    // A late answer takes nobody away who has stopped waiting for it.
    if (showing && !followed && started.waitingFor === 'payer') visit.begin(started);
  });

  useWhen(sheet.open, () => {
    clearError();
    cancelling.reset();
  });

  const triedToCancel = !cancelling.isIdle;
  useWhen(triedToCancel && topUp?.failure === 'abandoned', () => {
    if (topUp) dispatch(topUpNoted({ id: topUp.id, dismissed: 'abandoned' }));
  });

  useHeldNews(showing && (!!topUp || phase === 'sending' || phase === 'checking'));

  function close() {
    visit.end();
    setReopened(false);
    sheet.onClose();
  }

  return {
    open,
    showing,
    close,
    topUp,
    /** The amount of the top-up whose row or checkout opened the sheet, to offer again. */
    triedMinor: (sheet.open ? sheet.openOn : topUp)?.amountMinor,
    phase,
    error,
    check,
    cancelling,
    triedToCancel,
    isAway: visit.isAway,
    start: (amountMinor: number) => send({ amountMinor, returnTo: checkoutPage.returnTo }),
    startOver: () => follow(undefined),
    openCheckout: visit.begin,
  };
}

export type CardPayment = ReturnType<typeof useCardPayment>;

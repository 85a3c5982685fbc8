import type { PropsWithChildren } from 'react';
import { useWhen } from '@/shared/utils/useWhen';
import { Sheet } from '@/view/elements';
import { Checking, Confirming, Failed, OnItsWayNote, Succeeded } from './Progress';
import { Unpaid } from './Unpaid';
import type { CardPayment } from './useCardPayment';
import { useShownAsNews } from './useTopUpNews';

interface Props extends PropsWithChildren {
  payment: CardPayment;
  title: string;
  /** Closes on success and leaves that to a toast, for someone in the middle of something else. */
  closeOnSuccess?: boolean;
}

/**
 * Takes a card payment into the wallet, and shows it until it has succeeded or failed. Its children
 * are the amount chooser, which ends in a `PayByCardButton` that calls `payment.start`.
 */
export function CardPaymentSheet({ payment, title, closeOnSuccess = false, children }: Props) {
  const { topUp, showing, close } = payment;
  const isInSight = showing && !payment.isAway;
  const isDone = closeOnSuccess && topUp?.status === 'succeeded';

  useWhen(isInSight && isDone, close);
  useShownAsNews(isInSight && !isDone ? topUp : undefined);

  const chooser = (
    <>
      <OnItsWayNote />
      {children}
    </>
  );

  function step() {
    if (!topUp) return payment.phase === 'checking' ? <Checking /> : chooser;
    const props = { topUp, payment };
    if (topUp.status === 'succeeded') return <Succeeded {...props} />;
    if (topUp.status === 'failed') return <Failed {...props} />;
    return topUp.waitingFor === 'provider' ? <Confirming {...props} /> : <Unpaid {...props} />;
  }

  return (
    <Sheet open={showing} onClose={close} title={title}>
      {step()}
    </Sheet>
  );
}

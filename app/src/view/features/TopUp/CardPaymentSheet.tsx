import type { TopUp } from '@vendor-wallet/contract';
import type { ReactNode } from 'react';
import { useMoney } from '@/shared/queries/config';
import { Sheet, showToast } from '@/view/elements';
import { Checking, Failed, Pending, Succeeded } from './Progress';
import { useCardPayment, type CardPayment } from './useCardPayment';
import { useWhen } from './useWhen';

export interface SheetControl {
  open: boolean;
  onClose: () => void;
  /** A pending or failed top-up to show first. */
  openOn?: TopUp;
}

interface Props extends SheetControl {
  title: string;
  /** Closes with a toast on success, for someone who was in the middle of something else. */
  closeOnSuccess?: boolean;
  /** The toast for a success, given its amount. */
  successToast?: (amount: string) => string;
  /** The amount chooser. It ends in a `PayByCardButton` that calls `payment.start`. */
  children: (payment: CardPayment) => ReactNode;
}

const added = (amount: string) => `${amount} added`;

/** Takes a card payment into the wallet, and shows it until it has succeeded or failed. */
export function CardPaymentSheet(props: Props) {
  const { open, onClose, openOn, title, closeOnSuccess, successToast = added, children } = props;
  const { format } = useMoney();
  const payment = useCardPayment(open, openOn);
  const { topUp } = payment;

  useWhen(topUp?.status === 'succeeded', () => {
    if (!topUp || (open && !closeOnSuccess)) return;
    showToast(successToast(format(topUp.amountMinor)));
    if (open) onClose();
  });

  function step() {
    if (!topUp) return payment.phase === 'checking' ? <Checking /> : children(payment);
    if (topUp.status === 'pending') return <Pending topUp={topUp} payment={payment} />;
    if (topUp.status === 'failed') return <Failed topUp={topUp} onRetry={payment.startOver} />;
    return <Succeeded topUp={topUp} onDone={onClose} />;
  }

  return (
    <Sheet open={payment.showing} onClose={onClose} title={title}>
      {step()}
    </Sheet>
  );
}

import CardIcon from 'lucide-static/icons/credit-card.svg';
import { useOnline } from '@/shared/services/connectivity';
import { Banner, Button, ErrorBanner, type Action } from '@/view/elements';
import type { CardPayment } from './useCardPayment';

/** The button that ends an amount chooser, with any error or warning above it. */
export function PayByCardButton({ payment, ...action }: Action & { payment: CardPayment }) {
  const online = useOnline();
  return (
    <>
      <ErrorBanner error={payment.error} />
      {payment.phase === 'unsent' && !payment.error && (
        <Banner
          tone="warning"
          message="Your last payment didn’t start, so nothing was charged. Try again."
        />
      )}
      {!online && (
        <Banner tone="warning" message="You’re offline. Paying by card needs a signal." />
      )}
      <Button
        {...action}
        icon={CardIcon}
        size="large"
        busy={payment.phase === 'sending'}
        disabled={action.disabled || !online || payment.phase === 'checking'}
      />
    </>
  );
}

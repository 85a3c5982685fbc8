import CardIcon from 'lucide-static/icons/credit-card.svg';
import { messageOf } from '@/shared/services/api';
import { useOnline } from '@/shared/services/connectivity';
import { Banner, Button, ErrorBanner, type Action } from '@/view/elements';
import type { CardPayment } from './useCardPayment';

interface Props extends Pick<Action, 'label' | 'onPress'> {
  payment: CardPayment;
}

/** The button that ends an amount chooser, with any error or warning above it. */
export function PayByCardButton({ payment, ...action }: Props) {
  const online = useOnline();
  const advice = payment.error ? messageOf(payment.error) : 'Try again.';
  return (
    <>
      {payment.phase === 'unsent' ? (
        <Banner
          tone="warning"
          message={`Your last payment didn’t start, so nothing was charged. ${advice}`}
        />
      ) : (
        <ErrorBanner error={payment.error} />
      )}
      {!online && (
        <Banner tone="warning" message="You’re offline. Paying by card needs a signal." />
      )}
      <Button
        {...action}
        icon={CardIcon}
        size="large"
        movesMoney
        labelFollowsInput
        busy={payment.phase === 'sending'}
        disabled={!online}
      />
    </>
  );
}

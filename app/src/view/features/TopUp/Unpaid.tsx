import CardIcon from 'lucide-static/icons/credit-card.svg';
import { useMoney } from '@/shared/queries/config';
import { isRefusal, messageOf } from '@/shared/services/api';
import { useOnline } from '@/shared/services/connectivity';
import { Banner, Button, Outcome } from '@/view/elements';
import { OfflineNote, type StepProps } from './Progress';
import { describeTopUp } from './wording';

const UNASKED = {
  status: 'No payment seen yet',
  message:
    'We couldn’t ask the card provider. If you have paid, your balance will update by itself.',
};

function whyNotCancelled(error: Error) {
  if (isRefusal(error, 'unavailable')) {
    return 'The card provider didn’t answer, so this payment may still be open.';
  }
  return isRefusal(error) ? messageOf(error) : 'No answer came, so it may not be cancelled yet.';
}

/** A top-up whose page can still be paid: one that waits for its payer, or one that was given up. */
export function Unpaid({ topUp, payment }: StepProps) {
  const { format } = useMoney();
  const amount = format(topUp.amountMinor);
  const online = useOnline();
  const { check, cancelling, isAway } = payment;
  const isGivenUp = topUp.waitingFor === 'expiry' && !cancelling.isPending && !cancelling.error;

  if (isAway || (check.isFetching && !cancelling.isPending)) {
    return (
      <Outcome
        icon={CardIcon}
        tone="info"
        busy
        headline={amount}
        status={isAway ? 'Opening the payment page' : 'Asking the card provider'}
      />
    );
  }

  // The server calls it given up from the moment that it is asked to cancel.
  const look = describeTopUp(isGivenUp ? topUp : { ...topUp, waitingFor: 'payer' }, format);
  const isUnasked = (check.isError || check.isPaused) && !payment.triedToCancel;

  return (
    <>
      <Outcome {...look} {...(isUnasked && { ...UNASKED, headline: amount })} />
      <OfflineNote />
      {cancelling.error && <Banner tone="danger" message={whyNotCancelled(cancelling.error)} />}
      {isGivenUp && (
        <Button label="Start another payment" size="large" onPress={payment.startOver} />
      )}
      {!!topUp.checkoutUrl && (
        <Button
          label="Continue"
          icon={CardIcon}
          {...(isGivenUp ? { variant: 'text' } : { size: 'large' })}
          disabled={!online || cancelling.isPending}
          onPress={() => payment.openCheckout(topUp)}
        />
      )}
      {!isGivenUp && (
        <Button
          label="Cancel payment"
          variant="outlined"
          movesMoney
          disabled={!online}
          busy={cancelling.isPending}
          onPress={() => cancelling.mutate(topUp.id)}
        />
      )}
      {cancelling.error && (
        <Button label="Start another payment" variant="text" onPress={payment.startOver} />
      )}
    </>
  );
}

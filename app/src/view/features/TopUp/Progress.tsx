import type { TopUp } from '@vendor-wallet/contract';
import CheckIcon from 'lucide-static/icons/check.svg';
import CardIcon from 'lucide-static/icons/credit-card.svg';
import WaitIcon from 'lucide-static/icons/hourglass.svg';
import SignalIcon from 'lucide-static/icons/radio-tower.svg';
import CrossIcon from 'lucide-static/icons/x.svg';
import { useMoney } from '@/shared/queries/config';
import { useWallet } from '@/shared/queries/wallet';
import { useOnline } from '@/shared/services/connectivity';
import { Banner, Button, Facts, Outcome } from '@/view/elements';
import type { CardPayment } from './useCardPayment';
import { failureOf, waitOf } from './wording';

export function Checking() {
  return (
    <Outcome
      icon={SignalIcon}
      tone="warning"
      headline="Checking…"
      status="No answer yet"
      message="The connection dropped. We’ll find out whether the payment started as soon as we can, and you won’t be charged twice."
    />
  );
}

export function Pending({ topUp, payment }: { topUp: TopUp; payment: CardPayment }) {
  const { format } = useMoney();
  const online = useOnline();
  return (
    <>
      <Outcome
        icon={WaitIcon}
        tone="warning"
        busy={online}
        headline={`${format(topUp.amountMinor)} pending`}
        status={waitOf(topUp)}
        message="Your balance updates as soon as the payment is confirmed. It’s safe to close this."
      />
      {!online && (
        <Banner tone="warning" message="You’re offline. We’ll check when the signal is back." />
      )}
      {!!topUp.checkoutUrl && (
        <Button
          label="Open payment page"
          icon={CardIcon}
          size="large"
          disabled={!online}
          onPress={() => payment.openCheckout(topUp)}
        />
      )}
      <Button label="Start another payment" variant="text" onPress={payment.startOver} />
    </>
  );
}

export function Failed({ topUp, onRetry }: { topUp: TopUp; onRetry: () => void }) {
  const { format } = useMoney();
  const { reason, advice } = failureOf(topUp);
  return (
    <>
      <Outcome
        icon={CrossIcon}
        tone="danger"
        headline={`${format(topUp.amountMinor)} not added`}
        status={reason}
        message={advice}
      />
      <Button label="Try again" size="large" onPress={onRetry} />
    </>
  );
}

export function Succeeded({ topUp, onDone }: { topUp: TopUp; onDone: () => void }) {
  const { format } = useMoney();
  const wallet = useWallet().data;
  return (
    <>
      <Outcome
        icon={CheckIcon}
        tone="success"
        headline={`${format(topUp.amountMinor)} added`}
        status="Payment confirmed"
      />
      {wallet && <Facts facts={[{ label: 'New balance', value: format(wallet.balanceMinor) }]} />}
      <Button label="Done" size="large" onPress={onDone} />
    </>
  );
}

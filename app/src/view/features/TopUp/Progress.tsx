import type { TopUp } from '@vendor-wallet/contract';
import SignalIcon from 'lucide-static/icons/radio-tower.svg';
import { useMoney } from '@/shared/queries/config';
import { useWallet } from '@/shared/queries/wallet';
import { useOnline } from '@/shared/services/connectivity';
import { Banner, Button, Facts, Outcome } from '@/view/elements';
import { onItsWayMinorOf, stageOf } from './stages';
import type { CardPayment } from './useCardPayment';
import { describeTopUp } from './wording';

export interface StepProps {
  topUp: TopUp;
  payment: CardPayment;
}

export function Checking() {
  return (
    <Outcome
      icon={SignalIcon}
      tone="warning"
      headline="Checking…"
      status="Not known yet"
      message="We’ll find out whether the payment started as soon as we can, and you won’t be charged twice."
    />
  );
}

export function OfflineNote() {
  if (useOnline()) return null;
  return <Banner tone="warning" message="You’re offline. We’ll check when the signal is back." />;
}

export function OnItsWayNote() {
  const { format } = useMoney();
  const wallet = useWallet().data;
  const amountMinor = wallet ? onItsWayMinorOf(wallet) : 0;
  if (amountMinor === 0) return null;
  return <Banner tone="info" message={`${format(amountMinor)} is already on its way by card.`} />;
}

function TooLateToCancel() {
  return <Banner tone="info" message="It was too late to cancel: the payment had been made." />;
}

export function Confirming({ topUp, payment }: StepProps) {
  return (
    <>
      <Outcome {...describeTopUp(topUp, useMoney().format)} busy={useOnline()} />
      {payment.triedToCancel && <TooLateToCancel />}
      <OfflineNote />
      <Button label="Start another payment" variant="text" onPress={payment.startOver} />
    </>
  );
}

export function Failed({ topUp, payment }: StepProps) {
  const look = describeTopUp(topUp, useMoney().format);
  if (payment.triedToCancel && stageOf(topUp) === 'abandoned') {
    return (
      <>
        <Outcome
          icon={look.icon}
          tone={look.tone}
          headline="Payment cancelled"
          status="Nothing was charged"
        />
        <Button label="Start another payment" size="large" onPress={payment.startOver} />
        <Button label="Done" variant="text" onPress={payment.close} />
      </>
    );
  }
  return (
    <>
      <Outcome {...look} />
      <Button label="Try again" size="large" onPress={payment.startOver} />
    </>
  );
}

export function Succeeded({ topUp, payment }: StepProps) {
  const { format } = useMoney();
  const wallet = useWallet().data;
  return (
    <>
      <Outcome {...describeTopUp(topUp, format)} />
      {payment.triedToCancel && <TooLateToCancel />}
      {wallet && <Facts facts={[{ label: 'New balance', value: format(wallet.balanceMinor) }]} />}
      <Button label="Done" size="large" onPress={payment.close} />
    </>
  );
}

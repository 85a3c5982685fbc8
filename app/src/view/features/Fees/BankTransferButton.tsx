import BankIcon from 'lucide-static/icons/landmark.svg';
import { useState } from 'react';
import type { useKeyedRequest } from '@/shared/queries/useKeyedRequest';
import { refreshMoney } from '@/shared/queries/wallet';
import { messageOf } from '@/shared/services/api';
import { useOnline } from '@/shared/services/connectivity';
import { useWhen } from '@/shared/utils/useWhen';
import { Banner, Button, ErrorBanner } from '@/view/elements';

type BankRequest = Pick<ReturnType<typeof useKeyedRequest>, 'phase' | 'error'>;

/** Any error or warning about a debit or a payout, to stand above its button. */
export function TransferTrouble({ request: { phase, error } }: { request: BankRequest }) {
  const online = useOnline();
  // A refusal may mean that the figures shown are behind.
  useWhen(!!error, refreshMoney);
  if (phase === 'checking') {
    return (
      <Banner
        tone="info"
        title="Checking…"
        message="We’ll find out whether this went through as soon as we can. It won’t happen twice."
      />
    );
  }
  const offline = online ? undefined : 'You’re offline. This needs a signal.';
  if (phase === 'unsent') {
    const reason = error ? messageOf(error) : 'That didn’t get through. Try again.';
    return <Banner tone="warning" title="No money moved" message={offline ?? reason} />;
  }
  return (
    <>
      <ErrorBanner error={error} />
      {offline && <Banner tone="warning" message={offline} />}
    </>
  );
}

interface Props {
  request: BankRequest;
  label: string;
  onPress: () => void;
  /** Another way to send the same request. */
  secondary?: boolean;
}

/** Sends a debit or a payout. */
export function BankTransferButton({ request: { phase }, label, onPress, secondary }: Props) {
  const online = useOnline();
  const [tapped, setTapped] = useState(false);
  const sending = phase === 'sending';
  useWhen(!sending, () => setTapped(false));
  return (
    <Button
      label={label}
      {...(secondary ? { variant: 'outlined' } : { icon: BankIcon, size: 'large' })}
      movesMoney
      busy={sending && tapped}
      disabled={!online || sending || phase === 'checking'}
      onPress={() => {
        setTapped(true);
        onPress();
      }}
    />
  );
}

import BankIcon from 'lucide-static/icons/landmark.svg';
import type { useKeyedRequest } from '@/shared/queries/useKeyedRequest';
import { messageOf } from '@/shared/services/api';
import { useOnline } from '@/shared/services/connectivity';
import { Banner, Button, ErrorBanner } from '@/view/elements';

export type BankRequest = Pick<ReturnType<typeof useKeyedRequest>, 'phase' | 'error'> & {
  send: (body: Record<string, never>) => void;
};

function Explanation({ request: { phase, error } }: { request: BankRequest }) {
  const online = useOnline();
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

/** The button that sends a debit or a payout, with any error or warning above it. */
export function BankTransferButton({ request, label }: { request: BankRequest; label: string }) {
  const online = useOnline();
  return (
    <>
      <Explanation request={request} />
      <Button
        label={label}
        icon={BankIcon}
        size="large"
        busy={request.phase === 'sending'}
        disabled={!online || request.phase === 'checking'}
        onPress={() => request.send({})}
      />
    </>
  );
}

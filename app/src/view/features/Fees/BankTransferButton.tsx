import BankIcon from 'lucide-static/icons/landmark.svg';
import type { useKeyedRequest } from '@/shared/queries/useKeyedRequest';
import { useOnline } from '@/shared/services/connectivity';
import { Banner, Button, ErrorBanner } from '@/view/elements';

export type BankRequest = Pick<ReturnType<typeof useKeyedRequest>, 'phase' | 'error'> & {
  send: (body: Record<string, never>) => void;
};

function obstacleOf(phase: BankRequest['phase'], online: boolean) {
  if (phase === 'checking') {
    return 'The connection dropped. We’ll find out whether this went through, and it won’t happen twice.';
  }
  if (!online) return 'You’re offline. This needs a signal.';
  return phase === 'unsent' ? 'That didn’t reach us, so no money moved. Try again.' : null;
}

/** The button that sends a debit or a payout, with any error or warning above it. */
export function BankTransferButton({ request, label }: { request: BankRequest; label: string }) {
  const online = useOnline();
  const obstacle = obstacleOf(request.phase, online);
  return (
    <>
      <ErrorBanner error={request.error} />
      {obstacle !== null && <Banner tone="warning" message={obstacle} />}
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

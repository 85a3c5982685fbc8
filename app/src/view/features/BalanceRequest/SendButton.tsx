import { isRefusal } from '@/shared/services/api';
import { useOnline } from '@/shared/services/connectivity';
import { Banner, Button, ErrorBanner, type Action } from '@/view/elements';

interface Props extends Pick<Action, 'label' | 'variant'> {
  change: { mutate: () => void; isPending: boolean; error: unknown };
}

/** Sends a change to the request, with why it failed or cannot be pressed above it. */
export function SendButton({ change: { mutate, isPending, error }, ...button }: Props) {
  const online = useOnline();
  const whileOffline =
    error && !isRefusal(error)
      ? 'The connection dropped. We’ll show whether this went through when the signal is back.'
      : 'You can do this when the signal is back.';
  return (
    <>
      {online ? <ErrorBanner error={error} /> : <Banner tone="warning" message={whileOffline} />}
      <Button
        {...button}
        size="large"
        movesMoney
        busy={isPending}
        disabled={!online}
        onPress={mutate}
      />
    </>
  );
}

import { useOnline } from '@/shared/services/connectivity';
import { Button, ErrorBanner } from '@/view/elements';

interface Props {
  sending: { error: unknown; isPending: boolean };
  onPress: () => void;
}

/** The end of a report's form: why it was not sent, and the button that sends it. */
export function SendReport({ sending, onPress }: Props) {
  const online = useOnline();
  return (
    <>
      <ErrorBanner error={sending.error} />
      <Button
        label={online ? 'Send report' : 'Waiting for a signal'}
        size="large"
        disabled={!online}
        busy={sending.isPending}
        onPress={onPress}
      />
    </>
  );
}

import WarningIcon from 'lucide-static/icons/triangle-alert.svg';
import type { FallbackProps } from 'react-error-boundary';
import { useSignOut } from '@/shared/queries/session';
import { Button, NightGround, Notice } from '@/view/elements';

export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const leaving = useSignOut();
  return (
    <NightGround>
      <Notice
        icon={WarningIcon}
        tone="warning"
        title="The app hit a problem"
        message="Your balance and orders are kept on the server, so they are safe."
        action={{ label: 'Open again', onPress: resetErrorBoundary }}
      />
      {/* The way out when what the device has saved is itself the problem. */}
      <Button
        label="Sign out and start afresh"
        variant="text"
        onPress={() => leaving.mutateAsync().finally(resetErrorBoundary)}
      />
    </NightGround>
  );
}

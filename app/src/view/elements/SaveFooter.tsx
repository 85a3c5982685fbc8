import { messageOf } from '@/shared/services/api';
import { useOnline } from '@/shared/services/connectivity';
import { Button } from './Button';
import { FieldError } from './FieldError';
import { StickyFooter } from './StickyFooter';
import { Text } from './Text';

interface Props {
  label: string;
  onPress: () => void;
  saving: { isPending: boolean; isSuccess: boolean; error: unknown };
  /** How far saving has got, from `describeSaved`. */
  progress?: string;
  /** A fault in the form, for when its field may be out of sight. */
  fault?: string;
  destructive?: boolean;
}

/** A form's main button, with why it failed or cannot be pressed. */
export function SaveFooter({ label, onPress, saving, progress, fault, destructive }: Props) {
  const online = useOnline();
  const failure = saving.error
    ? [progress, messageOf(saving.error)].filter(Boolean).join(' ')
    : undefined;
  return (
    <StickyFooter>
      <FieldError message={fault ?? failure} />
      {!online && (
        <Text variant="caption" color="muted" align="center">
          You can do this when the signal is back.
        </Text>
      )}
      <Button
        label={label}
        variant={destructive ? 'danger' : 'filled'}
        size="large"
        disabled={!online}
        busy={saving.isPending || saving.isSuccess}
        onPress={onPress}
      />
    </StickyFooter>
  );
}

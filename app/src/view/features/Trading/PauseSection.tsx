import { useChangeTrading } from '@/shared/queries/trading';
import { useOnline } from '@/shared/services/connectivity';
import { serverNow } from '@/shared/services/serverClock';
import { MINUTE_MS } from '@/shared/utils/time';
import { Button, Choices, ErrorBanner, SheetSection } from '@/view/elements';
import type { SectionProps } from './sections';

const PAUSE_MINUTES = [10, 20, 30];

/** On a whole minute, so that the time that customers read is the time that it ends. */
const endOfPause = (minutes: number) =>
  new Date((Math.round(serverNow() / MINUTE_MS) + minutes) * MINUTE_MS).toISOString();

export function PauseSection({ merchant, onDone }: SectionProps) {
  const change = useChangeTrading(merchant, onDone);
  const disabled = !useOnline() || !!change.sending;
  return (
    <SheetSection title="Pause new orders">
      <Choices
        choices={PAUSE_MINUTES.map(minutes => ({
          label: `${minutes} min`,
          'aria-label': `Pause for ${minutes} min`,
          disabled,
          onPress: () => change.send({ pausedUntil: endOfPause(minutes) }),
        }))}
      />
      {merchant.pausedUntil && (
        <Button
          label="Resume now"
          disabled={disabled}
          onPress={() => change.send({ pausedUntil: null })}
        />
      )}
      <ErrorBanner error={change.error} />
    </SheetSection>
  );
}

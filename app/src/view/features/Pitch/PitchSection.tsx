import { pitchOf, type Merchant, type Pitch } from '@vendor-wallet/contract';
import LocateIcon from 'lucide-static/icons/locate-fixed.svg';
import { useState } from 'react';
import { expectMoveTo, useRecentPitches } from '@/shared/queries/pitches';
import { fixOf, useQuickPosition } from '@/shared/queries/position';
import { useChangeTrading } from '@/shared/queries/trading';
import { useOnline } from '@/shared/services/connectivity';
import type { Fix } from '@/shared/services/device/currentPosition';
import { useWhen } from '@/shared/utils/useWhen';
import { Button, ErrorBanner, RowGroup, SheetSection, showToast } from '@/view/elements';
import { splitByNearness } from './nearness';
import { NewPitchForm } from './NewPitchForm';
import { PitchRow } from './PitchRow';

/** The fix that orders the rows: undefined for the short wait, and then it never changes. */
function useFirstFix(isWanted: boolean) {
  const { find } = useQuickPosition();
  const [fix, setFix] = useState<Fix | null>();
  useWhen(isWanted, async () => setFix(fixOf(await find())));
  return fix;
}

/** Moves the stall, to a place that it has used or to where the phone is. */
export function PitchSection({ merchant, onDone }: { merchant: Merchant; onDone: () => void }) {
  const online = useOnline();
  const recent = useRecentPitches();
  const fix = useFirstFix(recent.length > 0);
  const { near, others } = splitByNearness(recent, fix ?? null);
  const [isTyping, setIsTyping] = useState(false);
  const moving = useChangeTrading(merchant, () => {
    showToast('Stall moved');
    onDone();
  });
  const disabled = !online || !!moving.sending;

  function moveTo(pitch: Pitch) {
    expectMoveTo(pitch);
    moving.send(pitch);
  }

  return (
    <SheetSection title="Move the stall">
      <ErrorBanner error={moving.error} />
      {!isTyping && recent.length > 0 && (
        <RowGroup>
          {[...near, ...others].map(pitch => (
            <PitchRow
              key={pitch.addressText}
              pitch={pitch}
              note={fix === undefined ? 'Finding you…' : 'Recent'}
              fix={fix ?? null}
              disabled={disabled || fix === undefined}
              onPress={() => moveTo(pitchOf(pitch))}
            />
          ))}
        </RowGroup>
      )}
      {isTyping ? (
        <NewPitchForm
          label="Move to this address"
          fix={fix ?? null}
          disabled={!online}
          busy={!!moving.sending}
          onSubmit={moveTo}
        />
      ) : (
        <Button
          label="Here, at a new address"
          icon={LocateIcon}
          variant="outlined"
          disabled={disabled}
          onPress={() => setIsTyping(true)}
        />
      )}
    </SheetSection>
  );
}

import { metersBetween, pitchOf, type Pitch } from '@vendor-wallet/contract';
import LocateIcon from 'lucide-static/icons/locate-fixed.svg';
import { useState } from 'react';
import { useIsTownCentre } from '@/shared/queries/pitches';
import { fixOf } from '@/shared/queries/position';
import { useOnline } from '@/shared/services/connectivity';
import type { PositionResult } from '@/shared/services/device/currentPosition';
import { formatDistance } from '@/shared/utils/distance';
import { Button, IconRow, RowGroup, Text } from '@/view/elements';
import { nearnessOf, splitByNearness, TOWN_REACH_METERS } from './nearness';
import { NewPitchForm } from './NewPitchForm';
import { PitchRow } from './PitchRow';

interface Props {
  saved: Pitch;
  recent: Pitch[];
  /** Missing while the phone is still looking. */
  position?: PositionResult;
  /** With no pitch, the stall opens where it is saved. */
  onChoose: (pitch?: Pitch) => void;
}

function whyAsked(saved: Pitch, position: PositionResult | undefined, isTownCentre: boolean) {
  if (!position) return 'Still finding where you are.';
  const fix = fixOf(position);
  const nearness = nearnessOf(saved, fix);
  if (!fix || nearness === 'unknown') return 'This phone can’t tell where you are.';
  if (nearness === 'near') return 'You are at your saved place.';
  const distance = formatDistance(metersBetween(saved, fix));
  return `You are ${distance} from your pin${isTownCentre ? ', which marks only the middle of its town' : ''}.`;
}

export function OpeningChoices({ saved, recent, position, onChoose }: Props) {
  const online = useOnline();
  const fix = fixOf(position);
  const isTownCentre = useIsTownCentre(saved);
  const [isTyping, setIsTyping] = useState(false);
  // A fix that comes late must not reorder the rows under a finger.
  const [firstFix] = useState(fix);
  const { near, others } = splitByNearness(recent, firstFix);
  const row = { fix, disabled: !online };
  const rowOf = (pitch: Pitch) => (
    <PitchRow
      {...row}
      key={pitch.addressText}
      pitch={pitch}
      note="Recent"
      onPress={() => onChoose(pitchOf(pitch))}
    />
  );
  const needsSignal = !online && <Text color="muted">Opening needs a signal.</Text>;

  if (isTyping) {
    const isInSavedTown = isTownCentre && fix && metersBetween(saved, fix) <= TOWN_REACH_METERS;
    return (
      <>
        {needsSignal}
        <NewPitchForm
          label="Open at this address"
          fix={fix}
          addressText={isInSavedTown ? saved.addressText : ''}
          disabled={!online}
          onSubmit={onChoose}
        />
        <Button label="Back to the list" variant="text" onPress={() => setIsTyping(false)} />
      </>
    );
  }
  return (
    <>
      {needsSignal || (
        <Text role="status" color="muted">
          {whyAsked(saved, position, isTownCentre)} Tap where customers should come.
        </Text>
      )}
      <RowGroup>
        {near.map(rowOf)}
        <IconRow
          icon={LocateIcon}
          title="Open here"
          detail="At a new address"
          disabled={!online}
          onPress={() => setIsTyping(true)}
        />
        <PitchRow {...row} pitch={saved} note="Saved place" onPress={() => onChoose()} />
        {others.map(rowOf)}
      </RowGroup>
    </>
  );
}

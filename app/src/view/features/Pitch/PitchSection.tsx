import { isSamePitch, pitchOf, type Merchant } from '@vendor-wallet/contract';
import LocateIcon from 'lucide-static/icons/locate-fixed.svg';
import { useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';
import { useMoveMerchant, useRecentPitches } from '@/shared/queries/pitches';
import { fixOf, useQuickPosition } from '@/shared/queries/position';
import { useOnline } from '@/shared/services/connectivity';
import type { Fix } from '@/shared/services/device/currentPosition';
import { layout } from '@/view/assets/styles';
import { Button, ErrorBanner, RowGroup, showToast, Text } from '@/view/elements';
import { splitByNearness } from './nearness';
import { NewPitchForm } from './NewPitchForm';
import { PitchRow } from './PitchRow';

/** The fix that orders the rows: undefined for the short wait, and then it never changes. */
function useFirstFix(isWanted: boolean) {
  const { find } = useQuickPosition();
  const [fix, setFix] = useState<Fix | null>();
  const look = useEffectEvent(async () => setFix(fixOf(await find())));
  useEffect(() => void (isWanted && look()), [isWanted]);
  return fix;
}

/** Moves the stall, to a place that it has used or to where the phone is. */
export function PitchSection({ merchant, onDone }: { merchant: Merchant; onDone: () => void }) {
  const online = useOnline();
  const recent = useRecentPitches();
  const fix = useFirstFix(recent.length > 0);
  const { near, others } = splitByNearness(recent, fix ?? null);
  const [isTyping, setIsTyping] = useState(false);
  const moving = useMoveMerchant();
  const disabled = !online || moving.isPending;

  // It goes by the stall and not by the reply, which may be lost.
  const hasMoved = !!moving.variables && isSamePitch(moving.variables, merchant);
  const finish = useEffectEvent(() => {
    showToast(`Your stall is now at ${merchant.addressText}`);
    onDone();
  });
  useEffect(() => void (hasMoved && finish()), [hasMoved]);

  return (
    <View style={layout.stack}>
      <Text variant="overline" color="muted">
        Move the stall
      </Text>
      {!hasMoved && <ErrorBanner error={moving.error} />}
      {!isTyping && recent.length > 0 && (
        <RowGroup>
          {[...near, ...others].map(pitch => (
            <PitchRow
              key={pitch.addressText}
              pitch={pitch}
              note={fix === undefined ? 'Finding you…' : 'Recent'}
              fix={fix ?? null}
              disabled={disabled || fix === undefined}
              onPress={() => moving.mutate(pitchOf(pitch))}
            />
          ))}
        </RowGroup>
      )}
      {isTyping ? (
        <NewPitchForm
          label="Move to this address"
          fix={fix ?? null}
          disabled={!online}
          busy={moving.isPending}
          onSubmit={pitch => moving.mutate(pitch)}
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
    </View>
  );
}

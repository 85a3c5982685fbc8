import type { Pitch } from '@vendor-wallet/contract';
import PinIcon from 'lucide-static/icons/map-pin.svg';
import DirectionsIcon from 'lucide-static/icons/navigation.svg';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsTownCentre } from '@/shared/queries/pitches';
import { openDirections } from '@/shared/services/device/directions';
import { layout, space } from '@/view/assets/styles';
import { Button, FieldError, IconDisc, Text } from '@/view/elements';
import { useDistanceWords } from './useDistanceWords';

interface Props {
  /** Stands above the address. */
  name?: string;
  pitch: Pitch;
}

/** An address with how far it is, and Directions. */
export function WayThere({ name, pitch }: Props) {
  const isTownCentre = useIsTownCentre(pitch);
  const distance = useDistanceWords(pitch, isTownCentre);
  const [hasFailed, setHasFailed] = useState(false);
  const open = async () => setHasFailed(!(await openDirections({ ...pitch, isTownCentre })));
  return (
    <View style={styles.way}>
      <View style={styles.words}>
        <IconDisc icon={PinIcon} />
        <View style={layout.shrink}>
          {!!name && <Text variant="item">{name}</Text>}
          <Text variant={name ? 'detail' : 'item'} selectable>
            {pitch.addressText}
          </Text>
          {!!distance && (
            <Text variant="caption" color="muted">
              {distance}
            </Text>
          )}
        </View>
      </View>
      <Button
        label="Directions"
        icon={DirectionsIcon}
        variant="outlined"
        size="small"
        style={layout.grow}
        onPress={open}
      />
      {hasFailed && (
        <View style={styles.fault}>
          <FieldError message="No maps app opened. Copy the address into one." />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  way: { ...layout.wrap, gap: space.spoon },
  // The button sits beside the words where both fit, and fills a line of its own where not.
  words: { ...layout.row, flexGrow: 1000, flexShrink: 1 },
  fault: { width: '100%' },
});

import { useNavigation } from '@react-navigation/native';
import { RADIUS_KM } from '@vendor-wallet/contract';
import LocateIcon from 'lucide-static/icons/locate-fixed.svg';
import PinIcon from 'lucide-static/icons/map-pin.svg';
import MinusIcon from 'lucide-static/icons/minus.svg';
import PlusIcon from 'lucide-static/icons/plus.svg';
import { memo, useState } from 'react';
import { View } from 'react-native';
import { radiusSet } from '@/shared/redux/searchArea';
import { useAppDispatch, useAppSelector } from '@/shared/redux/store';
import { Slider } from '@/shared/services/device/Slider';
import { layout, useColors } from '@/view/assets/styles';
import { Banner, Chip, IconButton, Text } from '@/view/elements';
import { useStyles } from './styles';

/** Where the buttons stop. They serve a keyboard, and short distances that a thumb overshoots. */
const STOPS_KM = [RADIUS_KM.min, 2, 5, 10, 25, 50, RADIUS_KM.max];

/** Where to search, and how far around it. */
export const AreaControls = memo(({ positionFault }: { positionFault: string | null }) => {
  const styles = useStyles();
  const colors = useColors();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { center, townName, radiusKm } = useAppSelector(state => state.searchArea);
  const [draggedKm, setDraggedKm] = useState<number | null>(null);

  const here = positionFault ? 'Last location' : 'Current location';
  const place = townName ?? (center ? here : 'Finding you…');
  const chooseTown = () => navigation.navigate('TownPrompt');
  function setRadius(km: number) {
    setDraggedKm(null);
    dispatch(radiusSet(km));
  }
  const stepTo = (km?: number) => ({ disabled: !km, onPress: () => setRadius(km ?? radiusKm) });

  return (
    <View style={styles.areaBand}>
      <View style={styles.area}>
        <View style={styles.spread}>
          <View style={layout.shrink}>
            <Chip
              icon={townName ? PinIcon : LocateIcon}
              label={place}
              aria-label={`${place}. Change location`}
              onPress={chooseTown}
            />
          </View>
          <Text variant="label" style={styles.reach}>
            Within {draggedKm ?? radiusKm} km
          </Text>
        </View>
        <View style={layout.row}>
          <IconButton
            icon={MinusIcon}
            label="Smaller radius"
            {...stepTo(STOPS_KM.filter(km => km < radiusKm).pop())}
          />
          <Slider
            aria-label="Radius in kilometres"
            aria-valuemin={RADIUS_KM.min}
            aria-valuemax={RADIUS_KM.max}
            aria-valuenow={radiusKm}
            minimumValue={RADIUS_KM.min}
            maximumValue={RADIUS_KM.max}
            step={1}
            tapToSeek
            value={radiusKm}
            onSlidingStart={setDraggedKm}
            // A screen reader changes the value with no drag around it.
            onValueChange={draggedKm === null ? setRadius : setDraggedKm}
            onSlidingComplete={setRadius}
            minimumTrackTintColor={colors.accent}
            maximumTrackTintColor={colors.outline}
            thumbTintColor={colors.accent}
            style={styles.slider}
          />
          <IconButton
            icon={PlusIcon}
            label="Larger radius"
            {...stepTo(STOPS_KM.find(km => km > radiusKm))}
          />
        </View>
        {!!positionFault && (
          <Banner
            tone="warning"
            message={`${positionFault} This list is for where you last were.`}
            action={{ label: 'Choose a town', onPress: chooseTown }}
          />
        )}
      </View>
    </View>
  );
});

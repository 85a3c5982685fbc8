import type { Place } from '@vendor-wallet/contract';
import LocateIcon from 'lucide-static/icons/locate-fixed.svg';
import { useState } from 'react';
import { View } from 'react-native';
import type { ScreenProps } from '@/navigation/types';
import { usePosition } from '@/shared/queries/position';
import { deviceChosen, townChosen } from '@/shared/redux/searchArea';
import { useAppDispatch } from '@/shared/redux/store';
import { layout } from '@/view/assets/styles';
import { Banner, Button, NightScreen } from '@/view/elements';
import { townLabel, TownPicker } from '@/view/features/Town';
import { Beacon } from './Beacon';

export function TownPromptScreen({ navigation }: ScreenProps<'TownPrompt'>) {
  const dispatch = useAppDispatch();
  const position = usePosition({ follow: false });
  const [hasTriedLocating, setHasTriedLocating] = useState(false);
  // The field then moves to the top, which leaves room for its choices above the keyboard.
  const [isTyping, setIsTyping] = useState(false);

  function chooseTown(town: Place) {
    dispatch(townChosen({ ...town, name: townLabel(town) }));
    navigation.popTo('ConsumerTabs');
  }

  async function chooseDevice() {
    const { data } = await position.refetch();
    setHasTriedLocating(true);
    if (data?.status !== 'found' || !navigation.isFocused()) return;
    dispatch(deviceChosen(data));
    navigation.popTo('ConsumerTabs');
  }

  return (
    <NightScreen
      emblem={!isTyping && <Beacon />}
      title="Where are you?"
      message={`${position.fault ?? ''} Type a town to see who is open.`.trim()}
      footer={
        <>
          {hasTriedLocating && !!position.fault && !position.isFetching && (
            <Banner
              tone="warning"
              title="Still no location"
              message="Allow it in your device’s settings and try again, or type a town."
            />
          )}
          <Button
            label="Use my current location"
            icon={LocateIcon}
            variant="outlined"
            size="large"
            busy={position.isFetching}
            onPress={chooseDevice}
          />
        </>
      }
    >
      <View style={isTyping && layout.grow}>
        <TownPicker onPick={chooseTown} onFocus={() => setIsTyping(true)} />
      </View>
    </NightScreen>
  );
}

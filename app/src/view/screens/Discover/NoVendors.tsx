import { RADIUS_KM } from '@vendor-wallet/contract';
import NoMatchIcon from 'lucide-static/icons/search-x.svg';
import StallIcon from 'lucide-static/icons/store.svg';
import { View } from 'react-native';
import { useConfig } from '../../../shared/queries/config';
import { isSameSpot, radiusSet, townChosen } from '../../../shared/redux/searchArea';
import { useAppDispatch, useAppSelector } from '../../../shared/redux/store';
import { layout } from '../../assets/styles';
import { Banner, Notice } from '../../elements';

export function NoVendors({ text, onClearText }: { text: string; onClearText: () => void }) {
  const dispatch = useAppDispatch();
  const { center, radiusKm } = useAppSelector(state => state.searchArea);
  const { demoPlace } = useConfig();
  const widen = {
    label: `Widen to ${RADIUS_KM.max} km`,
    onPress: () => dispatch(radiusSet(RADIUS_KM.max)),
  };
  const canWiden = radiusKm < RADIUS_KM.max;
  const advice = [
    text && `Nothing within ${radiusKm} km matches “${text}”.`,
    !canWiden && 'This is as wide as it goes, so try another town.',
  ];

  return (
    <View style={layout.grow}>
      {demoPlace && !isSameSpot(demoPlace, center) && (
        <Banner
          tone="info"
          message={`The demo vendors trade around ${demoPlace.name}.`}
          action={{
            label: 'Show demo vendors',
            onPress() {
              onClearText();
              dispatch(townChosen(demoPlace));
            },
          }}
        />
      )}
      <Notice
        icon={text ? NoMatchIcon : StallIcon}
        title="No vendors open in this area — widen the radius."
        message={advice.filter(Boolean).join(' ')}
        action={canWiden ? widen : undefined}
      />
    </View>
  );
}

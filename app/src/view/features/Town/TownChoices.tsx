import type { Place } from '@vendor-wallet/contract';
import PinIcon from 'lucide-static/icons/map-pin.svg';
import { View } from 'react-native';
import { usePlaces } from '@/shared/queries/places';
import { useOnline } from '@/shared/services/connectivity';
import { useThrottled } from '@/shared/utils/useThrottled';
import { layout } from '@/view/assets/styles';
import { Banner, ErrorBanner, IconRow, Placeholders, RowGroup, Text } from '@/view/elements';

const MAX_CHOICES = 6;

interface Props {
  /** A town or a whole address, as typed so far. */
  text: string;
  onPick: (town: Place) => void;
}

/** The towns that some text may mean, best first. Draws nothing for empty text. */
export function TownChoices({ text, onPick }: Props) {
  return text.trim() ? <Choices text={text.trim()} onPick={onPick} /> : null;
}

function Choices({ text, onPick }: Props) {
  const { data, error, refetch, isPlaceholderData } = usePlaces(useThrottled(text));
  const online = useOnline();

  if (!online && (!data || isPlaceholderData)) {
    return <Banner tone="warning" message="Towns will show when the signal is back." />;
  }
  if (error) return <ErrorBanner error={error} action={{ label: 'Try again', onPress: refetch }} />;
  if (!data) return <Placeholders count={1} />;
  if (data.items.length === 0) {
    return (
      <Banner
        tone="info"
        title="No town found"
        message="Check the spelling, or try the nearest larger town."
      />
    );
  }
  return (
    <View style={layout.stack}>
      <RowGroup>
        {data.items.slice(0, MAX_CHOICES).map(town => (
          <IconRow
            key={`${town.name} ${town.lat} ${town.lng}`}
            icon={PinIcon}
            title={town.name}
            detail={[town.region, town.country].filter(Boolean).join(', ')}
            onPress={() => onPick(town)}
          />
        ))}
      </RowGroup>
      <Text variant="caption" color="muted" align="center">
        {data.items.length > MAX_CHOICES && 'Not here? Add the region or country.\n'}
        Towns from GeoNames, CC BY 4.0
      </Text>
    </View>
  );
}

import { View } from 'react-native';
import { appVersion } from '@/config';
import { useMarket } from '@/shared/queries/config';
import { LinkRow, pageLink, Text } from '@/view/elements';

const LINKS = [
  pageLink('geonames.org', 'https://www.geonames.org'),
  pageLink('CC BY 4.0', 'https://creativecommons.org/licenses/by/4.0/'),
];

export function Credits() {
  return (
    <View>
      <Text variant="caption" color="muted" align="center">
        {useMarket().name} {appVersion}
        {'\n'}
        Town data is adapted from GeoNames.
      </Text>
      <LinkRow links={LINKS} />
    </View>
  );
}

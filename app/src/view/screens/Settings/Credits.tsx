import { Linking, View } from 'react-native';
import { appVersion } from '@/config';
import { Tappable, Text } from '@/view/elements';
import { useStyles } from './styles';

const LINKS = [
  { label: 'geonames.org', url: 'https://www.geonames.org' },
  { label: 'CC BY 4.0', url: 'https://creativecommons.org/licenses/by/4.0/' },
];

export function Credits() {
  const styles = useStyles();
  return (
    <View>
      <Text variant="caption" color="muted" align="center">
        Food Vendor Wallet {appVersion}
        {'\n'}
        Town data is adapted from GeoNames.
      </Text>
      <View style={styles.links}>
        {LINKS.map(({ label, url }) => (
          <Tappable
            key={url}
            role="link"
            onPress={() => Linking.openURL(url)}
            style={styles.credit}
          >
            <Text variant="label" color="brand">
              {label}
            </Text>
          </Tappable>
        ))}
      </View>
    </View>
  );
}

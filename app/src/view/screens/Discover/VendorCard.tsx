import { useNavigation } from '@react-navigation/native';
import type { NearbyMerchant } from '@vendor-wallet/contract';
import StallIcon from 'lucide-static/icons/store.svg';
import { View } from 'react-native';
import { Card, Photo, StatusPill, Text } from '@/view/elements';
import { formatDistance } from './formatDistance';
import { useStyles } from './styles';

/** Search lists only vendors who are taking orders, so each is open. */
export function VendorCard({ vendor }: { vendor: NearbyMerchant }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { id: merchantId, name, matchedItem } = vendor;
  return (
    <Card flush onPress={() => navigation.navigate('MerchantPage', { merchantId })}>
      <Photo
        thumb
        url={vendor.photoUrl}
        name={name}
        icon={StallIcon}
        iconSize={40}
        style={styles.photo}
      />
      <View style={styles.cardWords}>
        <Text variant="strong">{name}</Text>
        <Text variant="detail" color="muted" numberOfLines={1}>
          {[formatDistance(vendor.distanceMeters), ...vendor.cuisineTags].join(' · ')}
        </Text>
        {!!matchedItem && (
          <Text variant="label" color="brand" style={styles.match}>
            Serves {matchedItem}
          </Text>
        )}
      </View>
      <View style={styles.onPhoto}>
        <StatusPill label="Open" tone="success" />
      </View>
    </Card>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { NearbyMerchant } from '@vendor-wallet/contract';
import MerchantIcon from 'lucide-static/icons/store.svg';
import { View } from 'react-native';
import { formatDistance } from '@/shared/utils/distance';
import { Card, Photo, StatusPill, Text } from '@/view/elements';
import { useStyles } from './styles';

/** Search lists only merchants who are taking orders, so each is open. */
export function MerchantCard({ merchant }: { merchant: NearbyMerchant }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { id: merchantId, name, matchedItem } = merchant;
  return (
    <Card flush onPress={() => navigation.navigate('MerchantPage', { merchantId })}>
      <Photo
        thumb
        url={merchant.photoUrl}
        name={name}
        icon={MerchantIcon}
        iconSize={40}
        style={styles.photo}
      />
      <View style={styles.cardWords}>
        <Text variant="strong">{name}</Text>
        <Text variant="detail" color="muted" numberOfLines={1}>
          {[formatDistance(merchant.distanceMeters), ...merchant.cuisineTags].join(' · ')}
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

import type { Merchant } from '@vendor-wallet/contract';
import PinIcon from 'lucide-static/icons/map-pin.svg';
import MerchantIcon from 'lucide-static/icons/store.svg';
import { View } from 'react-native';
import { layout } from '@/view/assets/styles';
import {
  Banner,
  Card,
  Divider,
  Icon,
  Photo,
  SectionTitle,
  StatusPill,
  Text,
} from '@/view/elements';
import { OpeningHours } from './OpeningHours';
import { styles } from './styles';

/** The merchant's photo, details and hours, above the menu. */
export function Storefront({ merchant }: { merchant: Merchant }) {
  const { name, description, cuisineTags, acceptingOrders } = merchant;
  return (
    <>
      <Photo
        url={merchant.photoUrl}
        name={name}
        icon={MerchantIcon}
        iconSize={56}
        style={styles.banner}
      />
      <View style={styles.overBanner}>
        <Card>
          <Text variant="title">{name}</Text>
          <View style={layout.wrap}>
            {acceptingOrders ? (
              <StatusPill label="Open" tone="success" />
            ) : (
              <StatusPill label="Closed" tone="neutral" />
            )}
            <Text variant="label" color="muted" style={layout.shrink}>
              {cuisineTags.join(' · ')}
            </Text>
          </View>
          {!!description && <Text variant="detail">{description}</Text>}
          <Divider />
          <View style={layout.row}>
            <Icon icon={PinIcon} color="brand" />
            <Text selectable variant="label" style={layout.fill}>
              {merchant.addressText}
            </Text>
          </View>
          <OpeningHours hours={merchant.hours} timeZone={merchant.timeZone} />
        </Card>
        {!acceptingOrders && (
          <Banner
            tone="warning"
            title="Not taking orders right now"
            message="You can look at the menu, and order when they open again."
          />
        )}
        <SectionTitle title="Menu" />
      </View>
    </>
  );
}

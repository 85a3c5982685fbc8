import type { MerchantWithMenu } from '@vendor-wallet/contract';
import MerchantIcon from 'lucide-static/icons/store.svg';
import { View } from 'react-native';
import { layout } from '@/view/assets/styles';
import { Banner, Card, Divider, Photo, SectionTitle, StatusPill, Text } from '@/view/elements';
import { MerchantPlaceRow } from '@/view/features/Pitch';
import { OutsideHoursWarning, UsualWait, type NoOrders } from '@/view/features/Trading';
import { OpeningHours } from './OpeningHours';
import { styles } from './styles';

const TONES = {
  open: 'success',
  paused: 'warning',
  closed: 'neutral',
  suspended: 'neutral',
} as const;

interface Props {
  merchant: MerchantWithMenu;
  noOrders: NoOrders | null;
}

/** The merchant's photo, details and hours, above the menu. */
export function Storefront({ merchant, noOrders }: Props) {
  const { name, description, cuisineTags } = merchant;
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
            <StatusPill label={noOrders?.label ?? 'Open'} tone={TONES[noOrders?.kind ?? 'open']} />
            <Text variant="label" color="muted" style={layout.shrink}>
              {cuisineTags.join(' · ')}
            </Text>
          </View>
          {merchant.outOfTouch && !noOrders && (
            <Text variant="label" color="warning">
              Their phone seems to be offline, so they may not see an order.
            </Text>
          )}
          {!!description && <Text variant="detail">{description}</Text>}
          <Divider />
          <MerchantPlaceRow merchant={merchant} />
          <UsualWait merchant={merchant} />
          <OpeningHours hours={merchant.hours} timeZone={merchant.timeZone} />
        </Card>
        <OutsideHoursWarning merchant={merchant} />
        {noOrders && (
          <Banner
            tone="warning"
            title="Not taking orders right now"
            message={
              noOrders.kind === 'paused'
                ? noOrders.message
                : 'You can look at the menu, and order when they open again.'
            }
          />
        )}
        <SectionTitle title="Menu" />
      </View>
    </>
  );
}

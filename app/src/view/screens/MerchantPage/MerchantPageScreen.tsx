import MerchantIcon from 'lucide-static/icons/store.svg';
import type { ScreenProps } from '@/navigation/types';
import { useMerchant } from '@/shared/queries/merchant';
import { isRefusal } from '@/shared/services/api';
import { AwaitingData, Notice, Placeholders, Screen } from '@/view/elements';
import { CartBar } from '@/view/features/Cart';
import { MenuList } from './MenuList';

const placeholder = (
  <>
    <Placeholders shape="photo" count={1} />
    <Placeholders count={3} />
  </>
);

export function MerchantPageScreen({ route, navigation }: ScreenProps<'MerchantPage'>) {
  const query = useMerchant(route.params.merchantId);
  const merchant = query.data;

  // This comes first, as a saved copy of the page may outlive the merchant.
  if (isRefusal(query.error, 'not_found')) {
    return (
      <Screen title="Vendor">
        <Notice
          icon={MerchantIcon}
          tone="neutral"
          title="This vendor has left"
          action={{
            label: 'Find another',
            onPress: () => navigation.popTo('ConsumerTabs', { screen: 'Discover' }),
          }}
        />
      </Screen>
    );
  }
  if (!merchant) {
    return (
      <Screen title="Vendor">
        <AwaitingData query={query} placeholder={placeholder} />
      </Screen>
    );
  }
  return (
    <Screen title={merchant.name} scroll={false} footer={<CartBar />}>
      <MenuList merchant={merchant} onRefresh={query.refetch} />
    </Screen>
  );
}

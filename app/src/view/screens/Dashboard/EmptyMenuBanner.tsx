import { useNavigation } from '@react-navigation/native';
import type { MenuItem } from '@vendor-wallet/contract';
import DishIcon from 'lucide-static/icons/utensils.svg';
import { Banner } from '@/view/elements';

/** A merchant with nothing for sale would wait for orders in vain. */
export function EmptyMenuBanner({ menu }: { menu: MenuItem[] }) {
  const navigation = useNavigation();
  if (menu.some(item => item.available)) return null;
  const advice =
    menu.length === 0
      ? {
          title: 'No dishes yet',
          action: { label: 'Add one', onPress: () => navigation.navigate('MenuItemForm') },
        }
      : {
          title: 'No dish is available',
          action: {
            label: 'Edit menu',
            onPress: () => navigation.navigate('MerchantTabs', { screen: 'Menu' }),
          },
        };
  return <Banner tone="info" icon={DishIcon} message="There is nothing to order." {...advice} />;
}

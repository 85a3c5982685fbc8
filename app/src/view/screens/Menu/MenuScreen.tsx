import { useNavigation } from '@react-navigation/native';
import type { MenuItem } from '@vendor-wallet/contract';
import PlusIcon from 'lucide-static/icons/plus.svg';
import DishIcon from 'lucide-static/icons/utensils.svg';
import { View } from 'react-native';
import { useOwnMerchant } from '@/shared/queries/ownMerchant';
import { useOnline } from '@/shared/services/connectivity';
import { AwaitingData, Button, LongList, Notice, Screen, Text } from '@/view/elements';
import { OwnDishRow } from './OwnDishRow';

const renderDish = (item: MenuItem) => <OwnDishRow item={item} />;

export function MenuScreen() {
  const navigation = useNavigation();
  const merchant = useOwnMerchant();
  const menu = merchant.data?.menu ?? [];
  const add = () => navigation.navigate('MenuItemForm');

  return (
    <Screen
      title="Menu"
      scroll={false}
      actions={
        menu.length > 0 && (
          <Button label="Add" aria-label="Add a dish" size="small" icon={PlusIcon} onPress={add} />
        )
      }
    >
      <LongList
        items={menu}
        renderItem={renderDish}
        header={menu.length > 0 && <Summary menu={menu} />}
        empty={
          merchant.data ? (
            <Notice
              icon={DishIcon}
              title="Your menu is empty"
              message="Add what you sell. Customers nearby can find you by any dish on it."
              action={{ label: 'Add a dish', onPress: add }}
            />
          ) : (
            <AwaitingData query={merchant} />
          )
        }
        onRefresh={merchant.refetch}
      />
    </Screen>
  );
}

function Summary({ menu }: { menu: MenuItem[] }) {
  const online = useOnline();
  const soldOut = menu.filter(item => !item.available).length;
  return (
    <View>
      <Text variant="strong">
        {menu.length === 1 ? '1 dish' : `${menu.length} dishes`}
        {soldOut > 0 && ` · ${soldOut} sold out`}
      </Text>
      <Text variant="caption" color="muted">
        {online ? 'Switch a dish off when it sells out.' : 'The switches need a signal.'}
      </Text>
    </View>
  );
}

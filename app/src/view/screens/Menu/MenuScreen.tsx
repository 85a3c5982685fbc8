import { useNavigation } from '@react-navigation/native';
import type { MenuItem } from '@vendor-wallet/contract';
import PlusIcon from 'lucide-static/icons/plus.svg';
import DishIcon from 'lucide-static/icons/utensils.svg';
import { FlatList, StyleSheet, View } from 'react-native';
import { useStall } from '../../../shared/queries/merchant';
import { useOnline } from '../../../shared/services/connectivity';
import { layout, space } from '../../assets/styles';
import { AwaitingData, Button, Notice, Screen, Text, usePullToRefresh } from '../../elements';
import { MenuRow } from './MenuRow';

export function MenuScreen() {
  const navigation = useNavigation();
  const stall = useStall();
  const refreshControl = usePullToRefresh(stall.refetch);
  const menu = stall.data?.menu ?? [];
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
      <FlatList
        data={menu}
        renderItem={({ item }) => <MenuRow item={item} />}
        ListHeaderComponent={menu.length > 0 ? <Summary menu={menu} /> : null}
        ListEmptyComponent={
          stall.data ? (
            <Notice
              icon={DishIcon}
              title="Your menu is empty"
              message="Add what you sell. Customers nearby can find you by any dish on it."
              action={{ label: 'Add a dish', onPress: add }}
            />
          ) : (
            <AwaitingData query={stall} />
          )
        }
        refreshControl={refreshControl}
        contentContainerStyle={styles.list}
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

const styles = StyleSheet.create({
  list: { ...layout.column, ...layout.stack, flexGrow: 1, paddingVertical: space.lg },
});

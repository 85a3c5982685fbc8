import { useNavigation } from '@react-navigation/native';
import type { MenuItem } from '@vendor-wallet/contract';
import EditIcon from 'lucide-static/icons/pencil.svg';
import { View } from 'react-native';
import { useSetDishAvailable } from '@/shared/queries/menu';
import { useOnline } from '@/shared/services/connectivity';
import { layout } from '@/view/assets/styles';
import { ErrorBanner, IconButton, Toggle } from '@/view/elements';
import { DishRow } from '@/view/features/Dish';

/** A dish as its merchant sees it, with Edit and the switch that sells it out. */
export function OwnDishRow({ item }: { item: MenuItem }) {
  const navigation = useNavigation();
  const online = useOnline();
  const switching = useSetDishAvailable(item.id);
  const available = switching.isPending ? switching.variables : item.available;

  return (
    <View style={layout.stack}>
      <DishRow item={{ ...item, available }}>
        <View style={layout.row}>
          <IconButton
            icon={EditIcon}
            label={`Edit ${item.name}`}
            onPress={() => navigation.navigate('MenuItemForm', { itemId: item.id })}
          />
          <Toggle
            label={`${item.name} available`}
            value={available}
            disabled={!online}
            onChange={switching.mutate}
          />
        </View>
      </DishRow>
      {/* A change whose reply was lost may turn out to have been made. */}
      {switching.variables !== available && <ErrorBanner error={switching.error} />}
    </View>
  );
}

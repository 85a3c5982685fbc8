import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { MenuItem } from '@vendor-wallet/contract';
import EditIcon from 'lucide-static/icons/pencil.svg';
import { View } from 'react-native';
import { setDishAvailable } from '@/shared/queries/merchantEdits';
import { useOnline } from '@/shared/services/connectivity';
import { layout } from '@/view/assets/styles';
import { ErrorBanner, IconButton, Toggle } from '@/view/elements';
import { DishRow } from '@/view/features/Dish';

export function OwnDishRow({ item }: { item: MenuItem }) {
  const navigation = useNavigation();
  const online = useOnline();
  const switching = useMutation({
    mutationFn: (available: boolean) => setDishAvailable(item, available),
    // Quick taps reach the server in their order.
    scope: { id: item.id },
  });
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

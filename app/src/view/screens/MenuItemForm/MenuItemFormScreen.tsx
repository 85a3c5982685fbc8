import type { MenuItem } from '@vendor-wallet/contract';
import BinIcon from 'lucide-static/icons/trash-2.svg';
import { useState } from 'react';
import type { ScreenProps } from '@/navigation/types';
import { useDeleteDish, useSaveDish } from '@/shared/queries/menu';
import { useOwnMerchant } from '@/shared/queries/ownMerchant';
import { useOnline } from '@/shared/services/connectivity';
import {
  askToConfirm,
  Button,
  describeSaved,
  ErrorBanner,
  SaveFooter,
  Screen,
  showToast,
  useFormExit,
} from '@/view/elements';
import { DishFields } from './DishFields';
import { useDishForm } from './useDishForm';

export function MenuItemFormScreen({ route }: ScreenProps<'MenuItemForm'>) {
  const online = useOnline();
  const menu = useOwnMerchant().data?.menu;
  // The dish as it was on opening, so that the form outlasts its deletion.
  const [dish] = useState(menu?.find(({ id }) => id === route.params?.itemId));
  const { control, handleSubmit, formState } = useDishForm(dish);

  const saving = useSaveDish(dish, () => showToast(dish ? 'Dish saved' : 'Added to your menu'));
  const deleting = useDeleteDish(() => showToast('Dish deleted'));
  const goal = dish ? 'the dish is saved' : 'the dish is on your menu';
  const progress = describeSaved(saving.savedSoFar, goal);
  useFormExit({
    unsaved: formState.isDirty,
    progress,
    done: saving.isSuccess || deleting.isSuccess,
  });
  const submit = handleSubmit(draft => saving.mutate(draft));

  async function askToDelete(item: MenuItem) {
    const agreed = await askToConfirm({
      title: `Delete ${item.name}?`,
      message: 'Orders already placed keep it. If it has only sold out, switch it off instead.',
      confirmLabel: 'Delete dish',
      cancelLabel: 'Keep it',
      destructive: true,
    });
    if (agreed) deleting.mutate(item.id);
  }

  return (
    <Screen
      title={dish ? 'Edit dish' : 'New dish'}
      footer={
        <SaveFooter
          label={saving.isOnMenu ? 'Save changes' : 'Add to menu'}
          onPress={submit}
          saving={saving}
          progress={progress}
        />
      }
    >
      <DishFields control={control} saving={saving} />
      <ErrorBanner error={deleting.error} />
      {dish && (
        <Button
          label="Delete this dish"
          variant="dangerOutlined"
          icon={BinIcon}
          disabled={!online}
          busy={deleting.isPending}
          onPress={() => askToDelete(dish)}
        />
      )}
    </Screen>
  );
}

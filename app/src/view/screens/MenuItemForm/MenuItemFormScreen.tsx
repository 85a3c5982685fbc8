import type { MenuItem } from '@vendor-wallet/contract';
import BinIcon from 'lucide-static/icons/trash-2.svg';
import { useState } from 'react';
import type { ScreenProps } from '@/navigation/types';
import { useDeleteDish, useSaveDish } from '@/shared/queries/menu';
import { useOwnMerchant } from '@/shared/queries/ownMerchant';
import { useOnline } from '@/shared/services/connectivity';
import {
  askToConfirm,
  AwaitingData,
  Button,
  describeSaved,
  ErrorBanner,
  SaveFooter,
  Screen,
  showToast,
  useFormExit,
} from '@/view/elements';
import { DraftBanner, useDraft } from '@/view/features/Draft';
import { MissingScreen } from '@/view/features/Missing';
import { DishFields } from './DishFields';
import { useDishForm } from './useDishForm';

export function MenuItemFormScreen({ route }: ScreenProps<'MenuItemForm'>) {
  const itemId = route.params?.itemId;
  return itemId ? <ExistingDish itemId={itemId} /> : <DishForm />;
}

function ExistingDish({ itemId }: { itemId: string }) {
  const query = useOwnMerchant();
  const listed = query.data?.menu.find(({ id }) => id === itemId);
  // The dish as it was first seen, so that the form outlasts its deletion.
  const [dish, setDish] = useState(listed);
  if (listed && !dish) setDish(listed);

  if (dish) return <DishForm dish={dish} />;
  if (query.isSuccess && query.fetchStatus === 'idle') {
    return (
      <MissingScreen
        subject="Dish"
        title="This dish isn’t on your menu"
        message="It may have been deleted."
      />
    );
  }
  return (
    <Screen title="Edit dish">
      <AwaitingData query={query} />
    </Screen>
  );
}

function DishForm({ dish }: { dish?: MenuItem }) {
  const online = useOnline();
  const form = useDishForm(dish);
  const { control, handleSubmit, formState } = form;

  const saving = useSaveDish(dish, () => showToast(dish ? 'Dish saved' : 'Added to your menu'));
  const deleting = useDeleteDish(() => showToast('Dish deleted'));
  const goal = dish ? 'the dish is saved' : 'the dish is on your menu';
  const progress = describeSaved(saving.savedSoFar, goal);
  const done = saving.isSuccess || deleting.isSuccess;
  // Once the server may have the dish, its draft could add it a second time.
  const kept = useDraft(
    `dish:${dish?.id ?? 'new'}`,
    form,
    !done && saving.savedSoFar === 'nothing',
  );
  useFormExit({ unsaved: formState.isDirty, progress, done, onDiscard: kept.drop });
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
      <DraftBanner draft={kept} />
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

import type { Merchant } from '@vendor-wallet/contract';
import { useOwnMerchant } from '@/shared/queries/ownMerchant';
import { useWallet } from '@/shared/queries/wallet';
import {
  askToConfirm,
  AwaitingData,
  describeSaved,
  SaveFooter,
  Screen,
  showToast,
  useFormExit,
} from '@/view/elements';
import { ProfileFields, useProfileForm } from '@/view/features/ProfileForm';

const TITLE = 'Business profile';

const MOVE_QUESTION = {
  title: 'Move with orders unfinished?',
  message: 'Customers who have already ordered will still be sent to your old address.',
  confirmLabel: 'Move anyway',
  cancelLabel: 'Not yet',
};

export function MerchantProfileScreen() {
  const query = useOwnMerchant();
  if (query.data) return <ProfileForm merchant={query.data} />;
  return (
    <Screen title={TITLE}>
      <AwaitingData query={query} />
    </Screen>
  );
}

function ProfileForm({ merchant }: { merchant: Merchant }) {
  const { control, handleSubmit, saving, fault, unsaved } = useProfileForm(merchant, () =>
    showToast('Profile saved'),
  );
  const hasUnfinishedOrders = !!useWallet().data?.heldMinor;
  const progress = describeSaved(saving.savedSoFar, 'your profile is saved');
  useFormExit({ unsaved, progress, done: saving.isSuccess });

  const submit = handleSubmit(async draft => {
    const changes = saving.changesIn(draft);
    const moved = 'pin' in changes || 'addressText' in changes;
    if (moved && hasUnfinishedOrders && !(await askToConfirm(MOVE_QUESTION))) return;
    saving.mutate(draft);
  });

  return (
    <Screen
      title={TITLE}
      footer={
        <SaveFooter
          label="Save changes"
          onPress={submit}
          saving={saving}
          progress={progress}
          fault={fault}
        />
      }
    >
      <ProfileFields control={control} saving={saving} />
    </Screen>
  );
}

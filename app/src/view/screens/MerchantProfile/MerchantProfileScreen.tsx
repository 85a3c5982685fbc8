import type { Merchant } from '@vendor-wallet/contract';
import { useOwnMerchant } from '@/shared/queries/ownMerchant';
import {
  AwaitingData,
  describeSaved,
  SaveFooter,
  Screen,
  showToast,
  useFormExit,
} from '@/view/elements';
import { ProfileFields, useProfileForm } from '@/view/features/ProfileForm';

const TITLE = 'Business profile';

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
  const progress = describeSaved(saving.savedSoFar, 'your profile is saved');
  useFormExit({ unsaved, progress, done: saving.isSuccess });

  return (
    <Screen
      title={TITLE}
      footer={
        <SaveFooter
          label="Save changes"
          onPress={handleSubmit(draft => saving.mutate(draft))}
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

import type { Merchant } from '@vendor-wallet/contract';
import { useOwnMerchant, useSaveProfile } from '@/shared/queries/ownMerchant';
import { useWallet } from '@/shared/queries/wallet';
import {
  askToConfirm,
  AwaitingData,
  SaveFooter,
  Screen,
  showToast,
  useFormExit,
} from '@/view/elements';
import { ProfileFields, useProfileForm } from '@/view/features/ProfileForm';

const TITLE = 'Business profile';
const PLACE_FIELDS = ['lat', 'lng', 'addressText'] as const;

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
  const { control, handleSubmit, fault, unsaved } = useProfileForm(merchant);
  const hasUnfinishedOrders = !!useWallet().data?.heldMinor;
  const saving = useSaveProfile(() => showToast('Profile saved'));
  useFormExit({ unsaved, done: saving.isSuccess });

  const submit = handleSubmit(async draft => {
    const moved = PLACE_FIELDS.some(field => draft[field] !== merchant[field]);
    if (moved && hasUnfinishedOrders && !(await askToConfirm(MOVE_QUESTION))) return;
    saving.mutate(draft);
  });

  return (
    <Screen
      title={TITLE}
      footer={<SaveFooter label="Save changes" onPress={submit} saving={saving} fault={fault} />}
    >
      <ProfileFields control={control} saving={saving} />
    </Screen>
  );
}

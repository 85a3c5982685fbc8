import { useMutation } from '@tanstack/react-query';
import type { Merchant } from '@vendor-wallet/contract';
import { useStall } from '@/shared/queries/merchant';
import { saveStall, type StallDraft } from '@/shared/queries/stallEdits';
import { useWallet } from '@/shared/queries/wallet';
import {
  askToConfirm,
  AwaitingData,
  SaveFooter,
  Screen,
  showToast,
  useFormExit,
} from '@/view/elements';
import { StallFields, useStallForm } from '@/view/features/StallForm';

const TITLE = 'Business profile';
const PLACE_FIELDS = ['lat', 'lng', 'addressText'] as const;

const MOVE_QUESTION = {
  title: 'Move with orders unfinished?',
  message: 'Customers who have already ordered will still be sent to your old address.',
  confirmLabel: 'Move anyway',
  cancelLabel: 'Not yet',
};

export function MerchantProfileScreen() {
  const query = useStall();
  if (query.data) return <ProfileForm stall={query.data} />;
  return (
    <Screen title={TITLE}>
      <AwaitingData query={query} />
    </Screen>
  );
}

function ProfileForm({ stall }: { stall: Merchant }) {
  const { control, handleSubmit, fault, unsaved } = useStallForm(stall);
  const hasUnfinishedOrders = !!useWallet().data?.heldMinor;
  const saving = useMutation({
    mutationFn: (draft: StallDraft) => saveStall(stall.id, draft),
    onSuccess: () => showToast('Profile saved'),
  });
  useFormExit({ unsaved, done: saving.isSuccess });

  const submit = handleSubmit(async draft => {
    const moved = PLACE_FIELDS.some(field => draft[field] !== stall[field]);
    if (moved && hasUnfinishedOrders && !(await askToConfirm(MOVE_QUESTION))) return;
    saving.mutate(draft);
  });

  return (
    <Screen
      title={TITLE}
      footer={<SaveFooter label="Save changes" onPress={submit} saving={saving} fault={fault} />}
    >
      <StallFields control={control} saving={saving} />
    </Screen>
  );
}

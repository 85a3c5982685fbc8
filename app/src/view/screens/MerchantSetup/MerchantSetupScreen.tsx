import type { Merchant } from '@vendor-wallet/contract';
import { setMe, useMe } from '@/shared/queries/me';
import { useSaveProfile } from '@/shared/queries/ownMerchant';
import { Hero, SaveFooter, Screen, SectionTitle, Text } from '@/view/elements';
import { AccountExits } from '@/view/features/AccountExits';
import { ProfileFields, useProfileForm } from '@/view/features/ProfileForm';

export function MerchantSetupScreen() {
  const me = useMe();
  const { control, handleSubmit, fault } = useProfileForm();
  const saving = useSaveProfile();
  // Given to `mutate`, this does not run if the person has signed out meanwhile.
  const onSuccess = ({ id }: Merchant) => setMe({ ...me, merchantId: id });
  const submit = handleSubmit(draft => saving.mutate(draft, { onSuccess }));

  return (
    <Screen
      title="Set up your business"
      hero={
        <Hero>
          <Text color="onNavyMuted">
            A name and a place are enough to start. You can add the rest later, in Settings.
          </Text>
        </Hero>
      }
      footer={<SaveFooter label="Save business" onPress={submit} saving={saving} fault={fault} />}
    >
      <ProfileFields control={control} saving={saving} />
      <SectionTitle title="Not setting up now?" />
      <AccountExits consequence="What you have typed here will not be kept." />
    </Screen>
  );
}

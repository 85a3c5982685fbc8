import { describeSaved, Hero, SaveFooter, Screen, SectionTitle, Text } from '@/view/elements';
import { AccountExits } from '@/view/features/AccountExits';
import { DraftBanner, useDraft } from '@/view/features/Draft';
import { ProfileFields, useProfileForm } from '@/view/features/ProfileForm';

export function MerchantSetupScreen() {
  const { form, control, handleSubmit, saving, fault } = useProfileForm();
  const kept = useDraft('setUp', form);
  const progress = describeSaved(saving.savedSoFar, 'your business is set up');
  const submit = handleSubmit(draft => saving.mutate(draft));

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
      footer={
        <SaveFooter
          label="Save business"
          onPress={submit}
          saving={saving}
          progress={progress}
          fault={fault}
        />
      }
    >
      <DraftBanner draft={kept} />
      <ProfileFields control={control} saving={saving} />
      <SectionTitle title="Not setting up now?" />
      <AccountExits consequence={progress ?? 'What you have typed here will not be kept.'} />
    </Screen>
  );
}

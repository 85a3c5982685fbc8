import { zodResolver } from '@hookform/resolvers/zod';
import { DisplayName, Phone } from '@vendor-wallet/contract';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useMe, useSaveDetails } from '@/shared/queries/me';
import {
  Card,
  describeSaved,
  FormField,
  SaveFooter,
  Screen,
  showToast,
  useFormExit,
} from '@/view/elements';

const Details = z.object({ displayName: DisplayName, phone: Phone });

const NAME_HINTS = {
  consumer: 'This is all that vendors see of you.',
  merchant: 'Customers see your business name instead.',
};

export function PersonalDetailsScreen() {
  const me = useMe();
  const defaultValues = { displayName: me.displayName, phone: me.phone ?? '' };
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(Details),
    defaultValues,
  });
  const saving = useSaveDetails(defaultValues, () => showToast('Details saved'));
  const progress = describeSaved(saving.savedSoFar, 'your details are saved');
  useFormExit({ unsaved: formState.isDirty, progress, done: saving.isSuccess });
  const submit = handleSubmit(body => saving.mutate(body));

  return (
    <Screen
      title="Name and phone"
      footer={
        <SaveFooter label="Save changes" onPress={submit} saving={saving} progress={progress} />
      }
    >
      <Card>
        <FormField
          control={control}
          name="displayName"
          label="Your name"
          hint={NAME_HINTS[me.role]}
          autoComplete="name"
          autoCapitalize="words"
        />
        <FormField
          control={control}
          name="phone"
          label="Phone (optional)"
          hint="Never shown to vendors or customers."
          autoComplete="tel"
          inputMode="tel"
        />
      </Card>
    </Screen>
  );
}

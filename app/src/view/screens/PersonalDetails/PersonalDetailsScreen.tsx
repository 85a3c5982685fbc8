import { zodResolver } from '@hookform/resolvers/zod';
import { DisplayName, Phone } from '@vendor-wallet/contract';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useMe, useUpdateMe } from '@/shared/queries/me';
import { Card, FormField, SaveFooter, Screen, showToast, useFormExit } from '@/view/elements';

const Details = z.object({ displayName: DisplayName, phone: Phone });

const NAME_HINTS = {
  consumer: 'This is all that vendors see of you.',
  merchant: 'Customers see your business name instead.',
};

export function PersonalDetailsScreen() {
  const me = useMe();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(Details),
    defaultValues: { displayName: me.displayName, phone: me.phone ?? '' },
  });
  const saving = useUpdateMe(() => showToast('Details saved'));
  useFormExit({ unsaved: formState.isDirty, done: saving.isSuccess });
  const submit = handleSubmit(body => saving.mutate(body));

  return (
    <Screen
      title="Name and phone"
      footer={<SaveFooter label="Save changes" onPress={submit} saving={saving} />}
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

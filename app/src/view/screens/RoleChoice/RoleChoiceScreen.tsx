import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { View } from 'react-native';
import { RoleChoice, useChooseRole } from '@/shared/queries/me';
import { useSignOut } from '@/shared/queries/session';
import { layout } from '@/view/assets/styles';
import { Button, ErrorBanner, FormField, NightScreen } from '@/view/elements';
import { useAccountDeletion } from '@/view/features/AccountExits';
import { RolePicker } from './RolePicker';

export function RoleChoiceScreen() {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(RoleChoice),
    defaultValues: { displayName: '' },
  });
  const role = useController({ control, name: 'role' });
  const choice = useChooseRole();
  const leaving = useSignOut();
  const { deleting, askToDelete } = useAccountDeletion();
  const latest = deleting.submittedAt > choice.submittedAt ? deleting : choice;
  const submit = handleSubmit(body => choice.mutate(body));

  return (
    <NightScreen
      progress={{ step: 2, of: 2 }}
      title="What brings you here?"
      message="An account has one role, and it can’t be changed later."
      footer={
        <>
          <ErrorBanner error={latest.error} />
          <Button label="Continue" size="large" busy={choice.isPending} onPress={submit} />
          <View style={[layout.wrap, layout.center]}>
            <Button
              label="Use another email"
              variant="text"
              size="small"
              onPress={leaving.mutate}
            />
            <Button
              label="Delete account"
              variant="text"
              size="small"
              busy={deleting.isPending}
              onPress={askToDelete}
            />
          </View>
        </>
      }
    >
      <RolePicker
        value={role.field.value}
        onChange={role.field.onChange}
        error={role.fieldState.error?.message}
      />
      <FormField
        control={control}
        name="displayName"
        label="Your name"
        hint={
          role.field.value === 'merchant'
            ? 'You’ll name your business next.'
            : 'This is all that vendors see of you.'
        }
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="done"
      />
    </NightScreen>
  );
}

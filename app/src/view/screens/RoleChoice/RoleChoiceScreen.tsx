import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { routes, type RouteInput } from '@vendor-wallet/contract';
import { useController, useForm } from 'react-hook-form';
import { setMe } from '@/shared/queries/me';
import { api, isRefusal } from '@/shared/services/api';
import { signOut } from '@/shared/services/signOut';
import { Button, ErrorBanner, FormField, NightScreen } from '@/view/elements';
import { RolePicker } from './RolePicker';

async function chooseRole(input: RouteInput<typeof routes.chooseRole>) {
  try {
    return await api(routes.chooseRole, input);
  } catch (error) {
    // An earlier try went through, though its answer was lost.
    if (isRefusal(error, 'invalid_state')) return api(routes.getMe);
    throw error;
  }
}

export function RoleChoiceScreen() {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(routes.chooseRole.body),
    defaultValues: { displayName: '' },
  });
  const role = useController({ control, name: 'role' });
  const choice = useMutation({ mutationFn: chooseRole, onSuccess: setMe });
  const leaving = useMutation({ mutationFn: signOut });
  const submit = handleSubmit(body => choice.mutate({ body }));

  return (
    <NightScreen
      progress={{ step: 2, of: 2 }}
      title="What brings you here?"
      message="An account has one role, and it can’t be changed later."
      footer={
        <>
          <ErrorBanner error={choice.error} />
          <Button label="Continue" size="large" busy={choice.isPending} onPress={submit} />
          <Button
            label="Use another email"
            variant="text"
            busy={leaving.isPending}
            onPress={leaving.mutate}
          />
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

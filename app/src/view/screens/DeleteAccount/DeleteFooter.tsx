import { useMutation } from '@tanstack/react-query';
import { routes } from '@vendor-wallet/contract';
import { refreshTopics } from '@/shared/queries/client';
import { api } from '@/shared/services/api';
import { forgetSignIn } from '@/shared/services/signIn';
import { askToConfirm, SaveFooter, showToast } from '@/view/elements';

export function DeleteFooter() {
  const deleting = useMutation({
    mutationFn: () => api(routes.deleteMe).then(forgetSignIn),
    onSuccess: () => showToast('Your account was deleted.'),
    // Money may have arrived since the wallet was read.
    onError: () => void refreshTopics('wallet'),
  });

  async function askToDelete() {
    const agreed = await askToConfirm({
      title: 'Delete your account?',
      message: 'This can’t be undone. Signing in again would start a new, empty account.',
      confirmLabel: 'Delete for good',
      cancelLabel: 'Keep my account',
      destructive: true,
    });
    if (agreed) deleting.mutate();
  }

  return (
    <SaveFooter destructive label="Delete my account" onPress={askToDelete} saving={deleting} />
  );
}

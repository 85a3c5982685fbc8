import { useDeleteAccount } from '@/shared/queries/me';
import { askToConfirm, showToast } from '@/view/elements';

export function useAccountDeletion() {
  const deleting = useDeleteAccount(() => showToast('Your account was deleted.'));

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

  return { deleting, askToDelete };
}

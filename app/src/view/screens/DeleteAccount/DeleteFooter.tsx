import { useDeleteAccount } from '@/shared/queries/me';
import { askToConfirm, SaveFooter, showToast } from '@/view/elements';

export function DeleteFooter() {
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

  return (
    <SaveFooter destructive label="Delete my account" onPress={askToDelete} saving={deleting} />
  );
}

import { useDeleteAccount } from '@/shared/queries/me';
import { isRefusal } from '@/shared/services/api';
import { askToConfirm, showToast } from '@/view/elements';

export function useAccountDeletion() {
  const deleting = useDeleteAccount(() => showToast('Your account was deleted.'));

  /** The server names any refund requests that wait, and withdraws them only if told their total. */
  async function askToWithdraw(error: unknown) {
    if (!isRefusal(error, 'deletion_blocked') || !error.problem.totalMinor) return;
    const agreed = await askToConfirm({
      title: 'A refund is still waiting',
      message: error.message,
      confirmLabel: 'Withdraw and delete',
      cancelLabel: 'Keep my account',
      destructive: true,
      movesMoney: true,
    });
    if (agreed) deleting.mutate(error.problem.totalMinor, { onError: askToWithdraw });
  }

  async function askToDelete() {
    const agreed = await askToConfirm({
      title: 'Delete your account?',
      message: 'This can’t be undone. Signing in again would start a new, empty account.',
      confirmLabel: 'Delete for good',
      cancelLabel: 'Keep my account',
      destructive: true,
    });
    if (agreed) deleting.mutate(undefined, { onError: askToWithdraw });
  }

  return { deleting, askToDelete };
}

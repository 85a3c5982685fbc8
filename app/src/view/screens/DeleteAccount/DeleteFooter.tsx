import { SaveFooter } from '@/view/elements';
import { useAccountDeletion } from '@/view/features/AccountExits';

export function DeleteFooter() {
  const { deleting, askToDelete } = useAccountDeletion();
  return (
    <SaveFooter destructive label="Delete my account" onPress={askToDelete} saving={deleting} />
  );
}

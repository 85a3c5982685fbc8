import { useNavigation } from '@react-navigation/native';
import LeaveIcon from 'lucide-static/icons/log-out.svg';
import BinIcon from 'lucide-static/icons/trash-2.svg';
import { useSignOut } from '@/shared/queries/session';
import { askToConfirm, IconRow, RowGroup } from '@/view/elements';

/** Sign out and Delete account. `consequence` says what signing out means just now. */
export function AccountExits({ consequence }: { consequence: string }) {
  const navigation = useNavigation();
  const leaving = useSignOut();

  async function askToLeave() {
    const question = { title: 'Sign out?', message: consequence, confirmLabel: 'Sign out' };
    if (await askToConfirm({ ...question, destructive: true })) leaving.mutate();
  }

  return (
    <RowGroup>
      <IconRow destructive icon={LeaveIcon} title="Sign out" onPress={askToLeave} />
      <IconRow
        destructive
        icon={BinIcon}
        title="Delete account"
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </RowGroup>
  );
}

import { deletionBlockers } from '@vendor-wallet/contract';
import { useWallet } from '@/shared/queries/wallet';
import { QueryView, Screen } from '@/view/elements';
import { Blockers } from './Blockers';
import { Consequences } from './Consequences';
import { DeleteFooter } from './DeleteFooter';
import { HelpFooter } from './HelpFooter';

export function DeleteAccountScreen() {
  const query = useWallet();
  const blocked = query.data && deletionBlockers(query.data).length > 0;
  return (
    <Screen
      title="Delete account"
      onRefresh={query.refetch}
      footer={query.data && (blocked ? <HelpFooter /> : <DeleteFooter />)}
    >
      <QueryView query={query}>
        {wallet => (blocked ? <Blockers wallet={wallet} /> : <Consequences />)}
      </QueryView>
    </Screen>
  );
}

import { deletionBlockers, type Wallet } from '@vendor-wallet/contract';
import { useState } from 'react';
import { useMe } from '@/shared/queries/me';
import { useWallet } from '@/shared/queries/wallet';
import { Banner, Button, QueryView, Screen, SectionTitle, StickyFooter } from '@/view/elements';
import {
  ASK_LABEL,
  AskSheet,
  BalanceRequestRow,
  canAskForBalance,
} from '@/view/features/BalanceRequest';
import { Blockers } from './Blockers';
import { Consequences } from './Consequences';
import { DeleteFooter } from './DeleteFooter';
import { HelpFooter } from './HelpFooter';

export function DeleteAccountScreen() {
  const { role } = useMe();
  const query = useWallet();
  const [asking, setAsking] = useState(false);
  const blocked = query.data && deletionBlockers(query.data).length > 0;

  function footerFor(wallet: Wallet) {
    if (!blocked) return <DeleteFooter />;
    if (role === 'merchant') return <HelpFooter />;
    return (
      canAskForBalance(wallet) && (
        <StickyFooter>
          <Button label={ASK_LABEL} size="large" onPress={() => setAsking(true)} />
        </StickyFooter>
      )
    );
  }

  return (
    <Screen
      title="Delete account"
      onRefresh={query.refetch}
      footer={query.data && footerFor(query.data)}
    >
      <QueryView query={query}>
        {wallet => (
          <>
            {!blocked && !!wallet.refundRequest?.sendingMinor && (
              <Banner
                tone="warning"
                title="Wait until your balance is sent"
                message="If your card can’t take it, we’ll need your email address to reach you."
              />
            )}
            {blocked ? <Blockers wallet={wallet} /> : <Consequences />}
            {wallet.refundRequest && <SectionTitle title="Your balance request" />}
            <BalanceRequestRow wallet={wallet} />
            <AskSheet wallet={wallet} open={asking} onClose={() => setAsking(false)} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

import type { TopUp } from '@vendor-wallet/contract';
import { useState } from 'react';
import { useWallet } from '@/shared/queries/wallet';
import { ErrorBanner, Screen } from '@/view/elements';
import { AskSheet, BalanceRequestRow } from '@/view/features/BalanceRequest';
import { LedgerHistory } from '@/view/features/Ledger';
import { TopUpSheet, UncreditedTopUps } from '@/view/features/TopUp';
import { BalanceHero } from './BalanceHero';

export function WalletScreen() {
  const { data: wallet, error, refetch } = useWallet();
  const [sheet, setSheet] = useState<{ open: boolean; openOn?: TopUp }>({ open: false });
  const [asking, setAsking] = useState(false);
  return (
    <Screen title="Wallet" scroll={false}>
      <LedgerHistory
        hero={
          <BalanceHero
            wallet={wallet}
            onTopUp={() => setSheet({ open: true })}
            onAskBack={() => setAsking(true)}
          />
        }
        header={
          <>
            <ErrorBanner error={error} action={{ label: 'Reload balance', onPress: refetch }} />
            <UncreditedTopUps onOpen={openOn => setSheet({ open: true, openOn })} />
            {wallet && <BalanceRequestRow wallet={wallet} />}
          </>
        }
      />
      <TopUpSheet {...sheet} onClose={() => setSheet({ open: false })} />
      {wallet && <AskSheet wallet={wallet} open={asking} onClose={() => setAsking(false)} />}
    </Screen>
  );
}

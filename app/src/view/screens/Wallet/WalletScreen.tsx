import type { TopUp } from '@vendor-wallet/contract';
import { useState } from 'react';
import { useWallet } from '@/shared/queries/wallet';
import { ErrorBanner, Screen } from '@/view/elements';
import { LedgerHistory } from '@/view/features/Ledger';
import { TopUpSheet, UncreditedTopUps } from '@/view/features/TopUp';
import { BalanceHero } from './BalanceHero';

export function WalletScreen() {
  const { data: wallet, error, refetch } = useWallet();
  const [sheet, setSheet] = useState<{ open: boolean; openOn?: TopUp }>({ open: false });
  return (
    <Screen title="Wallet" scroll={false}>
      <LedgerHistory
        hero={<BalanceHero wallet={wallet} onTopUp={() => setSheet({ open: true })} />}
        header={
          <>
            <ErrorBanner error={error} action={{ label: 'Reload balance', onPress: refetch }} />
            <UncreditedTopUps onOpen={openOn => setSheet({ open: true, openOn })} />
          </>
        }
      />
      <TopUpSheet {...sheet} onClose={() => setSheet({ open: false })} />
    </Screen>
  );
}

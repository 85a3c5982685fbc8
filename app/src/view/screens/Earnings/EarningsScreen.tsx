import type { TopUp } from '@vendor-wallet/contract';
import { useState } from 'react';
import { Screen } from '@/view/elements';
import { FeeBanner, PayFeesSheet, useFinances } from '@/view/features/Fees';
import { LedgerHistory } from '@/view/features/Ledger';
import { UncreditedTopUps } from '@/view/features/TopUp';
import { DailyFees } from './DailyFees';
import { LatestPayout } from './LatestPayout';
import { PayoutAccount } from './PayoutAccount';
import { PayoutHero } from './PayoutHero';
import { Statements } from './Statements';
import { Takings } from './Takings';

export function EarningsScreen() {
  const finances = useFinances().data;
  const [paying, setPaying] = useState<{ openOn?: TopUp }>();
  const header = (
    <>
      <FeeBanner onPay={() => setPaying({})} />
      <UncreditedTopUps onOpen={openOn => setPaying({ openOn })} />
      <LatestPayout />
      <Takings />
      <Statements />
      {finances && <PayoutAccount finances={finances} onPay={() => setPaying({})} />}
      <DailyFees />
    </>
  );
  return (
    <Screen title="Earnings" scroll={false}>
      <LedgerHistory hero={<PayoutHero finances={finances} />} header={header} />
      <PayFeesSheet {...paying} open={!!paying} onClose={() => setPaying(undefined)} />
    </Screen>
  );
}

import type { TopUp } from '@vendor-wallet/contract';
import { useState } from 'react';
import { useEarnings } from '@/shared/queries/earnings';
import { Placeholders, QueryView, Screen, SectionTitle } from '@/view/elements';
import { FeeBanner, PayFeesSheet, useFinances } from '@/view/features/Fees';
import { LedgerHistory } from '@/view/features/Ledger';
import { UncreditedTopUps } from '@/view/features/TopUp';
import { DailyFees } from './DailyFees';
import { PayoutAccount } from './PayoutAccount';
import { PayoutHero } from './PayoutHero';
import { SalesChart } from './SalesChart';
import { TakingsTable } from './TakingsTable';

export function EarningsScreen() {
  const finances = useFinances().data;
  const earnings = useEarnings();
  const [paying, setPaying] = useState<{ openOn?: TopUp }>();
  const header = (
    <>
      <FeeBanner onPay={() => setPaying({})} />
      <UncreditedTopUps onOpen={openOn => setPaying({ openOn })} />
      <SectionTitle title="Takings" />
      <QueryView query={earnings} placeholder={<Placeholders shape="photo" count={2} />}>
        {({ today, week, days }) => (
          <>
            <TakingsTable today={today} week={week} />
            <SalesChart days={days} />
          </>
        )}
      </QueryView>
      {finances && <PayoutAccount finances={finances} />}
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

import BankIcon from 'lucide-static/icons/landmark.svg';
import LinkIcon from 'lucide-static/icons/link.svg';
import { useState } from 'react';
import { View } from 'react-native';
import { useMoney } from '@/shared/queries/config';
import { useOnline } from '@/shared/services/connectivity';
import { layout } from '@/view/assets/styles';
import { Button, ErrorBanner, Hero, HeroAction } from '@/view/elements';
import { useAccountLink, type Finances } from '@/view/features/Fees';
import { PayoutSheet } from './PayoutSheet';
import { UnlinkedNotice } from './UnlinkedNotice';
import { whyNoPayout } from './whyNoPayout';

export function PayoutHero({ finances }: { finances?: Finances }) {
  const { format } = useMoney();
  const { error, ...link } = useAccountLink();
  const [asking, setAsking] = useState(false);
  const obstacle = whyNoPayout(finances, useOnline());
  const figure = (label: string, amountMinor?: number) => ({
    label,
    value: amountMinor === undefined ? '—' : format(amountMinor),
  });

  return (
    <Hero
      figure={figure('Balance', finances?.balanceMinor)}
      tiles={[
        figure('In open orders', finances?.heldMinor),
        figure('Fees owed', finances?.owedMinor),
      ]}
    >
      <View style={layout.stack}>
        <HeroAction
          label="Request payout"
          icon={BankIcon}
          obstacle={obstacle}
          onPress={() => setAsking(true)}
        />
        {finances?.unlinked && <UnlinkedNotice unlinked={finances.unlinked} />}
        {finances?.account === null && (
          <Button {...link} label="Link payout account" icon={LinkIcon} />
        )}
        <ErrorBanner error={error} />
      </View>
      {finances && (
        <PayoutSheet finances={finances} open={asking} onClose={() => setAsking(false)} />
      )}
    </Hero>
  );
}

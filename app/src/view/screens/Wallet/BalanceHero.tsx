import type { Wallet } from '@vendor-wallet/contract';
import PlusIcon from 'lucide-static/icons/plus.svg';
import { useMoney } from '@/shared/queries/config';
import { useOnline } from '@/shared/services/connectivity';
import { Hero, HeroAction } from '@/view/elements';
import { onItsWayMinorOf } from '@/view/features/TopUp';

/** The person's money that is not in the balance, where there is any. */
function elsewhere(wallet: Wallet) {
  return [
    { label: 'Held in orders', amountMinor: wallet.heldMinor },
    { label: 'On its way', amountMinor: onItsWayMinorOf(wallet) },
  ].filter(({ amountMinor }) => amountMinor > 0);
}

export function BalanceHero({ wallet, onTopUp }: { wallet?: Wallet; onTopUp: () => void }) {
  const { format } = useMoney();
  const online = useOnline();
  const sums = wallet ? elsewhere(wallet) : [];
  return (
    <Hero
      figure={{ label: 'Balance', value: wallet ? format(wallet.balanceMinor) : '—' }}
      tiles={sums.map(({ label, amountMinor }) => ({ label, value: format(amountMinor) }))}
    >
      <HeroAction
        label="Top up"
        icon={PlusIcon}
        obstacle={online ? null : 'You can top up when the signal is back.'}
        onPress={onTopUp}
      />
    </Hero>
  );
}

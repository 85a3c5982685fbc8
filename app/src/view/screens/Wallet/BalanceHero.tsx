import type { Wallet } from '@vendor-wallet/contract';
import PlusIcon from 'lucide-static/icons/plus.svg';
import { StyleSheet } from 'react-native';
import { useMoney } from '@/shared/queries/config';
import { useOnline } from '@/shared/services/connectivity';
import { PinnedScheme, space } from '@/view/assets/styles';
import { Button, Hero, HeroAction } from '@/view/elements';
import { ASK_LABEL, canAskForBalance } from '@/view/features/BalanceRequest';
import { onItsWayMinorOf } from '@/view/features/TopUp';

/** The person's money that is not in the balance, where there is any. */
function elsewhere(wallet: Wallet) {
  return [
    { label: 'Held in orders', amountMinor: wallet.heldMinor },
    { label: 'On its way', amountMinor: onItsWayMinorOf(wallet) },
  ].filter(({ amountMinor }) => amountMinor > 0);
}

interface Props {
  wallet?: Wallet;
  onTopUp: () => void;
  onAskBack: () => void;
}

export function BalanceHero({ wallet, onTopUp, onAskBack }: Props) {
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
      {wallet && canAskForBalance(wallet) && (
        <PinnedScheme value="dark">
          <Button
            label={ASK_LABEL}
            variant="text"
            size="small"
            onPress={onAskBack}
            style={styles.quiet}
          />
        </PinnedScheme>
      )}
    </Hero>
  );
}

// Its touch area takes up the hero's own spacing, so that the history stays in sight.
const styles = StyleSheet.create({ quiet: { alignSelf: 'center', marginVertical: -space.spoon } });

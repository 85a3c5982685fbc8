import { useNavigation } from '@react-navigation/native';
import { deletionBlockers, minimumPayoutMinor, type Wallet } from '@vendor-wallet/contract';
import CardIcon from 'lucide-static/icons/credit-card.svg';
import OrderIcon from 'lucide-static/icons/receipt-text.svg';
import WalletIcon from 'lucide-static/icons/wallet.svg';
import type { ScreenProps } from '@/navigation/types';
import { useMoney } from '@/shared/queries/config';
import { useMe } from '@/shared/queries/me';
import { Banner, IconRow, RowGroup, SectionTitle, Text } from '@/view/elements';

/** What to do about a balance and about an order, and the way to where it is done. */
function useAdvice({ balanceMinor }: Wallet) {
  const { popTo } = useNavigation<ScreenProps<'DeleteAccount'>['navigation']>();
  const { currency } = useMoney();
  if (useMe().role === 'consumer') {
    return {
      balance: {
        detail: 'Spend it with any vendor.',
        onPress: () => popTo('ConsumerTabs', { screen: 'Discover' }),
      },
      orders: {
        detail: 'Collect it, or cancel it if it is unanswered.',
        onPress: () => popTo('ConsumerTabs', { screen: 'Orders' }),
      },
    };
  }
  const payOut = {
    detail: 'Request a payout in Earnings.',
    onPress: () => popTo('MerchantTabs', { screen: 'Earnings' }),
  };
  const askForHelp = { detail: 'That is too little for a payout, so ask for help below.' };
  return {
    balance: balanceMinor >= minimumPayoutMinor(currency) ? payOut : askForHelp,
    orders: {
      detail: 'Finish it on your Dashboard, or report a problem with it.',
      onPress: () => popTo('MerchantTabs', { screen: 'Dashboard' }),
    },
  };
}

export function Blockers({ wallet }: { wallet: Wallet }) {
  const money = useMoney();
  const advice = useAdvice(wallet);
  const rows = {
    balance: {
      icon: WalletIcon,
      title: `Your wallet still holds ${money.format(wallet.balanceMinor)}`,
      ...advice.balance,
    },
    orders: { icon: OrderIcon, title: 'An order is unfinished', ...advice.orders },
    topups: { icon: CardIcon, title: 'A top-up is pending', detail: 'Wait for it to finish.' },
  };
  return (
    <>
      <Banner
        tone="warning"
        title="This account can’t be deleted yet"
        message="Deleting it now would lose money that belongs to you."
      />
      <SectionTitle title="What’s in the way" />
      <RowGroup>
        {deletionBlockers(wallet).map(blocker => (
          <IconRow key={blocker} tone="warning" {...rows[blocker]} />
        ))}
      </RowGroup>
      <Text variant="detail" color="muted">
        If you can’t clear this yourself, ask for help. We can pay out what is left, however little.
      </Text>
    </>
  );
}

import { deletionBlockers, type Wallet } from '@vendor-wallet/contract';
import CardIcon from 'lucide-static/icons/credit-card.svg';
import OrderIcon from 'lucide-static/icons/receipt-text.svg';
import WalletIcon from 'lucide-static/icons/wallet.svg';
import { useMoney } from '../../../shared/queries/config';
import { useMe } from '../../../shared/queries/me';
import { Banner, IconRow, RowGroup, SectionTitle, Text } from '../../elements';

const ADVICE = {
  consumer: {
    balance: 'Spend it with any vendor.',
    orders: 'Collect it, or cancel it if it is unanswered.',
  },
  merchant: {
    balance: 'Request a payout in Earnings.',
    orders: 'Finish or reject it on your Dashboard.',
  },
};

export function Blockers({ wallet }: { wallet: Wallet }) {
  const money = useMoney();
  const advice = ADVICE[useMe().role];
  const rows = {
    balance: {
      icon: WalletIcon,
      title: `Your wallet still holds ${money.format(wallet.balanceMinor)}`,
      detail: advice.balance,
    },
    orders: { icon: OrderIcon, title: 'An order is unfinished', detail: advice.orders },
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

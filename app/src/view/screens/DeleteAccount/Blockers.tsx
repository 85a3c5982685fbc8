import { useNavigation } from '@react-navigation/native';
import { deletionBlockers, minimumPayoutMinor, type Wallet } from '@vendor-wallet/contract';
import CardIcon from 'lucide-static/icons/credit-card.svg';
import OrderIcon from 'lucide-static/icons/receipt-text.svg';
import WalletIcon from 'lucide-static/icons/wallet.svg';
import type { ScreenProps } from '@/navigation/types';
import { useMoney } from '@/shared/queries/config';
import { useMe } from '@/shared/queries/me';
import { Banner, IconRow, RowGroup, SectionTitle, Text } from '@/view/elements';

const TOP_UP_WAITS = {
  payer: { state: 'is not paid yet', detail: 'Finish paying, or cancel it.' },
  provider: { state: 'is being confirmed', detail: 'Wait for it to finish.' },
  expiry: { state: 'can still be paid', detail: 'Wait for its payment page to expire.' },
};

function wayBack({ refundRequest }: Wallet) {
  if (refundRequest?.status === 'requested') return 'wait for the answer to your request';
  return refundRequest?.status === 'sending'
    ? 'ask for it once the refund below is sent'
    : 'get it back below';
}

/** What to do about each blocker, and the way to where it is done. */
function useAdvice(wallet: Wallet) {
  const { popTo } = useNavigation<ScreenProps<'DeleteAccount'>['navigation']>();
  const { currency } = useMoney();
  if (useMe().role === 'consumer') {
    return {
      balance: {
        detail: `Spend it with any vendor, or ${wayBack(wallet)}.`,
        onPress: () => popTo('ConsumerTabs', { screen: 'Discover' }),
      },
      orders: {
        detail: 'Collect it, cancel it if it is unanswered, or wait for its refund.',
        onPress: () => popTo('ConsumerTabs', { screen: 'Orders' }),
      },
      topups: { onPress: () => popTo('ConsumerTabs', { screen: 'Wallet' }) },
    };
  }
  const payOut = {
    detail: 'Request a payout in Earnings.',
    onPress: () => popTo('MerchantTabs', { screen: 'Earnings' }),
  };
  const askForHelp = { detail: 'That is too little for a payout, so ask for help below.' };
  return {
    balance: wallet.balanceMinor >= minimumPayoutMinor(currency) ? payOut : askForHelp,
    orders: {
      detail: 'Finish it on your Dashboard, or ask there to refund it.',
      onPress: () => popTo('MerchantTabs', { screen: 'Dashboard' }),
    },
    topups: { onPress: payOut.onPress },
  };
}

export function Blockers({ wallet }: { wallet: Wallet }) {
  const money = useMoney();
  const advice = useAdvice(wallet);
  const { role } = useMe();
  const blockers = deletionBlockers(wallet);
  return (
    <>
      <Banner
        tone="warning"
        title="This account can’t be deleted yet"
        message="Deleting it now could lose money that belongs to you."
      />
      <SectionTitle title="What’s in the way" />
      <RowGroup>
        {blockers.includes('balance') && (
          <IconRow
            icon={WalletIcon}
            tone="warning"
            title={`Your wallet still holds ${money.format(wallet.balanceMinor)}`}
            {...advice.balance}
          />
        )}
        {blockers.includes('orders') && (
          <IconRow
            icon={OrderIcon}
            tone="warning"
            title="An order is unfinished"
            {...advice.orders}
          />
        )}
        {wallet.pendingTopUps.map(({ id, amountMinor, waitingFor }) => {
          const { state, detail } = TOP_UP_WAITS[waitingFor ?? 'provider'];
          const title = `Your ${money.format(amountMinor)} top-up ${state}`;
          return (
            <IconRow
              key={id}
              icon={CardIcon}
              tone="warning"
              title={title}
              detail={detail}
              {...advice.topups}
            />
          );
        })}
      </RowGroup>
      {role === 'merchant' && (
        <Text variant="detail" color="muted">
          If you can’t clear this yourself, ask for help. We can pay out what is left, however
          little.
        </Text>
      )}
    </>
  );
}

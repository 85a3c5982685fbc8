import { useNavigation } from '@react-navigation/native';
import type { Order } from '@vendor-wallet/contract';
import ReceiptIcon from 'lucide-static/icons/receipt-text.svg';
import { usePastOrders, useUnfinishedOrders } from '@/shared/queries/orders';
import { ErrorBanner, Notice, PagedList, Screen, SectionTitle } from '@/view/elements';
import { OrderSummary } from './OrderSummary';

const summaryOf = (order: Order) => <OrderSummary key={order.id} order={order} />;

/** Food that is waiting comes first, and then the newest. */
function byNeed(oldestFirst: Order[]) {
  const isReady = (order: Order) => order.status === 'ready';
  return [
    ...oldestFirst.filter(isReady),
    ...oldestFirst.filter(order => !isReady(order)).reverse(),
  ];
}

export function OrdersScreen() {
  const navigation = useNavigation();
  const active = useUnfinishedOrders();
  const past = usePastOrders();
  const hasActive = active.orders.length > 0;
  const hasPast = Boolean(past.data?.pages[0]?.items.length);

  const header = (
    <>
      {past.data && (
        <ErrorBanner
          error={active.query.error}
          action={{ label: 'Try again', onPress: active.query.refetch }}
        />
      )}
      {hasActive && <SectionTitle title="Active" />}
      {byNeed(active.orders).map(summaryOf)}
      {hasPast && <SectionTitle title="Past" />}
    </>
  );

  const empty = !hasActive && (
    <Notice
      icon={ReceiptIcon}
      title="No orders yet"
      message="Your orders and their pickup codes will be here."
      action={{
        label: 'Find food',
        onPress: () => navigation.navigate('ConsumerTabs', { screen: 'Discover' }),
      }}
    />
  );

  return (
    <Screen title="My orders" scroll={false}>
      <PagedList
        query={past}
        header={header}
        renderItem={summaryOf}
        empty={empty}
        onRefresh={active.query.refetch}
      />
    </Screen>
  );
}

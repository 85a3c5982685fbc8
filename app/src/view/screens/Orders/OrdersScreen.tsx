import { useNavigation } from '@react-navigation/native';
import { awaitsRefund, type Order } from '@vendor-wallet/contract';
import ReceiptIcon from 'lucide-static/icons/receipt-text.svg';
import { useEndedOrders } from '@/shared/queries/endedOrders';
import { usePastOrders, useUnfinishedOrders } from '@/shared/queries/orders';
import { MINUTE_MS } from '@/shared/utils/time';
import { ErrorBanner, Notice, PagedList, Screen, SectionTitle } from '@/view/elements';
import { OrderSummary } from './OrderSummary';

const summaryOf = (order: Order) => <OrderSummary key={order.id} order={order} />;

/** Food that is waiting comes first, and then the newest. */
function byNeed(oldestFirst: Order[]) {
  const isReady = (order: Order) => order.status === 'ready' && !awaitsRefund(order);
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
  const listed = [...active.orders, ...(past.data?.pages.flatMap(page => page.items) ?? [])];
  // The past orders were asked for a while before they came, and lack whatever ended since.
  const justEnded = (useEndedOrders().data ?? [])
    .filter(({ seenAtMs }) => seenAtMs > past.dataUpdatedAt - MINUTE_MS)
    .map(({ order }) => order)
    .filter(({ id }) => !listed.some(order => order.id === id));
  const hasPast = justEnded.length > 0 || Boolean(past.data?.pages[0]?.items.length);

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
      {justEnded.map(summaryOf)}
    </>
  );

  const empty = !hasActive && !hasPast && (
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

import type { Order } from '@vendor-wallet/contract';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { FlatList, type StyleProp, type ViewStyle } from 'react-native';
import { refreshOrders } from '@/shared/queries/orders';
import { refreshOwnMerchant } from '@/shared/queries/ownMerchant';
import { Notice, usePullToRefresh } from '@/view/elements';
import type { MoveHandlers } from '@/view/features/Order';
import { CookTotals } from './CookTotals';
import { SetAsideFold } from './SetAsideFold';
import type { Stage } from './stages';
import { useStyles } from './styles';
import { Ticket } from './Ticket';
import { totalsToCook } from './toCook';
import { useGrowth } from './useGrowth';
import { useIsSettling } from './useIsSettling';

interface Props extends MoveHandlers {
  stage: Stage;
  header?: ReactElement;
  /** Stands in for the tickets while the orders are not known. */
  awaiting?: ReactElement;
  contentStyle: StyleProp<ViewStyle>;
}

export function StageList({ stage, onOpen, onFailure, header, awaiting, contentStyle }: Props) {
  const styles = useStyles();
  const [isUnfolded, setUnfolded] = useState(false);
  const totals = useMemo(
    () => (stage.status === 'accepted' ? totalsToCook(stage.orders) : []),
    [stage],
  );
  const unfolded = useMemo(() => (isUnfolded ? stage.setAside : []), [stage, isUnfolded]);
  const { timesGrown, onLayout } = useGrowth();
  // One more dish in the totals can push every ticket down, and a banner that leaves uncovers one.
  const rows = useMemo(
    () => [{ id: `${totals.length} dishes, grown ${timesGrown}` }, ...stage.orders, ...unfolded],
    [stage, totals, timesGrown, unfolded],
  );
  const isSettling = useIsSettling(rows);
  const refreshControl = usePullToRefresh(() =>
    Promise.all([refreshOrders(), refreshOwnMerchant()]),
  );
  const renderTicket = useCallback(
    ({ item }: { item: Order }) => <Ticket order={item} onOpen={onOpen} onFailure={onFailure} />,
    [onOpen, onFailure],
  );
  return (
    <FlatList
      role="region"
      aria-label={`${stage.name} orders`}
      // Offline every button is disabled, and a keyboard must still be able to scroll.
      tabIndex={0}
      onLayout={onLayout}
      data={stage.orders}
      renderItem={renderTicket}
      ListHeaderComponent={
        <>
          {header}
          <CookTotals totals={totals} />
        </>
      }
      ListFooterComponent={
        <SetAsideFold
          count={stage.setAside.length}
          isOpen={isUnfolded}
          onToggle={() => setUnfolded(!isUnfolded)}
        >
          {unfolded.map(order => (
            <Ticket key={order.id} order={order} onOpen={onOpen} onFailure={onFailure} />
          ))}
        </SetAsideFold>
      }
      ListEmptyComponent={awaiting ?? (unfolded.length > 0 ? null : <Notice {...stage.empty} />)}
      initialNumToRender={3}
      maxToRenderPerBatch={2}
      windowSize={5}
      refreshControl={refreshControl}
      contentContainerStyle={[styles.tickets, contentStyle, isSettling && styles.untouchable]}
    />
  );
}

/** A member's orders and stall, kept fresh with no screen: Android may drop them all and go on. */
import { QueryObserver, type QueryObserverResult } from '@tanstack/react-query';
import type { Merchant, Order, User } from '@vendor-wallet/contract';
import { isOnline, onOnlineChange, watchConnectivity } from '@/shared/services/connectivity';
import { mayFetchOrders, pollDelayMs, startLiveUpdates } from '@/shared/services/liveUpdates';
import { serverNow } from '@/shared/services/serverClock';
import { repeat } from '@/shared/services/timers';
import { merchantAt } from '@/shared/utils/trading';
import { queryClient } from './client';
import { endedQuery, type EndedOrder } from './endedOrders';
import { recentQuery, unfinishedQuery } from './orders';
import { ownMerchantQuery } from './ownMerchant';

export interface OrderFacts {
  /** Oldest first. */
  unfinished: Order[];
  /** As it stands at this moment, and only for a merchant. */
  merchant: Merchant | undefined;
  /** Without what was saved before a restart, which is too old to raise an alert. */
  fresh: { unfinished?: Order[]; ended?: EndedOrder[]; recent?: Order[]; merchant?: Merchant };
  /** The unfinished orders and the stall have been read since the last outage. */
  isInTouch: boolean;
  isFetchingOrders: boolean;
}

export const freshDataOf = <Data>(query: { isFetchedAfterMount: boolean; data?: Data }) =>
  query.isFetchedAfterMount ? query.data : undefined;

export function followOrderFacts({ role, merchantId }: User, onChange: () => void) {
  const unfinished = new QueryObserver(queryClient, unfinishedQuery);
  const ended = new QueryObserver(queryClient, endedQuery);
  // A consumer's order may be repaid after it has ended, which nothing else here would show.
  const recent = role === 'consumer' ? new QueryObserver(queryClient, recentQuery) : undefined;
  const stall = merchantId
    ? new QueryObserver(queryClient, ownMerchantQuery(merchantId))
    : undefined;
  const observers = [unfinished, ended, recent, stall].filter(observer => observer !== undefined);
  let onlineSinceMs = Date.now();

  const isCurrent = ({ isError, dataUpdatedAt }: QueryObserverResult) =>
    !isError && dataUpdatedAt >= onlineSinceMs;

  function read(): OrderFacts {
    const orders = unfinished.getCurrentResult();
    const own = stall?.getCurrentResult();
    const listed = Object.values(orders.data ?? {});
    const merchant = own?.data && merchantAt(own.data, serverNow());
    return {
      unfinished: listed,
      merchant,
      fresh: {
        unfinished: freshDataOf(orders) && listed,
        ended: freshDataOf(ended.getCurrentResult()),
        recent: recent && freshDataOf(recent.getCurrentResult()),
        merchant: own && freshDataOf(own) && merchant,
      },
      isInTouch: isOnline() && isCurrent(orders) && (!own || isCurrent(own)),
      isFetchingOrders: orders.isFetching,
    };
  }

  // The hint behind a read that failed will not come again.
  async function retryFailed() {
    const failed = observers.filter(observer => {
      const { isError, fetchStatus } = observer.getCurrentResult();
      return isError && fetchStatus === 'idle';
    });
    if (failed.length > 0 && (await mayFetchOrders())) failed.forEach(one => one.refetch());
  }

  queryClient.mount();
  const undoings = [
    () => queryClient.unmount(),
    watchConnectivity(),
    onOnlineChange(() => {
      onlineSinceMs = Date.now();
      onChange();
    }),
    // Unlike the library's hooks, its observers are told without a timer.
    ...observers.map(observer => observer.subscribe(onChange)),
    startLiveUpdates(),
    repeat(pollDelayMs, retryFailed),
  ];
  return { read, stop: () => undoings.forEach(undo => undo()) };
}

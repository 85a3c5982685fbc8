import { routes, type Order } from '@vendor-wallet/contract';
import { useEffect } from 'react';
import { OWN_MERCHANT, refreshTopics } from './client';
import { cacheOrder, refreshOrders } from './orders';
import { useKeyedRequest } from './useKeyedRequest';

/** Stored with the request's key, so that its outcome can be told by name after a restart too. */
export interface AskedRemoval {
  orderId: string;
  orderNumber: string;
  dishName: string;
  quantity: number;
  amountMinor: number;
}

/** A device has one such request under way at a time, whichever order it is for. */
export function useRemoveItems(onRemoved: (removal: AskedRemoval) => void) {
  const request = useKeyedRequest({
    route: routes.removeItems,
    lookUp: routes.listOrders,
    onDone(order: Order, removal?: AskedRemoval) {
      cacheOrder(order);
      refreshTopics('orders', 'wallet', OWN_MERCHANT);
      if (removal) onRemoved(removal);
    },
  });

  // A refusal means that our copy of the order was behind.
  const { error } = request;
  useEffect(() => {
    if (error) refreshOrders();
  }, [error]);

  return request;
}

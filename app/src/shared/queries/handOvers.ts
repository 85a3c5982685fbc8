/** Sending a pickup code, and learning that it collected its order, however late. */
import { isUnfinished, routes, type Order, type PickupPass } from '@vendor-wallet/contract';
import { useEffect } from 'react';
import { v4 as uuid } from 'uuid';
import { codeSent, handOverSettled } from '@/shared/redux/handOvers';
import { store, useAppSelector } from '@/shared/redux/store';
import { api, isRefusal } from '@/shared/services/api';
import { useOrder, useOrderChange, useUnfinishedOrders } from './orders';

export const useCollectOrder = () =>
  useOrderChange(({ orderId, code }: PickupPass) => {
    // An earlier try may still arrive, so every try for an order shares one id.
    const handOverId = store.getState().handOvers[orderId] ?? uuid();
    store.dispatch(codeSent({ orderId, handOverId }));
    return api(routes.collectOrder, { params: { id: orderId }, body: { code, handOverId } });
  });

/**
 * An order that this device has collected, until `handOverSettled` says that its merchant was told.
 * `inSight` is looked at first, as it can be newer than the list.
 */
export function useDueHandOver(inSight?: Order): Order | undefined {
  const sentIds = useAppSelector(({ handOvers }) => handOvers);
  const unfinished = useUnfinishedOrders().query.data;
  const endedId = Object.keys(sentIds).find(id => !unfinished?.[id]);
  const { order: ended, query } = useOrder(endedId);
  const isOurs = (order?: Order) => !!order && order.handOverId === sentIds[order.id];

  const endedOtherwise =
    isRefusal(query.error, 'not_found') ||
    (!!ended && !isUnfinished(ended.status) && !isOurs(ended));
  useEffect(() => {
    if (endedId && endedOtherwise) store.dispatch(handOverSettled(endedId));
  }, [endedId, endedOtherwise]);

  return [inSight, ended].find(isOurs);
}

import { useMutation } from '@tanstack/react-query';
import { readPickupQr, routes, type Order, type PickupPass } from '@vendor-wallet/contract';
import { useState } from 'react';
import { v4 as uuid } from 'uuid';
import { useOrder, useOrderChange } from '@/shared/queries/orders';
import { api, isRefusal, messageOf } from '@/shared/services/api';
import { serverNow } from '@/shared/services/serverClock';
import { whyNotCollectable } from './whyNotCollectable';

/** Why a QR's order is not among the ready ones, or null if it has only just joined them. */
const explainAbsence = (id: string) =>
  api(routes.getOrder, { params: { id } }).then(
    order => whyNotCollectable(order, serverNow()),
    (error: unknown) =>
      isRefusal(error, 'not_found') ? 'That code is for another vendor’s order.' : messageOf(error),
  );

/** Checks scanned and typed codes. Only a code for one of the `ready` orders costs an attempt. */
export function usePickup(ready: Order[], openedForId: string | undefined) {
  const [orderId, setOrderId] = useState(
    openedForId ?? (ready.length === 1 ? ready[0]?.id : undefined),
  );
  const [handOverId] = useState(() => uuid());
  const { order: fetched } = useOrder(orderId);
  const collect = useOrderChange(({ orderId: id, code }: PickupPass) =>
    api(routes.collectOrder, { params: { id }, body: { code, handOverId } }),
  );
  const order = collect.data ?? fetched;

  const reading = useMutation({
    async mutationFn(text: string) {
      const pass = readPickupQr(text);
      if (!pass) return 'That QR isn’t a pickup code.';
      const isReady = ready.some(({ id }) => id === pass.orderId);
      const fault = isReady ? null : await explainAbsence(pass.orderId);
      if (!fault) {
        setOrderId(pass.orderId);
        collect.mutate(pass);
      }
      return fault;
    },
  });

  const isChecking = collect.isPending || reading.isPending;
  return {
    order,
    isChecking,
    /** Set if it was collected here, even if the answer was lost, and not if another phone did it. */
    collected: order?.handOverId === handOverId ? order : undefined,
    qrFault: reading.data,
    error: collect.error,
    scan(text: string) {
      if (!isChecking) reading.mutate(text);
    },
    enter(pass: PickupPass) {
      reading.reset();
      return collect.mutateAsync(pass);
    },
    choose(id: string) {
      collect.reset();
      setOrderId(id);
    },
  };
}

export type Pickup = ReturnType<typeof usePickup>;

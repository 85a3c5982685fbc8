import { readPickupQr, type Order, type PickupPass } from '@vendor-wallet/contract';
import { useState } from 'react';
import { v4 as uuid } from 'uuid';
import { useCollectOrder, useLookUpOrder, useOrder } from '@/shared/queries/orders';
import { isRefusal, messageOf } from '@/shared/services/api';
import { serverNow } from '@/shared/services/serverClock';
import { whyNotCollectable } from './whyNotCollectable';

/** Checks scanned and typed codes. Only a code for one of the `ready` orders costs an attempt. */
export function usePickup(ready: Order[], openedForId: string | undefined) {
  const [orderId, setOrderId] = useState(
    openedForId ?? (ready.length === 1 ? ready[0]?.id : undefined),
  );
  const [handOverId] = useState(() => uuid());
  const { order } = useOrder(orderId);
  const collect = useCollectOrder(handOverId);
  const lookUp = useLookUpOrder();
  const [qrFault, setQrFault] = useState<string | null>(null);
  const isChecking = collect.isPending || lookUp.isPending;

  /** An order that is not among the ready ones may have only just joined them. */
  async function whyNotReady(id: string) {
    if (ready.some(listed => listed.id === id)) return null;
    try {
      return whyNotCollectable(await lookUp.mutateAsync(id), serverNow());
    } catch (error) {
      return isRefusal(error, 'not_found')
        ? 'That code is for another vendor’s order.'
        : messageOf(error);
    }
  }

  async function scan(text: string) {
    if (isChecking) return;
    const pass = readPickupQr(text);
    if (!pass) return setQrFault('That QR isn’t a pickup code.');
    setQrFault(null);
    const fault = await whyNotReady(pass.orderId);
    if (fault) return setQrFault(fault);
    setOrderId(pass.orderId);
    collect.mutate(pass);
  }

  return {
    order,
    isChecking,
    /** Set if it was collected here, even if the answer was lost, and not if another phone did it. */
    collected: order?.handOverId === handOverId ? order : undefined,
    qrFault,
    error: collect.error,
    scan,
    enter(pass: PickupPass) {
      setQrFault(null);
      return collect.mutateAsync(pass);
    },
    choose(id: string) {
      collect.reset();
      setOrderId(id);
    },
  };
}

export type Pickup = ReturnType<typeof usePickup>;

import { routes, type Order, type Role } from '@vendor-wallet/contract';
import { useState } from 'react';
import { api, mayHaveTakenEffect } from '@/shared/services/api';
import { useOrderChange } from './orders';

export const RefundReason = routes.requestOrderRefund.body.shape.reason;

interface Asked {
  amountMinor?: number;
  reason?: string;
}

const requestCountOf = ({ amendments }: Order) =>
  amendments.filter(({ kind }) => kind === 'refund_requested').length;

const showsRequest = ({ refundRequest: request }: Order, role: Role, asked: Asked) =>
  request?.by === role &&
  request.reason === (asked.reason || null) &&
  request.amountMinor === (asked.amountMinor ?? request.amountMinor);

/**
 * One request to refund an order, as the order stood when the caller mounted. Takes its latest copy.
 *
 * The key says "this order's next request". So however it is sent again, with other figures, after a
 * restart or from a second phone, only one takes effect until the person has seen that one.
 */
export function useRefundRequest(order: Order, role: Role) {
  const [opened] = useState(order);
  const earlierCount = requestCountOf(opened);
  const sending = useOrderChange((asked: Asked) =>
    api(routes.requestOrderRefund, {
      params: { id: opened.id },
      body: { ...asked, expectedCollected: opened.status === 'collected' },
      key: `${opened.id}:${earlierCount + 1}`,
    }),
  );
  const hasNewRequest = requestCountOf(order) > earlierCount;
  const isOurs = hasNewRequest && sending.variables && showsRequest(order, role, sending.variables);
  const received = sending.data ?? (isOurs ? order : undefined);
  const error = received ? null : sending.error;
  const isInDoubt = !!error && mayHaveTakenEffect(error);
  return {
    opened,
    sending,
    /** The order with this request on it, also if its reply was lost. */
    received,
    /** Another request got there first. */
    isOvertaken: hasNewRequest && !received,
    isInDoubt,
    refusal: isInDoubt ? null : error,
  };
}

export const useMarkNoShow = (id: string) =>
  useOrderChange(() => api(routes.markNoShow, { params: { id } }));

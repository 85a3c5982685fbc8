import { awaitsRefund, isUnfinished, type Order, type OrderStatus } from '@vendor-wallet/contract';
import type { Tone } from '@/view/assets/styles';
import { hasPassed } from './estimate';

export interface Look {
  label: string;
  tone: Tone;
}

export const STATUS_LOOKS: Record<OrderStatus, Look> = {
  placed: { label: 'Placed', tone: 'warning' },
  accepted: { label: 'Accepted', tone: 'info' },
  ready: { label: 'Ready', tone: 'success' },
  collected: { label: 'Collected', tone: 'neutral' },
  rejected: { label: 'Rejected', tone: 'danger' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
  expired: { label: 'Expired', tone: 'danger' },
};

/** It has expired or was answered, and only the server knows which. */
export const isOutOfTime = ({ status, expiresAt }: Order, nowMs: number) =>
  status === 'placed' && hasPassed(expiresAt, nowMs);

/** An order that ended because its refund was granted is `rejected`, though nobody rejected it. */
export const endedByRefund = ({ status, refundRequest }: Order) =>
  status === 'rejected' && refundRequest?.status === 'granted';

/** What says more of an order than its status, if anything does. */
export function exceptionOf(order: Order, nowMs: number): Look | undefined {
  if (endedByRefund(order)) return { label: 'Refunded', tone: 'neutral' };
  if (!isUnfinished(order.status)) return undefined;
  if (awaitsRefund(order)) return { label: 'On hold', tone: 'warning' };
  if (order.noShowAt) return { label: 'Not picked up', tone: 'warning' };
  return isOutOfTime(order, nowMs) ? { label: 'Time is up', tone: 'neutral' } : undefined;
}

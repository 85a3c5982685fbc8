import { isUnfinished, type Order, type OrderStatus } from '@vendor-wallet/contract';

const USUAL_COURSE: OrderStatus[] = ['placed', 'accepted', 'ready', 'collected'];

/** What has happened, with its time, and then what is still to come, without one. */
export function stepsOf({ events, status }: Order): { status: OrderStatus; at?: string }[] {
  const toCome = isUnfinished(status) ? USUAL_COURSE.slice(USUAL_COURSE.indexOf(status) + 1) : [];
  return [...events, ...toCome.map(next => ({ status: next }))];
}

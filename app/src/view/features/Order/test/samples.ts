import type { MenuItem, Order, OrderStatus } from '@vendor-wallet/contract';

export const USD = { code: 'USD', symbol: '$', minorDigits: 2 };

export const NOON = '2027-06-01T12:00:00.000Z';

export const minutesPastNoon = (minutes: number) => Date.parse(NOON) + minutes * 60_000;

export const dish = (name: string, priceMinor: number, available = true) =>
  ({ id: name, name, priceMinor, available, photoUrl: null }) as MenuItem;

/** Two tacos, placed at noon and taken through these statuses at once. */
export function orderThrough(later: OrderStatus[], changes: Partial<Order> = {}) {
  const statuses = ['placed', ...later];
  return {
    id: 'order',
    number: 'B42',
    version: statuses.length,
    consumerName: 'Test Customer',
    merchantName: 'Taco Truck',
    status: statuses.at(-1),
    events: statuses.map(status => ({ status, at: NOON })),
    lines: [
      {
        menuItemId: 'Tacos',
        nameSnapshot: 'Tacos',
        unitPriceMinor: 450,
        quantity: 2,
        removedQuantity: 0,
      },
    ],
    amendments: [],
    refundRequest: null,
    noShowAt: null,
    refundedMinor: 0,
    expiresAt: new Date(minutesPastNoon(10)).toISOString(),
    updatedAt: NOON,
    ...changes,
  } as Order;
}

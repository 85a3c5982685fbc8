import { PICKUP_ATTEMPTS, type Order, type OrderStatus, type Role } from '@vendor-wallet/contract';
import { expiresAt, lockedUntil } from './deadlines.ts';
import type { OrderRow } from './tables.ts';

// Without I and O, which read as digits.
const LETTERS = 'ABCDEFGHJKLMNPQRSTUVWXYZ';

/**
 * Tickets are counted without a lock, so that one busy stall's orders never queue. Two placed in
 * the same instant can share a ticket, and then the letter tells them apart.
 */
export const numberOf = ({ seq, ticket }: Pick<OrderRow, 'seq' | 'ticket'>): string =>
  `${LETTERS[seq % LETTERS.length]}${ticket}`;

function eventsOf(row: OrderRow): Order['events'] {
  const times: [OrderStatus, Date | null][] = [
    ['placed', row.placedAt],
    ['accepted', row.acceptedAt],
    ['ready', row.readyAt],
    [row.status, row.endedAt],
  ];
  return times.flatMap(([status, at]) => (at ? [{ status, at: at.toISOString() }] : []));
}

/** The only way an order leaves the server, so the only place that must keep the code back. */
export const presentOrder = (row: OrderRow, viewer: Role, now: Date): Order => ({
  id: row.id,
  number: numberOf(row),
  consumerId: row.consumerId,
  consumerName: row.consumerName,
  merchantId: row.merchantId,
  merchantName: row.merchantName,
  pickupAddress: row.pickupAddress,
  status: row.status,
  totalMinor: row.totalMinor,
  refundedMinor: row.refundedMinor,
  note: row.note,
  pickupCode: viewer === 'consumer' ? row.pickupCode : undefined,
  attemptsLeft: lockedUntil(row, now) ? 0 : PICKUP_ATTEMPTS - row.wrongCodes,
  lockedUntil: lockedUntil(row, now)?.toISOString() ?? null,
  handOverId: row.handOverId,
  expiresAt: expiresAt(row).toISOString(),
  readyBy: row.readyBy?.toISOString() ?? null,
  reason: row.reason,
  problemReported: row.reportedBy.includes(viewer),
  lines: row.lines.map(line => ({ ...line, orderId: row.id })),
  events: eventsOf(row),
  placedAt: row.placedAt.toISOString(),
  updatedAt: (row.endedAt ?? row.readyAt ?? row.acceptedAt ?? row.placedAt).toISOString(),
});

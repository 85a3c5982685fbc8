import {
  AmendmentKind,
  OrderStatus,
  PICKUP_ATTEMPTS,
  type Order,
  type Role,
} from '@vendor-wallet/contract';
import { expiresAt, lockedUntil } from './deadlines.ts';
import type { OrderWithHistory } from './history.ts';
import type { OrderRow } from './tables.ts';

// Without I and O, which read as digits.
const LETTERS = 'ABCDEFGHJKLMNPQRSTUVWXYZ';

/**
 * Tickets are counted without a lock, so that one busy merchant's orders never queue. Two placed in
 * the same instant can share a ticket, and then the letter tells them apart.
 */
export const numberOf = ({ seq, ticket }: Pick<OrderRow, 'seq' | 'ticket'>): string =>
  `${LETTERS[seq % LETTERS.length]}${ticket}`;

const isStatus = (kind: string): kind is OrderStatus => kind in OrderStatus.enum;

/** The changes of status alone. */
const movesOf = ({ history }: OrderWithHistory): Order['events'] =>
  history.flatMap(({ kind, madeAt }) =>
    isStatus(kind) ? [{ status: kind, at: new Date(madeAt).toISOString() }] : [],
  );

const isAmendment = (kind: string): kind is AmendmentKind => kind in AmendmentKind.enum;

const amendmentsOf = ({ history }: OrderWithHistory): Order['amendments'] =>
  history.flatMap(({ kind, madeBy, amountMinor = null, madeAt }) =>
    isAmendment(kind)
      ? [{ kind, by: madeBy, amountMinor, at: new Date(madeAt).toISOString() }]
      : [],
  );

export const linesOf = ({ id, lines }: OrderRow): Order['lines'] =>
  lines.map(line => ({ removedQuantity: 0, removedReason: null, ...line, orderId: id }));

/** The only way an order leaves the server, so the only place that must keep the code back. */
export function presentOrder(row: OrderWithHistory, viewer: Role, now: Date): Order {
  const placed = { status: 'placed', at: row.placedAt.toISOString() } as const;
  const moves = movesOf(row);
  return {
    id: row.id,
    number: numberOf(row),
    version: row.version,
    consumerId: row.consumerId,
    consumerName: row.consumerName,
    merchantId: row.merchantId,
    merchantName: row.merchantName,
    pickupAddress: row.pickupAddress,
    pickupLat: row.pickupLat,
    pickupLng: row.pickupLng,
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
    refundRequest: row.refundRequest,
    noShowAt: row.noShowAt?.toISOString() ?? null,
    lines: linesOf(row),
    events: [placed, ...moves],
    amendments: amendmentsOf(row),
    placedAt: placed.at,
    updatedAt: (moves.at(-1) ?? placed).at,
  };
}

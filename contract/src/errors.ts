import { z } from 'zod';
import { Id, Minor, Timestamp } from './fields.ts';

/** Every way the server says no: its status, and what to tell a person if it says no more. */
export const REFUSALS = {
  invalid_request: { status: 400, title: 'Something in the request is not valid.' },
  unauthorized: { status: 401, title: 'Sign in to continue.' },
  forbidden: { status: 403, title: 'This account cannot do that.' },
  not_found: { status: 404, title: 'We could not find that.' },
  suspended: { status: 409, title: 'This vendor is not taking orders at the moment.' },
  closed: { status: 409, title: 'This vendor is closed right now.' },
  item_unavailable: { status: 409, title: 'Something in your cart is no longer available.' },
  item_renamed: { status: 409, title: 'Something in your cart has a new name. Check it.' },
  price_changed: { status: 409, title: 'Prices have changed. Check the new total.' },
  place_changed: { status: 409, title: 'This vendor has moved. Check the new place.' },
  insufficient_balance: { status: 409, title: 'The wallet balance is too low.' },
  locked: { status: 409, title: 'Too many wrong codes. This order is locked for now.' },
  wrong_code: { status: 409, title: 'That is not the pickup code for this order.' },
  payout_account_required: { status: 409, title: 'Link a payout account first.' },
  below_minimum: { status: 409, title: 'The balance is below the minimum payout.' },
  limit_reached: { status: 409, title: 'That would go over a limit.' },
  deletion_blocked: { status: 409, title: 'This account cannot be deleted yet.' },
  invalid_state: { status: 409, title: 'That is no longer possible.' },
  idempotency_mismatch: { status: 422, title: 'That key was already used for another request.' },
  rate_limited: { status: 429, title: 'Too many attempts. Wait a little and try again.' },
  internal: { status: 500, title: 'Something went wrong on our side.' },
  unavailable: { status: 503, title: 'The service is busy. Try again in a moment.' },
} as const;

export type RefusalCode = keyof typeof REFUSALS;

const DeletionBlocker = z.enum(['balance', 'orders', 'topups']);
export type DeletionBlocker = z.output<typeof DeletionBlocker>;

/** RFC 9457 problem details. */
export const Problem = z.object({
  status: z.int(),
  code: z.enum(Object.keys(REFUSALS) as RefusalCode[]),
  title: z.string(),
  /** A sentence fit to show to the person. */
  detail: z.string(),
  /** With `invalid_request`. A nested field reads `lines.0.quantity`. */
  errors: z.array(z.object({ field: z.string(), message: z.string() })).optional(),
  /** With `item_unavailable` and `item_renamed`. The name is today's, or null if it never had one. */
  items: z.array(z.object({ menuItemId: Id, name: z.string().nullable() })).optional(),
  /**
   * With `price_changed`: the total at today's prices. With `deletion_blocked`: what waiting refund
   * requests add up to.
   */
  totalMinor: Minor.optional(),
  /** With `place_changed`: where the order would be collected. */
  pickupAddress: z.string().optional(),
  lockedUntil: Timestamp.optional(),
  attemptsLeft: z.int().optional(),
  /** With `deletion_blocked`. */
  blockers: z.array(DeletionBlocker).optional(),
  retryAfterSeconds: z.int().optional(),
});
export type Problem = z.output<typeof Problem>;

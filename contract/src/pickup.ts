export const PICKUP_ATTEMPTS = 5;
export const PICKUP_LOCK_MINUTES = 10;

export interface PickupPass {
  orderId: string;
  code: string;
}

/** The text of the pickup QR. It names its order, so that one scanner finds the right one. */
export const writePickupQr = ({ orderId, code }: PickupPass): string =>
  `vendorwallet:pickup:${orderId}:${code}`;

/** Null for any QR that is not one of ours. */
export function readPickupQr(text: string): PickupPass | null {
  const [, orderId, code] = /^vendorwallet:pickup:([0-9a-f-]{36}):(\d{6})$/.exec(text) ?? [];
  return orderId && code ? { orderId, code } : null;
}

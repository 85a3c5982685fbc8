import type { Merchant } from '@vendor-wallet/contract';
import type { Notice } from '@/shared/services/device/notifications';
import { formatTime } from '@/shared/utils/time';
import { REMIND_BEFORE_MS } from './closing';

/** Given the stall at each moment, says once that it is about to close by itself, and that it has. */
export function trackClosing() {
  let remindedOf: string | null = null;
  let wasOpenUntil: string | null | undefined;

  return (merchant: Merchant, { nowMs, online }: { nowMs: number; online: boolean }) => {
    const { openUntil, closedAt, timeZone } = merchant;
    const notice = (words: string, time: string, body: string): Notice => ({
      id: 'closing-time',
      title: `${words} ${formatTime(time, timeZone)}`,
      body,
    });

    const isNear = !!openUntil && Date.parse(openUntil) - REMIND_BEFORE_MS <= nowMs;
    const isDue = isNear && openUntil !== remindedOf;
    remindedOf = isNear ? openUntil : null;

    // With no signal, another phone may have moved the time.
    const hasClosed = online && !!closedAt && !!wasOpenUntil;
    if (online) wasOpenUntil = openUntil;

    if (isDue) return notice('Closing at', openUntil, 'Stay open longer from the Dashboard.');
    return hasClosed ? notice('Closed at', closedAt, 'No new orders come in.') : undefined;
  };
}

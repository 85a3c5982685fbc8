import { EXPIRIES_TO_CLOSE, resumesAt, type MerchantWithMenu } from '@vendor-wallet/contract';
import { formatNearTime } from '@/shared/utils/time';
import type { TradingFacts } from '@/shared/utils/trading';
import type { Tone } from '@/view/assets/styles';

type Facts = TradingFacts & Pick<MerchantWithMenu, 'menu' | 'timeZone'>;

interface Trading {
  tone: Tone;
  title: string;
  detail: string;
  /** The title says enough where room is short. */
  isRoutine?: boolean;
}

function whileOnline(merchant: Facts, { nowMs, ring }: Circumstances): Trading {
  const { isOpen, openUntil, pausedUntil, acceptingOrders, closedReason, closedAt } = merchant;
  const timeOf = (moment: string) => formatNearTime(moment, nowMs, merchant.timeZone);
  if (acceptingOrders) {
    const title = openUntil ? `Open until ${timeOf(openUntil)}` : 'Open';
    return merchant.menu.some(item => item.available)
      ? {
          tone: 'success',
          title,
          detail: ring ? `Customers can order. ${ring}` : 'Customers can order.',
          isRoutine: true,
        }
      : { tone: 'warning', title, detail: 'Customers can find you, but can’t order yet.' };
  }
  if (pausedUntil) {
    const resumes = resumesAt(merchant);
    const closing = openUntil ? ` You close at ${timeOf(openUntil)}.` : '';
    return {
      tone: 'warning',
      title: `Paused until ${resumes ? timeOf(resumes) : 'closing'}`,
      detail: (resumes ? 'Orders then start again.' : 'No new orders come in.') + closing,
      isRoutine: true,
    };
  }
  if (isOpen) {
    return {
      tone: 'danger',
      title: 'Open, but hidden',
      detail: 'Nobody can find you or order until your fees are paid.',
    };
  }
  if (closedReason === 'missed_orders') {
    return {
      tone: 'warning',
      title: 'Closed automatically',
      detail: `${EXPIRIES_TO_CLOSE} orders in a row went unanswered and were refunded. Open again when you’re back.`,
    };
  }
  if (closedAt) {
    return {
      tone: 'neutral',
      title: 'Closed',
      detail: `Your closing time was ${timeOf(closedAt)}.`,
      isRoutine: true,
    };
  }
  return {
    tone: 'neutral',
    title: 'Closed',
    detail: 'No new orders come in while you’re closed.',
    isRoutine: true,
  };
}

/** Orders have stopped, and not because the merchant closed or paused. */
export const isInterrupted = (merchant: TradingFacts) =>
  merchant.isOpen ? !merchant.acceptingOrders && !merchant.pausedUntil : !!merchant.closedReason;

function offlineDetail({ acceptingOrders, pausedUntil, closedAt }: Facts) {
  if (acceptingOrders) return 'With no signal you can’t close, and new orders can’t ring.';
  if (pausedUntil) return 'With no signal you can’t close, and the pause ends by itself.';
  if (closedAt) return 'Your closing time has passed. With no signal you can’t open.';
  return 'With no signal you can’t open or close.';
}

interface Circumstances {
  nowMs: number;
  online: boolean;
  /** There once a fee has fallen due since the last answer. */
  feeDoubt?: { isHidden: boolean };
  /** When this device rings. Left out while something stands in its way. */
  ring?: string;
}

/** What the Open switch says. */
export function describeTrading(merchant: Facts, circumstances: Circumstances): Trading {
  const { online, feeDoubt } = circumstances;
  if (merchant.isOpen && feeDoubt && (feeDoubt.isHidden || isInterrupted(merchant))) {
    return {
      tone: 'warning',
      title: 'Open, but may be hidden',
      detail: online
        ? 'Checking whether customers can find you…'
        : 'With no signal we can’t tell whether customers can find you, and you can’t close.',
    };
  }
  const trading = whileOnline(merchant, circumstances);
  return online
    ? trading
    : { title: trading.title, tone: 'warning', detail: offlineDetail(merchant) };
}

import { EXPIRIES_TO_CLOSE, type MerchantWithMenu } from '@vendor-wallet/contract';
import type { Tone } from '@/view/assets/styles';

type TradingFacts = Pick<MerchantWithMenu, 'isOpen' | 'acceptingOrders' | 'closedReason' | 'menu'>;

interface Trading {
  tone: Tone;
  title: string;
  detail: string;
}

function whileOnline({ isOpen, acceptingOrders, closedReason, menu }: TradingFacts): Trading {
  if (acceptingOrders && !menu.some(item => item.available)) {
    return {
      tone: 'warning',
      title: 'Open',
      detail: 'Customers can find you, but can’t order yet.',
    };
  }
  if (acceptingOrders) {
    return {
      tone: 'success',
      title: 'Open',
      detail: 'Customers can order. Keep this app on screen, or it can’t ring.',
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
  return { tone: 'neutral', title: 'Closed', detail: 'No new orders come in while you’re closed.' };
}

/** Orders have stopped, and not because the merchant closed. */
export const isInterrupted = ({ isOpen, acceptingOrders, closedReason }: TradingFacts) =>
  isOpen ? !acceptingOrders : closedReason === 'missed_orders';

/** What the Open switch says. There is `feeDoubt` once a fee has fallen due since the last answer. */
export function describeTrading(
  merchant: TradingFacts,
  online: boolean,
  feeDoubt?: { isHidden: boolean },
): Trading {
  if (merchant.isOpen && feeDoubt && (feeDoubt.isHidden || !merchant.acceptingOrders)) {
    return {
      tone: 'warning',
      title: 'Open, but may be hidden',
      detail: online
        ? 'Checking whether customers can find you…'
        : 'With no signal we can’t tell whether customers can find you, and you can’t close.',
    };
  }
  const trading = whileOnline(merchant);
  if (online) return trading;
  const detail = merchant.acceptingOrders
    ? 'With no signal you can’t close, and new orders can’t ring.'
    : 'With no signal you can’t open or close.';
  return { ...trading, tone: 'warning', detail };
}

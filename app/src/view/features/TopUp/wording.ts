import type { TopUp } from '@vendor-wallet/contract';
import CheckIcon from 'lucide-static/icons/check.svg';
import UnfinishedIcon from 'lucide-static/icons/circle-dashed.svg';
import CardIcon from 'lucide-static/icons/credit-card.svg';
import WaitIcon from 'lucide-static/icons/hourglass.svg';
import RefundIcon from 'lucide-static/icons/undo-2.svg';
import AlertIcon from 'lucide-static/icons/circle-alert.svg';
import type { OutcomeProps } from '@/view/elements';
import { stageOf, type Stage } from './stages';

interface Look extends OutcomeProps {
  /** Takes the headline's place in a row or a toast. */
  title: string;
}

function looksFor(amount: string): Record<Stage, Look> {
  const failed = {
    icon: AlertIcon,
    tone: 'danger',
    headline: `${amount} not added`,
    title: `${amount} top-up failed`,
  } as const;
  const goingBack = { ...failed, icon: RefundIcon, tone: 'info' } as const;
  const givenUp = { icon: UnfinishedIcon, tone: 'neutral' } as const;
  return {
    payer: {
      icon: CardIcon,
      tone: 'warning',
      headline: `Finish paying ${amount}`,
      title: `Finish paying ${amount}`,
      status: 'Not paid yet',
      message: 'The payment page is waiting for you. Continue there, or cancel this payment.',
    },
    provider: {
      icon: WaitIcon,
      tone: 'warning',
      headline: `${amount} pending`,
      title: `${amount} top-up pending`,
      status: 'Waiting for confirmation',
      message: 'Your balance updates as soon as the payment is confirmed. It’s safe to close this.',
    },
    expiry: {
      ...givenUp,
      headline: `${amount} not paid`,
      title: `${amount} top-up unfinished`,
      status: 'Left to expire',
      message:
        'We couldn’t close its payment page, which will expire by itself. Nothing is charged unless you pay there.',
    },
    succeeded: {
      icon: CheckIcon,
      tone: 'success',
      headline: `${amount} added`,
      title: `${amount} added`,
      status: 'Payment confirmed',
    },
    declined: {
      ...failed,
      status: 'Card declined',
      message: 'Your balance is unchanged. Check the card or use another.',
    },
    abandoned: {
      ...failed,
      ...givenUp,
      title: `${amount} not added`,
      status: 'Payment not finished',
      message: 'It was cancelled or ran out of time. Your balance is unchanged.',
    },
    mismatch: {
      ...failed,
      status: 'Wrong amount charged',
      message: 'The charge did not match this top-up, so it will be refunded to your card.',
    },
    refunding: {
      ...goingBack,
      status: 'Charge going back to your card',
      message: 'This top-up failed, but your card was charged. We’re sending all of it back.',
    },
    refunded: {
      ...goingBack,
      status: 'Charge sent back to your card',
      message:
        'This top-up failed, but your card was charged. We’ve sent all of it back. Your bank may take some days to show it.',
    },
  };
}

export const describeTopUp = (topUp: TopUp, format: (amountMinor: number) => string) =>
  looksFor(format(topUp.amountMinor))[stageOf(topUp)];

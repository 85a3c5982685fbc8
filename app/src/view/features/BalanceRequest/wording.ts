import type { RefundRequest, Wallet } from '@vendor-wallet/contract';
import DeclinedIcon from 'lucide-static/icons/ban.svg';
import CheckIcon from 'lucide-static/icons/check.svg';
import CardIcon from 'lucide-static/icons/credit-card.svg';
import WaitIcon from 'lucide-static/icons/hourglass.svg';
import type { OutcomeProps } from '@/view/elements';

export const ASK_LABEL = 'Get your balance back';

/** A wallet shows only its latest request, so a new one would hide one that is under way. */
export const canAskForBalance = ({ balanceMinor, refundRequest }: Wallet) =>
  balanceMinor > 0 && refundRequest?.status !== 'requested' && refundRequest?.status !== 'sending';

type Format = (amountMinor: number) => string;

function describeWait(request: RefundRequest, balanceMinor: number, format: Format) {
  if (balanceMinor === 0) {
    return {
      headline: 'Balance requested',
      status: 'Nothing left to send',
      message:
        'Your wallet is empty. Until you withdraw this, money that you add may be sent back.',
    };
  }
  return request.sendingMinor + request.sentToCardsMinor > 0
    ? {
        headline: `${format(balanceMinor)} still to send`,
        status: 'Waiting for support',
        message: 'Your cards can’t take the rest, so we’ll email you for your bank details.',
      }
    : {
        headline: `${format(balanceMinor)} requested`,
        status: 'Waiting for support',
        message:
          'You can still spend it, and we’ll send what is left. If your cards can’t take it, we’ll email you for your bank details.',
      };
}

function destinationOf({ sentToCardsMinor, sentToBankMinor }: RefundRequest) {
  if (sentToBankMinor === 0) return 'card';
  return sentToCardsMinor === 0 ? 'bank' : 'card and bank';
}

export function describeRequest(
  request: RefundRequest,
  balanceMinor: number,
  format: Format,
): OutcomeProps {
  switch (request.status) {
    case 'requested':
      return { icon: WaitIcon, tone: 'warning', ...describeWait(request, balanceMinor, format) };
    case 'sending':
      return {
        icon: CardIcon,
        tone: 'info',
        headline: `${format(request.sendingMinor)} going back`,
        status: 'On its way to your card',
        message: 'It has left your wallet. We’ll email you once it is sent.',
      };
    case 'sent':
      return {
        icon: CheckIcon,
        tone: 'success',
        headline: `${format(request.sentToCardsMinor + request.sentToBankMinor)} sent back`,
        status: `Sent to your ${destinationOf(request)}`,
        message: 'Your bank may take some days to show it.',
      };
    case 'declined':
      return {
        icon: DeclinedIcon,
        tone: 'neutral',
        headline: 'Balance not sent back',
        status: 'Declined by support',
        message:
          'Nothing was sent. Whatever is in your wallet is yours to spend, or to ask for again.',
      };
  }
}

import type { TopUp, Wallet } from '@vendor-wallet/contract';

/** Where a top-up stands, in the one word that matters most to its payer. */
export function stageOf({ status, waitingFor, failure, cardRefund }: TopUp) {
  if (status === 'succeeded') return status;
  if (status === 'pending') return waitingFor ?? 'provider';
  if (cardRefund) return cardRefund === 'sent' ? 'refunded' : 'refunding';
  return failure ?? 'declined';
}

export type Stage = ReturnType<typeof stageOf>;

/** Only what has been paid counts. Any other pending top-up may never be. */
export const onItsWayMinorOf = ({ pendingTopUps }: Wallet) =>
  pendingTopUps
    .filter(({ waitingFor }) => waitingFor === 'provider')
    .reduce((sum, topUp) => sum + topUp.amountMinor, 0);

/** The newest pending top-up that has not been given up. */
export const topUpUnderWay = (wallet: Wallet | undefined) =>
  wallet?.pendingTopUps.find(({ waitingFor }) => waitingFor !== 'expiry');

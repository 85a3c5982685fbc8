import type { Leg } from './posting.ts';
import type { WalletRow } from './wallets.ts';

export interface Reversal {
  /** Zero if there was nothing to do. */
  amountMinor: number;
  /** The part that the platform bore. */
  shortfallMinor: number;
}

export const NO_REVERSAL: Reversal = { amountMinor: 0, shortfallMinor: 0 };

/** The legs that take an amount from a locked wallet. The platform bears what the wallet lacks. */
export function clawBack(wallet: WalletRow, amountMinor: number) {
  const takenMinor = Math.min(wallet.balanceMinor, amountMinor);
  const shortfallMinor = amountMinor - takenMinor;
  const legs: Leg[] = [
    { walletId: wallet.id, amountMinor: -takenMinor },
    { account: 'losses', amountMinor: -shortfallMinor },
  ];
  return { legs, shortfallMinor };
}

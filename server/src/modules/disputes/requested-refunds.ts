import type { Context } from '../../platform/context.ts';
import { clawBack, readWallet, type WalletRow } from '../ledger/index.ts';
import { ordersAwaitingRefund } from '../orders/index.ts';

/** What granting every waiting request would move, taken one after another. It changes nothing. */
export async function foreseeRequestedRefunds(ctx: Context) {
  const wallets = new Map<string, WalletRow>();

  async function shortfallOnTaking(walletId: string, amountMinor: number) {
    const wallet = wallets.get(walletId) ?? (await readWallet(ctx, walletId));
    const { shortfallMinor } = clawBack(wallet, amountMinor);
    const balanceMinor = wallet.balanceMinor - (amountMinor - shortfallMinor);
    wallets.set(walletId, { ...wallet, balanceMinor });
    return shortfallMinor;
  }

  const refunds = [];
  for (const order of await ordersAwaitingRefund(ctx).execute()) {
    const amountMinor = order.refundRequest?.amountMinor ?? 0;
    const shortfallMinor =
      order.status === 'collected'
        ? await shortfallOnTaking(order.merchantWalletId, amountMinor)
        : 0;
    refunds.push({ order, amountMinor, shortfallMinor });
  }
  return refunds;
}

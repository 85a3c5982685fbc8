import { randomUUID } from 'node:crypto';
import {
  formatMoney,
  minimumPayoutMinor,
  type BankAccount,
  type Payout,
} from '@vendor-wallet/contract';
import { hint } from '../../platform/bus.ts';
import { transact, type Context, type Tx } from '../../platform/context.ts';
import { Refusal } from '../../platform/refusal.ts';
import {
  findBankTransfer,
  linkedAccounts,
  owedMinorOf,
  presentBankTransfer,
  recordBankTransfers,
  sealAccount,
  settleFromBalance,
} from '../fees/index.ts';
import { legsOf, lockWallet, post, readWallet } from '../ledger/index.ts';
import { lockMerchant, type MerchantRow } from '../merchants/index.ts';
import { payoutsHeld } from './holds.ts';

interface PayoutOrder {
  walletId: string;
  /** A second order for the same occasion gives the first one's payout. */
  occasion: { idempotencyKey: string; externalRef?: never } | { externalRef: string };
  /** In place of the linked account. */
  account?: BankAccount;
  /** Throws a refusal if this amount may not go. */
  approve(tx: Tx, amountMinor: number, merchant?: MerchantRow): Promise<void> | void;
}

async function destinationOf(tx: Tx, merchant?: MerchantRow, given?: BankAccount) {
  if (given) {
    return { sealedAccount: sealAccount(tx, given) };
  }
  const [linked] = merchant ? await linkedAccounts(tx, [merchant.id]) : [];
  if (!linked) {
    throw new Refusal('payout_account_required');
  }
  return { accountId: linked.id, sealedAccount: linked.sealed };
}

/** Settles owed fees, then empties the wallet. */
const payOut = (
  ctx: Context,
  { walletId, occasion, account, approve }: PayoutOrder,
): Promise<Payout> =>
  transact(ctx, async tx => {
    const merchant = await lockMerchant(tx, { walletId });
    const { userId } = await lockWallet(tx, walletId);
    const request = { kind: 'payout', walletId, ...occasion } as const;
    const earlier = await findBankTransfer(tx, request);
    if (earlier) {
      return presentBankTransfer(earlier);
    }
    const destination = await destinationOf(tx, merchant, account);
    if (merchant) {
      await settleFromBalance(tx, merchant);
    }
    const { balanceMinor: amountMinor } = await readWallet(tx, walletId);
    await approve(tx, amountMinor, merchant);

    const payout = {
      id: randomUUID(),
      ...request,
      ...destination,
      amountMinor,
      createdAt: tx.clock.now(),
    };
    const name = `payout:${payout.id}`;
    const legs = legsOf(amountMinor, { from: { walletId }, to: { account: 'bank' } });
    await recordBankTransfers(tx, [payout]);
    await post(tx, [{ name, type: 'payout', legs, externalRef: occasion.externalRef ?? name }]);
    hint(tx, userId, 'wallet');
    return presentBankTransfer(payout);
  });

export const requestPayout = (
  ctx: Context,
  walletId: string,
  idempotencyKey: string,
): Promise<Payout> =>
  payOut(ctx, {
    walletId,
    occasion: { idempotencyKey },
    async approve(tx, amountMinor, merchant) {
      const { currency } = tx.settings;
      const minimumMinor = minimumPayoutMinor(currency);
      if (amountMinor < minimumMinor) {
        throw new Refusal(
          'below_minimum',
          `The smallest payout is ${formatMoney(minimumMinor, currency)}, and you have ${formatMoney(amountMinor, currency)}.`,
        );
      }
      // Possible only where one fee is more than the minimum payout.
      if (merchant && (await owedMinorOf(tx, merchant.id)) > 0) {
        throw new Refusal(
          'below_minimum',
          'You owe more in fees than your balance. Pay those first.',
        );
      }
      if (merchant && (await payoutsHeld(tx, merchant.id))) {
        throw new Refusal(
          'invalid_state',
          'Payouts are on hold while we look into your account. Your balance is safe.',
        );
      }
    },
  });

/** The operator's payout of anyone's whole balance, whatever its size and despite a hold. */
export const payOutRemainder = (
  ctx: Context,
  walletId: string,
  externalRef: string,
  account?: BankAccount,
): Promise<Payout> =>
  payOut(ctx, {
    walletId,
    occasion: { externalRef },
    account,
    approve(_tx, amountMinor) {
      if (amountMinor === 0) {
        throw new Refusal('invalid_state', 'That wallet is empty, so there is nothing to pay out.');
      }
    },
  });

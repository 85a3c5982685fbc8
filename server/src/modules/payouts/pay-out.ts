import { randomUUID } from 'node:crypto';
import {
  formatMoney,
  minimumPayoutMinor,
  payoutBlockers,
  payoutsHeldWords,
  type BankTransfer,
  type PayoutBlocker,
} from '@vendor-wallet/contract';
import { transact, type Context, type Tx } from '../../platform/context.ts';
import { found, Refusal } from '../../platform/refusal.ts';
import type { Settings } from '../../platform/settings.ts';
import {
  findBankTransfer,
  isPaused,
  maskedReferenceOf,
  pausedRefusal,
  payoutsHeld,
  presentBankTransfer,
  recordBankTransfers,
  requireAccount,
  sealAccount,
  switchAutoDebit,
  tellOfTransfers,
  type BankAccount,
} from '../bank/index.ts';
import { owedMinorOf, settleFromBalance } from '../fees/index.ts';
import { refuseIfWithdrawn } from '../keys/index.ts';
import { legsOf, lockWallet, post, readWallet } from '../ledger/index.ts';
import { lockMerchant, type MerchantRow } from '../merchants/index.ts';

interface Choices {
  autoDebit?: boolean;
  expectedAccountId?: string;
}

interface PayoutRequest extends Choices {
  walletId: string;
  /** A second request for the same occasion gives the first one's payout. */
  occasion: { idempotencyKey: string; externalRef?: never } | { externalRef: string };
  /** In place of the linked account. */
  account?: BankAccount;
  /** Throws a refusal if this amount may not go. */
  approve(tx: Tx, amountMinor: number, merchant?: MerchantRow): Promise<void> | void;
}

/** Settles owed fees, then empties the wallet. */
const payOut = (
  ctx: Context,
  { walletId, occasion, account, approve, autoDebit, expectedAccountId }: PayoutRequest,
): Promise<BankTransfer> =>
  transact(ctx, async tx => {
    const merchant = await lockMerchant(tx, { walletId });
    await lockWallet(tx, walletId);
    const request = { kind: 'payout', walletId, ...occasion } as const;
    const earlier = await findBankTransfer(tx, request);
    if (earlier) {
      return presentBankTransfer(earlier);
    }
    if ('idempotencyKey' in occasion) {
      await refuseIfWithdrawn(tx, { walletId, path: '/payouts', key: occasion.idempotencyKey });
    }
    const destination = account
      ? { sealedAccount: sealAccount(tx, account), maskedReference: maskedReferenceOf(account) }
      : await requireAccount(tx, merchant, expectedAccountId);
    if (merchant) {
      await settleFromBalance(tx, merchant);
    }
    const { balanceMinor: amountMinor } = await readWallet(tx, walletId);
    await approve(tx, amountMinor, merchant);
    if (autoDebit && merchant) {
      await switchAutoDebit(tx, merchant, true);
    }

    const payout = {
      id: randomUUID(),
      ...request,
      ...destination,
      amountMinor,
      createdAt: tx.clock.now(),
    };
    const name = `payout:${payout.id}`;
    const legs = legsOf(amountMinor, { from: { walletId }, to: { account: 'bank' } });
    const externalRef = occasion.externalRef ?? name;
    await recordBankTransfers(tx, [payout]);
    await post(tx, [{ name, type: 'payout', reason: { code: 'payout' }, legs, externalRef }]);
    await tellOfTransfers(tx, [payout.id], 'requested');
    return presentBankTransfer(found(await findBankTransfer(tx, { id: payout.id }), 'payout'));
  });

function refusalFor(
  blocker: PayoutBlocker,
  balanceMinor: number,
  { currency, supportEmail }: Settings,
): Refusal {
  switch (blocker) {
    case 'no_account':
      return new Refusal('payout_account_required');
    case 'below_minimum':
      return new Refusal(
        'below_minimum',
        `The smallest payout is ${formatMoney(minimumPayoutMinor(currency), currency)}, and you have ${formatMoney(balanceMinor, currency)}.`,
      );
    // It comes first only where one fee is more than the minimum payout.
    case 'fees_owed':
      return new Refusal(
        'below_minimum',
        'You owe more in fees than your balance. Pay those first.',
      );
    case 'on_hold':
      return new Refusal('invalid_state', payoutsHeldWords(supportEmail));
    case 'paused':
      return pausedRefusal();
  }
}

async function refuseIfBlocked(tx: Tx, balanceMinor: number, merchant?: MerchantRow) {
  const { currency } = tx.settings;
  const standing = {
    balanceMinor,
    hasAccount: Boolean(merchant?.payoutAccountId),
    owedMinor: merchant ? await owedMinorOf(tx, merchant.id) : 0,
    payoutsHeld: merchant ? await payoutsHeld(tx, merchant.id) : false,
    paused: await isPaused(tx),
  };
  const [blocker] = payoutBlockers(standing, currency);
  if (blocker) {
    throw refusalFor(blocker, balanceMinor, tx.settings);
  }
}

export const requestPayout = (
  ctx: Context,
  walletId: string,
  idempotencyKey: string,
  choices: Choices = {},
): Promise<BankTransfer> =>
  payOut(ctx, { ...choices, walletId, occasion: { idempotencyKey }, approve: refuseIfBlocked });

/** The operator's payout of anyone's whole balance, whatever its size and despite a hold. */
export const payOutRemainder = (
  ctx: Context,
  walletId: string,
  externalRef: string,
  account?: BankAccount,
): Promise<BankTransfer> =>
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

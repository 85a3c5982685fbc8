/** A consumer's request for their unspent balance. It changes under their wallet's lock. */
import { formatMoney } from '@vendor-wallet/contract';
import { sql, type Expression } from 'kysely';
import { hint } from '../../platform/bus.ts';
import { transact, type Context, type Tx } from '../../platform/context.ts';
import { Refusal } from '../../platform/refusal.ts';
import { findOpenCase, openCase, openCaseUnlessOneWaits, resolveCases } from '../cases/index.ts';
import { readUser } from '../identity/index.ts';
import { lockWallet, readWallet, type WalletRow } from '../ledger/index.ts';
import { recoverShortfalls, refundToCards } from '../topups/index.ts';
import { latestRequestOf, readRefundRequest } from './balance-progress.ts';
import { hasStandingApproval, noteStandingApproval } from './standing-approval.ts';

const caseOf = (userId: string) => ({ userId, kind: 'balance_refund' }) as const;

/** The id of the request that waits for the operator, if one does. */
async function findWaiting(tx: Tx, userId: string) {
  const isWaiting = await findOpenCase(tx, caseOf(userId));
  return isWaiting && (await latestRequestOf(tx, userId).select('id').executeTakeFirst())?.id;
}

async function open(tx: Tx, { userId, balanceMinor }: WalletRow) {
  const { id } = await tx.db
    .insertInto('balanceRequests')
    .values({ userId, requestedAt: tx.clock.now() })
    .returning('id')
    .executeTakeFirstOrThrow();
  await openCase(tx, {
    ...caseOf(userId),
    occasion: `balance:${id}`,
    summary: `Asks for their balance back, which was ${formatMoney(balanceMinor, tx.settings.currency)}. Run "refund-balance", then "payout" for what no card takes.`,
  });
  hint(tx, userId, 'wallet');
  return id;
}

/**
 * Sends a consumer's balance to their cards, whether or not they asked in the app. A shortfall of
 * theirs is made good first. What no card takes stays in the wallet, and keeps the case open.
 */
export const refundBalance = (ctx: Context, walletId: string, externalRef: string) =>
  transact(ctx, async tx => {
    const wallet = await lockWallet(tx, walletId);
    const { userId, balanceMinor } = wallet;
    if ((await readUser(tx, { id: userId })).role !== 'consumer') {
      throw new Refusal('invalid_state', 'A merchant’s balance goes to their bank. Run "payout".');
    }
    if (balanceMinor === 0) {
      return undefined;
    }
    const requestId = (await findWaiting(tx, userId)) ?? (await open(tx, wallet));
    await recoverShortfalls(tx, walletId, balanceMinor, externalRef);
    const toCardsMinor = await refundToCards(tx, walletId, requestId);
    const { balanceMinor: leftMinor } = await readWallet(tx, walletId);
    if (leftMinor === 0) {
      const answered = { userId, kinds: ['balance_refund', 'account_closure'] } as const;
      await resolveCases(tx, answered, 'The balance was refunded.');
    }
    return { toCardsMinor, leftMinor, recoveredMinor: balanceMinor - toCardsMinor - leftMinor };
  });

async function grantAtOnce(tx: Tx, { id, userId }: WalletRow, requestId: number) {
  const granted = await refundBalance(tx, id, `balance:${requestId}`);
  if (granted?.toCardsMinor) {
    await noteStandingApproval(tx, {
      command: 'refund-balance',
      subject: `user ${userId}`,
      summary: `Send ${formatMoney(granted.toCardsMinor, tx.settings.currency)} back to the cards that paid it in.`,
    });
  }
}

export const requestBalanceRefund = (ctx: Context, walletId: string): Promise<void> =>
  transact(ctx, async tx => {
    const wallet = await lockWallet(tx, walletId);
    const status = (await readRefundRequest(tx, wallet.userId))?.status;
    const wasGranted = status === 'sending' || status === 'sent';
    if (status === 'requested' || (wasGranted && wallet.balanceMinor === 0)) {
      return;
    }
    if (wallet.balanceMinor === 0) {
      throw new Refusal('invalid_state', 'Your wallet is empty, so there is nothing to send back.');
    }
    const requestId = await open(tx, wallet);
    if (await hasStandingApproval(tx, walletId)) {
      await grantAtOnce(tx, wallet, requestId);
    }
  });

async function endWaiting(
  tx: Tx,
  walletId: string,
  ending: { withdrawn: true } | { payoutIds: Expression<string[]> },
  resolution: string,
) {
  const { userId } = await lockWallet(tx, walletId);
  const id = await findWaiting(tx, userId);
  if (id) {
    await tx.db.updateTable('balanceRequests').set(ending).where('id', '=', id).execute();
    await resolveCases(tx, caseOf(userId), resolution);
    hint(tx, userId, 'wallet');
  }
}

export const withdrawBalanceRequest = (ctx: Context, walletId: string): Promise<void> =>
  transact(ctx, tx => endWaiting(tx, walletId, { withdrawn: true }, 'It was withdrawn.'));

/** The operator has paid the balance out, which answers a request for it. */
export const answerWithPayout = (tx: Tx, walletId: string, payoutId: string): Promise<void> =>
  endWaiting(
    tx,
    walletId,
    { payoutIds: sql`payout_ids || ${payoutId}::uuid` },
    'The balance was paid out.',
  );

/** A payout has come back. If it answered a request, that waits for the operator again. */
export async function reopenIfAnsweredBy(tx: Tx, userId: string, payoutId: string): Promise<void> {
  const request = await latestRequestOf(tx, userId).select('payoutIds').executeTakeFirst();
  // A deleted account's money has a case of its own by now.
  if (request?.payoutIds.includes(payoutId) && !(await readUser(tx, { id: userId })).deletedAt) {
    await openCaseUnlessOneWaits(tx, {
      ...caseOf(userId),
      occasion: `payout:${payoutId}:returned`,
      summary: 'The payout of their balance came back. Ask for another account, and run "payout".',
    });
  }
}

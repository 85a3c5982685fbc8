import type { Tx } from '../../../platform/context.ts';
import { Refusal } from '../../../platform/refusal.ts';
import {
  allowTopUps,
  chargeBack,
  recordFailedRefund,
  recordGatewayRefund,
  refundBalance,
  winDispute,
} from '../../disputes/index.ts';
import { entriesUnder } from '../../ledger/index.ts';
import { endStuckTopUp } from '../../topups/index.ts';
import { findTopUp, findWallet } from '../find.ts';
import { parseAmount, parseNumber } from '../input.ts';
import { aboutUser, money, nothingToDoUnless, shortfall, type Change } from './plan.ts';

const aboutTopUp = ({ id, userId }: { id: string; userId: string }) => ({
  subject: `topup ${id}`,
  about: { topUpId: id, userId },
});

export const chargeback: Change = async (tx, { subject, amount }) => {
  const partMinor = parseAmount(tx, amount);
  const topUp = await findTopUp(tx, subject);
  return {
    ...aboutTopUp(topUp),
    repeatKey: [partMinor],
    async apply(externalRef) {
      const taken = await chargeBack(tx, topUp.id, externalRef, partMinor);
      nothingToDoUnless(taken, 'This top-up has been charged back or refunded in full already.');
      const knownMinor = (partMinor ?? 0) - taken.amountMinor;
      const known =
        knownMinor > 0
          ? ` The provider had reported ${money(tx, knownMinor)} of this chargeback, which is booked already.`
          : '';
      return `Take back ${money(tx, taken.amountMinor)} of a top-up of ${money(tx, topUp.amountMinor)}.${known}${shortfall(tx, taken.shortfallMinor)}`;
    },
  };
};

const reversalsOf = (tx: Tx, topUpId: string) =>
  entriesUnder(tx, `topup:${topUpId}:chargeback`)
    .select('amountMinor')
    .where('account', '=', 'card_clearing')
    .orderBy('seq')
    .execute();

export const disputeWon: Change = async (tx, { subject, amount }) => {
  const partMinor = parseAmount(tx, amount);
  const topUp = await findTopUp(tx, subject);
  return {
    ...aboutTopUp(topUp),
    repeatKey: [partMinor],
    resolves: { topUpId: topUp.id, kind: 'reversal' },
    async apply(externalRef) {
      const reversals = await reversalsOf(tx, topUp.id);
      const won = await winDispute(tx, topUp.id, externalRef, partMinor);
      nothingToDoUnless(won, 'Nothing of this top-up stands as taken back.');
      // Refunds and disputes are booked alike, so only the operator knows which of several was won.
      if (partMinor === undefined && reversals.length > 1) {
        const amounts = reversals.map(({ amountMinor }) => money(tx, amountMinor)).join(', ');
        throw new Refusal(
          'invalid_state',
          `Money was taken back from this top-up more than once: ${amounts}. Say how much was won, with --amount.`,
        );
      }
      const retaken =
        won.retakenMinor > 0
          ? ` It had taken back more than was paid, so ${money(tx, won.retakenMinor)} stays taken back.`
          : '';
      return `Record that the provider returned ${money(tx, won.amountMinor)}. The wallet gets ${money(tx, won.toWalletMinor)}, and the platform ${money(tx, won.amountMinor - won.toWalletMinor)}.${retaken}`;
    },
  };
};

export const endTopUp: Change = async (tx, { subject }) => {
  const { id, amountMinor } = await findTopUp(tx, subject);
  return {
    subject: `topup ${id}`,
    async apply() {
      nothingToDoUnless(await endStuckTopUp(tx, id), 'This top-up has ended already.');
      return `Fail a pending top-up of ${money(tx, amountMinor)}. No money moves.`;
    },
  };
};

export const gatewayRefund: Change = async (tx, { subject, reason }) => {
  const id = parseNumber('case', subject);
  return {
    subject: `case ${id}`,
    async apply() {
      const taken = await recordGatewayRefund(tx, id, reason);
      nothingToDoUnless(taken, `Case ${id} is resolved already.`);
      const effect =
        taken.amountMinor > 0
          ? `Its webhook has credited it since, so take ${money(tx, taken.amountMinor)} back.${shortfall(tx, taken.shortfallMinor)}`
          : 'No wallet changes.';
      return `Record that the charge of case ${id} was refunded at the gateway. ${effect}`;
    },
  };
};

export const refundFailed: Change = async (tx, { subject, reason }) => {
  const id = parseNumber('case', subject);
  return {
    subject: `case ${id}`,
    async apply() {
      nothingToDoUnless(
        await recordFailedRefund(tx, id, reason),
        `Case ${id} is resolved already.`,
      );
      return `Record that the refund of case ${id} did not reach its card. It goes to another card, or back to the wallet.`;
    },
  };
};

export const balanceRefund: Change = async (tx, { subject }) => {
  const { id: walletId, userId } = await findWallet(tx, subject);
  return {
    ...aboutUser(userId),
    repeatKey: [],
    async apply(externalRef) {
      const refund = await refundBalance(tx, walletId, externalRef);
      nothingToDoUnless(refund, 'This wallet is empty.');
      const { toCardsMinor, recoveredMinor, leftMinor } = refund;
      if (toCardsMinor + recoveredMinor === 0) {
        throw new Refusal(
          'invalid_state',
          `No card can take any of this ${money(tx, leftMinor)} through your gateway module. Ask for a bank account, and run "payout".`,
        );
      }
      return [
        recoveredMinor > 0 && `Keep ${money(tx, recoveredMinor)} for a reversed card payment.`,
        `Send ${money(tx, toCardsMinor)} back to the cards that paid it in.`,
        leftMinor > 0 &&
          `No card can take the other ${money(tx, leftMinor)}, so run "payout" next.`,
      ]
        .filter(Boolean)
        .join(' ');
    },
  };
};

export const unblockTopUps: Change = async (tx, { subject }) => {
  const { id: walletId, userId } = await findWallet(tx, subject);
  return {
    ...aboutUser(userId),
    async apply() {
      const forgivenMinor = await allowTopUps(tx, walletId);
      nothingToDoUnless(forgivenMinor, 'This person may top up already.');
      return `Give up a shortfall of ${money(tx, forgivenMinor)}, and let this person top up again.`;
    },
  };
};

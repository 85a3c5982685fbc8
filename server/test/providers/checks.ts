/** What must hold of a story, worked out from the provider's books and the ledger's bare entries. */
import { expect } from 'vitest';
import { audit } from '../../src/modules/operator/index.ts';
import { isPayable, keptOf, sumOf } from '../support/providers/books.ts';
import { paymentsOf } from './steps.ts';

export const rowsOf = ({ market, person }, table) =>
  market.db.selectFrom(table).selectAll().where('userId', '=', person.user.id).execute();

/** Every entry since the story began, oldest first. */
export const entriesSince = ({ market, firstSeq }) =>
  market.db
    .selectFrom('ledgerEntries')
    .selectAll()
    .where('seq', '>=', firstSeq)
    .orderBy('seq')
    .execute();

/** After every step. */
export async function checkStatuses(story) {
  for (const { gatewayIntentId: id, status } of await rowsOf(story, 'topUps')) {
    const payment = story.provider.books.find(id);
    expect(status, 'an end is final').toBe(story.ends.get(id) ?? status);
    if (status !== 'pending') {
      story.ends.set(id, status);
      const isTrue = status === 'succeeded' ? payment.state === 'paid' : !isPayable(payment);
      expect(isTrue, `a top-up is ${status} while its payment is ${payment.state}`).toBe(true);
    }
  }
}

/** What a dispute took again after its refund is on record in cases, each with the total so far. */
function takenTwiceOf(cases, { id }) {
  const pattern = new RegExp(`\\$([\\d.]+) of intent ${id} twice`);
  const totals = cases.map(({ summary }) => pattern.exec(summary)?.[1].replace('.', '') ?? 0);
  return { amountMinor: Math.max(0, ...totals) };
}

function checkMoney(story, entries, own, cases) {
  const losses = entries.filter(({ account }) => account === 'losses');
  const twiceMinor = sumOf(paymentsOf(story).map(payment => takenTwiceOf(cases, payment)));
  const keptMinor = paymentsOf(story).reduce((sum, payment) => sum + keptOf(payment), 0);
  const creditedMinor = sumOf(own.filter(({ orderId }) => !orderId));
  expect(creditedMinor + sumOf(losses) - twiceMinor, 'net credits, less losses').toBe(keptMinor);

  for (const loss of losses.filter(({ amountMinor }) => amountMinor < 0)) {
    const latest = own.findLast(entry => entry.seq < loss.seq || entry.transfer === loss.transfer);
    expect(latest.balanceAfterMinor, 'the balance when the platform bore a loss').toBe(0);
  }
}

async function checkTopUps(story, own) {
  for (const { gatewayIntentId: id, status, amountMinor } of await rowsOf(story, 'topUps')) {
    const payment = story.provider.books.find(id);
    const entries = own.filter(({ externalRef }) => externalRef === id);
    const sumFor = (...codes) => sumOf(entries.filter(({ reason }) => codes.includes(reason.code)));
    expect(status).not.toBe('pending');
    if (status === 'failed') {
      expect(entries, 'the entries of a failed top-up').toEqual([]);
      expect(keptOf(payment), 'what is kept of a failed top-up').toBeLessThanOrEqual(0);
    } else {
      expect(sumFor('card_payment')).toBe(amountMinor);
      // One that was sent twice would be booked as a reversal, and so not show in the totals.
      const sentMinor = sumOf(payment.refunds.filter(({ key }) => key));
      expect(sentMinor + sumFor('card_refund', 'card_refund_refused'), 'our refunds').toBe(0);
    }
  }
}

/** Once every payment has ended, every webhook has been taken and every job has run. */
export async function checkEnd(story) {
  const entries = await entriesSince(story);
  const own = entries.filter(({ walletId }) => walletId === story.walletId);
  const cases = await rowsOf(story, 'cases');
  checkMoney(story, entries, own, cases);
  await checkTopUps(story, own);

  // A dispute is the operator's to answer, and so is a balance that no card can take.
  const needless = cases.filter(
    ({ kind, resolvedAt }) => !resolvedAt && kind !== 'reversal' && kind !== 'balance_refund',
  );
  expect(needless, 'open cases').toEqual([]);
  expect((await audit(story.market.ctx)).faults, 'the audit').toEqual([]);
}

import { randomUUID } from 'node:crypto';

/** Fastify answers with this status and code. */
export function refuse(statusCode, code) {
  throw Object.assign(new Error(code), { statusCode, code });
}

export const sumOf = parts => parts.reduce((sum, { amountMinor }) => sum + amountMinor, 0);

/** What the provider has of a payment now. A dispute of money that was refunded makes it negative. */
export const keptOf = ({ state, amountMinor, refunds, disputes }) =>
  state === 'paid' ? amountMinor - sumOf(refunds) - sumOf(disputes) : 0;

export const isPayable = ({ state }) => state === 'open' || state === 'processing';

/**
 * A provider's own record of its payments. One is `open`, `processing`, `paid`, `failed`, `cancelled`
 * or `expired`. `announce` hears of each new state, and of `attempt_failed`, `refunded` and `disputed`.
 */
export function openBooks({ payableForMs, takesAnotherCard }, now, announce) {
  const payments = new Map();

  function move(payment, state) {
    payment.state = state;
    announce(state, payment);
    return payment;
  }

  function find(id) {
    const payment = payments.get(id) ?? refuse(404, 'no_such_payment');
    const hasLapsed = payment.state === 'open' && now() >= payment.payableUntil;
    return hasLapsed ? move(payment, 'expired') : payment;
  }

  const findIn = (states, id) =>
    states.includes(find(id).state) ? find(id) : refuse(409, 'wrong_state');

  return {
    find,
    all: () => [...payments.keys()].map(find),
    create(details) {
      const id = `pay_${randomUUID()}`;
      const payableUntil = now() + payableForMs;
      payments.set(id, { ...details, id, state: 'open', payableUntil, refunds: [], disputes: [] });
      return find(id);
    },
    pay: id => move(findIn(['open', 'processing'], id), 'paid'),
    /** The bank approves only a part of what was asked. */
    payPart: (id, amountMinor) =>
      move(Object.assign(findIn(['open'], id), { amountMinor }), 'paid'),
    /** The bank's approval comes after the provider has called the payment over. */
    payLate: id => move(findIn(['failed', 'cancelled', 'expired'], id), 'paid'),
    startProcessing: id => move(findIn(['open'], id), 'processing'),
    decline(id) {
      const payment = findIn(['open', 'processing'], id);
      if (!takesAnotherCard) {
        return move(payment, 'failed');
      }
      announce('attempt_failed', Object.assign(payment, { state: 'open', wasDeclined: true }));
      return payment;
    },
    cancel: id => move(findIn(['open'], id), 'cancelled'),
    findRefund: (id, key) => key && find(id).refunds.find(refund => refund.key === key),
    /** One that is made on the dashboard has no `key`. */
    refund(id, amountMinor, key) {
      const payment = find(id);
      if (!(amountMinor > 0 && amountMinor <= keptOf(payment))) {
        refuse(422, 'not_refundable');
      }
      const refund = { id: `ref_${randomUUID()}`, amountMinor, key };
      payment.refunds.push(refund);
      announce('refunded', payment, refund);
      return refund;
    },
    /** The card's bank knows nothing of refunds, so it can take what has gone back already. */
    dispute(id, amountMinor) {
      const payment = findIn(['paid'], id);
      const dispute = { id: `dis_${randomUUID()}`, amountMinor };
      payment.disputes.push(dispute);
      announce('disputed', payment, dispute);
      return dispute;
    },
  };
}

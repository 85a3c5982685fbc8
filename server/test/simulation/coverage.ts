/** What a simulation has yet to reach. */
import { codeOf } from './steps/step.ts';

/** The short run takes this many steps from each of its seeds. */
export const STEPS_PER_SEED = 100;

/** Their refusals are of files and databases, which the model knows nothing of. */
const NEVER_REFUSED = ['back up', 'restore'];

/** The kinds of step that have yet to both succeed and be turned down. */
export const oneSided = tally =>
  Object.keys(tally).filter(kind => {
    const codes = new Set(Object.keys(tally[kind]).map(codeOf));
    return !codes.has('ok') || codes.size < (NEVER_REFUSED.includes(kind) ? 1 : 2);
  });

const OUTCOMES = {
  'delete an account': ['deletion_blocked: by a request', 'ok: withdraws a request'],
  'start a top-up': ['invalid_state'],
  'try card after card': ['rate_limited'],
  'allow top-ups again': ['invalid_state'],
  'set a time': [
    'closed',
    'invalid_request: past',
    'invalid_request: too far ahead',
    'invalid_request: minutes out of range',
  ],
  'order as that time comes': ['closed', 'closed: paused'],
  'place an order': ['place_changed', 'item_unavailable'],
  'mark ready': ['invalid_state: awaits a refund'],
  'enter a code': ['wrong_code', 'locked', 'invalid_state: awaits a refund'],
  'take items off': [
    'ok: sold out',
    'ok: to a shortfall',
    'invalid_request: malformed',
    'invalid_request: foreign line',
    'invalid_request: too many',
    'invalid_state: stale count',
    'invalid_state: nothing would stay',
    'invalid_state: ended',
    'invalid_state: awaits a refund',
    'invalid_state: withdrawn',
  ],
  'send that again': ['ok: repeat', 'idempotency_mismatch'],
  'ask as the merchant': [
    'ok: rejected at once',
    'ok: repaid at once',
    'ok: waits for the operator',
    'ok: waits for a shortfall',
    'ok: waits after a restore',
    'invalid_request',
    'invalid_state: one waits',
    'invalid_state: not accepted',
    'invalid_state: all refunded',
    'invalid_state: stale status',
    'invalid_state: only in whole',
    'invalid_state: consumer gone',
    'limit_reached: too much',
  ],
  'turn an order down': [
    'ok: rejected at once',
    'ok: waits for the operator',
    'invalid_state: no ground',
  ],
  'ask for that again': ['ok: repeat', 'idempotency_mismatch'],
  'refund --requested': ['ok: at a loss'],
  'change an estimate': ['invalid_request', 'invalid_state'],
  'move a pickup': [
    'ok',
    'ok: reworded',
    'ok: ends a no-show',
    'ok: already there',
    'place_changed',
    'invalid_state',
  ],
  'note a no-show': ['ok', 'ok: repeat', 'invalid_state', 'invalid_state: too early'],
  'collect --overdue': ['unchanged: some skipped'],
  'race for an order': ['ok: overlapped', 'invalid_state: overlapped'],
  recover: ['invalid_request', 'unchanged'],
};

const wasRecovered = (kind, status) => model =>
  model.transfers.some(one => one.isRecovered && one.kind === kind && one.status === status);

const hadItemsTakenOff = status => model =>
  model.orders.some(order => order.status === status && order.lines.some(line => line.removed));

/** What the books hold at the end, and so after the last restore. */
const RECORDS = {
  'the end of a month, and a change of clocks': model => model.nowMs > Date.parse('2030-03-12'),
  'a won dispute': model => model.topUps.some(({ wonMinor }) => wonMinor > 0),
  'a refused card refund': model => model.refunds.some(({ status }) => status === 'refused'),
  'a shortfall after a restore': model =>
    model.transfers.some(({ isRecovered, shortfallMinor }) => isRecovered && shortfallMinor > 0),
  'a recovered payout': wasRecovered('payout', 'sent'),
  'a recovered payout that came back': wasRecovered('payout', 'returned'),
  'a recovered debit': wasRecovered('debit', 'sent'),
  'a recovered debit that came back': wasRecovered('debit', 'returned'),
  ...Object.fromEntries(
    ['collected', 'rejected', 'cancelled', 'expired'].map(status => [
      `items taken off an order that was ${status}`,
      hadItemsTakenOff(status),
    ]),
  ),
};

/** All that the short run must reach, and has not. */
export const unreached = ({ model, tally }) => [
  ...oneSided(tally),
  ...Object.entries(OUTCOMES).flatMap(([kind, outcomes]) =>
    outcomes.filter(outcome => !tally[kind][outcome]).map(outcome => `${kind}, ${outcome}`),
  ),
  ...Object.keys(RECORDS).filter(name => !RECORDS[name](model)),
];

/** A property that holds of stories in which nothing happens shows nothing. */
import { entriesSince, rowsOf } from './checks.ts';

const named = (prefix, names) => names.map(name => `${prefix}: ${name}`);

export const mustComeUp = ({ takesAnotherCard, takesBankDebits, cannotCancel }) => [
  ...named('top-up', ['succeeded', 'abandoned', 'mismatch']),
  ...named('provider', ['paid', 'expired', 'refunded', 'disputed']),
  ...named('provider', takesBankDebits ? ['processing'] : []),
  ...named('webhook', ['credited', 'duplicate', 'reversal', 'success_after_failure']),
  ...named('answer', [200, 500]),
  ...named('refund', ['failBefore', 'failAfter', 'webhookFirst']),
  ...named('cancel', cannotCancel ? [] : ['failBefore', 'webhookFirst']),
  ...named('provider', cannotCancel ? [] : ['cancelled']),
  ...named('entry', ['card_refund', 'card_refund_refused', 'chargeback', 'chargeback_rest']),
  ...named('entry', ['sale', 'order_refunded']),
  ...named('case', ['missing_webhook', 'reversal']),
  takesAnotherCard ? 'a success after a decline' : 'top-up: declined',
  'a stranded charge sent back',
  'a chargeback that took money',
  'a chargeback that took nothing',
  'a loss',
  'a restart during a refund',
];

/** What steps do not note themselves, read from the records at a story's end. */
export async function noteWhatCameUp(story) {
  const { market, provider, saw } = story;
  for (const { gatewayIntentId: id, failure, status } of await rowsOf(story, 'topUps')) {
    const { wasDeclined, refunds } = provider.books.find(id);
    saw(`top-up: ${failure ?? status}`);
    if (wasDeclined && status === 'succeeded') saw('a success after a decline');
    if (failure && refunds.some(({ key }) => key)) saw('a stranded charge sent back');
    const events = market.db.selectFrom('paymentEvents').where('intentId', '=', id);
    (await events.select('outcome').execute()).forEach(({ outcome }) => saw(`webhook: ${outcome}`));
  }
  for (const { kind, answers } of provider.outbox.messages) {
    [`provider: ${kind}`, ...named('answer', answers)].forEach(what => saw(what));
  }
  for (const { reason, account } of await entriesSince(story)) {
    saw(account === 'losses' ? 'a loss' : `entry: ${reason.code}`);
  }
  (await rowsOf(story, 'cases')).forEach(({ kind }) => saw(`case: ${kind}`));
}

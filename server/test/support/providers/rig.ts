import { pathToFileURL } from 'node:url';
import { DECLINED_CARD, GOOD_CARD } from '../card-provider.ts';
import { sumOf } from './books.ts';
import { submitCheckout } from './checkout.ts';

/** What an operator would write to run the conformance checks against a provider's test mode. */
export async function rigFor({ env, books, outbox, habits }) {
  const latestWebhook = ({ intentId }) => outbox.about(intentId).at(-1)?.request;
  const takeBack = act => async (intent, amountMinor) => {
    act(intent.intentId, amountMinor);
    return latestWebhook(intent);
  };
  return {
    open: (await import(pathToFileURL(env.PAYMENT_GATEWAY).href)).default,
    currency: { code: 'USD', minorDigits: 2 },
    async finishCheckout(intent, outcome) {
      await submitCheckout(intent, { card: outcome === 'succeeded' ? GOOD_CARD : DECLINED_CARD });
      return latestWebhook(intent);
    },
    tryToPay: intent => submitCheckout(intent, { card: GOOD_CARD }),
    startProcessing:
      habits.takesBankDebits && (intent => submitCheckout(intent, { method: 'debit' })),
    refundedMinor: async ({ intentId }) => sumOf(books.find(intentId).refunds),
    refundOnDashboard: takeBack(books.refund),
    dispute: takeBack(books.dispute),
  };
}

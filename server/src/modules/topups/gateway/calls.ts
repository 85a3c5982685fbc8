/** Calls into a gateway. It is someone else's code, so each is timed and its answer checked. */
import { z } from 'zod';
import { within } from '../../../platform/deadline.ts';
import { Refusal } from '../../../platform/refusal.ts';
import { readStandardWebhook } from './standard-webhooks.ts';
import type {
  Intent,
  IntentStatus,
  PaymentEvent,
  PaymentGateway,
  TopUpDetails,
  WebhookRequest,
} from './types.ts';

/** Shorter than the app's 15 s, so that the app hears a definite answer. */
export const GATEWAY_TIMEOUT_MS = 10_000;

export const gatewayDown = () =>
  new Refusal('unavailable', 'Card payments are not available right now. Try again in a moment.');

const ProviderId = z.string().regex(/^[ -~]{1,255}$/, 'Use 1 to 255 printable ASCII characters.');

const CreatedIntent = z.object({
  intentId: ProviderId,
  checkoutUrl: z.url({ protocol: /^https?$/ }).optional(),
});

const ReportedStatus = z.enum(['pending', 'succeeded', 'failed']);

const ReportedEvent: z.ZodType<PaymentEvent> = z.object({
  eventId: ProviderId.optional(),
  intentId: ProviderId,
  status: z.enum(['succeeded', 'failed', 'reversed']),
  amountMinor: z.int(),
  currency: z
    .string()
    .toUpperCase()
    .regex(/^[A-Z]{3}$/, 'Use an ISO 4217 code.'),
});

export const ReportedEvents = z.preprocess(
  reading => (reading === null ? [] : [reading].flat()),
  z.array(ReportedEvent),
);

const inTime = <T>(answer: T | Promise<T>) => within(GATEWAY_TIMEOUT_MS, answer);

/** Its caller may still want the intent `eventually`, after it has failed to come in time. */
export function createIntent(gateway: PaymentGateway, amountMinor: number, details: TopUpDetails) {
  const create = async (): Promise<Intent> =>
    CreatedIntent.parse(await gateway.createTopUp(amountMinor, details));
  const eventually = create();
  return { inTime: inTime(eventually), eventually };
}

export const askStatus = async (gateway: PaymentGateway, intentId: string): Promise<IntentStatus> =>
  ReportedStatus.parse(await inTime(gateway.status(intentId)));

/** A gateway that cannot cancel is asked for the status instead. */
export const askToCancel = async (
  gateway: PaymentGateway,
  intentId: string,
): Promise<IntentStatus> =>
  gateway.cancel
    ? ReportedStatus.parse(await inTime(gateway.cancel(intentId)))
    : askStatus(gateway, intentId);

/** Gives nothing if the gateway cannot tell. */
export const askIfProcessing = async (gateway: PaymentGateway, intentId: string) =>
  z
    .boolean()
    .optional()
    .parse(await inTime(gateway.isProcessing?.(intentId)));

/** Rejects if the outcome is unknown. A gateway that cannot refund refuses. */
export const askToRefund = async (
  gateway: PaymentGateway,
  ...refund: Parameters<NonNullable<PaymentGateway['refund']>>
): Promise<'sent' | 'refused'> =>
  !gateway.refund || (await inTime(gateway.refund(...refund))) === 'refused' ? 'refused' : 'sent';

/** Rejects unless the webhook is genuine. Gives something to check as `ReportedEvents`. */
export const readMessage = async (
  gateway: PaymentGateway,
  secrets: string[],
  request: WebhookRequest,
): Promise<unknown> =>
  gateway.readWebhook
    ? inTime(gateway.readWebhook(request))
    : readStandardWebhook(secrets, request);

/** Calls into a gateway. It is someone else's code, so each is timed and its answer checked. */
import { z } from 'zod';
import { within } from '../../../platform/deadline.ts';
import { readStandardWebhook } from './standard-webhooks.ts';
import type {
  Intent,
  IntentStatus,
  PaymentEvent,
  PaymentGateway,
  WebhookRequest,
} from './types.ts';

/** Shorter than the app's 15 s, so that the app hears a definite answer. */
export const GATEWAY_TIMEOUT_MS = 10_000;

const ProviderId = z.string().regex(/^[ -~]{1,255}$/, 'Use 1 to 255 printable ASCII characters.');

const CreatedIntent = z.object({
  intentId: ProviderId,
  checkoutUrl: z.url({ protocol: /^https?$/ }).optional(),
});

export const ReportedEvent: z.ZodType<PaymentEvent> = z.object({
  eventId: ProviderId.optional(),
  intentId: ProviderId,
  status: z.enum(['succeeded', 'failed']),
  amountMinor: z.int(),
  currency: z
    .string()
    .toUpperCase()
    .regex(/^[A-Z]{3}$/, 'Use an ISO 4217 code.'),
});

const inTime = <T>(answer: T | Promise<T>) => within(GATEWAY_TIMEOUT_MS, answer);

export const createIntent = async (gateway: PaymentGateway, amountMinor: number): Promise<Intent> =>
  CreatedIntent.parse(await inTime(gateway.createTopUp(amountMinor)));

export const askStatus = async (gateway: PaymentGateway, intentId: string): Promise<IntentStatus> =>
  z.enum(['pending', 'succeeded', 'failed']).parse(await inTime(gateway.status(intentId)));

/** Rejects unless the webhook is genuine. Gives null, or something to check as a `ReportedEvent`. */
export const readMessage = async (
  gateway: PaymentGateway,
  secrets: string[],
  request: WebhookRequest,
): Promise<unknown> =>
  gateway.readWebhook
    ? inTime(gateway.readWebhook(request))
    : readStandardWebhook(secrets, request);

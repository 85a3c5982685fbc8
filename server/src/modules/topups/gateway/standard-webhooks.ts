/** Our own webhook format: `{type, data}`, signed per Standard Webhooks. */
import { Webhook } from 'standardwebhooks';
import { z } from 'zod';
import type { PaymentEvent, WebhookRequest } from './types.ts';

export const WEBHOOK_PATH = '/webhooks/payments';

const Envelope = z.object({ type: z.string(), data: z.looseObject({}).optional() });

/** Signatures go by the real clock, which a sandbox's shift does not move. */
export function writeStandardWebhook(
  secrets: string[],
  { eventId, status, ...data }: Required<PaymentEvent>,
  sentAt = new Date(),
) {
  const body = JSON.stringify({ type: `topup.${status}`, data });
  const signatures = secrets.map(secret => new Webhook(secret).sign(eventId, sentAt, body));
  const headers = {
    'content-type': 'application/json',
    'webhook-id': eventId,
    'webhook-timestamp': String(Math.floor(sentAt.getTime() / 1000)),
    'webhook-signature': signatures.join(' '),
  };
  return { headers, body };
}

/** Any one secret will do, so that they can be rotated with no gap. */
function verify(secrets: string[], { headers, body }: WebhookRequest): void {
  let fault: unknown = new Error('There is no webhook secret to verify with.');
  for (const secret of secrets) {
    try {
      new Webhook(secret).verify(body, headers as Record<string, string>, { jsonParse: false });
      return;
    } catch (error) {
      fault = error;
    }
  }
  throw fault;
}

/** Keeps to the rules of `readWebhook`. The caller checks the event's fields, as for any gateway. */
export function readStandardWebhook(secrets: string[], request: WebhookRequest): object | null {
  verify(secrets, request);
  try {
    const { type, data } = Envelope.parse(JSON.parse(request.body.toString()));
    const status = /^topup\.(succeeded|failed|reversed)$/.exec(type)?.[1];
    return status ? { ...data, status, eventId: request.headers['webhook-id'] } : null;
  } catch {
    // Throwing would call it forged. It is genuine, and has none of an event's fields.
    return {};
  }
}

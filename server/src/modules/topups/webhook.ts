import type { FastifyPluginAsync } from 'fastify';
import type { Context } from '../../platform/context.ts';
import { DeadlinePassed } from '../../platform/deadline.ts';
import { invalidFields, Refusal } from '../../platform/refusal.ts';
import { receiveEvent, recordEvent } from './events.ts';
import { readMessage, ReportedEvents } from './gateway/calls.ts';
import { WEBHOOK_PATH } from './gateway/standard-webhooks.ts';
import type { PaymentGateway, WebhookRequest } from './gateway/types.ts';

async function verified(ctx: Context, gateway: PaymentGateway, request: WebhookRequest) {
  try {
    return await readMessage(gateway, ctx.settings.webhookSecrets, request);
  } catch (err) {
    ctx.log.warn({ err }, 'refused a webhook');
    throw err instanceof DeadlinePassed
      ? new Refusal('unavailable', 'The webhook could not be verified in time. Send it again.')
      : new Refusal('unauthorized', "The webhook's signature is missing, wrong or out of date.");
  }
}

async function receiveWebhook(ctx: Context, gateway: PaymentGateway, request: WebhookRequest) {
  const { data: events, error } = ReportedEvents.safeParse(await verified(ctx, gateway, request));
  if (error) {
    await recordEvent(ctx, 'unreadable');
    throw invalidFields(
      error.issues.map(issue => ({ field: issue.path.slice(1).join('.'), message: issue.message })),
    );
  }
  if (events.length === 0) {
    await recordEvent(ctx, 'irrelevant');
  }
  for (const event of events) {
    await receiveEvent(ctx, gateway, event);
  }
}

/** A plug-in of its own, because a signature covers the raw bytes, whatever their content type. */
export const webhookRoute =
  (ctx: Context, gateway: PaymentGateway): FastifyPluginAsync =>
  async scope => {
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) =>
      done(null, body),
    );
    scope.post<{ Body?: Buffer }>(WEBHOOK_PATH, {
      config: { essential: true },
      schema: {
        operationId: 'receivePaymentWebhook',
        summary: "The gateway's signed word on a top-up, which alone credits it",
        description:
          'Takes `{type: "topup.succeeded" | "topup.failed" | "topup.reversed", data: {intentId, amountMinor, currency}}`, signed per Standard Webhooks, unless the gateway module reads a format of its own. Answers 200 once recorded, also for an unknown intent, and 401 for a bad signature.',
      },
      async handler({ headers, body = Buffer.alloc(0) }, reply) {
        await receiveWebhook(ctx, gateway, { headers, body });
        return reply.status(200).send();
      },
    });
  };

import formBody from '@fastify/formbody';
import { formatMoney } from '@vendor-wallet/contract';
import type { FastifyPluginAsync } from 'fastify';
import type { NotNull } from 'kysely';
import { z } from 'zod';
import { transact, type Context } from '../../../../platform/context.ts';
import { pageRoute, publicPath, sendPage } from '../../../../platform/http/page.ts';
import { found } from '../../../../platform/refusal.ts';
import { closedPage, openPage } from './checkout-html.ts';
import { INTENT_ID, isProcessing, payIntent, payIntentSlowly, selectIntent } from './intents.ts';

export const checkoutPath = (intentId: string): string => `/sandbox/checkout/${intentId}`;

const Params = z.object({ id: z.string().regex(INTENT_ID) });
const Form = z.object({ choice: z.enum(['pay', 'decline', 'slow']) });

interface CheckoutRequest {
  Params: z.output<typeof Params>;
  Querystring: { declined?: string };
  Body: z.output<typeof Form>;
}

async function readCheckout(ctx: Context, id: string) {
  const withPage = selectIntent(ctx, id)
    .where('returnUrl', 'is not', null)
    .$narrowType<{ returnUrl: NotNull }>();
  return found(await withPage.executeTakeFirst(), 'checkout');
}

/** Stands in for a provider's page. A plug-in of its own, because it takes form posts. */
export const checkoutPage =
  (ctx: Context, sendWebhooks: (intentId: string) => Promise<void>): FastifyPluginAsync =>
  async scope => {
    await scope.register(formBody);
    scope.get<CheckoutRequest>(checkoutPath(':id'), {
      ...pageRoute({ params: Params }),
      async handler({ params, query }, reply) {
        const intent = await readCheckout(ctx, params.id);
        const { state, amountMinor, returnUrl } = intent;
        if (state !== 'unpaid') {
          const ending = isProcessing(ctx, intent) ? 'processing' : state;
          return sendPage(reply, 410, closedPage(ending, returnUrl));
        }
        const amount = formatMoney(amountMinor, ctx.settings.currency);
        return sendPage(reply, 200, openPage(amount, returnUrl, query.declined !== undefined));
      },
    });
    scope.post<CheckoutRequest>(checkoutPath(':id'), {
      ...pageRoute({ params: Params, body: Form }),
      async handler({ params: { id }, body: { choice } }, reply) {
        const ownPath = publicPath(ctx.settings, checkoutPath(id));
        const { returnUrl } = await readCheckout(ctx, id);
        if (choice === 'decline') {
          return reply.redirect(`${ownPath}?declined`, 303);
        }
        await transact(ctx, tx => (choice === 'slow' ? payIntentSlowly : payIntent)(tx, id));
        await sendWebhooks(id);
        // A browser follows the second answer to a double click, so a repeat goes on as well.
        const { state } = await readCheckout(ctx, id);
        return reply.redirect(state === 'cancelled' ? ownPath : returnUrl, 303);
      },
    });
  };

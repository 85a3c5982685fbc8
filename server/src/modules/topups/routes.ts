import { checkoutReturnPath, routes } from '@vendor-wallet/contract';
import type { Context } from '../../platform/context.ts';
import type { Api } from '../../platform/http/api.ts';
import type { Module } from '../../platform/module.ts';
import { noteAbilities } from './gateway/abilities.ts';
import { loadGateway, refuseUnconfirmedDigits } from './gateway/load.ts';
import { checkoutPage } from './gateway/local/checkout-page.ts';
import { openLocalGateway } from './gateway/local/gateway.ts';
import { WEBHOOK_PATH } from './gateway/standard-webhooks.ts';
import { cancelTopUp, checkTopUp } from './inquire.ts';
import { resolveOverdueTopUps } from './overdue.ts';
import { listTopUps, readTopUp } from './queries.ts';
import { sendCardRefunds } from './refunds/send.ts';
import { deleteLapsedReservations } from './reservations.ts';
import { returnPage } from './return-page.ts';
import { startTopUp } from './start.ts';
import { sweepRepeatedWebhooks } from './sweep.ts';
import { flagUnmatchedPayments } from './unmatched.ts';
import { webhookRoute } from './webhook.ts';

/** Live mode does not start without `PAYMENT_GATEWAY`, so only a sandbox has the local gateway. */
async function mountGateway(api: Api, ctx: Context) {
  const { paymentGateway, currency } = ctx.settings;
  if (paymentGateway) {
    refuseUnconfirmedDigits(ctx.settings);
    return { gateway: await loadGateway(paymentGateway, currency) };
  }
  const local = openLocalGateway(ctx, () => api.localUrl() + WEBHOOK_PATH);
  api.fastify.addHook('preClose', local.webhooks.close);
  api.handle(routes.getGateway, local.readSwitches);
  api.handle(routes.setGateway, ({ body }) => local.setSwitches(body));
  await api.fastify.register(checkoutPage(ctx, local.webhooks.sendNow));
  return { gateway: local.gateway, localWebhooks: local.webhooks };
}

export const topUpsModule: Module = async (api, ctx) => {
  const { gateway, localWebhooks } = await mountGateway(api, ctx);
  await noteAbilities(ctx, gateway);
  api.handle(
    routes.startTopUp,
    async ({ actor, body: { amountMinor, returnTo }, key, request }) => {
      const origin = api.publicUrl(request);
      const urlsFor = (id: string) => ({
        returnUrl: origin + checkoutReturnPath(id, returnTo),
        webhookUrl: origin + WEBHOOK_PATH,
      });
      const topUp = await startTopUp(ctx, gateway, actor, { amountMinor, key, urlsFor });
      if (!topUp.checkoutUrl) {
        void localWebhooks?.sendNow(topUp.gatewayIntentId);
      }
      return topUp;
    },
    { takesNoTurn: true },
  );
  api.handle(routes.listTopUps, ({ actor, query }) => listTopUps(ctx, actor.walletId, query));
  api.handle(routes.getTopUp, ({ actor, params }) => readTopUp(ctx, actor.walletId, params.id));
  api.handle(
    routes.checkTopUp,
    ({ actor, params }) => checkTopUp(ctx, gateway, actor.walletId, params.id),
    { takesNoTurn: true, costly: true },
  );
  api.handle(
    routes.cancelTopUp,
    ({ actor, params }) => cancelTopUp(ctx, gateway, actor.walletId, params.id),
    { takesNoTurn: true, costly: true },
  );
  await api.fastify.register(webhookRoute(ctx, gateway));
  await api.fastify.register(returnPage(ctx.settings));

  const jobs = [
    deleteLapsedReservations,
    resolveOverdueTopUps(gateway),
    sendCardRefunds(gateway),
    flagUnmatchedPayments,
    sweepRepeatedWebhooks,
  ];
  return { jobs: localWebhooks ? [localWebhooks.redeliver, ...jobs] : jobs };
};

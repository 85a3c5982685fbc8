import { routes } from '@vendor-wallet/contract';
import type { Context } from '../../platform/context.ts';
import type { Api } from '../../platform/http/api.ts';
import type { Module } from '../../platform/module.ts';
import { loadGateway, refuseUnconfirmedDigits } from './gateway/load.ts';
import { openLocalGateway } from './gateway/local.ts';
import { WEBHOOK_PATH } from './gateway/standard-webhooks.ts';
import { listTopUps, readTopUp } from './queries.ts';
import { deleteLapsedReservations, resolveAbandonedTopUps } from './reconcile.ts';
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
  api.fastify.addHook('preClose', local.close);
  api.handle(routes.holdGateway, async ({ body }) => {
    await local.setHold(body.hold);
    return body;
  });
  return { gateway: local, local };
}

export const topUpsModule: Module = async (api, ctx) => {
  const { gateway, local } = await mountGateway(api, ctx);
  api.handle(
    routes.startTopUp,
    async ({ actor, body, key }) => {
      const topUp = await startTopUp(ctx, gateway, actor, { ...body, key });
      local?.pay(topUp.gatewayIntentId);
      return topUp;
    },
    { takesNoTurn: true },
  );
  api.handle(routes.listTopUps, ({ actor, query }) => listTopUps(ctx, actor.walletId, query));
  api.handle(routes.getTopUp, ({ actor, params }) => readTopUp(ctx, actor.walletId, params.id));
  await api.fastify.register(webhookRoute(ctx, gateway));

  const jobs = [
    deleteLapsedReservations,
    resolveAbandonedTopUps(gateway),
    flagUnmatchedPayments,
    sweepRepeatedWebhooks,
  ];
  return { jobs: local ? [local.redeliver, ...jobs] : jobs };
};

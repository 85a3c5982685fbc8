import { routes } from '@vendor-wallet/contract';
import type { Module } from '../../platform/module.ts';
import { listBankTransfers } from '../fees/index.ts';
import { ownBusiness } from '../merchants/index.ts';
import { readEarnings } from './earnings.ts';
import { issueLink, linkTestAccount, readPayoutSetup } from './linking.ts';
import { linkingPage, linkingPath } from './page/routes.ts';
import { requestPayout } from './pay-out.ts';

export const payoutsModule: Module = async (api, ctx) => {
  api.handle(routes.getEarnings, async ({ actor }) =>
    readEarnings(ctx, await ownBusiness(ctx, actor)),
  );
  api.handle(routes.getPayoutSetup, async ({ actor }) =>
    readPayoutSetup(ctx, (await ownBusiness(ctx, actor)).id),
  );
  api.handle(routes.linkPayoutAccount, async ({ actor, request }) => {
    const token = await issueLink(ctx, (await ownBusiness(ctx, actor)).id);
    return { url: api.publicUrl(request) + linkingPath(token) };
  });
  api.handle(routes.requestPayout, ({ actor, key }) => requestPayout(ctx, actor.walletId, key));
  api.handle(routes.listPayouts, ({ actor, query }) =>
    listBankTransfers(ctx, { kind: 'payout', walletId: actor.walletId }, query),
  );
  if (ctx.settings.mode === 'sandbox') {
    api.handle(routes.linkTestPayoutAccount, async ({ body }) => ({
      payoutAccountId: await linkTestAccount(ctx, body.merchantId),
    }));
  }
  await api.fastify.register(linkingPage(ctx));
  return {};
};

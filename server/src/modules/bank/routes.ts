import { routes } from '@vendor-wallet/contract';
import type { Module } from '../../platform/module.ts';
import { readOwnMerchant } from '../merchants/index.ts';
import { removeAccount } from './consent.ts';
import { issueLink, linkTestAccount, readPayoutSetup } from './linking.ts';
import { checkOlderAccounts } from './older-accounts.ts';
import { linkingPage, linkingPath } from './page/routes.ts';
import { noticeRestore, watchForRestore } from './pause.ts';

export const bankModule: Module = async (api, ctx) => {
  api.handle(routes.getPayoutSetup, async ({ actor }) =>
    readPayoutSetup(ctx, (await readOwnMerchant(ctx, actor)).id),
  );
  api.handle(routes.linkPayoutAccount, async ({ actor, request }) => {
    const token = await issueLink(ctx, (await readOwnMerchant(ctx, actor)).id);
    return { url: api.publicUrl(request) + linkingPath(token) };
  });
  api.handle(routes.removePayoutAccount, ({ actor, query }) =>
    removeAccount(ctx, actor.userId, query.accountId),
  );
  if (ctx.settings.mode === 'sandbox') {
    api.handle(routes.linkTestPayoutAccount, async ({ body }) => ({
      payoutAccountId: await linkTestAccount(ctx, body.merchantId),
    }));
  }
  await api.fastify.register(linkingPage(ctx));
  await checkOlderAccounts(ctx);
  await noticeRestore(ctx);
  return { jobs: [watchForRestore] };
};

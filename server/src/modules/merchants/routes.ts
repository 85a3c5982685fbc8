import { routes } from '@vendor-wallet/contract';
import type { Module } from '../../platform/module.ts';
import { closeOnTime } from './jobs.ts';
import { addMenuItem, changeMenuItem, deleteMenuItem } from './menu.ts';
import { servePhotos } from './photo-routes.ts';
import { listPitches } from './pitches.ts';
import { readMerchantPage } from './profile.ts';
import { searchMerchants } from './search.ts';

export const merchantsModule: Module = async (api, ctx) => {
  api.handle(routes.searchMerchants, ({ query }) => searchMerchants(ctx, query), { costly: true });
  api.handle(routes.getMerchant, ({ actor, params }) => readMerchantPage(ctx, actor, params.id));
  api.handle(routes.getMerchantDigest, async ({ actor, params }) => {
    const { digest } = await readMerchantPage(ctx, actor, params.id);
    return { digest };
  });
  api.handle(routes.listPitches, ({ actor }) => listPitches(ctx, actor));
  api.handle(routes.addMenuItem, ({ actor, params, body }) =>
    addMenuItem(ctx, actor, params.id, body),
  );
  api.handle(routes.updateMenuItem, ({ actor, params, body }) =>
    changeMenuItem(ctx, actor, params, body),
  );
  api.handle(routes.deleteMenuItem, ({ actor, params }) => deleteMenuItem(ctx, actor, params));
  await servePhotos(api, ctx);
  return { jobs: [closeOnTime] };
};

import { routes } from '@vendor-wallet/contract';
import type { Module } from '../../platform/module.ts';
import { listEntries } from './history.ts';

export const ledgerModule: Module = (api, ctx) => {
  api.handle(routes.listEntries, ({ actor, query }) => listEntries(ctx, actor.walletId, query));
  return {};
};

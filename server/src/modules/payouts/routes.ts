import { routes } from '@vendor-wallet/contract';
import type { Module } from '../../platform/module.ts';
import { listBankTransfers } from '../bank/index.ts';
import { requestPayout } from './pay-out.ts';

export const payoutsModule: Module = (api, ctx) => {
  api.handle(routes.requestPayout, ({ actor, key, body }) =>
    requestPayout(ctx, actor.walletId, key, body),
  );
  api.handle(routes.listPayouts, ({ actor, query }) =>
    listBankTransfers(ctx, { kind: 'payout', walletId: actor.walletId }, query),
  );
  return {};
};

import { routes } from '@vendor-wallet/contract';
import type { Module } from '../../platform/module.ts';
import { presentOrder } from '../orders/index.ts';
import { requestOrderRefund } from './order-requests.ts';

export const disputesModule: Module = (api, ctx) => {
  api.handle(routes.requestOrderRefund, async ({ actor, params, key, body }) => {
    const order = await requestOrderRefund(ctx, { by: actor, id: params.id, key, body });
    return presentOrder(order, actor.role, ctx.clock.now());
  });
  return {};
};

import { routes, type OrderMove } from '@vendor-wallet/contract';
import type { Module } from '../../platform/module.ts';
import { accepting, rejecting } from './answers.ts';
import { setEstimate } from './estimate.ts';
import type { OrderWithHistory } from './history.ts';
import { expireOrders, flagOverdueOrders } from './jobs.ts';
import { startOrderMail } from './mail/index.ts';
import { serveMissedOrders } from './missed.ts';
import { movePickup } from './move-pickup.ts';
import { markNoShow } from './no-show.ts';
import { checkingCode } from './pickup.ts';
import { placeOrder } from './place.ts';
import { presentOrder } from './present.ts';
import { reportProblem } from './problems.ts';
import { listOrders, readOrder, type Party } from './queries.ts';
import { removeItems } from './remove-items.ts';
import { moveOrder, type MoveStep } from './transition.ts';

export const ordersModule: Module = (api, ctx) => {
  const mailJobs = startOrderMail(api.fastify, ctx);
  const show = async (viewer: Party, order: Promise<OrderWithHistory>) =>
    presentOrder(await order, viewer.role, ctx.clock.now());
  const make = (
    move: OrderMove,
    { actor, params }: { actor: Party; params: { id: string } },
    step?: MoveStep,
  ) => show(actor, moveOrder(ctx, { by: actor, id: params.id, move }, step));

  api.handle(routes.placeOrder, ({ actor, key, body }) =>
    show(actor, placeOrder(ctx, { consumer: actor, key, request: body })),
  );
  api.handle(routes.listOrders, ({ actor, query }) => listOrders(ctx, actor, query));
  api.handle(routes.getOrder, ({ actor, params }) => show(actor, readOrder(ctx, actor, params.id)));
  api.handle(routes.cancelOrder, call => make('cancel', call));
  api.handle(routes.acceptOrder, call => make('accept', call, accepting(call.body)));
  api.handle(routes.rejectOrder, call => make('reject', call, rejecting(call.body)));
  api.handle(routes.readyOrder, call => make('ready', call));
  api.handle(routes.collectOrder, call => make('collect', call, checkingCode(call.body)));
  api.handle(routes.removeItems, ({ actor, params, key, body }) =>
    show(actor, removeItems(ctx, { by: actor, id: params.id, key, body })),
  );
  api.handle(routes.setEstimate, ({ actor, params, body }) =>
    show(actor, setEstimate(ctx, { by: actor, id: params.id, body })),
  );
  api.handle(routes.movePickup, ({ actor, params, body }) =>
    show(actor, movePickup(ctx, { by: actor, id: params.id, body })),
  );
  api.handle(routes.markNoShow, ({ actor, params }) =>
    show(actor, markNoShow(ctx, { by: actor, id: params.id })),
  );
  api.handle(routes.reportProblem, ({ actor, params, body }) =>
    show(actor, reportProblem(ctx, actor, params.id, body.text)),
  );
  serveMissedOrders(api, ctx);
  return { jobs: [expireOrders, flagOverdueOrders, ...mailJobs] };
};

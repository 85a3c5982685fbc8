import { routes } from '@vendor-wallet/contract';
import type { Module } from '../../platform/module.ts';
import { sendCode } from './codes.ts';
import { sweepExpired } from './sweep.ts';
import { endSignIns, refreshTokens } from './tokens.ts';

export const identityModule: Module = (api, ctx) => {
  api.handle(routes.requestCode, ({ body, request }) => sendCode(ctx, body.email, request.ip));
  api.handle(routes.refreshTokens, ({ body }) => refreshTokens(ctx, body.refreshToken));
  api.handle(routes.signOut, ({ actor }) => endSignIns(ctx, { id: actor.signInId }));
  return { jobs: [sweepExpired] };
};
